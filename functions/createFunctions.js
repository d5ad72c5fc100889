import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createCallable } from './callables/callable.js';
import { executeCommand } from './commands/executeCommand.js';
import { FUNCTIONS_REGION } from './domain/region.js';
import createMediaFunctions from './media/index.js';
import { exchangeIdToken } from './signIn/exchangeIdToken.js';
import { createEntraProvider, createGoogleProvider } from './signIn/providers.js';
import { suggestShifts } from './suggestions/suggestShifts.js';
import createAttendanceTriggers from './triggers/attendance.js';
import createDecisionTriggers from './triggers/decisions.js';
import createDocumentTriggers from './triggers/documents.js';
import createOrganizationTriggers from './triggers/organization.js';

/**
 * Builds every deployed function. The entries of `background` deploy as `background-<name>`.
 *
 * @type {(config: ReturnType<import('./config.js').readConfig>) => object}
 */
export const createFunctions = (config) => {
    // `maxInstances` bounds the cost of a bulk import, and its share of the region's CPU quota.
    setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 10 });
    const app = initializeApp();
    const db = getFirestore(app);
    const identityProviders = { entra: createEntraProvider(config.entra), google: createGoogleProvider(config.google) };
    const dependencies = { db, config };
    return {
        exchangeIdToken: createCallable({ timeoutSeconds: 30 }, ({ data }) =>
            exchangeIdToken({ db, auth: getAuth(app), identityProviders }, data),
        ),
        executeCommand: createCallable({ memory: '1GiB', concurrency: 20, timeoutSeconds: 120 }, (request) =>
            executeCommand(db, request),
        ),
        // The optimiser occupies a core for about a second, so an instance serves one request at a time.
        suggestShifts: createCallable({ memory: '2GiB', concurrency: 1, timeoutSeconds: 30 }, (request) =>
            suggestShifts(db, request),
        ),
        ...createMediaFunctions(dependencies),
        background: {
            ...createOrganizationTriggers(dependencies),
            ...createAttendanceTriggers(dependencies),
            ...createDecisionTriggers(dependencies),
            ...createDocumentTriggers(dependencies),
        },
    };
};
