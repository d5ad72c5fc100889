import { useNavigation } from '@react-navigation/native';
import { isOwnRequest } from '@smena/functions/domain/decisions';
import { findApprovedOverlap, findRangeProblem, leaveInputSchema } from '@smena/functions/domain/leave';
import { sortBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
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
import { useDraftForm } from '../../hooks/useDraftForm';
import { useListedRecord } from '../../hooks/useListedRecord';
import { useManager } from '../../hooks/useOrganization';
import { useSubscription } from '../../hooks/useSubscription';
import {
    getLeavePreviewQuery,
    getLeaveRequestQuery,
    getOverlappingLeaveQuery,
    PENDING_LEAVE_QUERY,
} from '../../services/leave.service';
import { discardDraft, findDraft } from '../../stores/formDrafts';
import { getManagerId } from '../../stores/session.store';
import { TABLET_MIN_WIDTH } from '../../theme/tokens';
import { showErrorToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import NextRequestFooter from '../requests/NextRequestFooter';
import AffectedShifts from './AffectedShifts';
import CancelLeaveButton from './CancelLeaveButton';
import LeaveBalances from './LeaveBalances';
import LeaveDatesItem from './LeaveDatesItem';
import { submitLeaveDecision } from './overBalance';
import OtherAbsences from './OtherAbsences';

const DECISION_COMMAND = 'decideLeaveRequest';

const commentFormSchema = leaveInputSchema.pick({ comment: true });

const LoadedDetail = ({ request, onDirtyChange, onOpenNext, onRestart }) => {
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

    const form = useDraftForm(
        commentFormSchema,
        { comment: '' },
        { command: DECISION_COMMAND, params: { leaveRequestId, employeeId }, isEnabled: isPending },
    );
    const { control, handleSubmit, draft } = form;
    const isDirty = draft.isDirty && isDecidable;
    useDiscardGuard(isDirty, draft.discard);
    useEffect(() => {
        onDirtyChange?.(isDirty);
        return () => onDirtyChange?.(false);
    }, [isDirty, onDirtyChange]);

    return (
        <>
            <ScrollContent>
                {isDecidable ? <RestoredDraftAlert form={form} onRestart={onRestart} /> : null}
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
                                    draft.submit(() => submitLeaveDecision(t, { leaveRequestId, decision, comment })),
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

const RestartableDetail = withRestart(LoadedDetail);

// Beside a list, the detail unmounts once the manager has agreed to discard the comment. It also unmounts when the
// window narrows or the session ends; after the latter, `findDraft` finds nothing.
const discardDeselectedComment = (leaveRequestId) => {
    const draft = findDraft(DECISION_COMMAND, { leaveRequestId });
    if (draft && Dimensions.get('window').width >= TABLET_MIN_WIDTH) {
        discardDraft(getManagerId(), draft.id).catch(showErrorToast);
    }
};

/** One request, what approving it would do, and its actions. `onDirtyChange` reports an unsent comment. */
const LeaveDetail = ({ leaveRequestId, listedRequest, ...detailProps }) => {
    const query = useListedRecord(getLeaveRequestQuery(leaveRequestId), listedRequest);
    const isBesideList = Boolean(detailProps.onDirtyChange);
    useEffect(
        () => (isBesideList ? () => discardDeselectedComment(leaveRequestId) : undefined),
        [isBesideList, leaveRequestId],
    );
    return (
        <QueryBoundary queries={[query]}>
            {() => <RestartableDetail request={query.data} {...detailProps} />}
        </QueryBoundary>
    );
};

export default LeaveDetail;
