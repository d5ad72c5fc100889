import { z } from 'zod';
import { CommandError } from '../../domain/CommandError.js';
import { isInScope } from '../../domain/records.js';
import { idSchema } from '../../domain/schemas.js';
import { commitAssignments } from '../../schedules/assignments.js';
import { getLocationUnitPath, requireEmployee } from '../../scope/access.js';
import { listRemainingShifts } from '../../team/offboarding.js';

/** Turns an inactive employee's remaining published shifts at the caller's locations into open shifts. */
export default {
    schema: z.object({ employeeId: idSchema }),
    listPrefetchKeys: ({ employeeId }) => [['employees', employeeId]],
    execute: async (context, { employeeId }) => {
        const { reader, manager } = context;
        if ((await requireEmployee(context, employeeId)).active) {
            throw new CommandError('invalid_input', `employee ${employeeId} is active`, { field: 'employeeId' });
        }
        const shifts = await listRemainingShifts(context, employeeId);
        const unitPaths = await Promise.all(shifts.map(({ locationId }) => getLocationUnitPath(reader, locationId)));
        const openings = shifts
            .filter((_shift, index) => isInScope(unitPaths[index], manager.unitIds))
            .map((shift) => ({ shift, employeeId: null }));
        const scheduleIds = await commitAssignments(context, openings, [employeeId]);
        return {
            audit: {
                targetType: 'employee',
                targetId: employeeId,
                employeeId,
                employeeIds: [employeeId],
                scheduleIds,
                summary: { openedShiftCount: openings.length },
            },
        };
    },
};
