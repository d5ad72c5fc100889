import { expect } from '@playwright/test';
import { addDaysToDate, addMonthsToDate, getLocalDate, getMonthStart } from '../../../functions/domain/time.js';
import { createDeviceEntry, createShifts } from '../attendance.js';
import { db, listRecords, readRecord, runCommand } from '../backend.js';
import { enterPin, getButton, openShortcut, pressButton } from '../browser.js';
import { buildShift, getRelativeWeekStart, TIME_ZONE } from '../company.js';
import { readShift } from '../requests.js';
import { createConfirmStep, createPressStep, getTextInput, openAnaProfile, openProfileAction } from './steps.js';

/** In the middle of the previous month, so that no flow depends on the hour or the day. */
const PAST_DATE = addDaysToDate(addMonthsToDate(getMonthStart(getLocalDate(Date.now(), TIME_ZONE)), -1), 10);
const WORKED_TIME = buildShift(PAST_DATE, '06:00-15:30');

const readAna = ({ employees }) => readRecord(`employees/${employees.ana.id}`);

const PROFILE_CHANGE = { command: 'updateEmployee', title: 'Profile change', openScreen: openAnaProfile };

const createReassignmentFlow = (actionName, optionName, readState) => ({
    ...PROFILE_CHANGE,
    openForm: async (page) => {
        await openProfileAction(page, actionName);
        await page.getByRole('radio', { name: optionName }).click();
    },
    submitName: 'Confirm',
    readState,
    expectedState: { isReassigned: true },
});

const TIMESHEET_CORRECTION = {
    openScreen: async (page) => {
        await openAnaProfile(page);
        await page.getByRole('tab', { name: 'Timesheet' }).click();
        await pressButton(page, 'Previous month');
    },
    submitName: 'Save',
    confirmSubmission: (page) => enterPin(page),
    readState: async ({ employees }) =>
        (await listRecords('timesheetEntries', { employeeId: employees.ana.id })).map(
            ({ clockIn, clockOut, verifiedBy }) => ({ clockIn, clockOut, verifiedBy }),
        ),
    expectedState: [{ clockIn: WORKED_TIME.start, clockOut: WORKED_TIME.end, verifiedBy: 'pin' }],
};

/** @type {Record<string, import('./index.js').Flow>} */
export const PEOPLE_FLOWS = {
    changeManager: createReassignmentFlow('Change manager', 'Jelena Nikolić', async (records) => ({
        isReassigned: (await readAna(records)).managerId === records.managers.regional.id,
    })),
    changeHomeUnit: createReassignmentFlow('Change home unit', 'Vračar', async (records) => ({
        isReassigned: (await readAna(records)).homeUnitId === records.orgUnits.south.id,
    })),
    changeWorkPattern: {
        ...PROFILE_CHANGE,
        openForm: (page) => openProfileAction(page, 'Roles and availability'),
        texts: { Roles: 'Barista, Cook', 'Weekly hours': '32' },
        submitName: 'Save',
        readState: (records) => readAna(records).then(({ roles, weeklyHours }) => ({ roles, weeklyHours })),
        expectedState: { roles: ['Barista', 'Cook'], weeklyHours: 32 },
    },
    openFormerEmployeeShifts: {
        command: 'openFormerEmployeeShifts',
        title: 'Opening of remaining shifts',
        createRecords: async ({ locations, employees: { ana } }) => {
            const shifts = [1, 2].map((weekOffset) => buildShift(getRelativeWeekStart(weekOffset), '06:00-14:00', ana));
            await Promise.all(shifts.map((shift) => createShifts(locations.north, [shift])));
            await db.doc(`employees/${ana.id}`).update({ active: false });
            return { shifts };
        },
        openScreen: async (page) => {
            await openShortcut(page, 'Team');
            await page.getByRole('checkbox', { name: 'Former employees' }).click();
            await pressButton(page, /^Ana Jović/);
        },
        submitName: 'Make open',
        confirmSubmission: createConfirmStep('Make open'),
        readState: ({ shifts }) => Promise.all(shifts.map(async (shift) => Boolean((await readShift(shift)).isOpen))),
        expectedState: [true, true],
    },
    addTimesheetEntry: {
        ...TIMESHEET_CORRECTION,
        command: 'createTimesheetEntry',
        title: 'Manual time entry',
        createRecords: ({ locations, employees }) =>
            createShifts(locations.south, [buildShift(PAST_DATE, '06:00-14:00', employees.ana)]),
        openScreen: async (page) => {
            await openAnaProfile(page);
            await openProfileAction(page, 'Add manual entry');
        },
        fillForm: async (page) => {
            await pressButton(page, /^Date:/);
            await page.locator('input[type=date]').fill(PAST_DATE);
            await pressButton(page, 'Done');
            await expect(getTextInput(page, 'Clock-in')).toHaveValue('06:00');
        },
        texts: { 'Clock-out': '15:30', Reason: 'Forgot phone' },
        // The shift's times must not replace the restored ones once it has loaded.
        expectFilled: async (page) => {
            await expect(page.getByText('Scheduled 06:00–\u206014:00')).toBeVisible();
            await expect(getButton(page, 'Location: Vračar')).toBeVisible();
        },
    },
    closeTimesheetEntry: {
        ...TIMESHEET_CORRECTION,
        command: 'closeTimesheetEntry',
        title: 'Missing clock-out',
        createRecords: async ({ locations, employees }) => ({
            entryId: await createDeviceEntry(employees.ana, locations.north, WORKED_TIME.start),
        }),
        openForm: createPressStep(/No clock-out/),
        texts: { 'Clock-out': '15:30', Reason: 'Left in a hurry' },
    },
    deleteTimesheetEntry: {
        ...TIMESHEET_CORRECTION,
        command: 'deleteTimesheetEntry',
        title: 'Deletion of a time entry',
        createRecords: ({ locations, employees, managers }) =>
            runCommand(managers.local, 'createTimesheetEntry', {
                employeeId: employees.ana.id,
                locationId: locations.north.id,
                clockIn: new Date(WORKED_TIME.start).toISOString(),
                clockOut: new Date(WORKED_TIME.end).toISOString(),
                reason: 'Forgot phone',
                verifiedBy: 'pin',
            }),
        openForm: createPressStep(/Forgot phone/),
        texts: { Reason: 'Wrong person' },
        submitName: 'Delete',
        expectedState: [],
    },
};
