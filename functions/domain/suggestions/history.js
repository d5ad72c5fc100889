import { memoize } from 'es-toolkit/function';
import { getRoleKey } from '../schedule/conflicts.js';
import { getIsoWeekday, getLocalDate, getLocalTime } from '../time.js';

/**
 * @typedef {object} History
 * @property {number} weekCount
 * @property {(shift: object) => Map<string, number>} getWeekCounts By employee, the number of weeks in which they
 *     had a shift of the same weekday, local times and role.
 */

/** @type {(shiftsByWeek: object[][], timeZone: string) => History} */
export const summarizeHistory = (shiftsByWeek, timeZone) => {
    const describeInstant = memoize(
        (instant) => `${getIsoWeekday(getLocalDate(instant, timeZone))} ${getLocalTime(instant, timeZone)}`,
    );
    const getCounts = memoize(() => new Map());
    const getPatternKey = ({ start, end, role }) =>
        `${describeInstant(start)} ${describeInstant(end)} ${getRoleKey(role)}`;
    for (const shifts of shiftsByWeek) {
        const distinctShifts = new Map(shifts.map((shift) => [`${shift.employeeId}/${getPatternKey(shift)}`, shift]));
        for (const shift of distinctShifts.values()) {
            const counts = getCounts(getPatternKey(shift));
            if (shift.employeeId) {
                counts.set(shift.employeeId, (counts.get(shift.employeeId) ?? 0) + 1);
            }
        }
    }
    return { weekCount: shiftsByWeek.length, getWeekCounts: (shift) => getCounts(getPatternKey(shift)) };
};
