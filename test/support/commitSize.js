// Estimates a commit as production counts it: the documents and the index entries that it changes, by Firestore's
// documented storage sizes.
import { xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isPlainObject } from 'es-toolkit/predicate';
import { INDEX_FILE, listSingleFieldModes } from './firestoreIndexes.js';

export const MAX_COMMIT_BYTES = 10 * 2 ** 20;
export const MAX_DOCUMENT_BYTES = 2 ** 20;
export const MAX_DOCUMENT_INDEX_ENTRY_COUNT = 40_000;

const NAME_OVERHEAD_BYTES = 16;
const ENTRY_OVERHEAD_BYTES = 32;

const countValueBytes = (value) => {
    if (typeof value === 'string') {
        return Buffer.byteLength(value) + 1;
    }
    if (Array.isArray(value)) {
        return sumBy(value, countValueBytes);
    }
    if (isPlainObject(value)) {
        return countValueBytes(Object.entries(value)) + ENTRY_OVERHEAD_BYTES;
    }
    return typeof value === 'number' ? 8 : 1;
};

const listFields = (record, prefix = '') =>
    Object.entries(record).flatMap(([field, value]) => [
        [`${prefix}${field}`, value],
        ...(isPlainObject(value) ? listFields(value, `${prefix}${field}.`) : []),
    ]);

/** Each entry is the JSON text of its index and of the values that it stores. */
const listIndexEntries = (collectionId, record = {}) => {
    const singleFieldEntries = listFields(record).flatMap(([field, value]) =>
        listSingleFieldModes(collectionId, field).flatMap((mode) => {
            const elements = Array.isArray(value) ? value : [];
            return (mode === 'CONTAINS' ? elements : [value]).map((entry) => [mode, [collectionId, field, entry]]);
        }),
    );
    const compositeEntries = INDEX_FILE.indexes.flatMap(({ collectionGroup, fields }, indexNumber) => {
        if (collectionGroup !== collectionId || fields.some(({ fieldPath }) => record[fieldPath] === undefined)) {
            return [];
        }
        const elements = record[fields.find(({ arrayConfig }) => arrayConfig)?.fieldPath] ?? [null];
        return elements.map((element) => [
            indexNumber,
            fields.map(({ fieldPath, arrayConfig }) => (arrayConfig ? element : record[fieldPath])),
        ]);
    });
    return [...singleFieldEntries, ...compositeEntries].map((entry) => JSON.stringify(entry));
};

/** @type {(changes: {path: string, before?: object, after?: object}[]) => {commitBytes: number, maxDocumentBytes: number, maxIndexEntryCount: number}} */
export const estimateCommit = (changes) => {
    const estimates = changes.map(({ path, before, after }) => {
        const segments = path.split('/');
        const nameBytes = countValueBytes(segments) + NAME_OVERHEAD_BYTES;
        const [oldEntries, newEntries] = [before, after].map((record) => listIndexEntries(segments.at(-2), record));
        return {
            documentBytes: nameBytes + countValueBytes(after ?? before),
            indexBytes: sumBy(
                xor(oldEntries, newEntries),
                (entry) => nameBytes + countValueBytes(JSON.parse(entry)[1]) + ENTRY_OVERHEAD_BYTES,
            ),
            indexEntryCount: newEntries.length,
        };
    });
    return {
        commitBytes: sumBy(estimates, ({ documentBytes, indexBytes }) => documentBytes + indexBytes),
        maxDocumentBytes: Math.max(...estimates.map(({ documentBytes }) => documentBytes)),
        maxIndexEntryCount: Math.max(...estimates.map(({ indexEntryCount }) => indexEntryCount)),
    };
};
