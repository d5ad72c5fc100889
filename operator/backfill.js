import { z } from 'zod';
import { recordBonusOutcome } from '../functions/decisions/externalChanges.js';
import { synchronizeDocument } from '../functions/documents/synchronizeDocument.js';
import { createReader } from '../functions/database/reader.js';
import { DERIVATIONS } from '../functions/scope/derivations.js';
import { forEachPage, synchronizeRecords } from '../functions/scope/propagation.js';

const MAX_LISTED_ID_COUNT = 10;

/** These add the fields by which the app orders and searches a collection. */
const LIST_FIELD_HANDLERS = { bonuses: recordBonusOutcome, documents: synchronizeDocument };

const backfillCollection = async (db, collection) => {
    const isScoped = Object.keys(DERIVATIONS[collection].references).length > 0;
    const hiddenIds = [];
    let recordCount = 0;
    await forEachPage(db.collection(collection), async (page) => {
        await synchronizeRecords(db, collection, page);
        const records = await createReader(db).getMany(
            collection,
            page.map(({ id }) => id),
        );
        await Promise.all(
            records.map((after) => LIST_FIELD_HANDLERS[collection]?.({ db, id: after.id, after, now: Date.now() })),
        );
        recordCount += records.length;
        hiddenIds.push(...records.filter(({ unitPath }) => isScoped && !unitPath).map(({ id }) => id));
    });
    const examples = hiddenIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
    const warning = hiddenIds.length > 0 ? `, ${hiddenIds.length} hidden by an unresolved reference (${examples})` : '';
    return `${collection}: ${recordCount} checked${warning}`;
};

export const backfill = {
    usage: '',
    schema: z.strictObject({}),
    execute: async (db) => {
        const lines = [];
        for (const collection of Object.keys(DERIVATIONS)) {
            lines.push(await backfillCollection(db, collection));
        }
        return lines.join('\n');
    },
};
