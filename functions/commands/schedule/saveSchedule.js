import { listEmployeeIds } from '../../domain/schedule/changes.js';
import { getOperationShiftId, operationsSchema } from '../../domain/schedule/operations.js';
import { getScheduleId } from '../../domain/schedule/week.js';
import { buildScheduleAudit, summarizeChanges } from '../../schedules/audit.js';
import { requireSchedule, versionedScheduleKeySchema } from '../../schedules/loadSchedule.js';
import { commitScheduleEdits, planScheduleEdit } from '../../schedules/writePath.js';
import { requireEmployee } from '../../scope/access.js';

export default {
    schema: versionedScheduleKeySchema.extend({ operations: operationsSchema }),
    listPrefetchKeys: ({ locationId, weekStart, operations }) => [
        ['locations', locationId],
        ['schedules', getScheduleId(locationId, weekStart)],
        ...operations.map((operation) => ['shifts', getOperationShiftId(operation)]),
        ...listEmployeeIds(operations.map(({ shift, changes }) => shift ?? changes)).map((id) => ['employees', id]),
    ],
    execute: async (context, payload) => {
        const schedule = await requireSchedule(context, payload);
        const edit = await planScheduleEdit(context, schedule, payload.operations);
        const reassignments = edit.changes.filter(({ before, after }) => before?.employeeId !== after?.employeeId);
        await Promise.all(
            listEmployeeIds(reassignments.map(({ after }) => after)).map((id) => requireEmployee(context, id)),
        );
        await commitScheduleEdits(context, [edit]);
        return {
            result: { version: schedule.version + 1 },
            audit: { ...buildScheduleAudit(schedule), ...summarizeChanges(edit) },
        };
    },
};
