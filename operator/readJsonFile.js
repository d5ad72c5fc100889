import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { CommandError } from '../functions/domain/CommandError.js';

/** @type {(filePath: string, schema: z.ZodType) => *} Reads UTF-8, with or without a byte order mark. */
export const readJsonFile = (filePath, schema) => {
    try {
        return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath))));
    } catch (error) {
        const problem = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
        throw new CommandError('invalid_input', `${filePath} was not imported:\n${problem}`);
    }
};
