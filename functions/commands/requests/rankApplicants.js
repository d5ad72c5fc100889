import { z } from 'zod';
import { listPendingApplications } from '../../decisions/applications.js';
import { shiftSchema } from '../../domain/records.js';
import { listEmployeeIds } from '../../domain/schedule/changes.js';
import { createCheckContext } from '../../domain/schedule/conflicts.js';
import { rankCandidates } from '../../domain/schedule/ranking.js';
import { parseScheduleId } from '../../domain/schedule/week.js';
import { idSchema } from '../../domain/schemas.js';
import { loadCheckInput } from '../../schedules/check.js';
import { listScheduleShifts, requireSchedule } from '../../schedules/loadSchedule.js';
import { requireRecord } from '../../scope/access.js';

// The server ranks, because an applicant can belong to a unit whose shifts and leave the manager cannot read.
export default {
    isRecorded: false,
    schema: z.object({ shiftId: idSchema }),
    execute: async (context, { shiftId }) => {
        const [shift, applications] = await Promise.all([
            requireRecord(context.reader, 'shifts', shiftId, shiftSchema),
            listPendingApplications(context, [shiftId]),
        ]);
        const schedule = await requireSchedule(context, parseScheduleId(shift.scheduleId));
        const applicantIds = listEmployeeIds(applications);
        const [weekShifts, checkInput] = await Promise.all([
            listScheduleShifts(context, schedule, applicantIds),
            loadCheckInput(context, schedule, applicantIds),
        ]);
        const employees = await Promise.all(
            checkInput.employees.map(async (employee) => {
                const { firstName, lastName } = (await context.reader.get('employees', employee.id)) ?? {};
                return { ...employee, firstName, lastName };
            }),
        );
        const candidates = rankCandidates(shift, employees, weekShifts, createCheckContext(checkInput));
        return {
            result: {
                candidates: candidates.map(({ employee, ...ranking }) => ({ employeeId: employee.id, ...ranking })),
            },
        };
    },
};
