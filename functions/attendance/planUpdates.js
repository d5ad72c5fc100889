// Compares the stored lateness records and location statuses with what the shifts and timesheets now imply.
import { groupBy, sortBy, unionBy, uniq } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { evaluateAttendance, isInProgress } from '../domain/attendance/lateness.js';
import { locationSchema, parseRecords, shiftSchema } from '../domain/records.js';
import { MINUTE_MS } from '../domain/time.js';
import { getLocationUnitPath, getPolicy } from '../scope/access.js';
import { filterShiftsByInterval, loadHolderRecords } from './queries.js';

/** Shifts that ended this recently are evaluated too, so a few missed runs lose nothing. */
const LOOKBACK_MS = 10 * MINUTE_MS;

/**
 * @typedef {object} Selection
 * @property {number} now
 * @property {[string, string, *]} [filter] On `unitPath` or `locationId`; the whole company by default.
 * @property {string[]} [shiftIds] Earlier shifts to evaluate along with those around `now`.
 *
 * @typedef {object} LocationUpdate
 * @property {object} location
 * @property {{shiftId: string, before: ?object, after: ?object}[]} latenessChanges
 * @property {?object[]} staff Null when unchanged.
 */

const getId = ({ id }) => id;
const getLocationId = ({ locationId }) => locationId;

const buildLateness = ({ shift, status, minutesLate }, now) => ({
    ...pick(shift, ['employeeId', 'employeeName', 'scheduleId', 'locationId']),
    shiftId: shift.id,
    shiftStart: shift.start,
    shiftEnd: shift.end,
    isCurrent: isInProgress(shift, now),
    status,
    minutesLate,
});

/** The app derives the running minutes, so they alone do not cause a write. */
const isUpToDate = (stored, expected) =>
    Object.entries(expected.status === 'present' ? expected : omit(expected, ['minutesLate'])).every(
        ([field, value]) => (stored[field] ?? null) === value,
    );

const listLatenessChanges = (attendances, storedRecords, now) => {
    const storedById = new Map(storedRecords.map((record) => [record.id, record]));
    const expectedById = new Map(
        attendances
            .filter(({ minutesLate }) => minutesLate > 0)
            .map((attendance) => [attendance.shift.id, buildLateness(attendance, now)]),
    );
    return uniq([...storedById.keys(), ...expectedById.keys()])
        .map((shiftId) => ({ shiftId, before: storedById.get(shiftId), after: expectedById.get(shiftId) }))
        .filter(({ before, after }) => !(before && after && isUpToDate(before, after)));
};

const listStaff = (attendances, now) =>
    sortBy(
        attendances
            .filter(({ shift, status }) => status !== 'excused' && isInProgress(shift, now))
            .map(({ shift, status, entries }) => ({
                ...pick(shift, ['employeeId', 'employeeName', 'role']),
                shiftId: shift.id,
                status,
                hasClockedOut:
                    entries.length > 0 && entries.every(({ clockOut }) => clockOut !== null && clockOut <= now),
            })),
        ['employeeName', 'shiftId'],
    );

const loadSelection = async ({ db, reader }, { now, filter, shiftIds = [] }) => {
    const getQuery = (collection) => (filter ? db.collection(collection).where(...filter) : db.collection(collection));
    const [recentShifts, currentLateness, statuses] = await Promise.all([
        reader.list(filterShiftsByInterval(getQuery('shifts'), { start: now - LOOKBACK_MS, end: now })),
        reader.list(getQuery('lateness').where('isCurrent', '==', true)),
        reader.list(getQuery('locationStatuses')),
    ]);
    const recentIds = new Set(recentShifts.map(getId));
    const otherIds = uniq([...shiftIds, ...currentLateness.map(getId)]).filter((id) => !recentIds.has(id));
    const endedIds = recentShifts.filter(({ end }) => end <= now).map(getId);
    const [otherShifts, earlierLateness] = await Promise.all([
        reader.getMany('shifts', otherIds),
        reader.getMany('lateness', [...otherIds, ...endedIds]),
    ]);
    return {
        shifts: parseRecords(shiftSchema, [...recentShifts, ...otherShifts]).filter(
            ({ isPublished, employeeId, start }) => isPublished && employeeId && start <= now,
        ),
        lateness: unionBy(currentLateness, earlierLateness, getId),
        statuses,
    };
};

/** @type {(context: {db: object, reader: object}, selection: Selection) => Promise<LocationUpdate[]>} Outdated locations only. */
export const planUpdates = async (context, selection) => {
    const { reader } = context;
    const { now } = selection;
    const { shifts, lateness, statuses } = await loadSelection(context, selection);
    const recordsByShift = await loadHolderRecords(context, shifts);
    const [shiftsByLocation, latenessByLocation] = [shifts, lateness].map((records) => groupBy(records, getLocationId));
    const storedStaffByLocation = new Map(
        statuses.filter(({ scheduled }) => scheduled > 0).map(({ id, staff }) => [id, staff]),
    );

    const planLocation = async (locationId) => {
        const location = locationSchema.safeParse(await reader.get('locations', locationId)).data;
        const unitPath = await getLocationUnitPath(reader, locationId);
        if (!location || !unitPath) {
            return [];
        }
        const rules = { policy: await getPolicy(reader, unitPath), timeZone: location.timezone, now };
        const attendances = (shiftsByLocation[locationId] ?? []).map((shift) => ({
            shift,
            ...evaluateAttendance(shift, recordsByShift.get(shift.id), rules),
        }));
        const latenessChanges = listLatenessChanges(attendances, latenessByLocation[locationId] ?? [], now);
        const staff = listStaff(attendances, now);
        const hasStaffChanged = !isEqual(staff, storedStaffByLocation.get(locationId) ?? []);
        return hasStaffChanged || latenessChanges.length > 0
            ? [{ location: { ...location, unitPath }, latenessChanges, staff: hasStaffChanged ? staff : null }]
            : [];
    };
    const locationIds = uniq([...[...shifts, ...lateness].map(getLocationId), ...storedStaffByLocation.keys()]);
    return (await Promise.all(locationIds.map(planLocation))).flat();
};
