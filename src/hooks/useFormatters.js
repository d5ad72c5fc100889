import { formatDate, formatDateRange, formatInterval, formatNumber } from '@smena/functions/domain/formatting';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** The domain's formatters, bound to the app's language. */
export const useFormatters = () => {
    const locale = useTranslation().i18n.language;
    return useMemo(
        () => ({
            locale,
            formatDate: (date, style) => formatDate(date, style, locale),
            formatDateRange: (startDate, endDate, style = 'dayMonth') =>
                formatDateRange(startDate, endDate, style, locale),
            formatInterval: (interval, timeZone) => formatInterval(interval, timeZone, locale),
            formatNumber: (value, options) => formatNumber(value, locale, options),
        }),
        [locale],
    );
};
