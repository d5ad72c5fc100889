import { z } from 'zod';
import { assertNoLeaveOverlap, buildLeaveAudit, buildLeaveRequest } from '../../decisions/leaveRequests.js';
import { announceRequest, buildLeaveMessage } from '../../decisions/messages.js';
import { isOwnRequest } from '../../domain/decisions.js';
import { leaveInputSchema } from '../../domain/leave.js';
import { pushToEmployee } from '../../notifications/notify.js';

export default {
    schema: leaveInputSchema.extend({ days: z.number().nullish() }),
    listPrefetchKeys: ({ employeeId }) => [['employees', employeeId]],
    execute: async (context, payload) => {
        const request = await buildLeaveRequest(context, payload);
        await assertNoLeaveOverlap(context, request);
        const { id, ...fields } = request;
        context.writes.create(`leaveRequests/${id}`, fields);
        await announceRequest(context, request, buildLeaveMessage(request, 'requested'));
        if (!isOwnRequest(request, context.manager)) {
            pushToEmployee(context, request.employeeId, buildLeaveMessage(request, 'submitted'));
        }
        return { result: { leaveRequestId: id }, audit: buildLeaveAudit(request) };
    },
};
