import { randomUUID } from 'node:crypto';
import { chunk, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { decodeSnapshot } from '../../functions/domain/records.js';
import { backfill } from '../../operator/backfill.js';
import { startFunctionHost } from './functionHost/start.js';

const SUBCOLLECTION_IDS = ['notifications', 'mediaChunks'];

/** @type {(before: object, after: object) => {path: string, before?: object, after?: object}[]} Compares two `readDatabase` results. */
export const listChanges = (before, after) =>
    union(Object.keys(before), Object.keys(after))
        .map((path) => ({ path, before: before[path], after: after[path] }))
        .filter((change) => !isEqual(change.before, change.after));

/** Opens an empty database with functions of its own. No trigger fires, so nothing changes unless a test causes it. */
export const openIsolatedProject = () => {
    const projectId = `demo-${randomUUID().slice(0, 8)}`;
    const app = initializeApp({ projectId }, projectId);
    const db = getFirestore(app);
    const host = startFunctionHost(projectId);

    const writeRawRecords = async (recordsByPath) => {
        for (const entries of chunk(Object.entries(recordsByPath), 500)) {
            await entries.reduce((batch, [path, record]) => batch.set(db.doc(path), record), db.batch()).commit();
        }
    };

    return {
        ...host,
        projectId,
        db,
        writeRawRecords,
        /** Writes records and adds their derived fields. */
        writeRecords: async (recordsByPath) => {
            await writeRawRecords(recordsByPath);
            await backfill.execute(db);
        },
        readRecord: async (path) => decodeSnapshot(await db.doc(path).get()),
        /** Every document, decoded, by path. */
        readDatabase: async () => {
            const queries = [...(await db.listCollections()), ...SUBCOLLECTION_IDS.map((id) => db.collectionGroup(id))];
            const snapshots = (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);
            return Object.fromEntries(
                snapshots.map((snapshot) => {
                    const { id, ...fields } = decodeSnapshot(snapshot);
                    return [snapshot.ref.path, fields];
                }),
            );
        },
        close: async () => {
            await Promise.all([host.kill(), db.terminate()]);
            await deleteApp(app);
        },
    };
};
