import { chunk, groupBy } from 'es-toolkit/array';
import { createReader } from '../database/reader.js';
import { deriveId, runUnitOfWork } from '../database/unitOfWork.js';
import { getEntryInterval } from '../domain/attendance/entryRules.js';
import { countStaff } from '../domain/attendance/lateness.js';
import { timesheetEntrySchema } from '../domain/attendance/records.js';
import { parseRecords } from '../domain/records.js';
import { notifyManagers } from '../notifications/notify.js';
import { planUpdates } from './planUpdates.js';
import { filterShiftsByInterval } from './queries.js';

const CONCURRENT_LOCATION_COUNT = 10;

/** @type {(location: object, shift: {employeeId: string, employeeName: ?string, start: number, end: number}) => import('../notifications/notify.js').Message} */
export const buildLatenessMessage = (location, { employeeId, employeeName, start, end }) => ({
    type: 'lateness',
    targetType: 'employee',
    targetId: employeeId,
    messageKey: 'attendance.late',
    params: {
        employeeName: employeeName ?? '',
        locationName: location.name,
        shift: { start, end, timeZone: location.timezone },
    },
});

const writeLateness = async (context, location, { shiftId, before, after }) => {
    const path = `lateness/${shiftId}`;
    if (!after) {
        context.writes.delete(path);
        return;
    }
    const { employeeId, employeeName, shiftStart: start, shiftEnd: end } = after;
    const isNew = before?.employeeId !== employeeId;
    context.writes.set(path, {
        ...after,
        shiftStart: new Date(start),
        shiftEnd: new Date(end),
        detectedAt: new Date(isNew ? context.now : before.detectedAt),
        unitPath: location.unitPath,
    });
    if (after.isCurrent && after.status !== 'present') {
        await notifyManagers(
            { ...context, eventId: deriveId('lateness', shiftId, employeeId, start) },
            { unitPath: location.unitPath, employeeId },
            buildLatenessMessage(location, { employeeId, employeeName, start, end }),
        );
    }
};

const writeUpdate = async (context, { location, latenessChanges, staff }) => {
    if (staff) {
        context.writes.set(`locationStatuses/${location.id}`, {
            ...countStaff(staff),
            staff,
            locationId: location.id,
            unitPath: location.unitPath,
            updatedAt: new Date(context.now),
        });
    }
    await Promise.all(latenessChanges.map((change) => writeLateness(context, location, change)));
};

/**
 * Brings lateness records and location statuses up to date, and notifies of new lateness. Only an outdated location
 * enters a transaction, where it is planned again, so concurrent and repeated calls converge.
 *
 * @type {(db: FirebaseFirestore.Firestore, selection: import('./planUpdates.js').Selection) => Promise<void>}
 */
export const synchronizeAttendance = async (db, selection) => {
    const synchronizeLocation = ({ location }) =>
        runUnitOfWork(db, async (unitOfWork) => {
            const updates = await planUpdates(unitOfWork, { ...selection, filter: ['locationId', '==', location.id] });
            await Promise.all(updates.map((update) => writeUpdate({ ...unitOfWork, now: selection.now }, update)));
        });
    const errors = [];
    for (const updates of chunk(
        await planUpdates({ db, reader: createReader(db) }, selection),
        CONCURRENT_LOCATION_COUNT,
    )) {
        await Promise.all(updates.map((update) => synchronizeLocation(update).catch((error) => errors.push(error))));
    }
    if (errors.length > 0) {
        throw new AggregateError(errors, `attendance failed for ${errors.length} locations: ${errors[0].message}`);
    }
};

/**
 * Re-evaluates the shifts that a timesheet entry's old and new times can affect.
 *
 * @type {(change: {db: FirebaseFirestore.Firestore, before: ?object, after: ?object, now: number}) => Promise<void>}
 */
export const handleEntryChange = async ({ db, before, after, now }) => {
    const listShifts = (entry) =>
        createReader(db).list(
            filterShiftsByInterval(
                db.collection('shifts').where('employeeId', '==', entry.employeeId),
                getEntryInterval(entry),
            ),
        );
    const shifts = (await Promise.all(parseRecords(timesheetEntrySchema, [before, after]).map(listShifts)))
        .flat()
        .filter(({ isPublished, start }) => isPublished && start <= now);
    for (const [locationId, locationShifts] of Object.entries(groupBy(shifts, (shift) => shift.locationId))) {
        await synchronizeAttendance(db, {
            now,
            filter: ['locationId', '==', locationId],
            shiftIds: locationShifts.map(({ id }) => id),
        });
    }
};
