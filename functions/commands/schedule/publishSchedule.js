import { listEmployeeIds } from '../../domain/schedule/changes.js';
import { createCheckContext, findConflicts } from '../../domain/schedule/conflicts.js';
import { announceSchedule } from '../../schedules/announcements.js';
import { buildScheduleAudit } from '../../schedules/audit.js';
import { assertNoBlockingConflicts, loadCheckInput } from '../../schedules/check.js';
import { listScheduleShifts, requireSchedule, versionedScheduleKeySchema } from '../../schedules/loadSchedule.js';
import { writeNextVersion } from '../../schedules/writePath.js';

export default {
    schema: versionedScheduleKeySchema,
    execute: async (context, payload) => {
        const schedule = await requireSchedule(context, payload);
        const shifts = await listScheduleShifts(context, schedule);
        const employeeIds = listEmployeeIds(shifts);
        const checkContext = createCheckContext(await loadCheckInput(context, schedule, employeeIds));
        assertNoBlockingConflicts(schedule, findConflicts(shifts, checkContext));

        if (!schedule.isPublished) {
            writeNextVersion(context, { ...schedule, isPublished: true });
            shifts.forEach((shift) => context.writes.update(`shifts/${shift.id}`, { isPublished: true }));
            await announceSchedule(context, schedule, 'published', employeeIds);
        }
        return {
            result: { version: schedule.isPublished ? schedule.version : schedule.version + 1 },
            audit: {
                ...buildScheduleAudit(schedule),
                employeeIds,
                summary: { shiftCount: shifts.length, employeeCount: employeeIds.length },
            },
        };
    },
};
