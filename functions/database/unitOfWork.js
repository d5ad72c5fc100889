import { createHash } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { CommandError } from '../domain/CommandError.js';
import { SAVE_BATCH_SIZE } from '../domain/limits.js';
import { createReader } from './reader.js';

const MAX_ATTEMPT_COUNT = 10;

/**
 * @typedef {object} UnitOfWork
 * @property {FirebaseFirestore.Firestore} db For building queries.
 * @property {ReturnType<typeof createReader>} reader Does not see `writes`.
 * @property {Record<'create' | 'set' | 'update' | 'delete', (path: string, data?: object, options?: object) => void>} writes
 *     A `Date` is stored as a Timestamp.
 */

/** Firestore has no error code of its own for a commit over 10 MiB. */
const isCommitTooLarge = ({ code, message }) =>
    code === GrpcStatus.INVALID_ARGUMENT && /too big|payload size exceeds/i.test(message);

/**
 * Runs `work` in a transaction. Writes are buffered until it returns, so reads and writes can come in any order.
 * A commit that is too large is refused with `limit_exceeded`, so that the caller does not repeat it.
 *
 * @type {<T>(db: FirebaseFirestore.Firestore, work: (unitOfWork: UnitOfWork) => Promise<T>) => Promise<T>}
 */
export const runUnitOfWork = (db, work) =>
    db
        .runTransaction(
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
        )
        .catch((error) => {
            throw isCommitTooLarge(error)
                ? new CommandError('limit_exceeded', 'the changed documents and index entries exceed 10 MiB', {
                      field: 'payload',
                      limit: SAVE_BATCH_SIZE,
                  })
                : error;
        });

/** @type {(...parts: *[]) => string} A document id that is a function of the JSON values `parts`. */
export const deriveId = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
