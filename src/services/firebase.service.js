import { FUNCTIONS_REGION } from '@smena/functions/domain/region';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { getServices } from '../context/appServices';

/** @type {(options: {projectId: string, apiKey: string}, persistence: object) => {auth: object, db: object, functions: object}} */
export const createFirebaseClients = (options, persistence) => {
    const app = initializeApp(options);
    return {
        auth: initializeAuth(app, { persistence }),
        db: getFirestore(app),
        functions: getFunctions(app, FUNCTIONS_REGION),
    };
};

/** @type {(isEnabled: boolean) => Promise<void>} Enabling reconnects at once, without the SDK's backoff. */
export const setNetworkEnabled = (isEnabled) => (isEnabled ? enableNetwork : disableNetwork)(getServices().firebase.db);
