import { buildScheduleRecords } from '../../dev/seed/schedules.js';
import { runMinuteJob } from '../../functions/attendance/minuteJob.js';
import { synchronizeAttendance } from '../../functions/attendance/synchronize.js';
import { addDaysToDate, DAY_MS, getLocalDate, MINUTE_MS } from '../../functions/domain/time.js';
import {
    buildShiftAt,
    createDeviceEntry,
    createShifts,
    createStartedShifts,
    runWithEmptyDatabase,
} from '../support/attendance.js';
import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import { buildCompany, buildShift, createCompany, createLeave, TIME_ZONE, writeRecords } from '../support/company.js';

const refreshAttendance = (manager) => runCommand(manager, 'refreshAttendance', {});
const listLatenessNotifications = (manager) =>
    listRecords(`managers/${manager.id}/notifications`, { type: 'lateness' });

test('refreshAttendance counts the shifts in progress, notifies once, and then writes nothing', async () => {
    const { locations, employees, managers } = await createCompany();
    const { ana, luka, djordje, georgi } = employees;
    const today = getLocalDate(Date.now(), TIME_ZONE);
    await createLeave(georgi, addDaysToDate(today, -1), today);
    await createDeviceEntry(luka, locations.north, Date.now() - 12 * MINUTE_MS);
    await createDeviceEntry(ana, locations.north, Date.now() - 3 * DAY_MS);
    const [shift] = await createStartedShifts(locations.north, 10, [ana, luka, georgi]);
    await createStartedShifts(locations.north, 180, [djordje]);
    await createStartedShifts(locations.south, 30, [employees.jelena], { isPublished: false });

    await Promise.all([managers.local, managers.regional].map(refreshAttendance));
    const statusPath = `locationStatuses/${locations.north.id}`;
    expect(await readRecord(statusPath)).toMatchObject({ scheduled: 3, present: 1, late: 1, absent: 1 });
    expect(await listRecords('lateness', { locationId: [locations.north.id, locations.south.id] })).toHaveLength(2);
    expect(await readRecord(`lateness/${shift.id}`)).toMatchObject({
        employeeId: ana.id,
        employeeName: 'Ana Jović',
        shiftId: shift.id,
        minutesLate: 10,
    });

    const getUpdateTimes = async () =>
        (await db.getAll(db.doc(statusPath), db.doc(`lateness/${shift.id}`))).map(({ updateTime }) => updateTime);
    const updateTimes = await getUpdateTimes();
    await refreshAttendance(managers.regional);
    expect(await getUpdateTimes()).toEqual(updateTimes);
    expect((await listLatenessNotifications(managers.local)).map(({ title }) => title).sort()).toEqual([
        'Late: Ana Jović',
        'Late: Đorđe Marković',
    ]);
    expect(await listLatenessNotifications(managers.regional)).toEqual([]);
    expect(await listRecords('employeePushes', { employeeId: employees.marko.id, type: 'lateness' })).toHaveLength(2);
});

test('the nearest policy sets the grace period, and a refresh stays within the scope of its caller', async () => {
    const { orgUnits, locations, employees, managers } = await createCompany();
    await writeRecords({ [`policies/${orgUnits.north.id}`]: { latenessGraceMinutes: 30 } });
    await createStartedShifts(locations.north, 10, [employees.ana]);
    await createStartedShifts(locations.south, 10, [employees.georgi]);
    await refreshAttendance(managers.local);
    expect(await readRecord(`locationStatuses/${locations.north.id}`)).toMatchObject({ scheduled: 1, late: 0 });
    expect(await readRecord(`locationStatuses/${locations.south.id}`)).toBeNull();
});

