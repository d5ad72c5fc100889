import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { decodeSnapshot } from '../domain/records.js';
import { runWithFailureLog } from '../logging/logFailure.js';
import { propagateChange } from '../scope/propagation.js';

/** 540 seconds is the longest timeout of an event function. */
const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540, concurrency: 20 };

/**
 * Creates the trigger of a collection that is written outside Smena. It updates derived fields and then calls
 * `handleChange`, which must be idempotent: events are retried, and can arrive twice or out of order.
 *
 * @param {FirebaseFirestore.Firestore} db
 * @param {string} collection
 * @param {(change: {db: object, id: string, before: ?object, after: ?object, now: number}) => Promise<void>} [handleChange]
 */
export const createRecordTrigger = (db, collection, handleChange) =>
    onDocumentWritten({ ...TRIGGER_OPTIONS, document: `${collection}/{id}` }, ({ id: eventId, data }) =>
        runWithFailureLog('trigger failed', { collection, eventId }, async () => {
            const [before, after] = [data.before, data.after].map(decodeSnapshot);
            const change = { db, collection, id: (after ?? before).id, before, after, now: Date.now() };
            await propagateChange(change);
            await handleChange?.(change);
        }),
    );
