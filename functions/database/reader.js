import DataLoader from 'dataloader';
import { chunk } from 'es-toolkit/array';
import { decodeSnapshot } from '../domain/records.js';
import { idSchema } from '../domain/schemas.js';

/** Firestore allows 100 filters and sort orders in a query, and counts every filter once for each `in` value. */
const MAX_IN_VALUE_COUNT = 19;

/**
 * Creates a reader of decoded records (`id` added, Timestamps as epoch milliseconds). Concurrent `get` calls share
 * one request, and each document is read at most once.
 *
 * @param {FirebaseFirestore.Firestore} db
 * @param {FirebaseFirestore.Transaction} [transaction]
 */
export const createReader = (db, transaction) => {
    const loader = new DataLoader(async (paths) =>
        (await (transaction ?? db).getAll(...paths.map((path) => db.doc(path)))).map(decodeSnapshot),
    );

    /** @type {(collection: string, id: *) => Promise<?object>} Null when the record is missing or `id` is not an id. */
    const get = async (collection, id) =>
        idSchema.safeParse(id).success && id.isWellFormed() ? loader.load(`${collection}/${id}`) : null;

    /** @type {(collection: string, ids: string[]) => Promise<object[]>} The records that exist. */
    const getMany = async (collection, ids) =>
        (await Promise.all(ids.map((id) => get(collection, id)))).filter(Boolean);

    /** @type {(query: FirebaseFirestore.Query) => Promise<object[]>} */
    const list = async (query) => (await (transaction ? transaction.get(query) : query.get())).docs.map(decodeSnapshot);

    /** @type {(query: FirebaseFirestore.Query, field: string, values: string[]) => Promise<object[]>} Any number of values. */
    const listWhereIn = async (query, field, values) =>
        (
            await Promise.all(chunk(values, MAX_IN_VALUE_COUNT).map((part) => list(query.where(field, 'in', part))))
        ).flat();

    /** @type {(query: FirebaseFirestore.Query) => Promise<number>} */
    const count = async (query) =>
        (await (transaction ? transaction.get(query.count()) : query.count().get())).data().count;

    return { get, getMany, list, listWhereIn, count };
};
