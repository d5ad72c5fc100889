import path from 'node:path';
import { getOrigin, HOST } from '../settings.js';
import { startChild } from './childProcess.js';
import { ports } from './environment.js';
import { StartupError } from './prerequisites.js';

/** @type {(logDirectory: string, bundleMode: 'development' | 'production') => Promise<void>} Starts Metro and builds the web bundle. */
export const startAppServer = async (logDirectory, bundleMode) => {
    const origin = getOrigin(ports.app);
    await startChild({
        command: path.resolve('node_modules/.bin/metro'),
        parameters: ['serve', '--config=dev/metro.config.cjs', `--host=${HOST}`, `--port=${ports.app}`],
        env: { SMENA_BUNDLE_MODE: bundleMode },
        logPath: path.join(logDirectory, 'metro.log'),
        isReady: async () => {
            const response = await fetch(`${origin}/app.js`).catch(() => null);
            const body = await response?.text();
            if (response && !response.ok) {
                throw new StartupError(`The web bundle failed to build: ${body.slice(0, 2000)}`);
            }
            return Boolean(response);
        },
    });
};
