import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import { usePagedSubscription, useSubscription } from '../../hooks/useSubscription';
import { DECIDED_LEAVE_QUERY, PENDING_LEAVE_QUERY } from '../../services/leave.service';
import LeaveRow from './LeaveRow';

/** @param {{tab: 'pending' | 'history'}} props */
const LeaveList = ({ tab, selectedId, onSelect }) => {
    const { t } = useTranslation();
    const isHistory = tab === 'history';
    const pending = useSubscription(PENDING_LEAVE_QUERY);
    const history = usePagedSubscription(isHistory ? DECIDED_LEAVE_QUERY : null);
    return (
        <QueryBoundary queries={[isHistory ? history : pending]}>
            {() => (
                <GroupedList
                    sections={[{ key: tab, data: isHistory ? history.data : sortBy(pending.data, ['start']) }]}
                    renderItem={(request) => (
                        <LeaveRow
                            request={request}
                            hasStatus={isHistory}
                            isSelected={request.id === selectedId}
                            onPress={() => onSelect(request)}
                        />
                    )}
                    onEndReached={history.loadMore}
                    emptyState={
                        <MessageState
                            icon="sun"
                            title={t(`leave.empty.${tab}`)}
                            message={t(`leave.empty.${tab}Message`)}
                        />
                    }
                />
            )}
        </QueryBoundary>
    );
};

export default LeaveList;
