import { execFileSync } from 'node:child_process';

/** @type {(fileName: string) => *} Runs a script of this directory in plain Node, and parses its JSON output. */
export const readScriptOutput = (fileName) =>
    JSON.parse(execFileSync(process.execPath, [`${__dirname}/${fileName}`], { maxBuffer: Infinity }));
