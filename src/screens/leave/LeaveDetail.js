import { useNavigation } from '@react-navigation/native';
import { isOwnRequest } from '@smena/functions/domain/decisions';
import { findApprovedOverlap, findRangeProblem, leaveInputSchema } from '@smena/functions/domain/leave';
import { sortBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DecisionAlert from '../../components/DecisionAlert';
import DecisionButtons from '../../components/DecisionButtons';
import InlineAlert from '../../components/InlineAlert';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import QueryBoundary from '../../components/QueryBoundary';
import RequestEmployeeItem from '../../components/RequestEmployeeItem';
import RequestStatus from '../../components/RequestStatus';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import SectionBoundary from '../../components/SectionBoundary';
import TextInputField from '../../components/TextInputField';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useListedRecord } from '../../hooks/useListedRecord';
import { useManager } from '../../hooks/useOrganization';
import { useSubscription } from '../../hooks/useSubscription';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
    getLeavePreviewQuery,
    getLeaveRequestQuery,
    getOverlappingLeaveQuery,
    PENDING_LEAVE_QUERY,
} from '../../services/leave.service';
import NextRequestFooter from '../requests/NextRequestFooter';
import AffectedShifts from './AffectedShifts';
import CancelLeaveButton from './CancelLeaveButton';
import LeaveBalances from './LeaveBalances';
import LeaveDatesItem from './LeaveDatesItem';
import { submitLeaveDecision } from './overBalance';
import OtherAbsences from './OtherAbsences';

const commentFormSchema = leaveInputSchema.pick({ comment: true });

const LoadedDetail = ({ request, onDirtyChange, onOpenNext }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id: leaveRequestId, employeeId, status } = request;
    const isPending = status === 'pending';
    const [wasPending] = useState(isPending);
    const isJustDecided = wasPending && !isPending;
    const manager = useManager();
    const isOwn = isOwnRequest(request, manager);
    const isDecidable = isPending && !isOwn;
    const rangeProblem = findRangeProblem(request);
    const hasPreview = isPending && !rangeProblem;
    const preview = useCommandQuery(hasPreview ? getLeavePreviewQuery(request) : null);
    const absences = useSubscription(getOverlappingLeaveQuery(request));
    const ownAbsences = (absences.data ?? []).filter(
        (other) => other.employeeId === employeeId && other.id !== leaveRequestId,
    );
    const nextRequest = sortBy(useSubscription(PENDING_LEAVE_QUERY).data ?? [], ['start']).find(
        (other) => other.id !== leaveRequestId && !isOwnRequest(other, manager),
    );
    const overlap = isPending && findApprovedOverlap(request, ownAbsences);

    const { control, handleSubmit, formState } = useValidatedForm(commentFormSchema, { comment: '' });
    const isDirty = formState.isDirty && isDecidable;
    useDiscardGuard(isDirty);
    useEffect(() => {
        onDirtyChange?.(isDirty);
        return () => onDirtyChange?.(false);
    }, [isDirty, onDirtyChange]);

    return (
        <>
            <ScrollContent>
                <ListSection>
                    <RequestEmployeeItem
                        employeeId={employeeId}
                        name={request.employeeName}
                        trailing={isPending ? <RequestStatus status={status} /> : null}
                        hasChevron={!isPending}
                        onPress={() => navigation.navigate('EmployeeProfile', { employeeId, tabKey: 'leave' })}
                    />
                    <LeaveDatesItem request={request} />
                    {request.comment ? <ListItem icon="message-square" title={request.comment} /> : null}
                    {request.submittedByName ? (
                        <ListItem
                            icon="user"
                            tone="secondary"
                            title={t('leave.submittedBy', { name: request.submittedByName })}
                        />
                    ) : null}
                </ListSection>
                <DecisionAlert request={request} />
                {request.decisionComment ? (
                    <ListSection title={t('leave.decisionComment')}>
                        <ListItem title={request.decisionComment} />
                    </ListSection>
                ) : null}
                {isPending && isOwn ? <InlineAlert tone="info" message={t('requests.refusals.self_approval')} /> : null}
                {overlap ? <InlineAlert message={t('leave.refusals.leave_overlap', { dates: overlap })} /> : null}
                {rangeProblem ? (
                    <InlineAlert message={t(`leave.form.${rangeProblem}`)} />
                ) : (
                    <LeaveBalances request={request} />
                )}
                {hasPreview ? (
                    <SectionBoundary title={t('leave.shifts.title')} query={preview}>
                        {({ shifts }) => <AffectedShifts shifts={shifts} />}
                    </SectionBoundary>
                ) : null}
                <SectionBoundary title={t('leave.alsoAway')} query={absences}>
                    {(requests) => <OtherAbsences request={request} overlappingRequests={requests} />}
                </SectionBoundary>
                {isDecidable ? (
                    <TextInputField multiline control={control} name="comment" label={t('leave.comment')} />
                ) : null}
                {(isDecidable && request.submittedByName) || (isJustDecided && status === 'approved') ? (
                    <CancelLeaveButton request={request} />
                ) : null}
            </ScrollContent>
            {isJustDecided ? <NextRequestFooter nextRequest={nextRequest} onOpenNext={onOpenNext} /> : null}
            {isPending || (status === 'approved' && !isJustDecided) ? (
                <ScreenFooter>
                    {isDecidable ? (
                        <DecisionButtons
                            canApprove={Boolean(preview.isLive && !overlap)}
                            onDecide={(decision) =>
                                handleSubmit(({ comment }) =>
                                    submitLeaveDecision(t, { leaveRequestId, decision, comment }),
                                )()
                            }
                        />
                    ) : (
                        <CancelLeaveButton request={request} />
                    )}
                </ScreenFooter>
            ) : null}
        </>
    );
};

/** One request, what approving it would do, and its actions. `onDirtyChange` reports an unsent comment. */
const LeaveDetail = ({ leaveRequestId, listedRequest, ...detailProps }) => {
    const query = useListedRecord(getLeaveRequestQuery(leaveRequestId), listedRequest);
    return (
        <QueryBoundary queries={[query]}>{() => <LoadedDetail request={query.data} {...detailProps} />}</QueryBoundary>
    );
};

export default LeaveDetail;
