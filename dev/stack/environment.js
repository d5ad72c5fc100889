// Points this process and its children at the local stack that SMENA_PORT_OFFSET selects.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { FUNCTIONS_REGION } from '../../functions/domain/region.js';
import { getOrigin, getPorts, HOST, PROJECT_ID } from '../settings.js';

export const portOffset = Number(process.env.SMENA_PORT_OFFSET ?? 0);
export const ports = getPorts(portOffset);

Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
});

/** Writes with the authority of the company backend. */
export const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'local-stack'));

/** @type {(functionName: string) => string} */
export const getFunctionUrl = (functionName) =>
    `${getOrigin(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
