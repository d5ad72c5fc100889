import { z } from 'zod';
import { chargeBalances, getRefund } from '../../decisions/leaveBalances.js';
import { buildLeaveAudit, requireLeaveRequest } from '../../decisions/leaveRequests.js';
import { announceRequest, buildLeaveMessage } from '../../decisions/messages.js';
import { assertUndecided, isOwnRequest } from '../../domain/decisions.js';
import { idSchema } from '../../domain/schemas.js';
import { pushToEmployee } from '../../notifications/notify.js';

export default {
    schema: z.object({ leaveRequestId: idSchema }),
    listPrefetchKeys: ({ leaveRequestId }) => [['leaveRequests', leaveRequestId]],
    execute: async (context, { leaveRequestId }) => {
        const { writes, manager, now } = context;
        const request = await requireLeaveRequest(context, leaveRequestId);
        assertUndecided(request, ['pending', 'approved']);
        const wasApproved = request.status === 'approved';
        if (wasApproved) {
            await chargeBalances(context, request.employeeId, getRefund(request));
        }
        writes.update(`leaveRequests/${leaveRequestId}`, {
            status: 'cancelled',
            cancelledBy: manager.id,
            cancelledByName: manager.employeeName,
            cancelledAt: new Date(now),
            ...(wasApproved && { refundedAt: new Date(now) }),
        });
        if (isOwnRequest(request, manager)) {
            await announceRequest(context, request, buildLeaveMessage(request, 'withdrawn'));
        } else {
            pushToEmployee(context, request.employeeId, buildLeaveMessage(request, 'cancelled'));
        }
        return { audit: buildLeaveAudit(request, { daysByYear: wasApproved ? request.daysByYear : {} }) };
    },
};
