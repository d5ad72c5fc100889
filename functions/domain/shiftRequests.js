// Applications for open shifts, and swap requests.
import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { CommandError } from './CommandError.js';
import { decisionFields } from './decisions.js';
import { scopedRecordSchema } from './records.js';
import { idSchema, withDefault } from './schemas.js';

/** @typedef {'deleted' | 'ended' | 'reassigned' | 'closed'} ShiftProblem */

/** The copy of a shift that a request keeps, so that it stays readable after the shift is deleted. */
export const shiftSummarySchema = z.object({
    scheduleId: z.string(),
    locationId: z.string(),
    start: z.number(),
    end: z.number(),
    role: z.string(),
});

export const shiftApplicationSchema = scopedRecordSchema.extend({
    ...decisionFields,
    shiftId: idSchema,
    shift: withDefault(shiftSummarySchema),
    locationId: withDefault(z.string()),
    employeeId: idSchema,
    employeeName: withDefault(z.string(), ''),
    status: z.enum(['pending', 'accepted', 'rejected']),
    /** The ShiftProblem for which an edit of the schedule rejected it. */
    shiftProblem: withDefault(z.string()),
});

export const swapRequestSchema = scopedRecordSchema.extend({
    ...decisionFields,
    fromShiftId: idSchema,
    fromShift: withDefault(shiftSummarySchema),
    fromLocationId: withDefault(z.string()),
    fromEmployeeId: withDefault(z.string()),
    fromEmployeeName: withDefault(z.string(), ''),
    toShiftId: withDefault(idSchema),
    toShift: withDefault(shiftSummarySchema),
    toLocationId: withDefault(z.string()),
    toShiftEmployeeId: withDefault(z.string()),
    toEmployeeId: idSchema,
    toEmployeeName: withDefault(z.string(), ''),
    status: z.enum(['pending', 'approved', 'rejected']),
});

/** @type {(swaps: object[]) => object[]} The earliest shift first. */
export const sortSwaps = (swaps) => sortBy(swaps, [({ fromShift }) => fromShift?.start ?? 0]);

/** @type {(shift: ?object, expectedHolderId: ?string, now: number) => ?ShiftProblem} Why `shift` cannot change hands. */
export const findShiftProblem = (shift, expectedHolderId, now) => {
    if (!shift) {
        return 'deleted';
    }
    if (shift.employeeId !== expectedHolderId) {
        return 'reassigned';
    }
    return shift.end <= now ? 'ended' : null;
};

/** @type {(shift: ?object, now: number) => ?ShiftProblem} Why `shift` cannot go to an applicant. */
export const findOpenShiftProblem = (shift, now) =>
    findShiftProblem(shift, null, now) ?? (shift.isOpen ? null : 'closed');

/**
 * Finds why a swap cannot be approved. Holders are recorded shortly after a request is written, so `requestedAt`
 * also reveals a shift that changed hands in between.
 *
 * @type {(swap: object, shifts: {fromShift: ?object, toShift: ?object}, requestedAt: number, now: number) => ?ShiftProblem}
 */
export const findSwapProblem = (swap, { fromShift, toShift }, requestedAt, now) => {
    const problem =
        findShiftProblem(fromShift, swap.fromEmployeeId, now) ??
        (swap.toShiftId && findShiftProblem(toShift, swap.toEmployeeId, now));
    const hasOriginalHolders =
        ![null, swap.toEmployeeId].includes(swap.fromEmployeeId) &&
        (!swap.toShiftId || swap.toShiftEmployeeId === swap.toEmployeeId) &&
        ![fromShift, toShift].some((shift) => shift?.assignedAt > requestedAt);
    return problem ?? (hasOriginalHolders ? null : 'reassigned');
};

/** @type {(shiftId: string, problem: ?ShiftProblem) => void} Refuses with `shift_changed`. */
export const assertNoShiftProblem = (shiftId, problem) => {
    if (problem) {
        throw new CommandError('shift_changed', `the request for shift ${shiftId} is outdated: ${problem}`, {
            problem,
        });
    }
};
