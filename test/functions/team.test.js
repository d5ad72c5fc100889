import { announceDeactivation } from '../../functions/team/offboarding.js';
import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import {
    buildShift,
    createCompany,
    createLeave,
    createSchedule,
    getRelativeWeekStart,
    writeRecords,
} from '../support/company.js';
import { listPushKeys, readShift } from '../support/requests.js';

const updateEmployee = (manager, employee, changes) =>
    runCommand(manager, 'updateEmployee', { employeeId: employee.id, changes });

test('a change of manager and home unit moves the records of the employee, and is audited by name', async () => {
    const { orgUnits, employees, managers } = await createCompany();
    const leaveRequestId = await createLeave(employees.ana, '2021-01-11', '2021-01-11');
    const changes = { managerId: managers.regional.id, homeUnitId: orgUnits.south.id };
    await updateEmployee(managers.regional, employees.ana, changes);

    expect(await readRecord(`employees/${employees.ana.id}`)).toMatchObject({
        ...changes,
        unitPath: [orgUnits.south.id, orgUnits.region.id],
    });
    await waitUntil(
        async () => (await readRecord(`leaveRequests/${leaveRequestId}`)).unitPath[0] === orgUnits.south.id,
    );
    await expect(updateEmployee(managers.local, employees.ana, { weeklyHours: 20 })).rejects.toMatchObject({
        reason: 'out_of_scope',
    });
    const [{ summary }] = await listRecords('auditEvents', { targetId: employees.ana.id });
    expect(summary.changes).toEqual([
        { field: 'managerId', before: 'Marko Ilić', after: 'Jelena Nikolić' },
        { field: 'homeUnitId', before: 'Dorćol', after: 'Vračar' },
    ]);
});

test('updateEmployee refuses reporting cycles, targets out of scope and other fields', async () => {
    const { orgUnits, employees, managers, createId } = await createCompany();
    const { local, regional } = managers;
    await writeRecords({ [`managers/${createId('lead')}`]: { employeeId: employees.ana.id, unitIds: local.unitIds } });
    for (const [manager, employee, changes, reason] of [
        [local, employees.marko, { managerId: local.id }, 'manager_cycle'],
        [regional, employees.jelena, { managerId: createId('lead') }, 'manager_cycle'],
        [local, employees.luka, { managerId: regional.id }, 'out_of_scope'],
        [local, employees.luka, { homeUnitId: orgUnits.south.id }, 'out_of_scope'],
        [local, employees.luka, { homeUnitId: createId('missing') }, 'not_found'],
        [local, employees.luka, { unitPath: [orgUnits.south.id] }, 'invalid_input'],
        [local, employees.luka, { unavailableWeekdays: [0] }, 'invalid_input'],
        [local, employees.luka, {}, 'invalid_input'],
    ]) {
        await expect(updateEmployee(manager, employee, changes)).rejects.toMatchObject({ reason });
    }
});

test('the schedule check uses changed roles, weekly hours and weekdays until null clears them', async () => {
    const { locations, employees, managers } = await createCompany();
    const schedule = await createSchedule(locations.north, '2021-01-11', [
        buildShift('2021-01-11', '06:00-14:00', employees.ana),
    ]);
    const listConflictTypes = async () =>
        (await runCommand(managers.local, 'checkSchedule', schedule)).conflicts.map(({ type }) => type).sort();

    await updateEmployee(managers.local, employees.ana, {
        roles: [' Cook', 'cook'],
        weeklyHours: 7.5,
        unavailableWeekdays: [3, 1, 3],
    });
    expect(await readRecord(`employees/${employees.ana.id}`)).toMatchObject({
        roles: ['Cook'],
        unavailableWeekdays: [1, 3],
    });
    expect(await listConflictTypes()).toEqual(['role_mismatch', 'unavailable_weekday', 'weekly_hours_exceeded']);

    await updateEmployee(managers.local, employees.ana, { roles: null, weeklyHours: null, unavailableWeekdays: null });
    expect(await listConflictTypes()).toEqual([]);
});

test('a deactivation is announced once, and the manager opens the remaining published shifts in their scope', async () => {
    const { locations, employees, managers } = await createCompany();
    const { ana, georgi } = employees;
    const shifts = [];
    for (const [location, weekOffset, isPublished] of [
        [locations.north, 1, true],
        [locations.north, 2, true],
        [locations.north, -1, true],
        [locations.north, 3, false],
        [locations.south, 4, true],
    ]) {
        const weekStart = getRelativeWeekStart(weekOffset);
        shifts.push(buildShift(weekStart, '06:00-14:00', ana));
        await createSchedule(location, weekStart, shifts.slice(-1), { isPublished });
    }
    const openShifts = ({ id }) => runCommand(managers.local, 'openFormerEmployeeShifts', { employeeId: id });
    await expect(openShifts(ana)).rejects.toMatchObject({ reason: 'invalid_input', field: 'employeeId' });
    await expect(openShifts(georgi)).rejects.toMatchObject({ reason: 'out_of_scope' });

    await db.doc(`employees/${ana.id}`).update({ active: false });
    const listNotifications = () => listRecords(`managers/${managers.local.id}/notifications`);
    await waitUntil(async () => (await listNotifications()).length > 0);
    for (const before of [ana, employees.luka]) {
        await announceDeactivation({ db, id: before.id, before, after: { ...before, active: false }, now: Date.now() });
    }
    expect(await listNotifications()).toMatchObject([
        { title: 'Ana Jović has left the company', targetType: 'employee', targetId: ana.id },
    ]);

    await openShifts(ana);
    expect(await Promise.all(shifts.map(readShift))).toMatchObject([
        ...Array(2).fill({ employeeId: null, isOpen: true }),
        ...Array(3).fill({ employeeId: ana.id }),
    ]);
    expect(await listPushKeys(ana)).toEqual([]);
});
