import { useSessionStore } from '../stores/session.store';
import { executeCommand } from './command.service';
import { markTargetNotificationsRead } from './notification.service';

/**
 * Runs a command that settles requests, and then marks the manager's notifications about `targetIds` as read.
 *
 * @type {(name: string, payload: object, targetIds: string[]) => Promise<object>}
 */
export const executeDecision = async (name, payload, targetIds) => {
    const managerId = useSessionStore.getState().session?.managerId;
    const result = await executeCommand(name, payload);
    markTargetNotificationsRead(managerId, targetIds).catch((error) =>
        console.warn('notifications were not marked as read', error.code),
    );
    return result;
};
