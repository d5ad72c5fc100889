// Calls the emulated functions over HTTP, as the app does.
import { randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import waitFor from 'p-wait-for';
import { db, getFunctionUrl } from '../../dev/stack/environment.js';
import { decodeSnapshot } from '../../functions/domain/records.js';

export { db };

/**
 * Calls a function. A refusal rejects with an error that has `status`, `reason` and the other details.
 *
 * @type {(functionName: string, data: *, manager?: {id: string, unitIds: string[], authTime?: number}) => Promise<*>}
 */
export const callFunction = async (functionName, data, manager) => {
    const { id, unitIds, authTime = Math.floor(Date.now() / 1000) } = manager ?? {};
    const idToken = new UnsecuredJWT({ sub: id, unitIds, auth_time: authTime }).encode();
    const response = await fetch(getFunctionUrl(functionName), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(manager && { Authorization: `Bearer ${idToken}` }) },
        body: JSON.stringify({ data }),
    });
    const { result, error } = JSON.parse(await response.text());
    if (error) {
        throw Object.assign(new Error(error.message), { status: error.status }, error.details);
    }
    return result;
};

/** @type {(manager: object, name: string, payload: object, requestId?: string) => Promise<object>} */
export const runCommand = (manager, name, payload, requestId = randomUUID()) =>
    callFunction('executeCommand', { name, requestId, payload }, manager);

/** @type {(path: string) => Promise<?object>} */
export const readRecord = async (path) => decodeSnapshot(await db.doc(path).get());

/** @type {(collection: string, filters?: Record<string, *>) => Promise<object[]>} An array value matches any of its entries. */
export const listRecords = async (collection, filters = {}) => {
    const query = Object.entries(filters).reduce(
        (filtered, [field, value]) => filtered.where(field, Array.isArray(value) ? 'in' : '==', value),
        db.collection(collection),
    );
    return (await query.get()).docs.map(decodeSnapshot);
};

/** @type {(condition: () => *) => Promise<void>} Polls until `condition` is truthy, such as for a trigger's effect. */
export const waitUntil = (condition) =>
    waitFor(async () => Boolean(await condition()), {
        interval: 100,
        timeout: { milliseconds: 300_000, message: `condition stayed false: ${condition}` },
    });
