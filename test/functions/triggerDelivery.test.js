// Production delivers an event at least once and in any order. The emulator delivers each once, in order.
import { pick } from 'es-toolkit/object';
import { DAY_MS } from '../../functions/domain/time.js';
import { buildCommandExamples } from '../support/commandExamples.js';
import { INDEX_FILE } from '../support/firestoreIndexes.js';
import { listChanges, openIsolatedProject } from '../support/isolatedProject.js';

const TRIGGER_NAMES = {
    orgUnits: 'onOrgUnitWritten',
    locations: 'onLocationWritten',
    employees: 'onEmployeeWritten',
    managers: 'onManagerWritten',
    timesheetEntries: 'onTimesheetEntryWritten',
    leaveRequests: 'onLeaveRequestWritten',
    leaveBalances: 'onLeaveBalanceWritten',
    bonuses: 'onBonusWritten',
    shiftApplications: 'onShiftApplicationWritten',
    swapRequests: 'onSwapRequestWritten',
    documents: 'onDocumentWritten',
    equipmentItems: 'onEquipmentItemWritten',
};

const { recordsByPath, orgUnits, employees, managers, createId } = buildCommandExamples();
const deliveredEvents = [];
let project;
let records = {};

/** The events of the writes since the last call. */
const collectEvents = async () => {
    const previousRecords = records;
    records = await project.readDatabase();
    return listChanges(previousRecords, records).flatMap(({ path, before, after }) => {
        const [collection, id, subcollection] = path.split('/');
        return TRIGGER_NAMES[collection] && !subcollection
            ? [[TRIGGER_NAMES[collection], before && { ...before, id }, after && { ...after, id }]]
            : [];
    });
};

const deliverInReverse = async (events) => {
    for (const event of events.toReversed()) {
        await project.runBackgroundFunction(...event);
    }
};

const deliverUntilStable = async (events) => {
    if (events.length > 0) {
        deliveredEvents.push(...events);
        await deliverInReverse(events);
        await deliverUntilStable(await collectEvents());
    }
};

const listNotifications = () =>
    Object.entries(records)
        .filter(([path]) => path.includes('/notifications/'))
        .map(([, notification]) => notification);

beforeAll(async () => {
    project = openIsolatedProject();
    const leavePath = `leaveRequests/${createId('decided')}`;
    Object.assign(recordsByPath[leavePath], { start: '2020-01-06', end: '2020-01-07' });
    const events = [];
    for (const applyWrite of [
        () => project.writeRawRecords(recordsByPath),
        () => project.writeRecords({}),
        () =>
            project.runCommand(managers.regional, 'decideLeaveRequest', {
                leaveRequestId: createId('decided'),
                decision: 'approved',
                allowOverBalance: true,
            }),
        () => project.db.doc(leavePath).update({ status: 'cancelled' }),
        () =>
            project.db
                .doc(`employees/${employees.ana.id}`)
                .update({ homeUnitId: orgUnits.region.id, lastName: 'Ilić' }),
        () =>
            project.db
                .doc(`employees/${employees.ana.id}`)
                .update({ homeUnitId: orgUnits.south.id, lastName: 'Simić' }),
        () => project.db.doc(`documents/${createId('document')}`).update({ status: 'signed' }),
    ]) {
        await applyWrite();
        events.push(...(await collectEvents()));
    }
    await deliverUntilStable(events);
});
afterAll(() => project.close());

test('reordered events leave the derived fields of the last write', () => {
    expect(pick(records[`bonuses/${createId('bonus')}`], ['unitPath', 'employeeName'])).toEqual({
        unitPath: [orgUnits.south.id, orgUnits.region.id],
        employeeName: 'Ana Simić',
    });
});

test('withdrawn leave is refunded, and its late arrival event announces nothing', () => {
    expect(records[`leaveBalances/${employees.ana.id}_2020`]).toMatchObject({ used: 0, remaining: 0 });
    expect(listNotifications().filter(({ targetId }) => targetId === createId('decided'))).toMatchObject([
        { messageKey: 'leave.withdrawn' },
    ]);
});

test('a late event notifies no manager of a record that has left their scope', () => {
    const targetIds = Object.keys(records)
        .filter((path) => path.startsWith(`managers/${managers.local.id}/`))
        .map((path) => records[path].targetId);
    expect(targetIds).toContain(createId('swap'));
    expect(targetIds).not.toContain(createId('bonus'));
});

test('a second delivery of every event changes nothing', async () => {
    await deliverInReverse(deliveredEvents);
    expect(listChanges(records, await project.readDatabase())).toEqual([]);
});

test('a notification expires after 90 days, and each expiring collection has a TTL policy', () => {
    expect(new Set(listNotifications().map(({ createdAt, expiresAt }) => expiresAt - createdAt))).toEqual(
        new Set([90 * DAY_MS]),
    );
    expect(
        INDEX_FILE.fieldOverrides
            .filter(({ ttl }) => ttl)
            .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`),
    ).toEqual(['employeePushes.expiresAt', 'mediaChunks.expiresAt', 'mediaFiles.expiresAt', 'notifications.expiresAt']);
});
