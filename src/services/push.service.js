import i18n from '../i18n';
import { useSessionStore } from '../stores/session.store';
import { getNotificationText, watchNewNotifications } from './notification.service';

/**
 * @typedef {object} PushMessage
 * @property {string} managerId The recipient.
 * @property {?string} id Of the stored notification, if there is one.
 * @property {string} title
 * @property {string} body
 * @property {?string} targetType
 * @property {?string} targetId
 *
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} register Starts delivery for the signed-in manager. False when permission is denied.
 * @property {() => Promise<void>} unregister Stops delivery and removes what is displayed.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 * @property {(handler: (message: PushMessage) => void) => () => void} onOpen A tap waits until there is a handler.
 *
 * @typedef {object} SystemTray The operating system's notifications.
 * @property {() => Promise<boolean>} requestPermission
 * @property {(message: PushMessage) => Promise<void>} display
 * @property {() => Promise<void>} clear
 * @property {(handler: (message: PushMessage) => void) => void} onPress Includes the tap that launched the app.
 */

const watchStoredNotifications = (managerId, onMessage) =>
    watchNewNotifications(managerId, (notification) => {
        const { id, targetType, targetId } = notification;
        onMessage({ managerId, id, targetType, targetId, ...getNotificationText(notification, i18n.language) });
    });

/**
 * Creates a PushService that displays the manager's new notifications while the app is running, along with the
 * messages of `extraSources`, such as a push provider.
 *
 * @param {SystemTray} tray
 * @param {Array<(managerId: string, onMessage: (message: PushMessage) => void) => () => void>} [extraSources]
 * @returns {PushService}
 */
export const createPushService = (tray, extraSources = []) => {
    const messageHandlers = new Set();
    let stopSources = [];
    let openHandler = null;
    let pressedMessage = null;

    const receiveMessage = (message) => {
        tray.display(message).catch((error) => console.warn('system notification was not displayed', error.message));
        messageHandlers.forEach((handleMessage) => handleMessage(message));
    };
    const flushPressedMessage = () => {
        const message = pressedMessage;
        if (message && openHandler) {
            pressedMessage = null;
            openHandler(message);
        }
    };
    tray.onPress((message) => {
        pressedMessage = message;
        flushPressedMessage();
    });

    return {
        register: () => {
            const { managerId } = useSessionStore.getState().session;
            stopSources = [watchStoredNotifications, ...extraSources].map((watchSource) =>
                watchSource(managerId, receiveMessage),
            );
            return tray.requestPermission();
        },
        unregister: () => {
            stopSources.splice(0).forEach((stopSource) => stopSource());
            return tray.clear();
        },
        onMessage: (handler) => {
            messageHandlers.add(handler);
            return () => {
                messageHandlers.delete(handler);
            };
        },
        onOpen: (handler) => {
            openHandler = handler;
            flushPressedMessage();
            return () => {
                openHandler = null;
            };
        },
    };
};
