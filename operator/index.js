// The operator's command line. See docs/deployment.md.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { CommandError } from '../functions/domain/CommandError.js';
import { backfill } from './backfill.js';
import { importPolicy } from './importPolicy.js';
import { importTemplates } from './importTemplates.js';
import { linkManager, revokeManager } from './managers.js';

/** @type {Map<string, {usage: string, schema: import('zod').ZodObject, execute: (db: object, options: object) => Promise<string>}>} */
const COMMANDS = new Map([
    ['link-manager', linkManager],
    ['revoke-manager', revokeManager],
    ['import-policy', importPolicy],
    ['import-templates', importTemplates],
    ['backfill', backfill],
]);

const USAGE = [
    'Usage: npm run operator -- <command> --project <id> [options]',
    ...[...COMMANDS].map(([name, { usage }]) => `  ${name} ${usage}`.trimEnd()),
].join('\n');

const parseCommandLine = ([name, ...args]) => {
    const command = COMMANDS.get(name);
    if (!command) {
        throw new CommandError('invalid_input', USAGE);
    }
    const optionNames = ['project', ...Object.keys(command.schema.shape)];
    const { values } = parseArgs({
        args,
        options: Object.fromEntries(optionNames.map((optionName) => [optionName, { type: 'string' }])),
    });
    const missingNames = optionNames.filter((optionName) => !values[optionName]);
    if (missingNames.length > 0) {
        throw new CommandError('invalid_input', `${name} requires --${missingNames.join(', --')}`);
    }
    const { project: projectId, ...input } = values;
    const { data: options, error } = command.schema.safeParse(input);
    if (error) {
        throw new CommandError('invalid_input', `--${error.issues[0].path[0]}: ${error.issues[0].message}`);
    }
    return { command, projectId, options };
};

try {
    const { command, projectId, options } = parseCommandLine(process.argv.slice(2));
    console.log(await command.execute(getFirestore(initializeApp({ projectId })), options));
} catch (error) {
    const isRefusal = error instanceof CommandError || String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(isRefusal ? error.message : error);
    process.exitCode = 1;
}
