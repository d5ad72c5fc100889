import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { getDecidedBonusesQuery } from '../../services/bonus.service';
import BonusRow from './BonusRow';

const DecidedBonuses = ({ status, onOpen }) => {
    const { t } = useTranslation();
    const query = usePagedSubscription(getDecidedBonusesQuery(status));
    return (
        <QueryBoundary queries={[query]}>
            {() => (
                <GroupedList
                    sections={[{ key: status, data: query.data }]}
                    renderItem={(bonus) => <BonusRow bonus={bonus} onPress={() => onOpen(bonus)} />}
                    onEndReached={query.loadMore}
                    emptyState={
                        <MessageState
                            icon="gift"
                            title={t(`bonuses.empty.${status}`)}
                            message={t('bonuses.empty.message')}
                        />
                    }
                />
            )}
        </QueryBoundary>
    );
};

export default DecidedBonuses;
