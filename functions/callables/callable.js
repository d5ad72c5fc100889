import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { CommandError } from '../domain/CommandError.js';
import { logFailure } from '../logging/logFailure.js';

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

/** A caller can put any text in these fields, so only well-formed values are logged. */
const loggedFieldsSchema = z.object({ name: z.string().regex(/^\w{1,64}$/), requestId: z.guid() });

/** Half of a surrogate pair has no UTF-8 form, so Firestore can neither store nor query it. */
const listIllFormedFields = (value, path = []) => {
    if (typeof value === 'string') {
        return value.isWellFormed() ? [] : [path.join('.')];
    }
    return Object.entries(value ?? {}).flatMap(([key, child]) => listIllFormedFields(child, [...path, key]));
};

const assertWellFormed = (data) => {
    const [field] = listIllFormedFields(data);
    if (field) {
        throw new CommandError('invalid_input', `${field}: must be well-formed Unicode`, { field });
    }
};

/**
 * Parses `input`. Refuses with `limit_exceeded` for an oversized list or text, and `invalid_input` for other faults.
 *
 * @type {(schema: import('zod').ZodType, input: *) => *}
 */
export const parseInput = (schema, input) => {
    const { data, error } = schema.safeParse(input);
    if (!error) {
        assertWellFormed(data);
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
            const { name, requestId } = loggedFieldsSchema.safeParse(request.data).data ?? {};
            logFailure('callable failed', { command: name, requestId }, error);
            throw new HttpsError('internal', 'internal error');
        }
    });
