import { countMinutesSinceStart } from '@smena/functions/domain/attendance/lateness';
import { useTranslation } from 'react-i18next';
import StatusLabel from '../../components/StatusLabel';
import { useNow } from '../../hooks/useNow';
import { useLocations } from '../../hooks/useOrganization';
import StaffItem from '../team/StaffItem';

const CLOCK_INTERVAL_MS = 5000;
const STATUS_TONES = { late: 'warning', absent: 'danger', present: 'secondary' };

const LateRow = ({ lateness, renderActions }) => {
    const { t } = useTranslation();
    const now = useNow(CLOCK_INTERVAL_MS);
    const { employeeId, employeeName, shiftStart, shiftEnd, status, minutesLate } = lateness;
    const location = useLocations().byId.get(lateness.locationId);
    const isMissing = status !== 'present';
    const runningMinutes = isMissing ? countMinutesSinceStart({ start: shiftStart, end: shiftEnd }, now) : 0;
    return (
        <StaffItem
            employeeId={employeeId}
            name={employeeName}
            subtitle={location?.name}
            actions={isMissing ? renderActions(lateness) : null}
        >
            <StatusLabel
                tone={STATUS_TONES[status]}
                label={t(`home.lateness.${status}`, { minutes: Math.max(minutesLate, runningMinutes) })}
            />
        </StaffItem>
    );
};

export default LateRow;
