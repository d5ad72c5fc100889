import { formatMoney } from '@smena/functions/domain/money';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import InlineAlert from '../../components/InlineAlert';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubscription } from '../../hooks/useSubscription';
import { getBonusQuery } from '../../services/bonus.service';
import { describeDecision, describeStatus } from '../../utils/decisionText';
import { describeError } from '../../utils/feedback';

/** Each removed bonus needs a listener to learn who decided it. */
const MAX_REMOVED_ALERT_COUNT = 5;

const describeBonus = (bonus, locale, text) => `${bonus.employeeName}, ${formatMoney(bonus, locale)}: ${text}`;

const describeRefusal = (t, refusal) => {
    const { currentStatus, deciderName, problem } = refusal.details;
    if (currentStatus) {
        return describeStatus(t, currentStatus, deciderName);
    }
    return problem ? t(`bonuses.amount.${problem}`) : describeError(refusal);
};

const RemovedBonusAlert = ({ bonus }) => {
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const { data } = useSubscription(getBonusQuery(bonus.id));
    return (
        <InlineAlert
            tone="info"
            message={describeBonus(bonus, locale, data ? describeDecision(t, data) : t('common.unavailable.title'))}
        />
    );
};

/** Names the selected bonuses that stopped a decision, or that another manager decided first. */
const SelectionAlerts = ({ refusals, removedBonuses }) => {
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const refusalLines = refusals.map((refusal) => describeBonus(refusal.bonus, locale, describeRefusal(t, refusal)));
    return (
        <ScrollView className="max-h-40" contentContainerClassName="gap-2">
            {refusals.length > 0 ? <InlineAlert message={[t('bonuses.stopped'), ...refusalLines].join('\n')} /> : null}
            {removedBonuses.slice(0, MAX_REMOVED_ALERT_COUNT).map((bonus) => (
                <RemovedBonusAlert key={bonus.id} bonus={bonus} />
            ))}
        </ScrollView>
    );
};

export default SelectionAlerts;
