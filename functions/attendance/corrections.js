// What the commands that change a timesheet share.
import { pick } from 'es-toolkit/object';
import { findOverlappingEntry, findTimeViolation, MAX_ENTRY_MS } from '../domain/attendance/entryRules.js';
import { timesheetEntrySchema } from '../domain/attendance/records.js';
import { CommandError } from '../domain/CommandError.js';
import { getFullName, locationSchema, parseRecords } from '../domain/records.js';
import { requireEmployee, requireRecord } from '../scope/access.js';

/** @type {(context: object, entryId: string) => Promise<object>} An entry whose employee is in the caller's scope. */
export const requireEntry = async (context, entryId) => {
    const entry = await requireRecord(context.reader, 'timesheetEntries', entryId, timesheetEntrySchema);
    await requireEmployee(context, entry.employeeId);
    return entry;
};

/** @type {(context: object, entry: object) => Promise<void>} Refuses with `invalid_input` or `timesheet_overlap`. */
export const assertValidTimes = async ({ db, reader, now }, entry) => {
    const violation = findTimeViolation(entry, now);
    if (violation) {
        throw new CommandError('invalid_input', `${violation.field} is invalid: ${violation.rule}`, violation);
    }
    const query = db.collection('timesheetEntries').where('employeeId', '==', entry.employeeId);
    const rangeStart = new Date(entry.clockIn - MAX_ENTRY_MS);
    const records = await Promise.all([
        reader.list(query.where('clockIn', '>=', rangeStart).where('clockIn', '<', new Date(entry.clockOut))),
        // A device entry has no length limit, so the last one before the range can reach into it.
        reader.list(query.where('clockIn', '<', rangeStart).orderBy('clockIn', 'desc').limit(1)),
    ]);
    const other = findOverlappingEntry(entry, parseRecords(timesheetEntrySchema, records.flat()));
    if (other) {
        throw new CommandError('timesheet_overlap', `the interval overlaps timesheet entry ${other.id}`, {
            timesheetEntryId: other.id,
            ...pick(other, ['clockIn', 'clockOut']),
        });
    }
};

/** @type {(context: object, payload: {reason: string, verifiedBy: string}) => object} Who changed an entry, and why. */
export const buildAttribution = ({ manager }, { reason, verifiedBy }) => ({
    reason,
    verifiedBy,
    enteredBy: manager.id,
    enteredByName: manager.employeeName,
});

/** @type {(context: object, entry: object, payload: {reason: string, verifiedBy: string}) => Promise<object>} */
export const buildEntryAudit = async ({ reader }, entry, { reason, verifiedBy }) => {
    const location = locationSchema.safeParse(await reader.get('locations', entry.locationId)).data;
    return {
        targetType: 'timesheetEntry',
        targetId: entry.id,
        employeeId: entry.employeeId,
        employeeIds: [entry.employeeId],
        summary: {
            employeeName: getFullName(await reader.get('employees', entry.employeeId)),
            locationName: location?.name ?? null,
            timeZone: location?.timezone ?? 'UTC',
            ...pick(entry, ['clockIn', 'clockOut']),
            reason,
            verifiedBy,
        },
    };
};
