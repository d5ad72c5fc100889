import { sumBy } from 'es-toolkit/math';
import { resolvePolicy } from '../policy.js';
import { getLocalDate, getMonthStart } from '../time.js';
import { countClockMinutes, getEntryInterval } from './entryRules.js';
import { evaluateAttendance, getExpectedClockOut, MAX_SHIFT_GAP_MS } from './lateness.js';

/**
 * An entry, or a shift that has none.
 *
 * @typedef {object} TimesheetRow
 * @property {string} id
 * @property {?object} entry
 * @property {string} date The local date of `start`.
 * @property {string} timeZone
 * @property {?string} locationId
 * @property {number} start
 * @property {?number} end
 * @property {?number} workedMinutes Null without a clock-out.
 * @property {number} minutesLate
 * @property {boolean} isUnclosed The clock-out is overdue.
 */

const isUnclosed = (entry, shifts, now) =>
    entry.clockOut === null &&
    now >= Math.min((getExpectedClockOut(entry, shifts) ?? Infinity) + MAX_SHIFT_GAP_MS, getEntryInterval(entry).end);

/**
 * Builds one person's month, newest row first. A row belongs to the month of its start. `scheduledMinutes` covers
 * the shifts that have started, and `workedMinutes` is the sum of the rows.
 *
 * @param {{shifts: object[], entries: object[], leaveRequests: object[]}} records Published shifts only.
 * @param {{monthStart: string, policies: object[], getTimeZone: (locationId: ?string) => string, now: number}} context
 * @returns {{rows: TimesheetRow[], scheduledMinutes: number, workedMinutes: number, lateCount: number}}
 */
export const buildTimesheet = (records, { monthStart, policies, getTimeZone, now }) => {
    const createRow = ({ id, locationId }, start, end) => {
        const timeZone = getTimeZone(locationId);
        return {
            id,
            locationId,
            start,
            end,
            timeZone,
            date: getLocalDate(start, timeZone),
            entry: null,
            workedMinutes: null,
            minutesLate: 0,
            isUnclosed: false,
        };
    };
    const isInMonth = ({ date }) => getMonthStart(date) === monthStart;
    const attendances = records.shifts
        .filter(({ start }) => start <= now)
        .map((shift) => {
            const row = createRow(shift, shift.start, shift.end);
            const policy = resolvePolicy(shift.unitPath, policies);
            return { row, ...evaluateAttendance(shift, records, { policy, timeZone: row.timeZone, now }) };
        });
    const entryRows = records.entries.map((entry) => ({
        ...createRow(entry, entry.clockIn, entry.clockOut),
        entry,
        workedMinutes: entry.clockOut === null ? null : countClockMinutes(entry.clockIn, entry.clockOut),
        minutesLate: sumBy(attendances, ({ entries, minutesLate }) => (entries[0] === entry ? minutesLate : 0)),
        isUnclosed: isUnclosed(entry, records.shifts, now),
    }));
    const missingRows = attendances
        .filter(({ status }) => !['present', 'excused'].includes(status))
        .map(({ row }) => row);
    const rows = [...entryRows, ...missingRows].filter(isInMonth).sort((first, second) => second.start - first.start);
    return {
        rows,
        scheduledMinutes: sumBy(attendances, ({ row, status }) =>
            isInMonth(row) && status !== 'excused' ? countClockMinutes(row.start, row.end) : 0,
        ),
        workedMinutes: sumBy(rows, ({ workedMinutes }) => workedMinutes ?? 0),
        lateCount: rows.filter(({ minutesLate }) => minutesLate > 0).length,
    };
};

/** @type {(minuteCount: number) => string} `7:05` */
export const formatDuration = (minuteCount) =>
    `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
