import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { countBy, keyBy, sortBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { findKey, mapValues, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import fc from 'fast-check';
import { PROJECT_ID } from '../../../dev/settings.js';
import { decodeSnapshot } from '../../../functions/domain/records.js';
import { db, listRecords, waitUntil } from '../backend.js';
import { writeRecords } from '../company.js';
import { startFunctionHost } from '../functionHost/start.js';
import { ACTIONS } from './actions.js';
import { connectClient, WATCHED_COLLECTIONS } from './client.js';
import { buildSharedCompany } from './company.js';
import { applyCommand } from './model.js';

/**
 * The emulator locks coarsely and resolves a conflict by a timeout of seconds, so ten parallel transactions starve.
 * Requests therefore wait in one queue, where they go stale, and only `race` and `duplicate` run beside another.
 */
const DELIVERIES = {
    none: (send, enqueue) => enqueue(send),
    race: (send) => send(),
    droppedReply: async (send, enqueue) => {
        const [first, second] = [await enqueue(send), await enqueue(send)];
        // A refusal is not recorded, so a refused request can succeed later.
        assert(first.refusal || isEqual(first, second), 'the repeat of an applied request had another outcome');
        return second;
    },
    duplicate: async (send, enqueue) => {
        const replies = await enqueue(() => Promise.all([send(), send()]));
        return replies.find(({ result }) => result) ?? replies[0];
    },
};
/** Every nth request has the fault. */
const FAULT_PERIODS = { duplicate: 29, race: 17, droppedReply: 6 };
/** Lets a command take its first locks. */
const KILL_DELAY_MS = 20;
const MAX_SEND_COUNT = 10;
const MODELLED_FIELDS = {
    schedules: ['status', 'version'],
    shifts: ['scheduleId', 'start', 'end', 'employeeId', 'isOpen', 'isPublished'],
    leaveRequests: ['employeeId', 'start', 'end', 'status'],
    leaveBalances: ['used', 'remaining'],
    bonuses: ['employeeId', 'status'],
    swapRequests: ['status'],
};

const keyById = (records) => keyBy(records, ({ id }) => id);

const createPicker = (seed) => {
    const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
    return (values) => values[numbers.next().value % values.length];
};

const listUnitSnapshots = async (collection, unitId) =>
    (await db.collection(collection).where('unitPath', 'array-contains', unitId).get()).docs;

const readState = async ({ unitId, workerIds }) => {
    const state = { leaveBalances: keyById(await listRecords('leaveBalances', { employeeId: workerIds })) };
    for (const collection of WATCHED_COLLECTIONS) {
        state[collection] = keyById((await listUnitSnapshots(collection, unitId)).map(decodeSnapshot));
    }
    return state;
};

const pickModelledFields = (state) =>
    mapValues(MODELLED_FIELDS, (fields, collection) => mapValues(state[collection], (record) => pick(record, fields)));

/** Replays the acknowledged commands in commit order, and compares the outcome with the database. */
const verifyHistory = async (company, initialState, acknowledgedCommands) => {
    const events = (await listUnitSnapshots('auditEvents', company.unitId)).filter((event) => event.get('requestHash'));
    const committedIds = sortBy(events, [({ createTime }) => createTime.valueOf()]).map((event) =>
        event.get('requestId'),
    );
    const commandsById = keyBy(acknowledgedCommands, ({ requestId }) => requestId);
    assert.deepEqual([...committedIds].sort(), Object.keys(commandsById).sort());

    const finalState = await readState(company);
    const state = {
        ...initialState,
        shiftApplications: finalState.shiftApplications,
        swapRequests: mapValues(finalState.swapRequests, (swap) => ({ ...swap, status: 'pending' })),
    };
    committedIds.forEach((requestId) => applyCommand(state, commandsById[requestId]));
    assert.deepEqual(pickModelledFields(finalState), pickModelledFields(state));
};

const waitUntilClientsAreEqual = (company, clients) =>
    waitUntil(async () => {
        const state = pick(await readState(company), WATCHED_COLLECTIONS);
        return clients.every(({ view }) => isEqual(mapValues(view, keyById), state));
    });

/**
 * Has ten managers take `stepCount` random actions at once, while replies are dropped, requests are duplicated and the
 * functions are killed halfway. It rejects if a change is lost or applied twice, a published week gains a blocking
 * conflict, a balance is wrong or the clients differ. `seed` fixes the choices, but not their interleaving.
 * The process dies between its commits and its replies, or with `killsMidTransaction` while it holds locks, which
 * Firestore keeps for a minute.
 *
 * @type {(options: {stepCount: number, seed: number, killsMidTransaction?: boolean}) => Promise<Record<string, number>>} Counts of outcomes and faults.
 */
export const runConcurrentManagers = async ({ stepCount, seed, killsMidTransaction = false }) => {
    const company = buildSharedCompany();
    let host = startFunctionHost(PROJECT_ID);
    await writeRecords(company.recordsByPath);
    const initialState = await readState(company);
    const clients = await Promise.all(company.managers.map(connectClient));
    const acknowledgedCommands = [];
    const eventNames = [];
    let startedStepCount = 0;
    let requestCount = 0;
    let queueTail = Promise.resolve();
    const enqueueRequest = (send) => (queueTail = queueTail.then(send));

    const restartFunctions = () => {
        (killsMidTransaction ? host.kill : host.killBeforeReplies)();
        host = startFunctionHost(PROJECT_ID);
    };
    const scheduleRestart = once(() =>
        killsMidTransaction ? setTimeout(restartFunctions, KILL_DELAY_MS) : restartFunctions(),
    );

    const sendUntilAnswered = async (manager, request, sendCount = 1) => {
        const call = host.callFunction('executeCommand', request, manager);
        if (startedStepCount > stepCount / 2) {
            scheduleRestart();
        }
        try {
            return { result: await call };
        } catch (error) {
            if (error.reason && error.reason !== 'unreachable') {
                return { refusal: error };
            }
            assert(sendCount < MAX_SEND_COUNT, `${request.name} failed ${sendCount} times: ${error.message}`);
            eventNames.push(error.reason ?? error.code);
            return sendUntilAnswered(manager, request, sendCount + 1);
        }
    };

    const runManager = async ({ manager, view }, managerIndex) => {
        const pickRandom = createPicker(seed + managerIndex);
        const sendCommand = async (name, payload) => {
            const request = { name, payload, requestId: randomUUID() };
            requestCount += 1;
            const fault = findKey(FAULT_PERIODS, (period) => requestCount % period === 0) ?? 'none';
            const outcome = await DELIVERIES[fault](() => sendUntilAnswered(manager, request), enqueueRequest);
            acknowledgedCommands.push(...(outcome.result ? [{ ...request, manager, result: outcome.result }] : []));
            eventNames.push(...(fault === 'none' ? [] : [fault]), outcome.refusal?.reason ?? 'acknowledged');
            return outcome;
        };
        while (startedStepCount < stepCount) {
            const step = pickRandom(ACTIONS)({ ...company, view, pickRandom, sendCommand });
            startedStepCount += step ? 1 : 0;
            await step;
        }
    };

    try {
        await Promise.all(clients.map(runManager));
        assert(eventNames.includes('unreachable'), 'the restart interrupted no request');
        for (const { manager, result, ...request } of acknowledgedCommands) {
            assert.deepEqual(await sendUntilAnswered(manager, request), { result });
        }
        await verifyHistory(company, initialState, acknowledgedCommands);
        await waitUntilClientsAreEqual(company, clients);
        return countBy(eventNames, (name) => name);
    } finally {
        await Promise.all([host.kill(), ...clients.map(({ close }) => close())]);
    }
};
