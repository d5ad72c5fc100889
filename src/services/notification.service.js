import { renderMessage } from '@smena/functions/domain/messages/index';
import { withDefault } from '@smena/functions/domain/schemas';
import { chunk } from 'es-toolkit/array';
import { collection, doc, getDocsFromServer, limit, query, updateDoc, where, writeBatch } from 'firebase/firestore';
import { z } from 'zod';
import { getServices } from '../context/appServices';
import { getSubscription } from './subscription.service';

const UNREAD_LIMIT = 20;
const MARK_BATCH_SIZE = 400;
const MAX_IN_VALUE_COUNT = 30;
const UNREAD_FILTER = ['read', '==', false];

const notificationSchema = z.object({
    id: z.string(),
    type: z.string(),
    title: z.string(),
    body: withDefault(z.string(), ''),
    messageKey: withDefault(z.string()),
    params: withDefault(z.looseObject({}), {}),
    targetType: withDefault(z.string()),
    targetId: withDefault(z.string()),
    read: z.boolean(),
    createdAt: z.number(),
});

const getCollectionPath = (managerId) => `managers/${managerId}/notifications`;

/** @type {(managerId: string) => import('./listener.service').QuerySpec} Newest first. */
export const getNotificationsQuery = (managerId) => ({
    collection: getCollectionPath(managerId),
    orderBy: [['createdAt', 'desc']],
    schema: notificationSchema,
});

/** @type {(managerId: string) => import('./listener.service').QuerySpec} The newest unread notifications. */
export const getUnreadQuery = (managerId) => ({
    ...getNotificationsQuery(managerId),
    where: [UNREAD_FILTER],
    limit: UNREAD_LIMIT,
});

/** @type {(notification: object, locale: string) => {title: string, body: string}} The stored text if the key is unknown. */
export const getNotificationText = ({ messageKey, params, title, body }, locale) =>
    renderMessage(messageKey, params, locale) ?? { title, body };

/** @type {(managerId: string, notificationId: string) => Promise<void>} */
export const markNotificationRead = (managerId, notificationId) =>
    updateDoc(doc(getServices().firebase.db, getCollectionPath(managerId), notificationId), { read: true });

const markMatchesRead = async (managerId, filters) => {
    const { db } = getServices().firebase;
    const unreadQuery = query(
        collection(db, getCollectionPath(managerId)),
        ...[UNREAD_FILTER, ...filters].map((filter) => where(...filter)),
        limit(MARK_BATCH_SIZE),
    );
    let page;
    do {
        page = await getDocsFromServer(unreadQuery);
        const batch = writeBatch(db);
        page.forEach(({ ref }) => batch.update(ref, { read: true }));
        await batch.commit();
    } while (page.size === MARK_BATCH_SIZE);
};

/** @type {(managerId: string) => Promise<void>} Includes those that no screen has loaded. */
export const markAllNotificationsRead = (managerId) => markMatchesRead(managerId, []);

/** @type {(managerId: string, targetIds: string[]) => Promise<void>} */
export const markTargetNotificationsRead = async (managerId, targetIds) => {
    await Promise.all(
        chunk(targetIds, MAX_IN_VALUE_COUNT).map((ids) => markMatchesRead(managerId, [['targetId', 'in', ids]])),
    );
};

/** @type {(managerId: string, onNotification: (notification: object) => void) => () => void} Reports each later arrival once. */
export const watchNewNotifications = (managerId, onNotification) => {
    const subscription = getSubscription(getUnreadQuery(managerId));
    const seenIds = new Set();
    // An older notification enters the limited result when a newer one is read, and is not an arrival.
    let backlogEnd = null;
    const handleChange = () => {
        const { data: notifications, isLive, hasMore } = subscription.getState();
        if (!isLive) {
            return;
        }
        const arrivals = notifications.filter(
            ({ id, createdAt }) => backlogEnd !== null && createdAt > backlogEnd && !seenIds.has(id),
        );
        notifications.forEach(({ id }) => seenIds.add(id));
        backlogEnd = Math.max(backlogEnd ?? 0, hasMore ? (notifications.at(-1)?.createdAt ?? 0) : 0);
        arrivals.reverse().forEach((notification) => onNotification(notification));
    };
    handleChange();
    return subscription.subscribe(handleChange);
};
