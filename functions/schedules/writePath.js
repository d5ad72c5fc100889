// The only code that changes a schedule's shifts: plan an edit, then commit it.
import { difference } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { settleClosedShifts } from '../decisions/applications.js';
import { CommandError } from '../domain/CommandError.js';
import { parseRecords, shiftSchema } from '../domain/records.js';
import { listAffectedEmployeeIds } from '../domain/schedule/changes.js';
import {
    assertWeekShiftCount,
    getOperationShiftId,
    reduceOperations,
    SHIFT_FIELDS,
} from '../domain/schedule/operations.js';
import { getEmployeeName } from '../scope/derivedFields.js';
import { announceSchedule } from './announcements.js';
import { assertNoBlockingConflicts, findEditConflicts } from './check.js';

/** @typedef {{schedule: import('./loadSchedule.js').LoadedSchedule, changes: import('../domain/schedule/operations.js').ShiftChange[]}} ScheduleEdit */

const assertShiftCount = async ({ db, reader }, schedule, changes) => {
    const addedCount = changes.reduce((count, { before, after }) => count + Boolean(after) - Boolean(before), 0);
    const query = db.collection('shifts').where('scheduleId', '==', schedule.id);
    if (addedCount > 0) {
        assertWeekShiftCount(addedCount + (await reader.count(query)));
    }
};

const resolveHolder = async ({ reader, now }, schedule, change) => {
    const { before, after } = change;
    if (!after || before?.employeeId === after.employeeId) {
        return change;
    }
    const employeeName = await getEmployeeName(reader, after.employeeId);
    const assignedAt = schedule.isPublished && after.employeeId ? now : null;
    return { ...change, after: { ...after, employeeName, assignedAt } };
};

/**
 * Validates `operations` (instants as epoch milliseconds) against the stored shifts. It writes nothing, and the
 * caller decides who may be assigned.
 *
 * @type {(context: object, schedule: import('./loadSchedule.js').LoadedSchedule, operations: object[]) => Promise<ScheduleEdit>}
 */
export const planScheduleEdit = async (context, schedule, operations) => {
    const records = await context.reader.getMany('shifts', [...new Set(operations.map(getOperationShiftId))]);
    const foreignShift = records.find((record) => record.scheduleId !== schedule.id);
    if (foreignShift) {
        throw new CommandError('not_found', `shift ${foreignShift.id} is not in schedule ${schedule.id}`, {
            shiftId: foreignShift.id,
        });
    }
    const changes = reduceOperations(parseRecords(shiftSchema, records), operations, schedule.week);
    await assertShiftCount(context, schedule, changes);
    return { schedule, changes: await Promise.all(changes.map((change) => resolveHolder(context, schedule, change))) };
};

/** @type {(context: object, schedule: import('./loadSchedule.js').LoadedSchedule) => void} */
export const writeNextVersion = ({ writes, now }, { id, location, week, version, isPublished }) =>
    writes.set(`schedules/${id}`, {
        locationId: location.id,
        weekStart: week.weekStart,
        status: isPublished ? 'published' : 'draft',
        version: version + 1,
        unitPath: location.unitPath,
        ...(isPublished && { publishedAt: new Date(now) }),
    });

const encodeShift = (schedule, shift) => ({
    ...pick(shift, [...SHIFT_FIELDS, 'employeeName']),
    start: new Date(shift.start),
    end: new Date(shift.end),
    ...(shift.assignedAt && { assignedAt: new Date(shift.assignedAt) }),
    scheduleId: schedule.id,
    locationId: schedule.location.id,
    isPublished: schedule.isPublished,
    unitPath: schedule.location.unitPath,
});

/**
 * Writes `edits` (at most one per schedule) and increments each version. An edit of a published week is refused
 * with `blocking_conflicts` if it adds one, is announced to the people affected, and answers the applicants of shifts
 * that are no longer open.
 *
 * @param {import('../commands/executeCommand.js').CommandContext} context
 * @param {ScheduleEdit[]} edits
 * @param {object} [options]
 * @param {string[]} [options.notifiedEmployeeIds] People to whom the caller sends its own push.
 * @param {boolean} [options.isDecision] A decision on a request, which checks and answers applicants in a draft too.
 * @returns {Promise<void>}
 */
export const commitScheduleEdits = async (context, edits, { notifiedEmployeeIds = [], isDecision = false } = {}) => {
    for (const edit of edits) {
        const { schedule, changes } = edit;
        if ((schedule.isPublished || isDecision) && changes.length > 0) {
            assertNoBlockingConflicts(schedule, await findEditConflicts(context, edit, edits));
            const acceptedShiftIds = await settleClosedShifts(context, changes, isDecision);
            if (schedule.isPublished) {
                const employeeIds = listAffectedEmployeeIds(
                    changes.filter(({ shiftId }) => !acceptedShiftIds.has(shiftId)),
                );
                await announceSchedule(context, schedule, 'changed', difference(employeeIds, notifiedEmployeeIds));
            }
        }
        writeNextVersion(context, schedule);
        for (const { shiftId, after } of changes) {
            if (after) {
                context.writes.set(`shifts/${shiftId}`, encodeShift(schedule, after));
            } else {
                context.writes.delete(`shifts/${shiftId}`);
            }
        }
    }
};
