import { z } from 'zod';
import { buildShiftAudit, listPendingApplications } from '../../decisions/applications.js';
import { assertUndecided } from '../../domain/decisions.js';
import { listEmployeeIds } from '../../domain/schedule/changes.js';
import { idSchema } from '../../domain/schemas.js';
import { assertNoShiftProblem, findOpenShiftProblem, shiftApplicationSchema } from '../../domain/shiftRequests.js';
import { commitAssignments } from '../../schedules/assignments.js';
import { loadShift } from '../../schedules/loadSchedule.js';
import { assertInScope, requireRecord } from '../../scope/access.js';
import { deriveApplicationFields } from '../../scope/requestDerivations.js';

export default {
    schema: z.object({ applicationId: idSchema }),
    listPrefetchKeys: ({ applicationId }) => [['shiftApplications', applicationId]],
    execute: async (context, { applicationId }) => {
        const { reader, manager, now } = context;
        const application = await requireRecord(reader, 'shiftApplications', applicationId, shiftApplicationSchema);
        const { shiftId, employeeId } = application;
        const { locationId, unitPath, employeeName } = await deriveApplicationFields(reader, application);
        assertNoShiftProblem(shiftId, locationId ? null : 'deleted');
        assertInScope(manager, unitPath, 'shiftApplications', applicationId);
        assertNoShiftProblem(shiftId, application.status === 'rejected' ? application.shiftProblem : null);
        assertUndecided(application);
        const shift = await loadShift(reader, shiftId);
        assertNoShiftProblem(shiftId, findOpenShiftProblem(shift, now));

        const applicantIds = listEmployeeIds(await listPendingApplications(context, [shiftId]));
        await commitAssignments(context, [{ shift, employeeId }], []);
        return { audit: await buildShiftAudit(context, shift, applicantIds, { toEmployeeName: employeeName }) };
    },
};
