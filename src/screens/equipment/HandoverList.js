import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import { usePagedSubscription } from '../../hooks/useSubscription';
import HandoverListItem from './HandoverListItem';

/** Small, since every row downloads its photos. */
const PAGE_SIZE = 6;

/** The paged handovers of the query `spec`, under `header`. */
const HandoverList = ({ spec, header, getTitle }) => {
    const { t } = useTranslation();
    const query = usePagedSubscription(spec, PAGE_SIZE);
    return (
        <GroupedList
            sections={[{ key: 'handovers', title: t('equipment.handover.history'), data: query.data ?? [] }]}
            header={header}
            renderItem={(handover) => <HandoverListItem handover={handover} title={getTitle(handover)} />}
            emptyState={
                <QueryBoundary queries={[query]}>
                    <MessageState
                        icon="camera"
                        title={t('equipment.handover.none.title')}
                        message={t('equipment.handover.none.message')}
                    />
                </QueryBoundary>
            }
            onEndReached={query.loadMore}
            onEndReachedThreshold={0.3}
        />
    );
};

export default HandoverList;
