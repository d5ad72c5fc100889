import { isEqual } from 'es-toolkit/predicate';
import { CommandError } from '../domain/CommandError.js';
import { MAX_SESSION_SECONDS } from '../domain/limits.js';
import { managerSchema } from '../domain/records.js';

/**
 * Returns the caller's manager record, under the conditions of `hasValidSession` in firestore.rules.
 *
 * @type {(reader: object, auth: ?{uid: string, token: object}, now: number) => Promise<object>}
 */
export const authenticateManager = async (reader, auth, now) => {
    const manager = managerSchema.safeParse(await reader.get('managers', auth?.uid)).data;
    const isValid =
        manager?.active &&
        isEqual(manager.unitIds, auth.token.unitIds) &&
        auth.token.auth_time * 1000 >= manager.sessionsRevokedAt &&
        now < (auth.token.auth_time + MAX_SESSION_SECONDS) * 1000;
    if (!isValid) {
        throw new CommandError('session_expired', 'the session is missing, expired or revoked');
    }
    return manager;
};
