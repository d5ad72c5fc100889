import { chunk } from 'es-toolkit/array';
import { mapValues, omitBy } from 'es-toolkit/object';
import { createReader } from '../../functions/database/reader.js';
import { DERIVATIONS } from '../../functions/scope/derivations.js';
import { db } from '../stack/environment.js';

const BATCH_SIZE = 500;

const decodeRecord = (id, record) => ({
    ...mapValues(record, (value) => (value instanceof Date ? value.getTime() : value)),
    id,
});

/**
 * Writes records together with their derived fields, so that they are readable without waiting for a trigger.
 *
 * @type {(recordsByPath: Record<string, object>) => Promise<void>}
 */
export const writeRecords = async (recordsByPath) => {
    const storedReader = createReader(db);
    const reader = {
        ...storedReader,
        get: async (collection, id) => {
            const record = recordsByPath[`${collection}/${id}`];
            return record ? decodeRecord(id, record) : storedReader.get(collection, id);
        },
    };
    for (const entries of chunk(Object.entries(recordsByPath), BATCH_SIZE)) {
        const batch = db.batch();
        await Promise.all(
            entries.map(async ([path, record]) => {
                const reference = db.doc(path);
                const fields = await DERIVATIONS[reference.parent.path]?.derive(
                    reader,
                    decodeRecord(reference.id, record),
                );
                batch.set(reference, { ...record, ...omitBy(fields ?? {}, (value) => value === null) });
            }),
        );
        await batch.commit();
    }
};
