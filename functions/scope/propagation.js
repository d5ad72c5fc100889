import { chunk } from 'es-toolkit/array';
import { mapValues, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { createReader } from '../database/reader.js';
import { runUnitOfWork } from '../database/unitOfWork.js';
import { DERIVATIONS } from './derivations.js';

const PAGE_SIZE = 300;
const REFERENCE_BATCH_SIZE = 30;

const findUpdates = async (reader, collection, records) => {
    const updates = await Promise.all(
        records.map(async (record) => ({
            id: record.id,
            fields: pickBy(
                await DERIVATIONS[collection].derive(reader, record),
                (value, field) => !isEqual(value ?? null, record[field] ?? null),
            ),
        })),
    );
    return updates.filter(({ fields }) => Object.keys(fields).length > 0);
};

/**
 * Brings the derived fields of `records` up to date. Only outdated records enter a transaction, where they are
 * derived again from current data, so repeated and reordered calls converge.
 *
 * @type {(db: FirebaseFirestore.Firestore, collection: string, records: object[]) => Promise<void>}
 */
export const synchronizeRecords = async (db, collection, records) => {
    const outdatedIds = (await findUpdates(createReader(db), collection, records)).map(({ id }) => id);
    if (outdatedIds.length === 0) {
        return;
    }
    await runUnitOfWork(db, async ({ reader, writes }) => {
        const currentRecords = await reader.getMany(collection, outdatedIds);
        for (const { id, fields } of await findUpdates(reader, collection, currentRecords)) {
            writes.update(
                `${collection}/${id}`,
                mapValues(fields, (value) => value ?? FieldValue.delete()),
            );
        }
    });
};

/**
 * Calls `visitPage` with each page of the records that match the equality filters of `query`.
 *
 * @type {(query: FirebaseFirestore.Query, visitPage: (records: object[]) => Promise<void>) => Promise<void>}
 */
export const forEachPage = async (query, visitPage) => {
    const reader = createReader(query.firestore);
    const firstPageQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
    let records;
    do {
        records = await reader.list(records ? firstPageQuery.startAfter(records.at(-1).id) : firstPageQuery);
        await visitPage(records);
    } while (records.length === PAGE_SIZE);
};

/**
 * Synchronizes every record that references one of `sourceIds`, directly or through other records.
 *
 * @type {(db: FirebaseFirestore.Firestore, sourceCollection: string, sourceIds: string[]) => Promise<void>}
 */
const synchronizeDependents = async (db, sourceCollection, sourceIds, visitedPaths = new Set()) => {
    // Units can reference each other in a cycle.
    const unvisitedIds = sourceIds.filter((id) => !visitedPaths.has(`${sourceCollection}/${id}`));
    unvisitedIds.forEach((id) => visitedPaths.add(`${sourceCollection}/${id}`));
    const references = Object.entries(DERIVATIONS).flatMap(([collection, derivation]) =>
        Object.keys(derivation.references)
            .filter((field) => derivation.references[field] === sourceCollection)
            .map((field) => ({ collection, field })),
    );
    await Promise.all(
        references.map(async ({ collection, field }) => {
            for (const ids of chunk(unvisitedIds, REFERENCE_BATCH_SIZE)) {
                await forEachPage(db.collection(collection).where(field, 'in', ids), async (records) => {
                    await synchronizeRecords(db, collection, records);
                    await synchronizeDependents(
                        db,
                        collection,
                        records.map(({ id }) => id),
                        visitedPaths,
                    );
                });
            }
        }),
    );
};

/**
 * Updates the derived fields that one write can have outdated.
 *
 * @type {(change: {db: FirebaseFirestore.Firestore, collection: string, id: string, before: ?object, after: ?object}) => Promise<void>}
 */
export const propagateChange = async ({ db, collection, id, before, after }) => {
    const derivation = DERIVATIONS[collection];
    if (derivation && after) {
        await synchronizeRecords(db, collection, [after]);
    }
    if (derivation?.sourceFields?.some((field) => !before || !after || !isEqual(before[field], after[field]))) {
        await synchronizeDependents(db, collection, [id]);
    }
};
