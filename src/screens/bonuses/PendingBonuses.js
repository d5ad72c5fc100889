import { isOwnRequest } from '@smena/functions/domain/decisions';
import { MAX_BONUS_DECISION_COUNT } from '@smena/functions/domain/limits';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import { useEmployees, useManager } from '../../hooks/useOrganization';
import BonusRow from './BonusRow';
import SelectableBonusRow from './SelectableBonusRow';
import SelectionFooter from './SelectionFooter';
import { useBonusSelection } from './useBonusSelection';

const PendingBonuses = ({ bonuses, onOpen }) => {
    const { t } = useTranslation();
    const manager = useManager();
    const { records: employees } = useEmployees();
    const sortedBonuses = useMemo(() => {
        const indexesById = new Map(employees.map(({ id }, index) => [id, index]));
        return sortBy(bonuses, [({ employeeId }) => indexesById.get(employeeId) ?? 0]);
    }, [bonuses, employees]);
    const selection = useBonusSelection(sortedBonuses);
    const selectableBonuses = sortedBonuses.filter((bonus) => !isOwnRequest(bonus, manager));
    const isAllSelected = selection.selectedIds.size >= Math.min(selectableBonuses.length, MAX_BONUS_DECISION_COUNT);
    const selectionAction = {
        label: t(isAllSelected ? 'bonuses.selectNone' : 'bonuses.selectAll'),
        onPress: () => selection.selectBonuses(isAllSelected ? [] : selectableBonuses),
    };
    return (
        <>
            <GroupedList
                sections={[
                    { key: 'decided', title: t('bonuses.justDecided'), data: selection.decidedBonuses },
                    {
                        key: 'pending',
                        title: t('bonuses.pendingCount', { number: bonuses.length }),
                        action: selectableBonuses.length > 0 ? selectionAction : null,
                        data: sortedBonuses,
                    },
                ]}
                renderItem={(bonus) =>
                    bonus.status === 'pending' ? (
                        <SelectableBonusRow
                            bonus={bonus}
                            isOwn={isOwnRequest(bonus, manager)}
                            isChecked={selection.selectedIds.has(bonus.id)}
                            onToggle={selection.toggleBonus}
                            onOpen={onOpen}
                        />
                    ) : (
                        <BonusRow bonus={bonus} onPress={() => onOpen(bonus)} />
                    )
                }
                emptyState={
                    <MessageState icon="gift" title={t('bonuses.empty.pending')} message={t('bonuses.empty.message')} />
                }
            />
            <SelectionFooter selection={selection} />
        </>
    );
};

export default PendingBonuses;
