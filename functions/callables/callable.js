import * as logger from 'firebase-functions/logger';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { CommandError } from '../domain/CommandError.js';

const STATUS_BY_REASON = {
    session_expired: 'unauthenticated',
    invalid_token: 'unauthenticated',
    no_manager_account: 'permission-denied',
    out_of_scope: 'permission-denied',
    self_approval: 'permission-denied',
    invalid_input: 'invalid-argument',
    limit_exceeded: 'invalid-argument',
    not_found: 'not-found',
    unknown_document: 'not-found',
    stale_version: 'aborted',
    duplicate_serial: 'already-exists',
};

/**
 * Parses `input`. Refuses with `limit_exceeded` for an oversized list or text, and `invalid_input` for other faults.
 *
 * @type {(schema: import('zod').ZodType, input: *) => *}
 */
export const parseInput = (schema, input) => {
    const { data, error } = schema.safeParse(input);
    if (!error) {
        return data;
    }
    const [issue] = error.issues;
    const field = [...issue.path, ...(issue.keys?.slice(0, 1) ?? [])].join('.') || 'payload';
    if (issue.code === 'too_big' && ['array', 'string'].includes(issue.origin)) {
        throw new CommandError('limit_exceeded', `${field}: ${issue.message}`, { field, limit: issue.maximum });
    }
    throw new CommandError('invalid_input', `${field}: ${issue.message}`, { field, ...issue.params });
};

/**
 * Creates a callable that reports a `CommandError` as an `HttpsError` with `details.reason`.
 *
 * @type {(options: import('firebase-functions/v2/https').CallableOptions, handleRequest: (request: object) => Promise<*>) => Function}
 */
export const createCallable = (options, handleRequest) =>
    onCall(options, async (request) => {
        try {
            return await handleRequest(request);
        } catch (error) {
            if (error instanceof CommandError) {
                const status = STATUS_BY_REASON[error.reason] ?? 'failed-precondition';
                throw new HttpsError(status, error.message, { ...error.details, reason: error.reason });
            }
            logger.error('callable failed', {
                command: request.data?.name,
                requestId: request.data?.requestId,
                stack: error.stack,
            });
            throw new HttpsError('internal', 'internal error');
        }
    });
