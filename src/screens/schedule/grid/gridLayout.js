import { getRoleKey } from '@smena/functions/domain/schedule/conflicts';
import { getDayIndex } from '@smena/functions/domain/schedule/week';
import { getLocalTime } from '@smena/functions/domain/time';
import { memoize } from 'es-toolkit/function';

/** @typedef {{key: string, startTime: string, endTime: string, role: string, shiftsByDay: object[][]}} GridRow Shifts with equal local times and role. */

// Time zone conversion is slow, and a week has few distinct instants.
const getTimeConverter = memoize((week) => memoize((instant) => getLocalTime(instant, week.timeZone)), {
    cache: new WeakMap(),
});

const compareBy = (field) => (first, second) => (first[field] < second[field] ? -1 : 1);

/** @type {(shifts: object[], week: object) => {rows: GridRow[], findShift: (shiftId: string) => ?{shift: object, dayIndex: number}}} */
export const buildGridLayout = (shifts, week) => {
    const toLocalTime = getTimeConverter(week);
    const rowsByKey = new Map();
    for (const shift of shifts) {
        const [startTime, endTime] = [toLocalTime(shift.start), toLocalTime(shift.end)];
        const key = `${startTime}${endTime}${getRoleKey(shift.role)}`;
        if (!rowsByKey.has(key)) {
            rowsByKey.set(key, {
                key,
                startTime,
                endTime,
                role: shift.role,
                shiftsByDay: Array.from({ length: 7 }, () => []),
            });
        }
        rowsByKey.get(key).shiftsByDay[Math.min(getDayIndex(week, shift.start), 6)].push(shift);
    }
    const rows = [...rowsByKey.values()].sort(compareBy('key'));
    // Ordering by id keeps a slot in place when its holder changes.
    rows.forEach(({ shiftsByDay }) => shiftsByDay.forEach((dayShifts) => dayShifts.sort(compareBy('id'))));
    const findShift = (shiftId) => {
        const shift = shifts.find(({ id }) => id === shiftId);
        return shift && { shift, dayIndex: Math.min(getDayIndex(week, shift.start), 6) };
    };
    return { rows, findShift };
};

/**
 * Splits each row into lines of equal height, with at most one slot per entry of `dayIndexes`.
 *
 * @type {(rows: GridRow[], dayIndexes: number[]) => {row: GridRow, slotIndex: number}[]}
 */
export const listGridLines = (rows, dayIndexes) =>
    rows.flatMap((row) =>
        Array.from(
            { length: Math.max(1, ...dayIndexes.map((dayIndex) => row.shiftsByDay[dayIndex].length)) },
            (_, slotIndex) => ({ row, slotIndex }),
        ),
    );
