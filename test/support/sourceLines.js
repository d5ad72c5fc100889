import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** @type {(directory: string) => string[]} */
export const listSourceFiles = (directory) =>
    readdirSync(directory, { recursive: true })
        .filter((file) => file.endsWith('.js') && !file.includes('node_modules'))
        .map((file) => path.join(directory, file));

/** @type {(directory: string, pattern: RegExp) => string[]} Each matching line, as `<file>:<line>`. */
export const findSourceLines = (directory, pattern) =>
    listSourceFiles(directory).flatMap((file) =>
        readFileSync(file, 'utf8')
            .split('\n')
            .flatMap((line, index) => (pattern.test(line) ? [`${file}:${index + 1}`] : [])),
    );
