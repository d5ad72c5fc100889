import { CommandError } from '@smena/functions/domain/CommandError';
import { backOff } from 'exponential-backoff';
import { httpsCallable } from 'firebase/functions';
import { v4 as createUuid } from 'uuid';
import { getServices } from '../context/appServices';
import { selectIsOffline, useConnectionStore } from '../stores/connection.store';
import { endSession, useSessionStore } from '../stores/session.store';

const DEFAULT_TIMEOUT_MS = 60_000;
const COMMAND_ATTEMPT_COUNT = 3;

/** The last request of each command whose outcome is unknown. Submitting it again reuses its `requestId`. */
const unresolvedRequests = new Map();

/** @type {(error: Error) => boolean} True when the server gave no verdict, so the call may or may not have run. */
export const isTransientError = (error) => error.reason === 'offline' || error.reason === 'unreachable';

/**
 * Calls a Cloud Function once. It rejects with a `CommandError`: the server's refusal, `offline` or `unreachable`.
 *
 * @type {(functionName: string, data: object, timeoutMs?: number) => Promise<*>}
 */
export const callFunction = async (functionName, data, timeoutMs = DEFAULT_TIMEOUT_MS) => {
    if (selectIsOffline(useConnectionStore.getState())) {
        throw new CommandError('offline', `${functionName} was not called: the device is offline`);
    }
    const { session } = useSessionStore.getState();
    const callable = httpsCallable(getServices().firebase.functions, functionName, { timeout: timeoutMs });
    try {
        // The SDK would call without credentials after a failed token refresh, which reads as an expired session.
        await getServices().firebase.auth.currentUser?.getIdToken();
        return (await callable(data)).data;
    } catch (error) {
        const { reason = error.code === 'functions/unauthenticated' ? 'session_expired' : 'unreachable', ...details } =
            error.details ?? {};
        if (reason === 'session_expired' && session && session === useSessionStore.getState().session) {
            endSession('expired');
        }
        throw new CommandError(reason, error.message, details);
    }
};

/**
 * Runs a command exactly once, retrying with the same `requestId` while the server is unreachable.
 *
 * @type {(name: string, payload: object) => Promise<object>}
 */
export const executeCommand = async (name, payload) => {
    // The round trip through JSON removes undefined fields, which the SDK would send as null.
    const payloadText = JSON.stringify(payload);
    const previousRequest = unresolvedRequests.get(name);
    const requestId = previousRequest?.payloadText === payloadText ? previousRequest.requestId : createUuid();
    unresolvedRequests.delete(name);
    try {
        return await backOff(
            () => callFunction('executeCommand', { name, requestId, payload: JSON.parse(payloadText) }),
            {
                numOfAttempts: COMMAND_ATTEMPT_COUNT,
                startingDelay: 400,
                retry: (error) => error.reason === 'unreachable',
            },
        );
    } catch (error) {
        if (isTransientError(error)) {
            unresolvedRequests.set(name, { payloadText, requestId });
        }
        throw error;
    }
};