test('creating, moving and deleting a device entry updates the shifts at its old and new times', async () => {
    const { locations, employees } = await createCompany();
    const [shift] = await createStartedShifts(locations.north, 30, [employees.ana]);
    const [oldShift] = await createStartedShifts(locations.north, 30 * 24 * 60, [employees.ana]);
    const waitForStatus = ({ id }, status) =>
        waitUntil(async () => (await readRecord(`lateness/${id}`))?.status === status);

    const entry = db.doc(
        `timesheetEntries/${await createDeviceEntry(employees.ana, locations.north, shift.start + 17 * MINUTE_MS)}`,
    );
    await waitForStatus(shift, 'present');
    expect(await readRecord(`lateness/${shift.id}`)).toMatchObject({ minutesLate: 17, isCurrent: true });
    expect(await readRecord(`locationStatuses/${locations.north.id}`)).toMatchObject({ present: 1, late: 0 });

    await entry.update({ clockIn: new Date(oldShift.start + 8 * MINUTE_MS) });
    await Promise.all([waitForStatus(shift, 'late'), waitForStatus(oldShift, 'present')]);
    expect(await readRecord(`lateness/${oldShift.id}`)).toMatchObject({ minutesLate: 8, isCurrent: false });

    await entry.delete();
    await waitForStatus(oldShift, 'absent');
});

test('covering or deleting a shift clears its lateness, and the new holder is not late', async () => {
    const { locations, employees, managers } = await createCompany();
    const start = Date.now() - 30 * MINUTE_MS;
    const shifts = [employees.ana, employees.luka].map((employee) => buildShiftAt(start, employee));
    const schedule = await createShifts(locations.north, shifts);
    await refreshAttendance(managers.local);
    expect(await listRecords('lateness', { locationId: locations.north.id })).toHaveLength(2);
    const operations = [
        { type: 'update', shiftId: shifts[0].id, changes: { employeeId: employees.djordje.id } },
        { type: 'delete', shiftId: shifts[1].id },
    ];
    await runCommand(managers.local, 'saveSchedule', { ...schedule, operations });
    await refreshAttendance(managers.local);
    expect(await listRecords('lateness', { locationId: locations.north.id })).toEqual([]);
    expect(await readRecord(`locationStatuses/${locations.north.id}`)).toMatchObject({
        scheduled: 1,
        present: 0,
        late: 0,
    });
});

test('the company-wide job follows a missed shift from its start to its end', () =>
    runWithEmptyDatabase(async (emptyDb) => {
        const { locations, employees, managers, recordsByPath } = buildCompany();
        const shift = buildShift('2021-01-11', '22:00-06:00', employees.ana);
        const scheduleRecords = buildScheduleRecords({
            locationId: locations.north.id,
            weekStart: '2021-01-11',
            isPublished: true,
            shifts: [shift],
        });
        await Promise.all(
            Object.entries({ ...recordsByPath, ...scheduleRecords }).map(([path, record]) =>
                emptyDb.doc(path).set(record),
            ),
        );
        const readState = async () => {
            const [status, lateness] = await emptyDb.getAll(
                emptyDb.doc(`locationStatuses/${locations.north.id}`),
                emptyDb.doc(`lateness/${shift.id}`),
            );
            return [
                ...['scheduled', 'late', 'absent'].map((field) => status.get(field)),
                lateness.get('minutesLate'),
                lateness.get('isCurrent'),
            ];
        };
        const states = [];
        for (const minuteCount of [1, 6, 7, 121]) {
            await synchronizeAttendance(emptyDb, { now: shift.start + minuteCount * MINUTE_MS });
            states.push(await readState());
        }
        await runMinuteJob({ db: emptyDb, config: { pushWebhook: {} } });
        expect([...states, await readState()]).toEqual([
            [1, 0, 0, undefined, undefined],
            [1, 1, 0, 6, true],
            [1, 1, 0, 6, true],
            [1, 0, 1, 121, true],
            [0, 0, 0, 480, false],
        ]);
        expect((await emptyDb.collection(`managers/${managers.local.id}/notifications`).get()).size).toBe(1);
    }));
