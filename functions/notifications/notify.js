import { deriveId } from '../database/unitOfWork.js';
import { renderMessage } from '../domain/messages/index.js';
import { managerSchema, parseRecords } from '../domain/records.js';
import { DAY_MS } from '../domain/time.js';

/** @typedef {{type: string, targetType: string, targetId: string, messageKey: string, params: object}} Message */
/** @typedef {import('../database/unitOfWork.js').UnitOfWork & {now: number, eventId: string, manager?: object}} EventContext */

const MAX_QUERY_UNIT_COUNT = 30;
const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

const listResponsibleManagers = async ({ db, reader }, { unitPath, employeeId }) => {
    if (!unitPath?.length) {
        return [];
    }
    const query = db
        .collection('managers')
        .where('unitIds', 'array-contains-any', unitPath.slice(0, MAX_QUERY_UNIT_COUNT));
    const [records, employee] = await Promise.all([reader.list(query), reader.get('employees', employeeId)]);
    // A manager cannot act on their own record, so it goes to the next unit that has another manager.
    const managers = parseRecords(managerSchema, records).filter(
        (manager) => manager.active && !(employeeId && manager.employeeId === employeeId),
    );
    const nearestUnitId = unitPath.find((unitId) => managers.some(({ unitIds }) => unitIds.includes(unitId)));
    return managers.filter(({ id, unitIds }) => unitIds.includes(nearestUnitId) || id === employee?.managerId);
};

/**
 * Queues a push for the company backend. One event sends one push per employee and target; a later call replaces
 * an earlier one.
 *
 * @type {(context: EventContext, employeeId: string, message: Message, locale?: string) => void}
 */
export const pushToEmployee = ({ writes, now, eventId, manager }, employeeId, message, locale = manager?.locale) =>
    writes.set(`employeePushes/${deriveId(eventId, employeeId, message.targetType, message.targetId)}`, {
        employeeId,
        ...message,
        ...renderMessage(message.messageKey, message.params, locale),
        status: 'pending',
        attemptCount: 0,
        createdAt: new Date(now),
        nextAttemptAt: new Date(now),
    });

/**
 * Notifies a record's responsible managers, except the acting one, at most once per `context.eventId` and target.
 *
 * @type {(context: EventContext, record: {unitPath: string[], employeeId?: string}, message: Message) => Promise<void>}
 */
export const notifyManagers = async (context, record, message) => {
    const { reader, writes, now, eventId } = context;
    const notificationId = deriveId(eventId, message.targetType, message.targetId);
    const recipients = (await listResponsibleManagers(context, record)).filter(({ id }) => id !== context.manager?.id);
    await Promise.all(
        recipients.map(async ({ id, employeeId, locale }) => {
            const collection = `managers/${id}/notifications`;
            if (await reader.get(collection, notificationId)) {
                return;
            }
            writes.set(`${collection}/${notificationId}`, {
                ...message,
                ...renderMessage(message.messageKey, message.params, locale),
                read: false,
                createdAt: new Date(now),
                expiresAt: new Date(now + NOTIFICATION_LIFETIME_MS),
            });
            if (employeeId) {
                pushToEmployee(context, employeeId, message, locale);
            }
        }),
    );
};
