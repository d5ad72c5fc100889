import { ABSENCE_STATUSES } from '@smena/functions/domain/leave';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import CollapsedSection from './CollapsedSection';
import LeaveRow from './LeaveRow';

/** Who else in the unit of `request` is away, or has asked to be, on its dates. */
const OtherAbsences = ({ request, overlappingRequests }) => {
    const { t } = useTranslation();
    const absences = overlappingRequests.filter(
        ({ employeeId, status, unitPath }) =>
            employeeId !== request.employeeId &&
            ABSENCE_STATUSES.includes(status) &&
            unitPath.includes(request.unitPath[0]),
    );
    return absences.length === 0 ? (
        <ListSection title={t('leave.alsoAway')}>
            <ListItem tone="secondary" title={t('leave.nobodyElse')} />
        </ListSection>
    ) : (
        <CollapsedSection
            title={t('leave.alsoAway')}
            items={absences}
            renderItem={(absence) => <LeaveRow key={absence.id} request={absence} />}
        />
    );
};

export default OtherAbsences;
