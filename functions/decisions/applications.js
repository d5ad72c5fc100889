import { buildDecision } from '../domain/decisions.js';
import { parseRecords } from '../domain/records.js';
import { findOpenShiftProblem, shiftApplicationSchema, shiftSummarySchema } from '../domain/shiftRequests.js';
import { pushToEmployee } from '../notifications/notify.js';
import { buildApplicationMessage, describeShift } from './messages.js';

/** @type {(context: object, shiftIds: string[]) => Promise<object[]>} */
export const listPendingApplications = async ({ db, reader }, shiftIds) => {
    const query = db.collection('shiftApplications').where('status', '==', 'pending');
    return parseRecords(shiftApplicationSchema, await reader.listWhereIn(query, 'shiftId', shiftIds));
};

/**
 * Accepts the application of the holder of `shift`, rejects the others, and pushes to each applicant. `shiftProblem`
 * marks the rejections as caused by an edit of the schedule.
 *
 * @type {(context: object, applications: object[], shift: object, shiftProblem?: ?string) => Promise<void>}
 */
export const settleApplications = async (context, applications, shift, shiftProblem = null) => {
    for (const application of applications) {
        const status = application.employeeId === shift.employeeId ? 'accepted' : 'rejected';
        const fields = {
            ...buildDecision(context, status),
            shift: shiftSummarySchema.parse(shift),
            shiftProblem: status === 'rejected' ? shiftProblem : null,
        };
        context.writes.update(`shiftApplications/${application.id}`, fields);
        pushToEmployee(
            context,
            application.employeeId,
            await buildApplicationMessage({ ...application, ...fields }, status, context.reader),
        );
    }
};

/**
 * Answers the applicants of the open shifts that `changes` fill, close or delete, and returns the ids of the shifts
 * that went to an applicant.
 *
 * @type {(context: object, changes: object[], isDecision: boolean) => Promise<Set<string>>}
 */
export const settleClosedShifts = async (context, changes, isDecision) => {
    const closings = changes.filter(({ before, after }) => before?.isOpen && !after?.isOpen);
    const applications = await listPendingApplications(
        context,
        closings.map(({ shiftId }) => shiftId),
    );
    const acceptedShiftIds = new Set();
    for (const { shiftId, before, after } of closings) {
        const shiftApplications = applications.filter((application) => application.shiftId === shiftId);
        const shiftProblem = isDecision ? null : findOpenShiftProblem(after, context.now);
        await settleApplications(context, shiftApplications, { ...before, ...after }, shiftProblem);
        if (shiftApplications.some(({ employeeId }) => employeeId === after?.employeeId)) {
            acceptedShiftIds.add(shiftId);
        }
    }
    return acceptedShiftIds;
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
