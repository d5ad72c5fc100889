import { assertNoShiftProblem, findSwapProblem, swapRequestSchema } from '../domain/shiftRequests.js';
import { loadShift } from '../schedules/loadSchedule.js';
import { assertInScope, requireRecord } from '../scope/access.js';
import { deriveSwapFields } from '../scope/requestDerivations.js';

/**
 * Loads a swap in the caller's scope with current derived fields. `problem` is why it cannot be approved, and
 * otherwise `assignments` are what approval would do.
 *
 * @type {(context: object, swapRequestId: string) => Promise<{swap: object, problem: ?string, assignments: object[]}>}
 */
export const requireSwap = async ({ db, reader, manager, now }, swapRequestId) => {
    // The creation time never changes, so it is read outside the transaction.
    const [record, { createTime }] = await Promise.all([
        requireRecord(reader, 'swapRequests', swapRequestId, swapRequestSchema),
        db.doc(`swapRequests/${swapRequestId}`).get(),
    ]);
    const swap = { ...record, ...(await deriveSwapFields(reader, record)) };
    assertNoShiftProblem(swap.fromShiftId, swap.fromLocationId ? null : 'deleted');
    assertInScope(manager, swap.unitPath, 'swapRequests', swapRequestId);
    const [fromShift, toShift] = await Promise.all(
        [swap.fromShiftId, swap.toShiftId].map((id) => loadShift(reader, id)),
    );
    const problem = findSwapProblem(swap, { fromShift, toShift }, createTime.toMillis(), now);
    const assignments = [
        { shift: fromShift, employeeId: swap.toEmployeeId },
        { shift: toShift, employeeId: swap.fromEmployeeId },
    ];
    return { swap, problem, assignments: problem ? [] : assignments.filter(({ shift }) => shift) };
};
