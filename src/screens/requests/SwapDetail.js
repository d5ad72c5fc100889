import { sortSwaps } from '@smena/functions/domain/shiftRequests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DecisionAlert from '../../components/DecisionAlert';
import DecisionButtons from '../../components/DecisionButtons';
import InlineAlert from '../../components/InlineAlert';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import SectionBoundary from '../../components/SectionBoundary';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { useListedRecord } from '../../hooks/useListedRecord';
import { useSubscription } from '../../hooks/useSubscription';
import {
    decideSwapRequest,
    getSwapPreviewQuery,
    getSwapQuery,
    PENDING_SWAPS_QUERY,
} from '../../services/shiftRequest.service';
import NextRequestFooter from './NextRequestFooter';
import SwapSide from './SwapSide';
import { useScheduleVersion } from './useScheduleVersion';

const describeRefusal = (t, { problem, conflicts }) => {
    if (problem) {
        return t(`requests.problems.${problem}`);
    }
    return conflicts.some(({ isBlocking }) => isBlocking) ? t('requests.swap.conflict') : null;
};

const LoadedDetail = ({ swap, onOpenNext }) => {
    const { t } = useTranslation();
    const isPending = swap.status === 'pending';
    const [wasPending] = useState(isPending);
    const nextSwap = sortSwaps(useSubscription(PENDING_SWAPS_QUERY).data ?? []).find(({ id }) => id !== swap.id);
    const revision = [useScheduleVersion(swap.fromShift), useScheduleVersion(swap.toShift)].join();
    const preview = useCommandQuery(isPending ? getSwapPreviewQuery(swap.id) : null, revision);
    const { fromShift, toShift } = preview.data ?? swap;
    const conflicts = preview.data?.problem === null ? preview.data.conflicts : null;
    const refusalText = preview.data && describeRefusal(t, preview.data);
    const submitDecision = (decision) =>
        decideSwapRequest(swap.id, decision).catch((error) => {
            preview.retry();
            throw error;
        });
    return (
        <>
            <ScrollContent>
                <DecisionAlert request={swap} />
                {refusalText ? <InlineAlert message={`${t('requests.swap.blocked')} ${refusalText}`} /> : null}
                <SwapSide
                    employeeId={swap.fromEmployeeId}
                    name={swap.fromEmployeeName}
                    givenShift={fromShift}
                    takenShift={toShift}
                    conflicts={conflicts}
                />
                <SwapSide
                    employeeId={swap.toEmployeeId}
                    name={swap.toEmployeeName}
                    givenShift={toShift}
                    takenShift={fromShift}
                    conflicts={conflicts}
                />
                {isPending ? <SectionBoundary title={t('schedule.check.title')} query={preview} /> : null}
            </ScrollContent>
            {wasPending && !isPending ? <NextRequestFooter nextRequest={nextSwap} onOpenNext={onOpenNext} /> : null}
            {isPending ? (
                <ScreenFooter>
                    <DecisionButtons canApprove={Boolean(preview.isLive && !refusalText)} onDecide={submitDecision} />
                </ScreenFooter>
            ) : null}
        </>
    );
};

/** Both sides of a swap, with the conflicts that approving it would cause. */
const SwapDetail = ({ id, listedRecord, onOpenNext }) => {
    const query = useListedRecord(getSwapQuery(id), listedRecord);
    return (
        <QueryBoundary queries={[query]}>
            {() => <LoadedDetail swap={query.data} onOpenNext={onOpenNext} />}
        </QueryBoundary>
    );
};

export default SwapDetail;
