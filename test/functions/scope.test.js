import { isEqual } from 'es-toolkit/predicate';
import fc from 'fast-check';
import { db, readRecord, runCommand, waitUntil } from '../support/backend.js';
import { buildCompany, buildShift, createCompany, createLeave, createSchedule } from '../support/company.js';

const WEEK_START = '2021-01-11';

const expectUnitPath = async (path, units) => {
    const expectedPath = units?.map(({ id }) => id);
    await waitUntil(async () => isEqual((await readRecord(path)).unitPath, expectedPath)).catch(() => {});
    expect([path, (await readRecord(path)).unitPath]).toEqual([path, expectedPath]);
};

test.each([1, 2])('a company written in shuffled order %i gets every unitPath', async (seed) => {
    const { orgUnits, locations, employees, managers, recordsByPath, createId } = buildCompany();
    const { region, north, south } = orgUnits;
    const entries = Object.entries({
        ...recordsByPath,
        [`leaveRequests/${createId('leave')}`]: {
            employeeId: employees.ana.id,
            type: 'sick',
            start: WEEK_START,
            end: WEEK_START,
            status: 'rejected',
        },
        [`equipmentItems/${createId('item')}`]: {
            name: 'Tablet',
            serial: createId('serial'),
            status: 'issued',
            holderId: employees.georgi.id,
        },
    });
    const [shuffledEntries] = fc.sample(fc.shuffledSubarray(entries, { minLength: entries.length }), {
        seed,
        numRuns: 1,
    });
    for (const [path, record] of shuffledEntries) {
        await db.doc(path).set(record);
    }
    await expectUnitPath(`orgUnits/${south.id}`, [south, region]);
    await expectUnitPath(`locations/${locations.north.id}`, [north, region]);
    await expectUnitPath(`employees/${employees.jelena.id}`, [region]);
    await expectUnitPath(`employees/${employees.ana.id}`, [north, region]);
    await expectUnitPath(`managers/${managers.local.id}`, [north, region]);
    await expectUnitPath(`leaveRequests/${createId('leave')}`, [north, region]);
    await expectUnitPath(`equipmentItems/${createId('item')}`, [south, region]);
});

test('a unit move reaches shifts and leave, and a cycle hides them', async () => {
    const { orgUnits, locations, employees } = await createCompany();
    const { region, north, south } = orgUnits;
    const shift = buildShift(WEEK_START, '06:00-14:00', employees.ana);
    const { scheduleId } = await createSchedule(locations.north, WEEK_START, [shift]);
    const paths = [
        `shifts/${shift.id}`,
        `schedules/${scheduleId}`,
        `leaveRequests/${await createLeave(employees.ana, WEEK_START, WEEK_START)}`,
    ];

    await db.doc(`orgUnits/${north.id}`).update({ parentId: south.id });
    await Promise.all(paths.map((path) => expectUnitPath(path, [north, south, region])));
    await db.doc(`orgUnits/${south.id}`).update({ parentId: north.id });
    await Promise.all(paths.map((path) => expectUnitPath(path, undefined)));
    await db.doc(`orgUnits/${north.id}`).update({ parentId: region.id });
    await Promise.all(paths.map((path) => expectUnitPath(path, [north, region])));
});

test('someone who moves out of scope stays named on the schedule and cannot be assigned again', async () => {
    const { orgUnits, locations, employees, managers } = await createCompany();
    const shifts = [buildShift(WEEK_START, '06:00-14:00', employees.ana), buildShift('2021-01-13', '06:00-14:00')];
    const schedule = await createSchedule(locations.north, WEEK_START, shifts);
    await db.doc(`employees/${employees.ana.id}`).update({ homeUnitId: orgUnits.south.id, lastName: 'Simić' });

    const operations = [{ type: 'update', shiftId: shifts[1].id, changes: { employeeId: employees.ana.id } }];
    await expect(runCommand(managers.local, 'saveSchedule', { ...schedule, operations })).rejects.toMatchObject({
        reason: 'out_of_scope',
    });
    await expectUnitPath(`employees/${employees.ana.id}`, [orgUnits.south, orgUnits.region]);
    await waitUntil(async () => (await readRecord(`shifts/${shifts[0].id}`)).employeeName === 'Ana Simić');
    await expectUnitPath(`shifts/${shifts[0].id}`, [orgUnits.north, orgUnits.region]);
    expect((await runCommand(managers.local, 'checkSchedule', schedule)).employees).toEqual([
        { id: employees.ana.id, active: true },
    ]);
});

test('deactivating an employee ends the session of their manager record', async () => {
    const { locations, managers } = await createCompany();
    await db.doc(`employees/${managers.local.employeeId}`).update({ active: false });
    await waitUntil(async () => (await readRecord(`managers/${managers.local.id}`)).active === false);
    await expect(
        runCommand(managers.local, 'checkSchedule', { locationId: locations.north.id, weekStart: WEEK_START }),
    ).rejects.toMatchObject({ reason: 'session_expired' });
});
