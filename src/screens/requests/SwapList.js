import { sortSwaps } from '@smena/functions/domain/shiftRequests';
import { compact, uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import ListItem from '../../components/ListItem';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import RequestStatus from '../../components/RequestStatus';
import { usePagedSubscription, useSubscription } from '../../hooks/useSubscription';
import { DECIDED_SWAPS_QUERY, PENDING_SWAPS_QUERY } from '../../services/shiftRequest.service';
import { useShiftText } from './useShiftText';

const SwapList = ({ selectedId, onSelect }) => {
    const { t } = useTranslation();
    const { formatShiftTime, formatShiftPosition } = useShiftText();
    const pending = useSubscription(PENDING_SWAPS_QUERY);
    const history = usePagedSubscription(DECIDED_SWAPS_QUERY);
    const describeShifts = (shifts) =>
        [...shifts.map(formatShiftTime), ...uniq(shifts.map(formatShiftPosition))].join('\n');
    const renderSwap = (swap) => (
        <ListItem
            icon={swap.toShiftId ? 'repeat' : 'arrow-right'}
            title={compact([swap.fromEmployeeName, swap.toEmployeeName]).join(swap.toShiftId ? ', ' : ' → ')}
            subtitle={describeShifts(compact([swap.fromShift, swap.toShift]))}
            isSelected={swap.id === selectedId}
            onPress={() => onSelect(swap)}
        >
            {swap.status === 'pending' ? null : <RequestStatus status={swap.status} deciderName={swap.decidedByName} />}
        </ListItem>
    );
    return (
        <QueryBoundary queries={[pending]}>
            {() => (
                <GroupedList
                    sections={[
                        {
                            key: 'pending',
                            title: t('requests.status.pending'),
                            data: sortSwaps(pending.data),
                        },
                        {
                            key: 'history',
                            title: t('requests.swap.history'),
                            data: history.data?.filter(({ status }) => status !== 'pending') ?? [],
                        },
                    ]}
                    renderItem={renderSwap}
                    onEndReached={history.loadMore}
                    emptyState={
                        <MessageState
                            icon="repeat"
                            title={t('requests.swap.empty')}
                            message={t('requests.swap.emptyMessage')}
                        />
                    }
                />
            )}
        </QueryBoundary>
    );
};

export default SwapList;
