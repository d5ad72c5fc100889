import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients } from '../../src/services/firebase.service';
import { getOrigin, HOST, PROJECT_ID } from '../settings';

export const connectToEmulators = (ports, persistence) => {
    const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'local' }, persistence);
    connectAuthEmulator(clients.auth, getOrigin(ports.auth), { disableWarnings: true });
    connectFirestoreEmulator(clients.db, HOST, ports.firestore);
    connectFunctionsEmulator(clients.functions, HOST, ports.functions);
    return clients;
};
