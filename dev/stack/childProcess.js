import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import waitFor from 'p-wait-for';
import { StartupError } from './prerequisites.js';

const START_TIMEOUT_MS = 300_000;

const runningChildren = new Set();

const interruptChildren = () => runningChildren.forEach((child) => child.kill('SIGINT'));
process.on('exit', interruptChildren);

/**
 * Starts a server in its own process group, so that it receives exactly one interrupt, and waits until it is ready.
 *
 * @type {(options: {command: string, parameters: string[], logPath: string, isReady: (log: string) => boolean | Promise<boolean>, cwd?: string, env?: object}) => Promise<void>}
 */
export const startChild = async ({ command, parameters, logPath, isReady, cwd, env }) => {
    const log = openSync(logPath, 'w');
    const child = spawn(command, parameters, {
        cwd,
        env: { ...process.env, ...env },
        detached: true,
        stdio: ['ignore', log, log],
    });
    runningChildren.add(child);
    child.once('exit', () => runningChildren.delete(child));
    await waitFor(
        () => {
            if (!runningChildren.has(child)) {
                throw new StartupError(`${command} exited during start-up. See ${logPath}.`);
            }
            return isReady(readFileSync(logPath, 'utf8'));
        },
        { interval: 200, timeout: START_TIMEOUT_MS },
    );
};

/** @type {() => Promise<void>} */
export const stopChildren = async () => {
    const exits = [...runningChildren].map((child) => once(child, 'exit'));
    interruptChildren();
    await Promise.all(exits);
};
