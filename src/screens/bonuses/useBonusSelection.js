import { MAX_BONUS_DECISION_COUNT } from '@smena/functions/domain/limits';
import { differenceBy, intersectionBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../../hooks/useStableCallback';
import { decideBonuses } from '../../services/bonus.service';
import { showToast } from '../../utils/feedback';

const getId = ({ id }) => id;

/**
 * The selection among `pendingBonuses`, and the outcome of deciding it. `removedBonuses` were selected and have since
 * left the list; `refusals` are the bonuses that stopped the last decision.
 */
export const useBonusSelection = (pendingBonuses) => {
    const { t } = useTranslation();
    const [chosenBonuses, setChosenBonuses] = useState([]);
    const [decidedBonuses, setDecidedBonuses] = useState([]);
    const [refusals, setRefusals] = useState([]);
    const [isDeciding, setIsDeciding] = useState(false);
    const selectedBonuses = intersectionBy(pendingBonuses, chosenBonuses, getId);
    const selectedIds = new Set(selectedBonuses.map(getId));

    const selectBonuses = (bonuses) => {
        if (bonuses.length > MAX_BONUS_DECISION_COUNT) {
            showToast(t('bonuses.selectionLimit', { limit: MAX_BONUS_DECISION_COUNT }), 'info');
        }
        setChosenBonuses(bonuses.slice(0, MAX_BONUS_DECISION_COUNT));
        setRefusals([]);
    };
    const toggleBonus = useStableCallback((bonus) =>
        selectBonuses(
            selectedIds.has(bonus.id) ? differenceBy(selectedBonuses, [bonus], getId) : [...selectedBonuses, bonus],
        ),
    );
    const decideSelection = async (decision) => {
        setIsDeciding(true);
        try {
            await decideBonuses([...selectedIds], decision);
            setDecidedBonuses(selectedBonuses.map((bonus) => ({ ...bonus, status: decision })));
            selectBonuses([]);
        } catch (error) {
            if (!error.details?.refusals) {
                throw error;
            }
            setRefusals(
                error.details.refusals.map((refusal) => ({
                    ...refusal,
                    bonus: selectedBonuses.find(({ id }) => id === refusal.bonusId),
                })),
            );
        } finally {
            setIsDeciding(false);
        }
    };
    const removedBonuses = isDeciding || refusals.length > 0 ? [] : differenceBy(chosenBonuses, pendingBonuses, getId);
    return {
        selectedBonuses,
        selectedIds,
        removedBonuses,
        decidedBonuses,
        refusals,
        selectBonuses,
        toggleBonus,
        decideSelection,
    };
};
