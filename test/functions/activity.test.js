import { range } from 'es-toolkit/math';
import { COMMANDS } from '../../functions/commands/registry.js';
import { LEAVE_WITHDRAWAL_EVENT } from '../../functions/domain/auditEvents.js';
import { LOCALES } from '../../functions/domain/formatting.js';
import i18n from '../../src/i18n/index.js';
import { describeEvent } from '../../src/screens/activity/describeEvent.js';
import { runCommand } from '../support/backend.js';
import { buildShift, createCompany, createSchedule, TIME_ZONE, writeRecords } from '../support/company.js';

const RECORDED_NAMES = Object.keys(COMMANDS).filter((name) => COMMANDS[name].isRecorded !== false);

/** The fields of every command's summary. */
const SUMMARY = {
    decision: 'approved',
    type: 'annual',
    start: '2027-01-11',
    end: '2027-01-12',
    amount: '10',
    currency: 'EUR',
    interval: { start: 0, end: 1, timeZone: TIME_ZONE },
    clockIn: 0,
    clockOut: 1,
    timeZone: TIME_ZONE,
    fromEmployeeName: 'Ana',
    toEmployeeName: 'Luka',
    previousStatus: 'draft',
    status: 'issued',
    shiftCount: 1,
    changes: [],
};

test.each([...RECORDED_NAMES, LEAVE_WITHDRAWAL_EVENT])('%s has its own sentence in every language', (command) => {
    for (const locale of LOCALES) {
        const t = i18n.getFixedT(locale);
        const { title, details } = describeEvent(
            { command, targetId: 'north_2027-01-11', employeeName: 'Ana', summary: SUMMARY },
            { t, locale },
        );
        expect(title).not.toBe(t('activity.events.unknown'));
        expect([title, ...details].join(' ')).not.toMatch(/[a-z]\.[a-z]|{{|undefined|NaN/);
    }
});

test("a person's recorded events read as sentences, newest first", async () => {
    const { employees, locations, managers, orgUnits, createId } = await createCompany();
    const employeeId = employees.ana.id;
    const runAsRegional = (name, payload) => runCommand(managers.regional, name, { employeeId, ...payload });
    const shift = buildShift('2021-01-11', '06:00-14:00', employees.luka);
    const schedule = await createSchedule(locations.north, '2021-01-11', [shift]);
    const serial = createId('1').toUpperCase();
    await runAsRegional('saveSchedule', {
        ...schedule,
        operations: [{ type: 'update', shiftId: shift.id, changes: { employeeId } }],
    });
    await runAsRegional('createTimesheetEntry', {
        locationId: locations.north.id,
        clockIn: '2021-01-11T05:00:00Z',
        clockOut: '2021-01-11T13:00:00Z',
        reason: 'Forgot',
        verifiedBy: 'pin',
    });
    await runAsRegional('createLeaveRequest', { type: 'unpaid', start: '2027-03-01', end: '2027-03-02' });
    await runAsRegional('updateEmployee', { changes: { unavailableWeekdays: [1, 7] } });
    await runAsRegional('createEquipmentItem', { name: 'Tablet', serial, unitId: orgUnits.north.id });
    await runAsRegional('issueEquipment', { serial, photoIds: [shift.id] });

    const { events } = await runAsRegional('listAuditEvents');
    const context = { t: i18n.getFixedT('en'), locale: 'en', location: locations.north };
    expect(events.map((event) => Object.values(describeEvent(event, context)).flat())).toEqual([
        ['Equipment was issued to Ana Jović', `Tablet · ${serial}`],
        ['The profile of Ana Jović was changed', 'Days not available: – → Mon, Sun'],
        ['Leave was requested for Ana Jović', 'Unpaid leave · 1–2 Mar 2027'],
        ['Working time was entered for Ana Jović', 'Mon 11 Jan, 06:00–14:00 · Dorćol', 'Forgot'],
        [
            'A draft schedule was edited',
            'Dorćol · 11–17 Jan',
            'Mon 11 Jan, 06:00–14:00 · Barista · Luka Petrović → Ana Jović',
        ],
    ]);
});

test('listAuditEvents pages through events of one instant and stays within scope', async () => {
    const { employees, locations, managers, createId } = await createCompany();
    const employeeId = employees.ana.id;
    const event = {
        command: 'saveSchedule',
        targetType: 'schedule',
        targetId: 'any',
        summary: {},
        employeeIds: [employeeId],
        createdAt: new Date(),
    };
    await writeRecords(
        Object.fromEntries(
            range(35).map((index) => [
                `auditEvents/${createId(index)}`,
                { ...event, locationId: (index < 33 ? locations.north : locations.south).id },
            ]),
        ),
    );
    const listEvents = (payload) => runCommand(managers.local, 'listAuditEvents', payload);
    const firstPage = await listEvents({ employeeId });
    const lastPage = await listEvents({ employeeId, cursor: firstPage.nextCursor });
    expect([...firstPage.events, ...lastPage.events].map(({ id }) => id).sort()).toEqual(
        range(33).map(createId).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
    for (const payload of [{ employeeId: employees.georgi.id }, { scheduleId: `${locations.south.id}_2027-01-11` }]) {
        await expect(listEvents(payload)).rejects.toMatchObject({ reason: 'out_of_scope' });
    }
    await expect(listEvents({})).rejects.toMatchObject({ reason: 'invalid_input' });
});
