// Runs the editor's stores against an in-memory server whose replies the test releases, to fix the order of events.
import { CommandError } from '@smena/functions/domain/CommandError';
import { applyChanges } from '@smena/functions/domain/schedule/changes';
import { buildUpdate } from '@smena/functions/domain/schedule/operations';
import { onListenersInSync, openListener } from '../../src/services/listener.service';
import {
    publishSchedule,
    sendScheduleChanges,
    getScheduleQuery,
    getScheduleShiftsQuery,
} from '../../src/services/schedule.service';
import { removeStoredValue } from '../../src/services/storage.service';
import { closeSubscriptions, getSubscription } from '../../src/services/subscription.service';
import { applyEdits, editSchedule, getEdits } from '../../src/stores/scheduleEditor.store';
import { publishChanges, publishDraft } from '../../src/stores/schedulePublication';
import { startScheduleSync } from '../../src/stores/scheduleSync';

jest.mock('../../src/services/listener.service', () => ({ openListener: jest.fn(), onListenersInSync: jest.fn() }));
jest.mock('../../src/services/schedule.service', () => ({
    ...jest.requireActual('../../src/services/schedule.service'),
    sendScheduleChanges: jest.fn(),
    publishSchedule: jest.fn(),
}));
jest.useFakeTimers();

const SCHEDULE_ID = 'north_2027-01-11';

let server;
let stopSync;

const flushTasks = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

const emitSnapshots = () => {
    server.listeners.schedules({ version: server.version, status: server.status }, true);
    server.listeners.shifts(server.shifts, true);
    onListenersInSync.mock.lastCall[0]();
    return flushTasks();
};

const commitChanges = (changes) => {
    Object.assign(server, { version: server.version + 1, shifts: applyChanges(server.shifts, changes) });
    return emitSnapshots();
};

const answerSave = async () => {
    await flushTasks();
    const { request, resolve, reject } = server.saves.shift();
    if (request.version === server.version) {
        await commitChanges(request.changes);
        resolve({ version: server.version });
    } else {
        reject(new CommandError('stale_version', 'version is stale', { currentVersion: server.version }));
    }
    await flushTasks();
};

const openWeek = (status) => {
    const shifts = [0, 1, 2].map((index) => ({
        id: `shift-${index}`,
        start: index,
        end: index + 1,
        role: 'Cook',
        employeeId: null,
        isOpen: false,
        aiSuggested: false,
    }));
    server = { status, version: 1, shifts, listeners: {}, saves: [] };
    stopSync = startScheduleSync('manager');
    [getScheduleQuery, getScheduleShiftsQuery].forEach((getQuery) =>
        getSubscription(getQuery(SCHEDULE_ID)).subscribe(() => {}),
    );
    return emitSnapshots();
};

const getShownShifts = () => applyEdits(server.shifts, getEdits(SCHEDULE_ID));
const listHolders = (shifts) => shifts.map(({ employeeId }) => employeeId);
const getOutcome = (publication) =>
    publication.then(
        () => 'published',
        ({ reason }) => reason,
    );
const confirmChanges = () => getOutcome(publishChanges(SCHEDULE_ID, getEdits(SCHEDULE_ID)));
const assignRemotely = (index, employeeId) => commitChanges([buildUpdate(server.shifts[index], { employeeId })]);

const assignLocally = (index, employeeId) => {
    editSchedule(SCHEDULE_ID, [buildUpdate(getShownShifts()[index], { employeeId })]);
    return flushTasks();
};

beforeEach(() => {
    jest.clearAllMocks();
    openListener.mockImplementation(({ collection }, onResult) => {
        server.listeners[collection] = onResult;
        return () => {};
    });
    sendScheduleChanges.mockImplementation(
        (_scheduleId, request) => new Promise((resolve, reject) => server.saves.push({ request, resolve, reject })),
    );
});

afterEach(() => {
    stopSync();
    closeSubscriptions();
    return removeStoredValue('scheduleEdits/manager');
});

describe('a draft', () => {
    beforeEach(() => openWeek('draft'));

    test('is published at the version that includes its unsaved edits', async () => {
        await assignLocally(0, 'ana');
        await assignLocally(1, 'luka');
        const outcome = getOutcome(publishDraft(SCHEDULE_ID, getShownShifts()));
        await answerSave();
        await answerSave();
        expect(await outcome).toBe('published');
        expect(publishSchedule.mock.calls).toEqual([[SCHEDULE_ID, 3]]);
    });

    test('is not published with an edit that another manager made during the confirmation', async () => {
        const confirmedShifts = getShownShifts();
        await assignRemotely(0, 'luka');
        expect(await getOutcome(publishDraft(SCHEDULE_ID, confirmedShifts))).toBe('unconfirmed_changes');
        expect(publishSchedule).not.toHaveBeenCalled();
    });

    test('keeps an edit pending when another manager publishes before its save arrives', async () => {
        await assignLocally(0, 'ana');
        server.status = 'published';
        await commitChanges([]);
        await answerSave();
        expect(server.saves).toEqual([]);
        expect(listHolders(getShownShifts())).toEqual(['ana', null, null]);
    });
});

describe('a published week', () => {
    beforeEach(async () => {
        await openWeek('published');
        await assignLocally(0, 'ana');
    });

    test('receives confirmed changes after an unrelated change made their version stale', async () => {
        const outcome = confirmChanges();
        await flushTasks();
        await assignRemotely(2, 'mila');
        await answerSave();
        await answerSave();
        expect(await outcome).toBe('published');
        expect(listHolders(server.shifts)).toEqual(['ana', null, 'mila']);
    });

    test('does not receive an edit made during the confirmation', async () => {
        const confirmedEdits = getEdits(SCHEDULE_ID);
        await assignLocally(1, 'luka');
        expect(await getOutcome(publishChanges(SCHEDULE_ID, confirmedEdits))).toBe('unconfirmed_changes');
        await flushTasks();
        expect(server.saves).toEqual([]);
    });

    test('does not receive an edit made while a confirmation waits for an earlier save', async () => {
        confirmChanges();
        await flushTasks();
        await assignLocally(1, 'luka');
        const outcome = confirmChanges();
        await assignLocally(2, 'mila');
        await answerSave();
        expect(server.saves).toEqual([]);
        expect(await outcome).toBe('unconfirmed_changes');
        expect(listHolders(getShownShifts())).toEqual(['ana', 'luka', 'mila']);
    });

    test('does not report success for a stale save that a later edit keeps from being repeated', async () => {
        const outcome = confirmChanges();
        await flushTasks();
        await assignLocally(1, 'luka');
        await assignRemotely(2, 'mila');
        await answerSave();
        expect(await outcome).toBe('stale_version');
        expect(server.saves).toEqual([]);
        expect(listHolders(getShownShifts())).toEqual(['ana', 'luka', 'mila']);
    });

    test('receives both confirmed sets of changes once an unreachable server answers', async () => {
        confirmChanges();
        await flushTasks();
        await assignLocally(1, 'luka');
        const outcome = confirmChanges();
        server.saves.shift().reject(new CommandError('unreachable', 'request timed out'));
        expect(await outcome).toBe('unreachable');
        await flushTasks(1000);
        await answerSave();
        await answerSave();
        expect(listHolders(server.shifts)).toEqual(['ana', 'luka', null]);
    });
});
