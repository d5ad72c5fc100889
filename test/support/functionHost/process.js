// The child process of `startFunctionHost`.
import * as functions from '../../../dev/functions/index.js';
import { recordQueries } from './recordQueries.js';

const queries = [];

const toSnapshot = (record) => ({ id: record?.id, data: () => record });

const ACTIONS = {
    runFunction: (functionName, data, manager) => {
        const { id: uid, unitIds, authTime = Math.floor(Date.now() / 1000) } = manager ?? {};
        return functions[functionName].run({ auth: manager && { uid, token: { unitIds, auth_time: authTime } }, data });
    },
    runBackgroundFunction: (functionName, before, after) =>
        functions.background[functionName].run({ data: { before: toSnapshot(before), after: toSnapshot(after) } }),
    recordQueries: () => recordQueries((shape) => queries.push(shape)),
    listQueries: () => queries,
};

process.on('message', async ({ callId, action, parameters }) => {
    try {
        process.send({ callId, result: await ACTIONS[action](...parameters) });
    } catch ({ message, code, details }) {
        process.send({ callId, error: { ...details, message, code } });
    }
});
process.on('disconnect', () => process.exit());
