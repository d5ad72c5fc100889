import { z } from 'zod';
import { buildShiftAudit, listPendingApplications, settleApplications } from '../../decisions/applications.js';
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
        assertUndecided(application);
        const shift = await loadShift(reader, shiftId);
        assertNoShiftProblem(shiftId, findOpenShiftProblem(shift, now));

        const applications = await listPendingApplications(context, shiftId);
        const applicantIds = listEmployeeIds(applications);
        await commitAssignments(context, [{ shift, employeeId }], applicantIds);
        await settleApplications(context, applications, shift, employeeId);
        return { audit: await buildShiftAudit(context, shift, applicantIds, { toEmployeeName: employeeName }) };
    },
};
