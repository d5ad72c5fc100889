import { createHash } from 'node:crypto';
import { createReader } from './reader.js';

const MAX_ATTEMPT_COUNT = 10;

/**
 * @typedef {object} UnitOfWork
 * @property {FirebaseFirestore.Firestore} db For building queries.
 * @property {ReturnType<typeof createReader>} reader Does not see `writes`.
 * @property {Record<'create' | 'set' | 'update' | 'delete', (path: string, data?: object, options?: object) => void>} writes
 *     A `Date` is stored as a Timestamp.
 */

/**
 * Runs `work` in a transaction. Writes are buffered until it returns, so reads and writes can come in any order.
 *
 * @type {<T>(db: FirebaseFirestore.Firestore, work: (unitOfWork: UnitOfWork) => Promise<T>) => Promise<T>}
 */
export const runUnitOfWork = (db, work) =>
    db.runTransaction(
        async (transaction) => {
            const bufferedWrites = [];
            const writes = Object.fromEntries(
                ['create', 'set', 'update', 'delete'].map((method) => [
                    method,
                    (path, ...parameters) => {
                        bufferedWrites.push(() => transaction[method](db.doc(path), ...parameters));
                    },
                ]),
            );
            const result = await work({ db, reader: createReader(db, transaction), writes });
            bufferedWrites.forEach((applyWrite) => applyWrite());
            return result;
        },
        { maxAttempts: MAX_ATTEMPT_COUNT },
    );

/** @type {(...parts: *[]) => string} A document id that is a function of the JSON values `parts`. */
export const deriveId = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
