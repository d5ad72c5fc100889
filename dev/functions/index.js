import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { createFunctions } from '../../functions/createFunctions.js';
import { DEV_CONFIG } from './config.js';

export const { exchangeIdToken, executeCommand, suggestShifts, uploadMedia, downloadMedia, background } =
    createFunctions(DEV_CONFIG);

/** The baseline of the latency benchmarks: one read and one write in a transaction. */
export const runBareTransaction = onCall(() => {
    const db = getFirestore();
    const reference = db.doc('benchmarks/counter');
    return db.runTransaction(async (transaction) => {
        const count = ((await transaction.get(reference)).get('count') ?? 0) + 1;
        transaction.set(reference, { count });
        return { count };
    });
});
