import { getManagerId } from '../stores/session.store';
import { markTargetNotificationsRead } from './notification.service';
import { submitCommand } from './request.service';

/**
 * Runs a command that settles requests, and then marks the manager's notifications about `targetIds` as read.
 * `options` go to `submitCommand`.
 *
 * @type {(name: string, payload: object, targetIds: string[], options?: object) => Promise<object>}
 */
export const executeDecision = async (name, payload, targetIds, options) => {
    const managerId = getManagerId();
    const result = await submitCommand(name, payload, options);
    markTargetNotificationsRead(managerId, targetIds).catch((error) =>
        console.warn('notifications were not marked as read', error.code),
    );
    return result;
};
