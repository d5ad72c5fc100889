import { buildDecision } from '../domain/decisions.js';
import { parseRecords } from '../domain/records.js';
import { shiftApplicationSchema, shiftSummarySchema } from '../domain/shiftRequests.js';
import { pushToEmployee } from '../notifications/notify.js';
import { buildApplicationMessage, describeShift } from './messages.js';

/** @type {(context: object, shiftId: string) => Promise<object[]>} */
export const listPendingApplications = async ({ db, reader }, shiftId) => {
    const query = db.collection('shiftApplications').where('shiftId', '==', shiftId).where('status', '==', 'pending');
    return parseRecords(shiftApplicationSchema, await reader.list(query));
};

/**
 * Accepts the application of `holderId`, rejects the others, and pushes to each applicant.
 *
 * @type {(context: object, applications: object[], shift: object, holderId: ?string) => Promise<void>}
 */
export const settleApplications = async (context, applications, shift, holderId) => {
    for (const application of applications) {
        const status = application.employeeId === holderId ? 'accepted' : 'rejected';
        const fields = { ...buildDecision(context, status), shift: shiftSummarySchema.parse(shift) };
        context.writes.update(`shiftApplications/${application.id}`, fields);
        pushToEmployee(
            context,
            application.employeeId,
            await buildApplicationMessage({ ...application, ...fields }, status, context.reader),
        );
    }
};

/** @type {(context: object, shift: object, employeeIds: Array<?string>, details: object) => Promise<object>} */
export const buildShiftAudit = async ({ reader }, shift, employeeIds, details) => ({
    targetType: 'shift',
    targetId: shift.id,
    locationId: shift.locationId,
    scheduleIds: [shift.scheduleId],
    employeeIds: [...new Set(employeeIds)].filter(Boolean),
    summary: { ...(await describeShift(reader, shift)), ...details },
});
