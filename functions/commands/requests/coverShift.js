import { z } from 'zod';
import { buildShiftAudit } from '../../decisions/applications.js';
import { approveLeave, buildLeaveAudit, buildLeaveRequest } from '../../decisions/leaveRequests.js';
import { listLeaveOpenings } from '../../decisions/leaveShifts.js';
import { buildLeaveMessage } from '../../decisions/messages.js';
import { dateSchema, idSchema, withDefault } from '../../domain/schemas.js';
import { assertNoShiftProblem, findShiftProblem } from '../../domain/shiftRequests.js';
import { getLocalDate } from '../../domain/time.js';
import { pushToEmployee } from '../../notifications/notify.js';
import { commitAssignments } from '../../schedules/assignments.js';
import { loadShift } from '../../schedules/loadSchedule.js';
import { requireEmployee, requireLocation } from '../../scope/access.js';
import { getEmployeeName } from '../../scope/derivedFields.js';

/** Creates approved sick leave. `openings` are the shifts that it opens besides the covered one. */
const recordSickLeave = async (context, shift, dates) => {
    const request = await buildLeaveRequest(context, { employeeId: shift.employeeId, type: 'sick', ...dates });
    const { id, ...fields } = { ...request, ...(await approveLeave(context, request)) };
    context.writes.create(`leaveRequests/${id}`, fields);
    pushToEmployee(context, request.employeeId, buildLeaveMessage(request, 'recorded'));
    const openings = (await listLeaveOpenings(context, request)).filter((opening) => opening.shift.id !== shift.id);
    const scheduleIds = [...new Set(openings.map((opening) => opening.shift.scheduleId))];
    return { openings, audit: { ...buildLeaveAudit(request, { openedShiftCount: openings.length }), scheduleIds } };
};

/**
 * Takes a shift from `holderId` and gives it to `employeeId`, or opens it. With `sickLeaveEnd`, the holder gets
 * approved sick leave from the day of the shift.
 */
export default {
    schema: z
        .object({
            shiftId: idSchema,
            holderId: withDefault(idSchema),
            employeeId: withDefault(idSchema),
            sickLeaveEnd: withDefault(dateSchema),
        })
        .refine(({ holderId, employeeId }) => holderId !== employeeId, {
            path: ['employeeId'],
            error: 'must differ from holderId',
        })
        .refine(({ holderId, sickLeaveEnd }) => holderId || !sickLeaveEnd, {
            path: ['sickLeaveEnd'],
            error: 'requires holderId',
        }),
    listPrefetchKeys: ({ shiftId, holderId, employeeId }) => [
        ['shifts', shiftId],
        ['employees', holderId],
        ['employees', employeeId],
    ],
    execute: async (context, { shiftId, holderId, employeeId, sickLeaveEnd }) => {
        const { reader, now } = context;
        const shift = await loadShift(reader, shiftId);
        const location = shift && (await requireLocation(context, shift.locationId));
        assertNoShiftProblem(shiftId, findShiftProblem(shift, holderId, now));
        if (employeeId) {
            await requireEmployee(context, employeeId);
        }
        const sickLeave =
            sickLeaveEnd &&
            (await recordSickLeave(context, shift, {
                start: getLocalDate(shift.start, location.timezone),
                end: sickLeaveEnd,
            }));
        const assignments = [{ shift, employeeId }, ...(sickLeave?.openings ?? [])];
        await commitAssignments(context, assignments, sickLeave ? [holderId] : []);

        const shiftAudit = await buildShiftAudit(context, shift, [holderId, employeeId], {
            fromEmployeeName: await getEmployeeName(reader, holderId),
            toEmployeeName: await getEmployeeName(reader, employeeId),
        });
        return {
            audit: [{ ...shiftAudit, targetType: 'schedule', targetId: shift.scheduleId }, sickLeave?.audit].filter(
                Boolean,
            ),
        };
    },
};
