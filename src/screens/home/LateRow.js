import { useNavigation } from '@react-navigation/native';
import { countMinutesSinceStart } from '@smena/functions/domain/attendance/lateness';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ContactActions from '../../components/ContactActions';
import IconAction from '../../components/IconAction';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import StatusLabel from '../../components/StatusLabel';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useEmployees, useLocations } from '../../hooks/useOrganization';

const CLOCK_INTERVAL_MS = 5000;
const STATUS_TONES = { late: 'warning', absent: 'danger', present: 'secondary' };

const LateRow = ({ lateness, onOpenAction }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isNarrow = useIsNarrow();
    const now = useNow(CLOCK_INTERVAL_MS);
    const shiftActions = useFeatureEntries('shiftActions');
    const { employeeId, employeeName, scheduleId, shiftId, shiftStart, shiftEnd, status, minutesLate } = lateness;
    const employee = useEmployees().byId.get(employeeId);
    const location = useLocations().byId.get(lateness.locationId);
    const isMissing = status !== 'present';
    const runningMinutes = isMissing ? countMinutesSinceStart({ start: shiftStart, end: shiftEnd }, now) : 0;
    return (
        <ListItem
            title={employeeName}
            subtitle={location?.name}
            leading={isNarrow ? null : <InitialsAvatar name={employeeName} photoUrl={employee?.photoUrl} />}
            onPress={() => navigation.navigate('EmployeeProfile', { employeeId })}
            actions={
                <>
                    {(isMissing ? shiftActions : []).map(({ key, icon, labelKey, Sheet }) => (
                        <IconAction
                            key={key}
                            isOutlined
                            requiresConnection
                            icon={icon}
                            label={`${t(labelKey)}: ${employeeName}`}
                            onPress={() => onOpenAction({ Sheet, scheduleId, shiftId })}
                        />
                    ))}
                    <ContactActions name={employeeName} phone={employee?.phone} />
                </>
            }
        >
            <StatusLabel
                tone={STATUS_TONES[status]}
                label={t(`home.lateness.${status}`, { minutes: Math.max(minutesLate, runningMinutes) })}
            />
        </ListItem>
    );
};

export default memo(LateRow);
