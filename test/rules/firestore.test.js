import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/settings.js';
import { db } from '../support/backend.js';
import { buildShift, createCompany, createSchedule, writeRecords } from '../support/company.js';

const DENIED = { code: 'permission-denied' };
const WEEK_START = '2020-01-06';
const EMPLOYEE_COLLECTIONS = ['leaveRequests', 'bonuses', 'documents', 'handovers'];
const HISTORY_COLLECTIONS = ['leaveBalances', 'timesheetEntries', 'contracts'];
const LOCATION_COLLECTIONS = [
    'locationStatuses',
    'lateness',
    'auditEvents',
    'shiftApplications',
    'swapRequests',
    'equipmentItems',
];
const RECORD_COLLECTIONS = [...EMPLOYEE_COLLECTIONS, ...HISTORY_COLLECTIONS, ...LOCATION_COLLECTIONS];
const SCOPED_COLLECTIONS = ['orgUnits', 'locations', 'employees', 'schedules', 'shifts', ...RECORD_COLLECTIONS];

let environment;
let company;
let outsider;
let paths;

const connectAs = ({ id, unitIds }, claims) =>
    environment.authenticatedContext(id, { unitIds, auth_time: Math.floor(Date.now() / 1000), ...claims }).firestore();

beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
    company = await createCompany();
    const { orgUnits, locations, employees, createId } = company;
    const shift = buildShift(WEEK_START, '06:00-14:00', employees.ana);
    const { scheduleId } = await createSchedule(locations.north, WEEK_START, [shift], { isPublished: true });
    const record = {
        employeeId: employees.ana.id,
        locationId: locations.north.id,
        unitId: orgUnits.north.id,
        shiftId: shift.id,
        fromShiftId: shift.id,
        toEmployeeId: employees.luka.id,
    };
    outsider = { id: createId('outsider'), unitIds: [orgUnits.south.id] };
    paths = {
        ...Object.fromEntries(
            RECORD_COLLECTIONS.map((collection) => [collection, `${collection}/${createId('record')}`]),
        ),
        orgUnits: `orgUnits/${orgUnits.north.id}`,
        locations: `locations/${locations.north.id}`,
        employees: `employees/${employees.ana.id}`,
        schedules: `schedules/${scheduleId}`,
        shifts: `shifts/${shift.id}`,
    };
    await writeRecords({
        [`managers/${outsider.id}`]: { unitIds: outsider.unitIds },
        ...Object.fromEntries(RECORD_COLLECTIONS.map((collection) => [paths[collection], record])),
    });
});

afterAll(() => environment.cleanup());

describe.each(SCOPED_COLLECTIONS)('%s', (collection) => {
    const listAs = (manager, unitIds = manager.unitIds) => {
        const filter = HISTORY_COLLECTIONS.includes(collection)
            ? ['employeeId', '==', company.employees.ana.id]
            : ['unitPath', 'array-contains-any', unitIds];
        return connectAs(manager)
            .collection(collection)
            .where(...filter)
            .get();
    };

    test('is readable by managers of the unit and of its ancestors', async () => {
        for (const manager of Object.values(company.managers)) {
            expect((await connectAs(manager).doc(paths[collection]).get()).exists).toBe(true);
            expect((await listAs(manager)).docs.map(({ ref }) => ref.path)).toContain(paths[collection]);
        }
    });

    test('is closed to another unit, to an unfiltered query and to an anonymous client', async () => {
        await expect(connectAs(outsider).doc(paths[collection]).get()).rejects.toMatchObject(DENIED);
        await expect(listAs(outsider, company.managers.local.unitIds)).rejects.toMatchObject(DENIED);
        await expect(connectAs(company.managers.regional).collection(collection).get()).rejects.toMatchObject(DENIED);
        await expect(
            environment.unauthenticatedContext().firestore().doc(paths[collection]).get(),
        ).rejects.toMatchObject(DENIED);
    });

    test('is not writable by a manager', async () => {
        const reference = connectAs(company.managers.regional).doc(paths[collection]);
        await expect(reference.update({ status: 'approved' })).rejects.toMatchObject(DENIED);
        await expect(reference.delete()).rejects.toMatchObject(DENIED);
        await expect(reference.parent.add({ unitPath: company.managers.regional.unitIds })).rejects.toMatchObject(
            DENIED,
        );
    });
});

test.each(EMPLOYEE_COLLECTIONS)('%s can be listed by employee only within scope', async (collection) => {
    const listAs = (manager) =>
        connectAs(manager).collection(collection).where('employeeId', '==', company.employees.ana.id).get();
    expect((await listAs(company.managers.local)).size).toBe(1);
    await expect(listAs(outsider)).rejects.toMatchObject(DENIED);
});

test('a missing week is readable only within scope', async () => {
    const path = `schedules/${company.locations.north.id}_2020-02-03`;
    expect((await connectAs(company.managers.local).doc(path).get()).exists).toBe(false);
    await expect(connectAs(outsider).doc(path).get()).rejects.toMatchObject(DENIED);
});

