import { useTranslation } from 'react-i18next';
import ContactActions from '../../components/ContactActions';
import RequestEmployeeItem from '../../components/RequestEmployeeItem';
import RequestStatus from '../../components/RequestStatus';
import { useEmployees } from '../../hooks/useOrganization';
import { assignOpenShift } from '../../services/shiftRequest.service';
import { requestConfirmation } from '../../stores/overlay.store';
import ConflictLabels from '../schedule/ConflictLabels';
import { useScheduleText } from '../schedule/useScheduleText';
import CandidateActions from './CandidateActions';

/** `candidate` is the applicant's entry of `rankApplicants`, while the shift can be assigned. */
const ApplicantRow = ({ application, candidate, describeCandidate }) => {
    const { t } = useTranslation();
    const { describeConflict } = useScheduleText();
    const { employeeId, employeeName: name, status, decidedByName } = application;
    const employee = useEmployees().byId.get(employeeId);
    const assignShift = async () => {
        const message = [...new Set(candidate.conflicts.map(describeConflict)), t('requests.open.assignMessage')].join(
            '\n',
        );
        if (
            await requestConfirmation({
                title: t('requests.assignTo', { name }),
                message,
                confirmLabel: t('requests.assign'),
            })
        ) {
            await assignOpenShift(application);
        }
    };
    return (
        <RequestEmployeeItem
            employeeId={employeeId}
            name={name}

            subtitle={describeCandidate(employeeId, candidate?.weekMinutes)}
            actions={
                candidate && candidate.fit !== 'blocked' ? (
                    <CandidateActions name={name} phone={employee?.phone} onAssign={assignShift} />
                ) : (
                    <ContactActions name={name} phone={employee?.phone} />
                )
            }
        >
            <ConflictLabels conflicts={candidate?.conflicts ?? []} />
            {status === 'pending' ? null : (
                <RequestStatus status={status === 'accepted' ? 'approved' : status} deciderName={decidedByName} />
            )}
        </RequestEmployeeItem>
    );
};

export default ApplicantRow;
