// Each read is bounded by an interval, so its cost does not grow with the history.
import { sortBy, unionBy } from 'es-toolkit/array';
import { MAX_ENTRY_MS } from '../domain/attendance/entryRules.js';
import { MAX_SHIFT_GAP_MS } from '../domain/attendance/lateness.js';
import { timesheetEntrySchema } from '../domain/attendance/records.js';
import { MAX_SHIFT_HOURS } from '../domain/limits.js';
import { parseRecords, shiftSchema } from '../domain/records.js';
import { groupByEmployee } from '../domain/schedule/conflicts.js';
import { DAY_MS, getLocalDate, HOUR_MS } from '../domain/time.js';

const MAX_PERIOD_MS = 2 * DAY_MS;

/**
 * The result includes drafts: with `isPublished` in these indexes, publishing a large week would exceed the size limit
 * of a commit.
 *
 * @type {(shiftsQuery: FirebaseFirestore.Query, interval: {start: number, end: number}) => FirebaseFirestore.Query}
 */
export const filterShiftsByInterval = (shiftsQuery, { start, end }) =>
    shiftsQuery
        .where('end', '>', new Date(start))
        // This bound keeps the index scan from running through every future shift.
        .where('end', '<=', new Date(end + MAX_SHIFT_HOURS * HOUR_MS))
        .where('start', '<=', new Date(end));

const loadPeriodRecords = async ({ db, reader }, shifts) => {
    const shiftsByEmployee = groupByEmployee(shifts);
    const employeeIds = [...shiftsByEmployee.keys()];
    const firstStart = Math.min(...shifts.map(({ start }) => start));
    const interval = { start: firstStart - MAX_ENTRY_MS, end: Math.max(...shifts.map(({ end }) => end)) };
    const entriesQuery = db
        .collection('timesheetEntries')
        .where('clockIn', '>', new Date(interval.start))
        .where('clockIn', '<', new Date(interval.end));
    const leaveQuery = db.collection('leaveRequests').where('end', '>=', getLocalDate(firstStart - DAY_MS, 'UTC'));
    const [entries, leaveRequests] = await Promise.all(
        [entriesQuery, leaveQuery].map((query) => reader.listWhereIn(query, 'employeeId', employeeIds)),
    );
    const entriesByEmployee = groupByEmployee(parseRecords(timesheetEntrySchema, entries));
    const leaveByEmployee = groupByEmployee(leaveRequests);

    // Other shifts matter only to an open entry from well before a shift, which may belong to one of them.
    const hasEarlyOpenEntry = (id) =>
        entriesByEmployee
            .get(id)
            ?.some(
                ({ clockIn, clockOut }) =>
                    clockOut === null &&
                    shiftsByEmployee.get(id).some(({ start }) => clockIn < start - MAX_SHIFT_GAP_MS),
            );
    const otherShifts = await reader.listWhereIn(
        filterShiftsByInterval(db.collection('shifts'), interval),
        'employeeId',
        employeeIds.filter(hasEarlyOpenEntry),
    );
    const allShiftsByEmployee = groupByEmployee(
        unionBy(
            shifts,
            parseRecords(shiftSchema, otherShifts).filter(({ isPublished }) => isPublished),
            ({ id }) => id,
        ),
    );
    return shifts.map(({ id, employeeId }) => [
        id,
        {
            shifts: allShiftsByEmployee.get(employeeId),
            entries: entriesByEmployee.get(employeeId) ?? [],
            leaveRequests: leaveByEmployee.get(employeeId) ?? [],
        },
    ]);
};

/** Shifts that are days apart get separate queries, so correcting an old entry does not read every entry since. */
const splitIntoPeriods = (shifts) => {
    const periods = [];
    for (const shift of sortBy(shifts, ['start'])) {
        if (periods.length === 0 || shift.start - periods.at(-1)[0].start > MAX_PERIOD_MS) {
            periods.push([]);
        }
        periods.at(-1).push(shift);
    }
    return periods;
};

/**
 * Loads the `holderRecords` that `evaluateAttendance` needs for assigned `shifts`.
 *
 * @type {(context: {db: object, reader: object}, shifts: object[]) => Promise<Map<string, object>>} By shift id.
 */
export const loadHolderRecords = async (context, shifts) =>
    new Map((await Promise.all(splitIntoPeriods(shifts).map((period) => loadPeriodRecords(context, period)))).flat());
