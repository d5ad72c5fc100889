import { readConfig } from './config.js';
import { createFunctions } from './createFunctions.js';

export const { exchangeIdToken, executeCommand, suggestShifts, uploadMedia, downloadMedia, background } =
    createFunctions(readConfig(process.env));
