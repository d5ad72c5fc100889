import { deleteApp, initializeApp } from 'firebase/app';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot, query, where } from 'firebase/firestore';
import { HOST, PROJECT_ID } from '../../../dev/settings.js';
import { ports } from '../../../dev/stack/environment.js';
import { decodeSnapshot } from '../../../functions/domain/records.js';
import { waitUntil } from '../backend.js';

export const WATCHED_COLLECTIONS = [
    'schedules',
    'shifts',
    'leaveRequests',
    'bonuses',
    'swapRequests',
    'shiftApplications',
];

/** Listens as the app does, under the security rules. `view` holds the latest records of each collection. */
export const connectClient = async (manager) => {
    const app = initializeApp({ projectId: PROJECT_ID }, manager.id);
    const db = getFirestore(app);
    connectFirestoreEmulator(db, HOST, ports.firestore, {
        mockUserToken: { sub: manager.id, unitIds: manager.unitIds, auth_time: Math.floor(Date.now() / 1000) },
    });
    const view = {};
    const unsubscribers = WATCHED_COLLECTIONS.map((name) =>
        onSnapshot(
            query(collection(db, name), where('unitPath', 'array-contains-any', manager.unitIds)),
            ({ docs }) => {
                view[name] = docs.map(decodeSnapshot);
            },
        ),
    );
    const close = () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        return deleteApp(app);
    };
    await waitUntil(() => WATCHED_COLLECTIONS.every((name) => view[name]));
    return { manager, view, close };
};
