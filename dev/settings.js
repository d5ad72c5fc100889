// Values shared by the local stack, the dev entry points and the tests.
export const PROJECT_ID = 'demo-smena';
export const HOST = '127.0.0.1';
export const COMPANY_DOMAIN = 'zrno.example';
export const ENTRA_TENANT_ID = '7d1f3c52-5f0a-4b7e-9a64-2c8e41b0d9a3';
export const OIDC_CLIENT_ID = 'smena-dev';
export const PUSH_WEBHOOK_SECRET = 'whsec_c21lbmEtbG9jYWwtZGV2ZWxvcG1lbnQ=';

const DEFAULT_PORTS = {
    app: 8081,
    auth: 9099,
    firestore: 8080,
    firestoreWebsocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
    identity: 9602,
    pushWebhook: 9703,
};

/** @type {(portOffset: number | string) => typeof DEFAULT_PORTS} */
export const getPorts = (portOffset = 0) =>
    Object.fromEntries(Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + Number(portOffset)]));

/** @type {(port: number) => string} */
export const getOrigin = (port) => `http://${HOST}:${port}`;
