import { format } from 'date-fns/format';
import { bg } from 'date-fns/locale/bg';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { srLatn } from 'date-fns/locale/sr-Latn';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate, getLocalTime } from './time.js';

const overrideDayNames = (locale, getDayName) => ({ ...locale, localize: { ...locale.localize, day: getDayName } });

const IJEKAVIAN_DAY_NAMES = { ponedeljak: 'ponedjeljak', sreda: 'srijeda', sre: 'sri', nedelja: 'nedjelja' };
const serbian = overrideDayNames(srLatn, (day, options) => srLatn.localize.day(day, options).replace('.', ''));
const montenegrin = overrideDayNames(serbian, (day, options) => {
    const dayName = serbian.localize.day(day, options);
    return IJEKAVIAN_DAY_NAMES[dayName] ?? dayName;
});

const LOCALE_FORMATS = {
    sr: { dateLocale: serbian, intlLocale: 'sr-Latn', weekday: 'EEE', day: 'd.', year: 'yyyy.' },
    'sr-ME': { dateLocale: montenegrin, intlLocale: 'sr-Latn-ME', weekday: 'EEE', day: 'd.', year: 'yyyy.' },
    en: { dateLocale: enGB, intlLocale: 'en-GB', weekday: 'EEE', day: 'd', year: 'yyyy' },
    bg: { dateLocale: bg, intlLocale: 'bg', weekday: 'EEEEEE', day: 'd', year: 'yyyy' },
    ru: { dateLocale: ru, intlLocale: 'ru', weekday: 'EEEEEE', day: 'd', year: 'yyyy' },
};

export const LOCALES = Object.keys(LOCALE_FORMATS);
export const DEFAULT_LOCALE = 'en';

/** @type {(locale: string) => string} The tag for `Intl`, where plain `sr` would select Cyrillic. */
export const getIntlLocale = (locale) => LOCALE_FORMATS[locale].intlLocale;

const DATE_PATTERNS = {
    day: ({ day }) => day,
    weekday: ({ weekday }) => weekday,
    weekdayLong: () => 'EEEE',
    weekdayDay: ({ weekday }) => `${weekday} d`,
    dayMonth: ({ day }) => `${day} MMM`,
    weekdayDayMonth: ({ weekday, day }) => `${weekday} ${day} MMM`,
    weekdayDayMonthLong: ({ day }) => `EEEE, ${day} MMMM`,
    dayMonthYear: ({ day, year }) => `${day} MMM ${year}`,
    dayMonthYearLong: ({ day, year }) => `${day} MMMM ${year}`,
    monthYear: ({ year }) => `LLLL ${year}`,
};

/** @type {(date: string, style: keyof DATE_PATTERNS, locale: string) => string} Starts with a capital letter. */
export const formatDate = (date, style, locale) => {
    const formats = LOCALE_FORMATS[locale];
    const text = format(parseISO(date), DATE_PATTERNS[style](formats), { locale: formats.dateLocale });
    return text[0].toUpperCase() + text.slice(1);
};

/** @type {(startDate: string, endDate: string, style: keyof DATE_PATTERNS, locale: string) => string} `11–17 Jan` */
export const formatDateRange = (startDate, endDate, style, locale) => {
    const endText = formatDate(endDate, style, locale);
    if (startDate === endDate) {
        return endText;
    }
    return startDate.slice(0, 7) === endDate.slice(0, 7)
        ? `${formatDate(startDate, 'day', locale)}–${endText}`
        : `${formatDate(startDate, style, locale)} – ${endText}`;
};

/** @type {(interval: {start: number, end: number}, timeZone: string) => string} `06:00–14:00` */
export const formatTimeRange = ({ start, end }, timeZone) =>
    `${getLocalTime(start, timeZone)}–${getLocalTime(end, timeZone)}`;

/** @type {(interval: {start: number, end: number}, timeZone: string, locale: string) => string} */
export const formatInterval = (interval, timeZone, locale) => {
    const dateText = formatDate(getLocalDate(interval.start, timeZone), 'weekdayDayMonth', locale);
    return `${dateText}, ${formatTimeRange(interval, timeZone)}`;
};

/** @type {(value: number, locale: string, options?: Intl.NumberFormatOptions) => string} */
export const formatNumber = (value, locale, options = { maximumFractionDigits: 2 }) =>
    value.toLocaleString(getIntlLocale(locale), options).replace('-', '−');
