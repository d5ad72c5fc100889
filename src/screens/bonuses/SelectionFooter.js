import { formatMoney, sumByCurrency } from '@smena/functions/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DecisionButtons from '../../components/DecisionButtons';
import ScreenFooter from '../../components/ScreenFooter';
import { useFormatters } from '../../hooks/useFormatters';
import { requestConfirmation } from '../../stores/overlay.store';
import SelectionAlerts from './SelectionAlerts';

/** The total and the decision buttons of a `useBonusSelection` result. */
const SelectionFooter = ({ selection: { selectedBonuses, removedBonuses, refusals, decideSelection } }) => {
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const count = selectedBonuses.length;
    const hasAlerts = refusals.length + removedBonuses.length > 0;
    const totalText = sumByCurrency(selectedBonuses)
        .map((total) => formatMoney(total, locale))
        .join(' + ');
    const confirmRejection = () =>
        requestConfirmation({
            title: t('bonuses.rejectQuestion', { count }),
            message: totalText,
            confirmLabel: t('requests.reject'),
            isDestructive: true,
        });
    const submitDecision = async (decision) => {
        if (decision === 'approved' || (await confirmRejection())) {
            await decideSelection(decision);
        }
    };
    if (count === 0 && !hasAlerts) {
        return null;
    }
    return (
        <ScreenFooter>
            {hasAlerts ? <SelectionAlerts refusals={refusals} removedBonuses={removedBonuses} /> : null}
            {count > 0 ? (
                <>
                    <View aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-x-3">
                        <AppText variant="secondary">{t('bonuses.selectedCount', { number: count })}</AppText>
                        <AppText isInBar variant="figure" className="shrink">
                            {totalText}
                        </AppText>
                    </View>
                    <DecisionButtons
                        approveLabel={t('bonuses.approveCount', { number: count })}
                        onDecide={submitDecision}
                    />
                </>
            ) : null}
        </ScreenFooter>
    );
};

export default SelectionFooter;
