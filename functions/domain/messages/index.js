// Texts of notifications and employee pushes. The server stores a rendered copy; the app renders its own language.
import { mapValues } from 'es-toolkit/object';
import { createInstance } from 'i18next';
import { DEFAULT_LOCALE, formatDate, formatDateRange, formatInterval, formatNumber, LOCALES } from '../formatting.js';
import { formatAmount } from '../money.js';
import attendance from './attendance.js';
import bonuses from './bonuses.js';
import documents from './documents.js';
import leave from './leave.js';
import requests from './requests.js';
import schedule from './schedule.js';

export const MESSAGE_CATALOGS = { attendance, bonuses, documents, leave, requests, schedule };

/**
 * Creates an i18next instance whose keys are `<catalog>.<key>`. It adds the formats `date` (a date), `dateRange`
 * (`{start, end}` dates), `interval` (`{start, end, timeZone}` instants), `amount` and `number`.
 *
 * @type {(catalogs: Record<string, Record<string, object>>) => import('i18next').i18n}
 */
export const createTranslator = (catalogs) => {
    const translator = createInstance();
    translator.init({
        resources: Object.fromEntries(
            LOCALES.map((locale) => [locale, { translation: mapValues(catalogs, (catalog) => catalog[locale]) }]),
        ),
        lng: DEFAULT_LOCALE,
        fallbackLng: DEFAULT_LOCALE,
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    const { formatter } = translator.services;
    formatter.add('date', (date, locale) => formatDate(date, 'dayMonth', locale));
    formatter.add('dateRange', ({ start, end }, locale) => formatDateRange(start, end, 'dayMonth', locale));
    formatter.add('interval', (interval, locale) => formatInterval(interval, interval.timeZone, locale));
    formatter.add('amount', (amount, locale) => formatAmount(amount, locale));
    formatter.add('number', (value, locale) => formatNumber(value, locale));
    return translator;
};

const messageTranslator = createTranslator(MESSAGE_CATALOGS);

/** @type {(messageKey: string, params: object, locale: string) => ?{title: string, body: string}} Null if unknown. */
export const renderMessage = (messageKey, params, locale) => {
    const options = { lng: LOCALES.includes(locale) ? locale : DEFAULT_LOCALE, count: params.count, replace: params };
    if (!messageTranslator.exists(`${messageKey}.title`, options)) {
        return null;
    }
    return {
        title: messageTranslator.t(`${messageKey}.title`, options),
        body: messageTranslator.t(`${messageKey}.body`, options),
    };
};
