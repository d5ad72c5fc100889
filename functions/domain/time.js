// An instant is a number of epoch milliseconds. A date is a `YYYY-MM-DD` string, and a time is `HH:mm`.
import { tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { memoize } from 'es-toolkit/function';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const toDateString = (date) => lightFormat(date, 'yyyy-MM-dd');

/** @type {(date: string, dayCount: number) => string} */
export const addDaysToDate = (date, dayCount) => toDateString(addDays(parseISO(date), dayCount));

/** @type {(date: string, monthCount: number) => string} */
export const addMonthsToDate = (date, monthCount) => toDateString(addMonths(parseISO(date), monthCount));

/** @type {(date: string) => string} The first day of the month that contains `date`. */
export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

/** @type {(startDate: string, endDate: string) => number} Negative when endDate is earlier. */
export const countDaysBetween = (startDate, endDate) =>
    differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** @type {(date: string) => number} 1 (Monday) to 7 (Sunday). */
export const getIsoWeekday = (date) => getISODay(parseISO(date));

/** @type {(date: string) => string} The Monday of the week that contains `date`. */
export const getWeekStart = (date) => toDateString(startOfISOWeek(parseISO(date)));

/** @type {(startDate: string, dayCount: number) => string[]} */
export const listDates = (startDate, dayCount) =>
    Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

// The phones' Intl polyfill is slow, and clocks change only on a quarter hour of UTC.
const getOffsetLookup = memoize((timeZone) =>
    memoize((quarterHour) => tzOffset(timeZone, new Date(quarterHour * QUARTER_HOUR_MS)) * MINUTE_MS),
);

const getOffsetMs = (instant, timeZone) => getOffsetLookup(timeZone)(Math.floor(instant / QUARTER_HOUR_MS));

const toLocalIsoString = (instant, timeZone) => new Date(instant + getOffsetMs(instant, timeZone)).toISOString();

/** @type {(instant: number, timeZone: string) => string} */
export const getLocalDate = (instant, timeZone) => toLocalIsoString(instant, timeZone).slice(0, 10);

/** @type {(instant: number, timeZone: string) => string} */
export const getLocalTime = (instant, timeZone) => toLocalIsoString(instant, timeZone).slice(11, 16);

/**
 * Returns the instant of a wall-clock time. Around a clock change, a repeated time is its first occurrence and a
 * skipped time moves forward, whatever the device's own zone.
 *
 * @type {(date: string, time: string, timeZone: string) => number}
 */
export const toInstant = (date, time, timeZone) => {
    const wallClock = Date.parse(`${date}T${time}:00Z`);
    const candidates = [-DAY_MS, DAY_MS].map((distance) => wallClock - getOffsetMs(wallClock + distance, timeZone));
    return candidates.find((instant) => instant + getOffsetMs(instant, timeZone) === wallClock) ?? candidates[0];
};

/**
 * Converts wall-clock times to an interval. An `endTime` that is not after `startTime` is on the next day.
 *
 * @type {(date: string, startTime: string, endTime: string, timeZone: string) => {start: number, end: number}}
 */
export const toInterval = (date, startTime, endTime, timeZone) => ({
    start: toInstant(date, startTime, timeZone),
    end: toInstant(endTime <= startTime ? addDaysToDate(date, 1) : date, endTime, timeZone),
});

/** @type {(first: {start: number, end: number}, second: {start: number, end: number}) => boolean} Half-open. */
export const isOverlapping = (first, second) => first.start < second.end && second.start < first.end;

/**
 * Parses a typed time of day: `6`, `630`, `06:30`, `6.30`, `6,30`, `6 30`, `6h30`, `6ч` or `24:00`.
 *
 * @type {(text: string) => string | null} `HH:mm`, or null when `text` is not a time.
 */
export const parseTime = (text) => {
    const match = /^(\d{1,2}?)\s*[:.,hч]?\s*(\d{2})?\s*[hч]?$/i.exec(text.normalize('NFKC').trim());
    if (!match) {
        return null;
    }
    const [hours, minutes] = [match[1].padStart(2, '0'), match[2] ?? '00'];
    if (hours === '24' && minutes === '00') {
        return '00:00';
    }
    return hours < '24' && minutes < '60' ? `${hours}:${minutes}` : null;
};