test.each(['policies', 'documentTemplates', 'equipmentItems'])(
    'a shared record in %s is read-only for every manager',
    async (collection) => {
        const path = `${collection}/${company.createId('shared')}`;
        await writeRecords({ [path]: {} });
        expect((await connectAs(outsider).doc(path).get()).exists).toBe(true);
        await expect(connectAs(outsider).doc(path).set({})).rejects.toMatchObject(DENIED);
        await expect(
            connectAs({ ...outsider, id: 'no-manager' })
                .doc(path)
                .get(),
        ).rejects.toMatchObject(DENIED);
        await db.doc(path).delete();
    },
);

test('employeePushes is closed to clients', async () => {
    const reference = connectAs(company.managers.regional).doc('employeePushes/any');
    await expect(reference.get()).rejects.toMatchObject(DENIED);
    await expect(reference.set({})).rejects.toMatchObject(DENIED);
});

test('a manager record is readable by its owner and by managers of its employee', async () => {
    const { regional, local } = company.managers;
    expect((await connectAs(outsider).doc(`managers/${outsider.id}`).get()).exists).toBe(true);
    expect((await connectAs(regional).doc(`managers/${local.id}`).get()).exists).toBe(true);
    await expect(connectAs(local).doc(`managers/${regional.id}`).get()).rejects.toMatchObject(DENIED);
});

test('a manager writes only their own locale and theme', async () => {
    const { regional, local } = company.managers;
    const reference = connectAs(local).doc(`managers/${local.id}`);
    await reference.update({ locale: 'bg', theme: 'dark' });
    for (const changes of [
        { unitIds: regional.unitIds },
        { employeeId: 'other' },
        { locale: 'de' },
        { theme: 'pink' },
        { locale: 'ru', active: true },
    ]) {
        await expect(reference.update(changes)).rejects.toMatchObject(DENIED);
    }
    await expect(reference.delete()).rejects.toMatchObject(DENIED);
    await expect(connectAs(regional).doc(reference.path).update({ theme: 'light' })).rejects.toMatchObject(DENIED);
    await expect(
        connectAs({ ...local, id: 'new' })
            .doc('managers/new')
            .set({ unitIds: local.unitIds }),
    ).rejects.toMatchObject(DENIED);
});

test('a notification is readable by its owner, who writes only `read`', async () => {
    const { regional, local } = company.managers;
    const path = `managers/${local.id}/notifications/first`;
    await db.doc(path).set({ title: 'Title', read: false });
    await connectAs(local).doc(path).update({ read: true });
    expect((await connectAs(local).doc(path).get()).get('read')).toBe(true);
    await expect(connectAs(local).doc(path).update({ title: 'Other' })).rejects.toMatchObject(DENIED);
    await expect(connectAs(local).doc(path).update({ read: 'yes' })).rejects.toMatchObject(DENIED);
    await expect(connectAs(regional).doc(path).get()).rejects.toMatchObject(DENIED);
    await expect(connectAs(regional).doc(path).update({ read: false })).rejects.toMatchObject(DENIED);
});

test('a session ends after 7 days, on a change of units, on revocation and on deactivation', async () => {
    const { managers, employees } = await createCompany();
    const readAs = (manager, claims) => connectAs(manager, claims).doc(`employees/${employees.ana.id}`).get();
    const getClaimsAtAge = (dayCount) => ({ auth_time: Math.floor(Date.now() / 1000 - dayCount * 86_400) });
    expect((await readAs(managers.local, getClaimsAtAge(6.9))).exists).toBe(true);
    await expect(readAs(managers.local, getClaimsAtAge(7.1))).rejects.toMatchObject(DENIED);
    await db.doc(`managers/${managers.regional.id}`).update({ unitIds: managers.local.unitIds });
    await expect(readAs(managers.regional)).rejects.toMatchObject(DENIED);
    await db.doc(`managers/${managers.local.id}`).update({ sessionsRevokedAt: new Date(Date.now() - 60_000) });
    await expect(readAs(managers.local, getClaimsAtAge(1))).rejects.toMatchObject(DENIED);
    expect((await readAs(managers.local)).exists).toBe(true);
    await db.doc(`managers/${managers.local.id}`).update({ active: false });
    await expect(readAs(managers.local)).rejects.toMatchObject(DENIED);
});

test('a list over 10 units and a batch of 400 writes stay within the limit on rule look-ups', async () => {
    const unitIds = [company.orgUnits.north.id, ...Array.from({ length: 9 }, (_, index) => company.createId(index))];
    const manager = { id: company.createId('wide'), unitIds };
    const notificationPaths = Array.from(
        { length: 400 },
        (_, index) => `managers/${manager.id}/notifications/${index}`,
    );
    await writeRecords({
        [`managers/${manager.id}`]: { unitIds },
        ...Object.fromEntries(notificationPaths.map((path) => [path, { read: false }])),
    });
    const client = connectAs(manager);
    expect((await client.collection('leaveRequests').where('unitPath', 'array-contains-any', unitIds).get()).size).toBe(
        1,
    );
    await notificationPaths
        .reduce((batch, path) => batch.update(client.doc(path), { read: true }), client.batch())
        .commit();
    expect((await db.doc(notificationPaths.at(-1)).get()).get('read')).toBe(true);
});
