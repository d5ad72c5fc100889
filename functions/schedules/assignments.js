// Changes of holder that the server makes itself: for leave, applications, swaps and cover.
import { groupBy } from 'es-toolkit/array';
import { parseScheduleId } from '../domain/schedule/week.js';
import { loadSchedule } from './loadSchedule.js';
import { commitScheduleEdits, planScheduleEdit } from './writePath.js';

/** @typedef {{shift: {id: string, scheduleId: string}, employeeId: ?string}} Assignment A null holder opens the shift. */

const toOperation = ({ shift, employeeId }) => ({
    type: 'update',
    shiftId: shift.id,
    changes: { employeeId, isOpen: !employeeId },
});

/**
 * Plans one edit per schedule. It does not check scope: the decision that it follows from authorises it.
 *
 * @type {(context: object, assignments: Assignment[]) => Promise<import('./writePath.js').ScheduleEdit[]>}
 */
export const planAssignments = (context, assignments) =>
    Promise.all(
        Object.entries(groupBy(assignments, ({ shift }) => shift.scheduleId)).map(async ([scheduleId, group]) =>
            planScheduleEdit(context, await loadSchedule(context, parseScheduleId(scheduleId)), group.map(toOperation)),
        ),
    );

/**
 * Commits `assignments`, refusing a blocking conflict even in a draft, and returns the ids of the changed schedules.
 *
 * @type {(context: object, assignments: Assignment[], notifiedEmployeeIds: string[]) => Promise<string[]>}
 */
export const commitAssignments = async (context, assignments, notifiedEmployeeIds) => {
    const edits = await planAssignments(context, assignments);
    await commitScheduleEdits(context, edits, { notifiedEmployeeIds, isDecision: true });
    return edits.map(({ schedule }) => schedule.id);
};
