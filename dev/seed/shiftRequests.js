import { sortBy } from 'es-toolkit/array';
import { HOUR_MS, isOverlapping } from '../../functions/domain/time.js';
import { STAFF_PROFILES } from './company.js';
import { getStaffId } from './organization.js';

/** A request stays decidable for at least this long after the seed is written. */
const MIN_NOTICE_MS = 8 * HOUR_MS;
const APPLICANT_COUNT = 3;

/** `shifts` are a site's upcoming assigned barista shifts: published ones first, then next week's draft. */
const loadSite = (records, siteId, now) => {
    const siteShifts = Object.entries(records)
        .filter(([path, { locationId }]) => path.startsWith('shifts/') && locationId === siteId)
        .map(([path, shift]) => ({ ...shift, id: path.split('/')[1] }));
    const requestedIds = Object.values(records).flatMap(({ fromShiftId, toShiftId }) =>
        fromShiftId ? [fromShiftId, toShiftId] : [],
    );
    const upcomingShifts = siteShifts.filter(
        ({ id, role, employeeId, start }) =>
            role === 'Barista' && employeeId && start > now + MIN_NOTICE_MS && !requestedIds.includes(id),
    );
    return {
        shifts: sortBy(upcomingShifts, [({ isPublished, start }) => (isPublished ? -start : Number(start))]),
        listAvailableIds: (shift) =>
            STAFF_PROFILES.flatMap(({ roles }, index) =>
                roles.includes(shift.role) ? [getStaffId(siteId, index)] : [],
            ).filter((id) => !siteShifts.some((other) => other.employeeId === id && isOverlapping(other, shift))),
    };
};

const addOpenShift = (records, siteId, now) => {
    const { shifts, listAvailableIds } = loadSite(records, siteId, now);
    const [shift] = shifts;
    Object.assign(records[`shifts/${shift.id}`], { employeeId: null, isOpen: true });
    for (const employeeId of listAvailableIds(shift).slice(0, APPLICANT_COUNT)) {
        records[`shiftApplications/application-${employeeId}`] = {
            shiftId: shift.id,
            employeeId,
            appliedAt: new Date(now - HOUR_MS),
            status: 'pending',
        };
    }
};

const addOneWaySwap = (records, siteId, now) => {
    const { shifts, listAvailableIds } = loadSite(records, siteId, now);
    records[`swapRequests/one-way-${siteId}`] = {
        fromShiftId: shifts[0].id,
        toEmployeeId: listAvailableIds(shifts[0])[0],
        status: 'pending',
    };
};

const addTwoWaySwap = (records, siteId, now) => {
    const { shifts, listAvailableIds } = loadSite(records, siteId, now);
    const [fromShift] = shifts;
    const toShift = shifts.find(
        (shift) =>
            listAvailableIds(fromShift).includes(shift.employeeId) &&
            listAvailableIds(shift).includes(fromShift.employeeId),
    );
    records[`swapRequests/two-way-${siteId}`] = {
        fromShiftId: fromShift.id,
        toEmployeeId: toShift.employeeId,
        toShiftId: toShift.id,
        status: 'pending',
    };
};

/** @type {(records: Record<string, object>, now: number) => void} Adds open shifts with applicants, and swaps. */
export const addShiftRequests = (records, now) => {
    addOpenShift(records, 'dorcol', now);
    addOpenShift(records, 'sofia', now);
    addTwoWaySwap(records, 'dorcol', now);
    addOneWaySwap(records, 'vracar', now);
};
