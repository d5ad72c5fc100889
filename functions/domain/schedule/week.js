import { listDates, toInstant } from '../time.js';

/** A shift that starts on Sunday can reach Tuesday, so a week's calendar has nine days. */
const CALENDAR_DAY_COUNT = 9;

/**
 * @typedef {object} Week
 * @property {string} weekStart
 * @property {string} timeZone
 * @property {number} start
 * @property {number} end
 * @property {string[]} dates The week's seven dates and the following ones.
 * @property {number[]} dayStarts Local midnight of each entry of `dates`.
 */

/** @type {(weekStart: string, timeZone: string) => Week} */
export const createWeek = (weekStart, timeZone) => {
    const dates = listDates(weekStart, CALENDAR_DAY_COUNT);
    const dayStarts = dates.map((date) => toInstant(date, '00:00', timeZone));
    return { weekStart, timeZone, start: dayStarts[0], end: dayStarts[7], dates, dayStarts };
};

/** @type {(week: Week, instant: number) => number} Index into `week.dates`, clamped to its range. */
export const getDayIndex = ({ dayStarts }, instant) => {
    let dayIndex = dayStarts.length - 1;
    while (dayIndex > 0 && dayStarts[dayIndex] > instant) {
        dayIndex -= 1;
    }
    return dayIndex;
};

/** @type {(locationId: string, weekStart: string) => string} */
export const getScheduleId = (locationId, weekStart) => `${locationId}_${weekStart}`;

/** @type {(scheduleId: string) => {locationId: string, weekStart: string}} */
export const parseScheduleId = (scheduleId) => ({
    locationId: scheduleId.slice(0, -11),
    weekStart: scheduleId.slice(-10),
});
