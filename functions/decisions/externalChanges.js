// Reactions to what the company backend writes. Each can run more than once for one change.
import { deriveId, runUnitOfWork } from '../database/unitOfWork.js';
import { LEAVE_WITHDRAWAL_EVENT } from '../domain/auditEvents.js';
import { ABSENCE_STATUSES, leaveRequestSchema } from '../domain/leave.js';
import { DERIVATIONS } from '../scope/derivations.js';
import { deriveFromEmployee } from '../scope/derivedFields.js';
import { chargeBalances, getRefund } from './leaveBalances.js';
import { buildLeaveAudit } from './leaveRequests.js';
import { announceRequest, buildLeaveMessage } from './messages.js';

const isAwaitingDecision = (record) => record?.status === 'pending' && record.unitPath?.length > 0;

/**
 * Notifies managers when a pending request becomes visible to them, which is once it has a `unitPath`.
 *
 * @type {(change: object, schema: import('zod').ZodType, buildMessage: Function) => Promise<void>}
 */
export const announceArrival = async ({ db, collection, id, before, after, now }, schema, buildMessage) => {
    if (isAwaitingDecision(schema.safeParse(after).data) && !isAwaitingDecision(schema.safeParse(before).data)) {
        const manager = { id: after.submittedBy ?? after.requestedBy };
        await runUnitOfWork(db, async (unitOfWork) => {
            // A late event can follow a decision, a withdrawal or a move to another unit.
            const { reader } = unitOfWork;
            const record = await reader.get(collection, id);
            const request =
                record &&
                schema.safeParse({ ...record, ...(await DERIVATIONS[collection].derive(reader, record)) }).data;
            if (isAwaitingDecision(request)) {
                const message = await buildMessage(request, 'requested', reader);
                await announceRequest({ ...unitOfWork, manager, now }, request, message);
            }
        });
    }
};

const isCancelledByManager = (before, after) =>
    after.cancelledByName !== undefined && before.cancelledAt !== after.cancelledAt;

const refundWithdrawnLeave = async (context, request) => {
    const { writes, now } = context;
    await chargeBalances(context, request.employeeId, getRefund(request));
    writes.update(`leaveRequests/${request.id}`, { refundedAt: new Date(now) });
    writes.set(`auditEvents/${deriveId(LEAVE_WITHDRAWAL_EVENT, request.id, request.decidedAt)}`, {
        ...buildLeaveAudit(request, { daysByYear: request.daysByYear }),
        unitPath: request.unitPath,
        employeeName: request.employeeName,
        command: LEAVE_WITHDRAWAL_EVENT,
        createdAt: new Date(now),
    });
};

/** @type {(change: object) => Promise<void>} Refunds leave that is no longer approved, and announces a withdrawal. */
export const handleLeaveWithdrawal = async ({ db, id, before, after, now }) => {
    const isRefundDue = before?.status === 'approved' && after && after.status !== 'approved' && !after.refundedAt;
    const isWithdrawn =
        ABSENCE_STATUSES.includes(before?.status) &&
        after?.status === 'cancelled' &&
        !isCancelledByManager(before, after);
    if (!isRefundDue && !isWithdrawn) {
        return;
    }
    await runUnitOfWork(db, async (unitOfWork) => {
        const context = { ...unitOfWork, now };
        const record = leaveRequestSchema.safeParse(await context.reader.get('leaveRequests', id)).data;
        if (!record || record.status === 'approved') {
            return;
        }
        const request = { ...record, ...(await deriveFromEmployee(context.reader, record)) };
        if (isRefundDue && !request.refundedAt) {
            await refundWithdrawnLeave(context, request);
        }
        if (isWithdrawn && request.unitPath) {
            await announceRequest(context, request, buildLeaveMessage(request, 'withdrawn'));
        }
    });
};

const lacksHistoryTime = (bonus) => ['approved', 'rejected'].includes(bonus?.status) && !bonus.recordedAt;

/** @type {(change: object) => Promise<void>} History is ordered by `recordedAt`, which a bonus decided elsewhere lacks. */
export const recordBonusOutcome = async ({ db, id, after, now }) => {
    if (lacksHistoryTime(after)) {
        await runUnitOfWork(db, async ({ reader, writes }) => {
            if (lacksHistoryTime(await reader.get('bonuses', id))) {
                writes.update(`bonuses/${id}`, { recordedAt: new Date(now) });
            }
        });
    }
};
