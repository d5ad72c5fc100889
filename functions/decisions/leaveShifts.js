import { isShiftDuringLeave } from '../domain/leave.js';
import { MAX_SHIFT_HOURS } from '../domain/limits.js';
import { locationSchema, parseRecords, shiftSchema } from '../domain/records.js';
import { DAY_MS, HOUR_MS } from '../domain/time.js';

/**
 * Lists a person's shifts that overlap a date range and have not ended, at every location, each with its `timeZone`.
 *
 * @type {(context: object, leave: {employeeId: string, start: string, end: string}) => Promise<object[]>}
 */
export const listLeaveShifts = async ({ db, reader, now }, leave) => {
    // A margin of one day covers the offset of any time zone.
    const earliestEnd = Math.max(now, Date.parse(leave.start) - DAY_MS);
    const query = db
        .collection('shifts')
        .where('employeeId', '==', leave.employeeId)
        .where('start', '>=', new Date(earliestEnd - MAX_SHIFT_HOURS * HOUR_MS))
        .where('start', '<', new Date(Date.parse(leave.end) + 2 * DAY_MS));
    const shifts = parseRecords(shiftSchema, await reader.list(query));
    const locations = await reader.getMany('locations', [...new Set(shifts.map(({ locationId }) => locationId))]);
    const timeZones = new Map(parseRecords(locationSchema, locations).map(({ id, timezone }) => [id, timezone]));
    return shifts
        .map((shift) => ({ ...shift, timeZone: timeZones.get(shift.locationId) }))
        .filter((shift) => shift.timeZone && shift.end > now && isShiftDuringLeave(shift, leave, shift.timeZone));
};

/** @type {(context: object, leave: object) => Promise<import('../schedules/assignments.js').Assignment[]>} What approval opens. */
export const listLeaveOpenings = async (context, leave) =>
    (await listLeaveShifts(context, leave))
        .filter(({ isPublished }) => isPublished)
        .map((shift) => ({ shift, employeeId: null }));
