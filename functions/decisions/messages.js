// Notifications and pushes about requests. `event` is the last segment of the message key.
import { pick } from 'es-toolkit/object';
import { locationSchema } from '../domain/records.js';
import { notifyManagers } from '../notifications/notify.js';

/** @typedef {import('../notifications/notify.js').Message} Message */

/** @type {(reader: object, shift: object) => Promise<{interval: object, role: string, locationName: string}>} */
export const describeShift = async (reader, { start, end, role, locationId }) => {
    const location = locationSchema.safeParse(await reader.get('locations', locationId)).data;
    return {
        interval: { start, end, timeZone: location?.timezone ?? 'UTC' },
        role,
        locationName: location?.name ?? '',
    };
};

/** @type {(request: object, event: string) => Message} */
export const buildLeaveMessage = ({ id, employeeName, start, end, decisionComment }, event) => {
    const hasComment = Boolean(decisionComment) && ['approved', 'rejected'].includes(event);
    return {
        type: 'leave',
        targetType: 'leaveRequest',
        targetId: id,
        messageKey: `leave.${event}${hasComment ? 'WithComment' : ''}`,
        params: { employeeName, dates: { start, end }, ...(hasComment && { comment: decisionComment }) },
    };
};

/** @type {(bonus: object, event: string) => Message} */
export const buildBonusMessage = (bonus, event) => ({
    type: 'bonus',
    targetType: 'bonus',
    targetId: bonus.id,
    messageKey: `bonuses.${event}`,
    params: pick(bonus, ['employeeName', 'amount', 'currency']),
});

/** @type {(application: object, event: string, reader: object) => Promise<Message>} */
export const buildApplicationMessage = async ({ shiftId, shift, employeeName }, event, reader) => ({
    type: 'openshift',
    targetType: 'shift',
    targetId: shiftId,
    messageKey: `requests.application.${event}`,
    params: { employeeName, ...(await describeShift(reader, shift)) },
});

/** @type {(swap: object, event: string, reader: object) => Promise<Message>} */
export const buildSwapMessage = async (swap, event, reader) => ({
    type: 'swap',
    targetType: 'swapRequest',
    targetId: swap.id,
    messageKey: `requests.swap.${event}`,
    params: {
        ...pick(swap, ['fromEmployeeName', 'toEmployeeName']),
        ...(await describeShift(reader, swap.fromShift ?? swap.toShift)),
    },
});

/**
 * Notifies the responsible managers of `request`. The event id depends only on the request and the message, so a
 * command and the trigger that follows it notify once between them.
 *
 * @type {(context: object, request: {id: string, unitPath: string[]}, message: Message) => Promise<void>}
 */
export const announceRequest = (context, request, message) =>
    notifyManagers(
        { ...context, eventId: `${message.messageKey}/${request.id}` },
        { unitPath: request.unitPath, employeeId: request.employeeId ?? request.fromEmployeeId },
        message,
    );
