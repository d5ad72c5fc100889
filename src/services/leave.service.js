import { leaveBalanceSchema, leaveRequestSchema } from '@smena/functions/domain/leave';
import { executeDecision } from './decision.service';
import { submitCommand } from './request.service';

/** @typedef {import('./listener.service').QuerySpec} QuerySpec */

const LEAVE_REQUESTS = { collection: 'leaveRequests', schema: leaveRequestSchema };

export const PENDING_LEAVE_QUERY = { ...LEAVE_REQUESTS, isScoped: true, where: [['status', '==', 'pending']] };

export const DECIDED_LEAVE_QUERY = {
    ...LEAVE_REQUESTS,
    isScoped: true,
    where: [['status', 'in', ['approved', 'rejected', 'cancelled']]],
    orderBy: [['start', 'desc']],
};

/** @type {(id: string) => QuerySpec} */
export const getLeaveRequestQuery = (id) => ({ ...LEAVE_REQUESTS, id });

/** @type {(range: {start: string, end: string}) => QuerySpec} Requests of any status that overlap `range`. */
export const getOverlappingLeaveQuery = ({ start, end }) => ({
    ...LEAVE_REQUESTS,
    isScoped: true,
    where: [
        ['end', '>=', start],
        ['start', '<=', end],
    ],
    orderBy: [['end'], ['start']],
});

/** @type {(employeeId: string) => QuerySpec} */
export const getEmployeeLeaveQuery = (employeeId) => ({
    ...LEAVE_REQUESTS,
    where: [['employeeId', '==', employeeId]],
    orderBy: [['start', 'desc']],
});

/** @type {(employeeId: string) => QuerySpec} */
export const getLeaveBalancesQuery = (employeeId) => ({
    collection: 'leaveBalances',
    where: [['employeeId', '==', employeeId]],
    schema: leaveBalanceSchema,
});

/** @type {(leave: {employeeId: string, start: string, end: string}) => import('../hooks/useCommandQuery').CommandSpec} */
export const getLeavePreviewQuery = ({ employeeId, start, end }) => ({
    name: 'previewLeave',
    payload: { employeeId, start, end },
});

/** @type {(request: object) => Promise<{leaveRequestId: string}>} */
export const createLeaveRequest = (request) => submitCommand('createLeaveRequest', request, { createsRecord: true });

/** @type {(payload: {leaveRequestId: string, decision: string, comment?: string, allowOverBalance?: boolean}) => Promise<object>} */
export const decideLeaveRequest = (payload) => executeDecision('decideLeaveRequest', payload, [payload.leaveRequestId]);

/** @type {(leaveRequestId: string) => Promise<object>} */
export const cancelLeaveRequest = (leaveRequestId) =>
    executeDecision('cancelLeaveRequest', { leaveRequestId }, [leaveRequestId]);
