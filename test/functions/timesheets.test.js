import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../functions/domain/time.js';
import { createDeviceEntry } from '../support/attendance.js';
import { listRecords, readRecord, runCommand } from '../support/backend.js';
import { createCompany } from '../support/company.js';

const CORRECTION = { reason: ' Forgot phone ', verifiedBy: 'pin' };

let company;
beforeAll(async () => {
    company = await createCompany();
});

const correctTimesheet = (name, payload, requestId) =>
    runCommand(company.managers.local, name, { ...CORRECTION, ...payload }, requestId);

const createEntry = (date, fields, requestId) =>
    correctTimesheet(
        'createTimesheetEntry',
        {
            employeeId: company.employees.ana.id,
            locationId: company.locations.north.id,
            clockIn: `${date}T06:00:00Z`,
            clockOut: `${date}T14:00:00Z`,
            ...fields,
        },
        requestId,
    );

const createAnaDeviceEntry = (...times) =>
    createDeviceEntry(company.employees.ana, company.locations.north, ...times.map(Date.parse));

test('a manual entry is stored once with its author, and its deletion is audited', async () => {
    const requestId = randomUUID();
    const { timesheetEntryId } = await createEntry('2021-01-04', {}, requestId);
    expect(await createEntry('2021-01-04', {}, requestId)).toEqual({ timesheetEntryId });
    expect(await readRecord(`timesheetEntries/${timesheetEntryId}`)).toMatchObject({
        source: 'manual',
        clockIn: Date.parse('2021-01-04T06:00Z'),
        reason: 'Forgot phone',
        enteredBy: company.managers.local.id,
        verifiedBy: 'pin',
    });

    await correctTimesheet('deleteTimesheetEntry', { timesheetEntryId, reason: 'Wrong person' });
    expect(await readRecord(`timesheetEntries/${timesheetEntryId}`)).toBeNull();
    expect(
        await listRecords('auditEvents', { targetId: timesheetEntryId, command: 'deleteTimesheetEntry' }),
    ).toMatchObject([
        { summary: { employeeName: 'Ana Jović', clockOut: Date.parse('2021-01-04T14:00Z'), reason: 'Wrong person' } },
    ]);
});

test.each([
    ['clockOut', 'before clockIn', { clockOut: '2021-02-01T05:00:00Z' }],
    ['clockOut', 'over 24 hours after clockIn', { clockOut: '2021-02-02T07:00:01+01:00' }],
    [
        'clockOut',
        'in the future',
        { clockIn: new Date(Date.now() - HOUR_MS), clockOut: new Date(Date.now() + HOUR_MS) },
    ],
    ['reason', 'that is blank', { reason: '  ' }],
    ['verifiedBy', 'that is missing', { verifiedBy: undefined }],
])('createTimesheetEntry refuses a %s %s', async (field, _description, fields) => {
    await expect(createEntry('2021-02-01', fields)).rejects.toMatchObject({ reason: 'invalid_input', field });
});

test('every timesheet command refuses a person or location out of scope', async () => {
    const { employees, locations } = company;
    const timesheetEntryId = await createDeviceEntry(
        employees.georgi,
        locations.north,
        Date.parse('2021-02-01T06:00Z'),
    );
    for (const runRequest of [
        () => createEntry('2021-02-01', { employeeId: employees.georgi.id }),
        () => createEntry('2021-02-01', { locationId: locations.south.id }),
        () => correctTimesheet('closeTimesheetEntry', { timesheetEntryId, clockOut: '2021-02-01T14:00:00Z' }),
        () => correctTimesheet('deleteTimesheetEntry', { timesheetEntryId }),
    ]) {
        await expect(runRequest()).rejects.toMatchObject({ reason: 'out_of_scope' });
    }
});

test('an entry may touch another but not overlap it, even one that lasted for days', async () => {
    const timesheetEntryId = await createAnaDeviceEntry('2021-03-01T06:00Z', '2021-03-04T06:00Z');
    await expect(createEntry('2021-03-03')).rejects.toMatchObject({ reason: 'timesheet_overlap', timesheetEntryId });
    await expect(createEntry('2021-03-04')).resolves.toHaveProperty('timesheetEntryId');
});

test('of two concurrent entries for the same hours, one is stored', async () => {
    const outcomes = await Promise.allSettled([createEntry('2021-04-01'), createEntry('2021-04-01')]);
    expect(outcomes.map(({ status, reason }) => reason?.reason ?? status).sort()).toEqual([
        'fulfilled',
        'timesheet_overlap',
    ]);
});

test('a forgotten clock-out blocks no later day, can be closed once, and cannot be deleted', async () => {
    const timesheetEntryId = await createAnaDeviceEntry('2021-05-03T06:00Z');
    await createEntry('2021-05-05');
    const closeEntry = (clockOut) => correctTimesheet('closeTimesheetEntry', { timesheetEntryId, clockOut });
    await expect(closeEntry('2021-05-04T07:00:00Z')).rejects.toMatchObject({
        reason: 'invalid_input',
        field: 'clockOut',
    });
    await closeEntry('2021-05-03T14:00:00Z');
    await expect(closeEntry('2021-05-03T15:00:00Z')).rejects.toMatchObject({ reason: 'invalid_input' });
    await expect(correctTimesheet('deleteTimesheetEntry', { timesheetEntryId })).rejects.toMatchObject({
        reason: 'invalid_input',
    });
    expect(await readRecord(`timesheetEntries/${timesheetEntryId}`)).toMatchObject({
        source: 'device',
        clockOut: Date.parse('2021-05-03T14:00Z'),
        verifiedBy: 'pin',
    });
});
