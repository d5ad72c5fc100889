import * as logger from 'firebase-functions/logger';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { parseInput } from '../callables/callable.js';
import { runUnitOfWork } from '../database/unitOfWork.js';
import { CommandError } from '../domain/CommandError.js';
import { MAX_MANAGER_UNIT_COUNT } from '../domain/limits.js';
import { idSchema } from '../domain/schemas.js';

const CLOCK_TOLERANCE_SECONDS = 30;
/** A failure to fetch the provider's keys says nothing about the token. A bad HTTP response has the generic code. */
const KEY_FETCH_ERROR_CODES = [errors.JOSEError.code, errors.JWKSInvalid.code, errors.JWKSTimeout.code];

const requestSchema = z.object({
    provider: z.enum(['entra', 'google']),
    idToken: z.string().min(1).max(16_384),
    nonce: z.string().min(1).max(512),
});
const unitIdsSchema = z.array(idSchema).min(1).max(MAX_MANAGER_UNIT_COUNT);

const verifyIdToken = async ({ issuer, clientIds, keySet }, idToken, nonce) => {
    const { payload } = await jwtVerify(idToken, keySet, {
        issuer,
        audience: clientIds,
        algorithms: ['RS256'],
        requiredClaims: ['exp', 'sub'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error) => {
        if (!(error instanceof errors.JOSEError) || KEY_FETCH_ERROR_CODES.includes(error.code)) {
            throw error;
        }
        logger.warn('ID token refused', { code: error.code, claim: error.claim });
        throw new CommandError('invalid_token', `idToken failed verification: ${error.code}`);
    });
    if (payload.nonce !== nonce) {
        throw new CommandError('invalid_token', 'the nonce claim of idToken does not match nonce');
    }
    return payload;
};

const bindManager = (db, providerName, { subject, loginEmail }) =>
    runUnitOfWork(db, async ({ reader, writes }) => {
        const subjectField = `subjects.${providerName}`;
        const listActiveManagers = async (field, value) =>
            (await reader.list(db.collection('managers').where(field, '==', value))).filter(
                (manager) => (manager.active ?? true) === true && manager.loginEmail,
            );
        const boundManagers = await listActiveManagers(subjectField, subject);
        const [manager, ambiguousManager] =
            boundManagers.length > 0
                ? boundManagers
                : await listActiveManagers('loginEmail', loginEmail.trim().toLowerCase());
        const isLinked =
            manager &&
            !ambiguousManager &&
            (manager.subjects?.[providerName] ?? subject) === subject &&
            unitIdsSchema.safeParse(manager.unitIds).success &&
            (await reader.get('employees', manager.employeeId))?.active !== false;
        if (isLinked && boundManagers.length === 0) {
            writes.update(`managers/${manager.id}`, { [subjectField]: subject });
        }
        return isLinked ? manager : null;
    });

/**
 * Verifies a provider's ID token and returns a Firebase custom token for the manager linked to it.
 *
 * @type {(dependencies: {db: object, auth: object, identityProviders: object}, data: *) => Promise<{customToken: string}>}
 */
export const exchangeIdToken = async ({ db, auth, identityProviders }, data) => {
    const { provider: providerName, idToken, nonce } = parseInput(requestSchema, data);
    const provider = identityProviders[providerName];
    if (!provider) {
        throw new CommandError('provider_not_configured', `provider ${providerName} has no configuration`);
    }
    const identity = provider.getIdentity(await verifyIdToken(provider, idToken, nonce));
    const manager = typeof identity?.loginEmail === 'string' && (await bindManager(db, providerName, identity));
    if (!manager) {
        throw new CommandError('no_manager_account', `the ${providerName} login is not linked to an active manager`);
    }
    return { customToken: await auth.createCustomToken(manager.id, { unitIds: manager.unitIds }) };
};
