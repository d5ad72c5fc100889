import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { useLeaveDays } from './useLeaveDays';

/** A request's dates, type and working days, with the holidays that the count leaves out. */
const LeaveDatesItem = ({ request }) => {
    const { t } = useTranslation();
    const { formatDate, formatDateRange } = useFormatters();
    const count = useLeaveDays(request);
    const holidaysText = count?.holidayDates.map((date) => formatDate(date, 'dayMonth')).join(', ');
    return (
        <ListItem
            icon="calendar"
            title={formatDateRange(request.start, request.end, 'dayMonthYearLong')}
            subtitle={joinDetails(
                t(`leave.types.${request.type}`),
                count && t('leave.workingDays', { count: count.days }),
            )}
        >
            {holidaysText ? (
                <AppText variant="secondary">{t('leave.holidays', { dates: holidaysText })}</AppText>
            ) : null}
        </ListItem>
    );
};

export default LeaveDatesItem;
