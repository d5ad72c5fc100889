import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { once } from 'es-toolkit/function';
import { startAppServer } from './appServer.js';
import { stopChildren } from './childProcess.js';
import { startEmulators, warmFunctions } from './emulators.js';
import { portOffset, ports } from './environment.js';
import { startIdentityProvider } from './identityProvider.js';
import { assertPortsAreFree, requireExecutable, StartupError } from './prerequisites.js';

const logDirectory = path.resolve('build', `stack-${portOffset}`);

/**
 * Starts the emulators, the identity provider and the app server.
 *
 * @type {(options: {bundleMode: 'development' | 'production', seedData?: () => Promise<void>}) => Promise<void>}
 */
export const startStack = async ({ bundleMode, seedData }) => {
    requireExecutable(['java'], 'Install a Java runtime for the Firestore emulator.');
    requireExecutable(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools');
    await assertPortsAreFree(ports);
    mkdirSync(logDirectory, { recursive: true });
    console.log(`Starting the emulators and building the app. Logs are in ${path.relative('.', logDirectory)}/.`);
    await Promise.all([
        startIdentityProvider(),
        startAppServer(logDirectory, bundleMode),
        startEmulators(logDirectory).then(seedData).then(warmFunctions),
    ]);
};

const exitProcess = once(async (exitCode) => {
    await stopChildren();
    process.exit(exitCode);
});

/**
 * Runs a script that uses the stack. The stack stops on a signal, on an error, or when `main` returns an exit code.
 *
 * @type {(main: () => Promise<number | undefined>) => Promise<void>}
 */
export const runScript = async (main) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => exitProcess(130)));
    const exitCode = await main().catch((error) => {
        console.error(error instanceof StartupError ? error.message : error);
        return 1;
    });
    if (exitCode !== undefined) {
        await exitProcess(exitCode);
    }
};
