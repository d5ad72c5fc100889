import { z } from 'zod';
import { buildShiftAudit, listPendingApplications, settleApplications } from '../../decisions/applications.js';
import { CommandError } from '../../domain/CommandError.js';
import { listEmployeeIds } from '../../domain/schedule/changes.js';
import { idSchema } from '../../domain/schemas.js';
import { loadShift } from '../../schedules/loadSchedule.js';
import { requireLocation } from '../../scope/access.js';

/** Answers a shift's applicants without changing the shift, which may have ended, or been edited in a draft. */
export default {
    schema: z.object({ shiftId: idSchema }),
    listPrefetchKeys: ({ shiftId }) => [['shifts', shiftId]],
    execute: async (context, { shiftId }) => {
        const applications = await listPendingApplications(context, [shiftId]);
        const shift =
            (await loadShift(context.reader, shiftId)) ?? applications.find((application) => application.shift)?.shift;
        if (!shift) {
            throw new CommandError('not_found', `shifts/${shiftId} does not exist`, {
                collection: 'shifts',
                id: shiftId,
            });
        }
        await requireLocation(context, shift.locationId);
        if (applications.length === 0) {
            throw new CommandError('already_decided', `shift ${shiftId} has no pending application`);
        }
        await settleApplications(context, applications, shift);
        return {
            audit: await buildShiftAudit(context, { ...shift, id: shiftId }, listEmployeeIds(applications), {
                applicationCount: applications.length,
            }),
        };
    },
};
