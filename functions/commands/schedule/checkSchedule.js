import { difference } from 'es-toolkit/array';
import { z } from 'zod';
import { MAX_WEEK_SHIFT_COUNT } from '../../domain/limits.js';
import { isInScope } from '../../domain/records.js';
import { listEmployeeIds } from '../../domain/schedule/changes.js';
import { createCheckContext, findConflicts } from '../../domain/schedule/conflicts.js';
import { idSchema, withDefault } from '../../domain/schemas.js';
import { loadCheckInput } from '../../schedules/check.js';
import { listScheduleShifts, requireSchedule, scheduleKeySchema } from '../../schedules/loadSchedule.js';
import { getEmployeeUnitPath } from '../../scope/access.js';

export default {
    isRecorded: false,
    /** `employeeIds` names candidates whose outside shifts and leave are needed too. Those out of scope are ignored. */
    schema: scheduleKeySchema.extend({ employeeIds: withDefault(z.array(idSchema).max(MAX_WEEK_SHIFT_COUNT), []) }),
    execute: async (context, payload) => {
        const schedule = await requireSchedule(context, payload);
        const shifts = await listScheduleShifts(context, schedule);
        const assignedIds = listEmployeeIds(shifts);
        const candidateIds = difference([...new Set(payload.employeeIds)], assignedIds);
        const unitPaths = await Promise.all(candidateIds.map((id) => getEmployeeUnitPath(context.reader, id)));
        const visibleIds = candidateIds.filter((_, index) => isInScope(unitPaths[index], context.manager.unitIds));
        const { week, ...checkInput } = await loadCheckInput(context, schedule, [...assignedIds, ...visibleIds]);
        return {
            result: { conflicts: findConflicts(shifts, createCheckContext({ week, ...checkInput })), ...checkInput },
        };
    },
};
