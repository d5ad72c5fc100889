import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { getOrigin, HOST } from '../settings.js';

/** A failure whose message alone tells the user what to do. */
export class StartupError extends Error {}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** @type {(commands: string[], remedy: string) => string} The path of the first command that exists. */
export const requireExecutable = (commands, remedy) => {
    const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new StartupError(`\`${commands[0]}\` was not found. ${remedy}`);
    }
    return executablePath;
};

/** @type {() => string} */
export const getChromiumPath = () =>
    requireExecutable(
        process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS,
        'Install Chromium, or set CHROMIUM_PATH.',
    );

/** @type {(ports: Record<string, number>) => Promise<void>} */
export const assertPortsAreFree = async (ports) => {
    for (const [name, port] of Object.entries(ports)) {
        if (!Number.isInteger(port) || port < 1 || port > 65535) {
            throw new StartupError('SMENA_PORT_OFFSET must be an integer that keeps every port within 1 to 65535.');
        }
        const server = createServer().listen(port, HOST);
        await once(server, 'listening').catch(() => {
            throw new StartupError(
                `Port ${port} (${name}) is in use. Free it, or move all ports with SMENA_PORT_OFFSET.`,
            );
        });
        await once(server.close(), 'close');
        const { cause } = await fetch(getOrigin(port)).catch((error) => error);
        if (cause?.message === 'bad port') {
            throw new StartupError(`Browsers block port ${port} (${name}). Choose another SMENA_PORT_OFFSET.`);
        }
    }
};
