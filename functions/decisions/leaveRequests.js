import { mergeWith, pick } from 'es-toolkit/object';
import { deriveId } from '../database/unitOfWork.js';
import { CommandError } from '../domain/CommandError.js';
import { assertNotOwnRequest, buildDecision } from '../domain/decisions.js';
import {
    calculateCharge,
    countLeaveDays,
    findApprovedOverlap,
    findRangeProblem,
    isOverBalance,
    leaveRequestSchema,
} from '../domain/leave.js';
import { MAX_LEAVE_DAY_COUNT } from '../domain/limits.js';
import { getFullName } from '../domain/records.js';
import { getPolicy, requireEmployee, requireRecord } from '../scope/access.js';
import { chargeBalances, getRefund } from './leaveBalances.js';

/** @type {(range: {start: string, end: string}) => void} */
export const assertValidRange = ({ start, end }) => {
    const problem = findRangeProblem({ start, end });
    if (problem === 'reversed') {
        throw new CommandError('invalid_input', `end ${end} is before start ${start}`, { field: 'end' });
    }
    if (problem === 'tooLong') {
        throw new CommandError('limit_exceeded', `range ${start} to ${end} exceeds ${MAX_LEAVE_DAY_COUNT} days`, {
            field: 'end',
            limit: MAX_LEAVE_DAY_COUNT,
        });
    }
};

/** @type {(context: object, request: {employeeId: string, start: string, end: string}) => Promise<void>} */
export const assertNoLeaveOverlap = async ({ db, reader }, request) => {
    const query = db
        .collection('leaveRequests')
        .where('employeeId', '==', request.employeeId)
        .where('end', '>=', request.start);
    const overlap = findApprovedOverlap(request, await reader.list(query));
    if (overlap) {
        throw new CommandError(
            'leave_overlap',
            `range ${request.start} to ${request.end} overlaps approved request ${overlap.id}`,
            {
                leaveRequestId: overlap.id,
                dates: pick(overlap, ['start', 'end']),
            },
        );
    }
};

const loadEmployeeFields = async (context, employeeId) => {
    const employee = await requireEmployee(context, employeeId);
    return { unitPath: employee.unitPath, employeeName: getFullName(employee) };
};

/** @type {(context: object, leaveRequestId: string) => Promise<object>} In the caller's scope, with current derived fields. */
export const requireLeaveRequest = async (context, leaveRequestId) => {
    const request = await requireRecord(context.reader, 'leaveRequests', leaveRequestId, leaveRequestSchema);
    return { ...request, ...(await loadEmployeeFields(context, request.employeeId)) };
};

/** @type {(context: object, input: object) => Promise<object>} A pending request by the caller. It writes nothing. */
export const buildLeaveRequest = async (context, input) => {
    assertValidRange(input);
    const employeeFields = await loadEmployeeFields(context, input.employeeId);
    return {
        ...input,
        ...employeeFields,
        id: deriveId(context.eventId, 'leaveRequest'),
        days: countLeaveDays(input, await getPolicy(context.reader, employeeFields.unitPath)).days,
        status: 'pending',
        submittedBy: context.manager.id,
        submittedByName: context.manager.employeeName,
    };
};

/**
 * Checks that the caller can approve `request`, and charges the balances. The caller stores the returned fields and
 * opens the shifts.
 *
 * @type {(context: object, request: object, allowOverBalance?: boolean) => Promise<object>}
 */
export const approveLeave = async (context, request, allowOverBalance = false) => {
    assertNotOwnRequest(request, context.manager);
    assertValidRange(request);
    const [policy] = await Promise.all([
        getPolicy(context.reader, request.unitPath),
        assertNoLeaveOverlap(context, request),
    ]);
    const daysByYear = calculateCharge(request, policy);
    // The company backend can reopen an approved request, whose refund may not have run yet.
    const netCharge = mergeWith(
        request.decidedAt ? getRefund(request) : {},
        daysByYear,
        (refund, charge) => (refund ?? 0) + charge,
    );
    const balances = (await chargeBalances(context, request.employeeId, netCharge)).filter(isOverBalance);
    if (balances.length > 0 && !allowOverBalance) {
        throw new CommandError('over_balance', `request ${request.id} exceeds the balance of ${balances[0].year}`, {
            balances,
        });
    }
    return {
        ...buildDecision(context, 'approved'),
        days: countLeaveDays(request, policy).days,
        daysByYear,
        refundedAt: null,
    };
};

/** @type {(request: object, details?: object) => import('../commands/executeCommand.js').Audit} */
export const buildLeaveAudit = (request, details) => ({
    targetType: 'leaveRequest',
    targetId: request.id,
    employeeId: request.employeeId,
    employeeIds: [request.employeeId],
    summary: { ...pick(request, ['type', 'start', 'end']), ...details },
});
