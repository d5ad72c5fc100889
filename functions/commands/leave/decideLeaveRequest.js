import { z } from 'zod';
import { approveLeave, buildLeaveAudit, requireLeaveRequest } from '../../decisions/leaveRequests.js';
import { listLeaveOpenings } from '../../decisions/leaveShifts.js';
import { buildLeaveMessage } from '../../decisions/messages.js';
import { assertNotOwnRequest, assertUndecided, buildDecision } from '../../domain/decisions.js';
import { commentSchema, decisionSchema, idSchema, withDefault } from '../../domain/schemas.js';
import { pushToEmployee } from '../../notifications/notify.js';
import { commitAssignments } from '../../schedules/assignments.js';

export default {
    schema: z.object({
        leaveRequestId: idSchema,
        decision: decisionSchema,
        comment: commentSchema.nullish(),
        allowOverBalance: withDefault(z.boolean(), false),
    }),
    listPrefetchKeys: ({ leaveRequestId }) => [['leaveRequests', leaveRequestId]],
    execute: async (context, { leaveRequestId, decision, comment, allowOverBalance }) => {
        const request = await requireLeaveRequest(context, leaveRequestId);
        assertUndecided(request);
        assertNotOwnRequest(request, context.manager);

        const isApproved = decision === 'approved';
        const fields = {
            ...(isApproved ? await approveLeave(context, request, allowOverBalance) : buildDecision(context, decision)),
            decisionComment: comment || null,
        };
        const openings = isApproved ? await listLeaveOpenings(context, request) : [];
        const scheduleIds = await commitAssignments(context, openings, [request.employeeId]);
        context.writes.update(`leaveRequests/${leaveRequestId}`, fields);
        pushToEmployee(context, request.employeeId, buildLeaveMessage({ ...request, ...fields }, decision));

        const details = { decision, daysByYear: fields.daysByYear ?? {}, openedShiftCount: openings.length };
        return { audit: { ...buildLeaveAudit(request, details), scheduleIds } };
    },
};
