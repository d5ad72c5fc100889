import { CommandError } from '@smena/functions/domain/CommandError';
import { backOff } from 'exponential-backoff';
import { httpsCallable } from 'firebase/functions';
import { v4 as createUuid } from 'uuid';
import { getServices } from '../context/appServices';
import { selectIsOffline, useConnectionStore } from '../stores/connection.store';
import { endSession, useSessionStore } from '../stores/session.store';

const DEFAULT_TIMEOUT_MS = 60_000;
const COMMAND_ATTEMPT_COUNT = 3;

/** @type {(error: Error) => boolean} True when the server gave no verdict, so the call may or may not have run. */
export const isTransientError = (error) => error.reason === 'offline' || error.reason === 'unreachable';

/** @type {(error: Error) => boolean} True when the server has not ruled on the request, which can be repeated. */
export const isRetryableError = (error) => isTransientError(error) || error.reason === 'session_expired';

/** @type {(session: ?import('../stores/session.store').Session) => void} */
export const assertCurrentSession = (session) => {
    if (!session || session !== useSessionStore.getState().session) {
        throw new CommandError('session_expired', 'the session that started the command has ended');
    }
};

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
 * Runs a command, retrying with the same `requestId` while the server is unreachable. It rejects with `offline` only
 * if nothing was sent. Neither a retry nor a reply crosses into another session. A manager's changes go through
 * `submitCommand` in request.service.js.
 *
 * @type {(name: string, payload: object, requestId?: string) => Promise<object>}
 */
export const executeCommand = (name, payload, requestId = createUuid()) => {
    const { session } = useSessionStore.getState();
    // The round trip through JSON removes undefined fields, which the SDK would send as null.
    const request = { name, requestId, payload: JSON.parse(JSON.stringify(payload)) };
    let firstError;
    const sendAttempt = async () => {
        assertCurrentSession(session);
        try {
            return await callFunction('executeCommand', request).finally(() => assertCurrentSession(session));
        } catch (error) {
            firstError ??= error;
            throw error.reason === 'offline' ? firstError : error;
        }
    };
    return backOff(sendAttempt, {
        numOfAttempts: COMMAND_ATTEMPT_COUNT,
        startingDelay: 400,
        retry: (error) => error.reason === 'unreachable',
    });
};
