import { useTranslation } from 'react-i18next';
import ListSection from '../../components/ListSection';
import MetricRow from '../../components/MetricRow';
import { useFormatters } from '../../hooks/useFormatters';

/** One year's balance. It adds an "After" figure when `remainingAfter` differs from `remaining`. */
const BalanceSection = ({ year, entitled, used, remaining, remainingAfter = remaining }) => {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const figures = { entitled, used, remaining, ...(remainingAfter !== remaining && { after: remainingAfter }) };
    return (
        <ListSection title={t('leave.balance.title', { year })}>
            <MetricRow
                metrics={Object.entries(figures).map(([name, value]) => ({
                    label: t(`leave.balance.${name}`),
                    value: formatNumber(value),
                    tone: value < 0 ? 'danger' : undefined,
                }))}
            />
        </ListSection>
    );
};

export default BalanceSection;
