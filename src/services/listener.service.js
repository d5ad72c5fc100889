import { decodeSnapshot } from '@smena/functions/domain/records';
import { collection, doc, limit, onSnapshot, onSnapshotsInSync, orderBy, query, where } from 'firebase/firestore';
import { getServices } from '../context/appServices';
import { useSessionStore } from '../stores/session.store';

/**
 * A query as data. With `id` it reads one document, whose result is null while it is missing; with
 * `where` too, it finds that document by the filters.
 *
 * @typedef {object} QuerySpec
 * @property {string} collection
 * @property {import('zod').ZodType} schema Of one record. It must accept its own output, which the cache stores as JSON.
 * @property {string} [id]
 * @property {boolean} [isScoped] Adds the filter on the manager's units.
 * @property {[string, string, *][]} [where] An instant is a `Date`.
 * @property {[string, ('asc' | 'desc')?][]} [orderBy]
 * @property {number} [limit]
 */

const parseSnapshot = (spec, snapshot) => {
    const record = decodeSnapshot(snapshot);
    const { data = null, error } = spec.schema.safeParse(record);
    if (record && error) {
        console.warn(`${spec.collection}/${snapshot.id} is skipped: invalid ${error.issues[0].path.join('.')}`);
    }
    return data;
};

const buildQuery = (db, spec) =>
    query(
        collection(db, spec.collection),
        ...(spec.isScoped ? [where('unitPath', 'array-contains-any', useSessionStore.getState().session.unitIds)] : []),
        ...(spec.where ?? []).map((filter) => where(...filter)),
        ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
        ...(spec.limit ? [limit(spec.limit)] : []),
    );

/**
 * Opens a Firestore listener. Only changed documents are parsed, so the others keep their identity. A list has a
 * null entry for each malformed record.
 *
 * @type {(spec: QuerySpec, onResult: (result: *, isFromServer: boolean) => void, onError: (error: Error) => void) => () => void}
 */
export const openListener = (spec, onResult, onError) => {
    const { db } = getServices().firebase;
    const options = { includeMetadataChanges: true };
    if (spec.id && !spec.where) {
        const handleDocument = (snapshot) => onResult(parseSnapshot(spec, snapshot), !snapshot.metadata.fromCache);
        return onSnapshot(doc(db, spec.collection, spec.id), options, handleDocument, onError);
    }
    let records = [];
    const handleList = (snapshot) => {
        const changes = snapshot.docChanges();
        records = changes.length > 0 ? [...records] : records;
        for (const { oldIndex, newIndex, doc: changedDocument } of changes) {
            if (oldIndex >= 0) {
                records.splice(oldIndex, 1);
            }
            if (newIndex >= 0) {
                records.splice(newIndex, 0, parseSnapshot(spec, changedDocument));
            }
        }
        onResult(spec.id ? (records[0] ?? null) : records, !snapshot.metadata.fromCache);
    };
    return onSnapshot(buildQuery(db, spec), options, handleList, onError);
};

/** @type {(callback: () => void) => () => void} Calls back once every listener has seen the same commits. */
export const onListenersInSync = (callback) => onSnapshotsInSync(getServices().firebase.db, callback);
