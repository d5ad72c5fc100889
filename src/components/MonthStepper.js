import { addMonthsToDate } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import AppText from './AppText';
import PeriodStepper from './PeriodStepper';

const MonthStepper = ({ monthStart, onChange }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    return (
        <PeriodStepper
            previousLabel={t('common.previousMonth')}
            nextLabel={t('common.nextMonth')}
            onStep={(step) => onChange(addMonthsToDate(monthStart, step))}
        >
            <AppText variant="button">{formatDate(monthStart, 'monthYear')}</AppText>
        </PeriodStepper>
    );
};

export default MonthStepper;
