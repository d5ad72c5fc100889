import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import { usePagedSubscription, useSubscription } from '../../hooks/useSubscription';
import { getBonusHistoryQuery, PENDING_BONUSES_QUERY } from '../../services/bonus.service';
import BonusRow from './BonusRow';
import BonusSheet from './BonusSheet';

/** The profile's pending bonuses, followed by the decided ones. */
const BonusesTab = ({ employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [shownBonus, setShownBonus] = useState(null);
    const pending = useSubscription(PENDING_BONUSES_QUERY);
    const history = usePagedSubscription(getBonusHistoryQuery(employee.id));
    const listBonuses = () =>
        uniqBy(
            [...pending.data.filter(({ employeeId }) => employeeId === employee.id), ...history.data],
            ({ id }) => id,
        );
    return (
        <>
            <QueryBoundary queries={[pending, history]}>
                {() => (
                    <GroupedList
                        sections={[{ key: 'bonuses', data: listBonuses() }]}
                        renderItem={(bonus) => (
                            <BonusRow bonus={bonus} hasName={false} onPress={() => setShownBonus(bonus)} />
                        )}
                        onEndReached={history.loadMore}
                        emptyState={<MessageState icon="gift" title={t('bonuses.empty.employee')} />}
                    />
                )}
            </QueryBoundary>
            <ScreenFooter>
                <ActionButton
                    requiresConnection
                    label={t('bonuses.form.title')}
                    onPress={() => navigation.navigate('BonusForm', { employeeId: employee.id })}
                />
            </ScreenFooter>
            {shownBonus ? (
                <BonusSheet bonusId={shownBonus.id} listedBonus={shownBonus} onClose={() => setShownBonus(null)} />
            ) : null}
        </>
    );
};

export default BonusesTab;
