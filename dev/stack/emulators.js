import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import waitFor from 'p-wait-for';
import { getOrigin, HOST, PROJECT_ID } from '../settings.js';
import { startChild } from './childProcess.js';
import { getFunctionUrl, portOffset, ports } from './environment.js';
import { StartupError } from './prerequisites.js';

const EMULATOR_NAMES = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

const buildConfig = () => {
    const { firestore, functions } = JSON.parse(readFileSync('firebase.json', 'utf8'));
    return {
        firestore,
        functions: { ...functions, source: 'dev/functions' },
        emulators: {
            ...Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host: HOST, port: ports[name] }])),
            firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
            ui: { enabled: false },
        },
    };
};

/** @type {(logDirectory: string) => Promise<void>} */
export const startEmulators = async (logDirectory) => {
    // The CLI requires its configuration in the project root, and keeps one locator file per temporary directory.
    const configPath = path.resolve(`firebase.dev-${portOffset}.json`);
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'smena-'));
    const logPath = path.join(logDirectory, 'emulators.log');
    writeFileSync(configPath, JSON.stringify(buildConfig()));
    process.on('exit', () =>
        [configPath, temporaryDirectory].forEach((target) => rmSync(target, { recursive: true, force: true })),
    );
    await startChild({
        command: 'firebase',
        parameters: [
            'emulators:start',
            '--only=auth,firestore,functions',
            `--project=${PROJECT_ID}`,
            `--config=${configPath}`,
        ],
        cwd: logDirectory,
        env: { TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
        logPath,
        isReady: (log) => {
            if (log.includes('Failed to load function definition')) {
                throw new StartupError(`The functions failed to load. See ${logPath}.`);
            }
            return log.includes('All emulators ready');
        },
    });
};

/** @type {<T>(work: () => Promise<T>) => Promise<T>} Runs a bulk write without firing Firestore triggers. */
export const runWithoutTriggers = async (work) => {
    const callHub = (action) => fetch(`${getOrigin(ports.hub)}/functions/${action}`, { method: 'PUT' });
    await callHub('disableBackgroundTriggers');
    try {
        return await work();
    } finally {
        await callHub('enableBackgroundTriggers');
    }
};

/** @type {() => Promise<void>} Waits until each callable is loaded, and starts its worker. */
export const warmFunctions = async () => {
    const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{"data":{}}' };
    await Promise.all(
        ['exchangeIdToken', 'executeCommand', 'suggestShifts', 'uploadMedia', 'downloadMedia'].map((name) =>
            waitFor(async () => (await fetch(getFunctionUrl(name), request)).status !== 404, {
                interval: 200,
                timeout: 120_000,
            }),
        ),
    );
};

/** @type {() => Promise<Response>} */
export const clearFirestore = () =>
    fetch(`${getOrigin(ports.firestore)}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`, {
        method: 'DELETE',
    });
