import { addDaysToDate, addMonthsToDate, getLocalDate, getMonthStart, MINUTE_MS } from '../../functions/domain/time.js';
import { createDeviceEntry, createShifts, createStartedShifts } from '../support/attendance.js';
import { db, listRecords, readRecord } from '../support/backend.js';
import {
    enterPin,
    getButton,
    pressButton,
    restartApp,
    setOffline,
    VIEWPORTS,
    waitUntilCached,
} from '../support/browser.js';
import { buildShift, createLeave, TIME_ZONE } from '../support/company.js';
import { expect, test } from './fixtures.js';

/** A date in the middle of the previous month, so that no test depends on the hour or the day. */
const getPastDate = (dayOffset) =>
    addDaysToDate(addMonthsToDate(getMonthStart(getLocalDate(Date.now(), TIME_ZONE)), -1), 10 + dayOffset);

const selectTab = (page, name) => page.getByRole('tab', { name }).click();

const openAnaProfile = async (page) => {
    await pressButton(page, 'Team');
    await pressButton(page, /^Ana Jović/);
};

const openProfileAction = async (page, name) => {
    await pressButton(page, 'More actions');
    await pressButton(page.getByRole('dialog'), name);
};

test('the team list searches across scripts, and filters by unit and by former employees', async ({
    company,
    openApp,
}) => {
    await db.doc(`employees/${company.employees.luka.id}`).update({ active: false, phone: '+381 (0)64/555-01-23' });
    const page = await openApp(company.managers.regional);
    await pressButton(page, 'Team');
    await expect(page.getByText('5 people')).toBeVisible();
    await page.getByRole('searchbox').fill(' MARKOVIC ђ');
    await expect(getButton(page, /^Call /)).toHaveAccessibleName('Call Đorđe Marković');
    await pressButton(page, 'Clear search');
    for (const [unitName, expectedText] of [
        ['Vračar', '1 person'],
        ['Beograd', '5 people'],
    ]) {
        await pressButton(page, /^Unit:/);
        await page.getByRole('radio', { name: new RegExp(`^${unitName}`) }).click();
        await expect(page.getByText(expectedText)).toBeVisible();
    }
    await page.getByRole('checkbox', { name: 'Former employees' }).click();
    await pressButton(page, 'Message Luka Petrović');
    await expect(page.getByText('sms:+381645550123')).toBeVisible();
});

test('a tablet edits availability, manager and unit beside the list, and explains a reporting cycle', async ({
    company,
    openApp,
}) => {
    const { orgUnits, employees, managers } = company;
    const page = await openApp(managers.regional, { viewport: VIEWPORTS.tablet });
    const reassignEmployee = async (actionName, optionName) => {
        await openProfileAction(page, actionName);
        await page.getByRole('radio', { name: optionName }).click();
        await pressButton(page, 'Confirm');
    };
    await openAnaProfile(page);
    await openProfileAction(page, 'Roles and availability');
    await page.getByRole('textbox', { name: 'Roles' }).fill('Barista,  Cook, ');
    await page.getByLabel('Weekly hours').fill('200');
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Enter a number from 0 to 168')).toBeVisible();
    await page.getByLabel('Weekly hours').fill('37,5');
    await pressButton(page, 'Save');
    await reassignEmployee('Change manager', 'Jelena Nikolić');
    await expect(page.getByText('Reports to Jelena Nikolić')).toBeVisible();
    await reassignEmployee('Change home unit', 'Vračar');
    await expect(getButton(page, 'Ana Jović Barista, Cook · Vračar')).toBeVisible();
    expect(await readRecord(`employees/${employees.ana.id}`)).toMatchObject({
        homeUnitId: orgUnits.south.id,
        weeklyHours: 37.5,
        unavailableWeekdays: [7],
    });

    await pressButton(page, /^Jelena Nikolić/);
    await reassignEmployee('Change manager', 'Marko Ilić');
    await expect(page.getByText('That manager reports to this person')).toBeVisible();
});

test('a manual entry is prefilled, refuses a clock-out before the clock-in, and is stored after the PIN', async ({
    company,
    openApp,
}) => {
    const { locations, employees, managers } = company;
    const shift = buildShift(getPastDate(0), '22:00-06:00', employees.ana);
    await createShifts(locations.south, [shift]);
    await createDeviceEntry(employees.ana, locations.north, shift.start - 120 * MINUTE_MS, shift.start + 30_000);
    const page = await openApp(managers.regional);
    await openAnaProfile(page);
    await openProfileAction(page, 'Add manual entry');
    await pressButton(page, /^Date:/);
    await page.locator('input[type=date]').fill(getPastDate(0));
    await pressButton(page, 'Done');
    await expect(page.getByLabel('Clock-in')).toHaveValue('22:00');
    await expect(getButton(page, 'Location: Vračar')).toBeVisible();

    await page.getByRole('switch').uncheck();
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(['Clock-out must be after clock-in', 'This is required']);
    await expect(page.getByLabel('Clock-out')).toHaveAttribute('aria-invalid', 'true');
    await page.getByRole('switch').check();
    await page.getByLabel('Reason').fill('Forgot phone');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.getByLabel('Clock-in').fill('21.30');
    await expect(page.getByRole('alert')).toHaveText(/^Overlaps the entry of .* 20:00–\u206022:00$/);
    await page.getByLabel('Clock-in').fill('22');
    await expect(page.getByRole('alert')).toHaveCount(0);

    const listManualEntries = () => listRecords('timesheetEntries', { employeeId: employees.ana.id, source: 'manual' });
    await pressButton(page, 'Save');
    await enterPin(page, '0000');
    await expect(page.getByText('Wrong PIN. 4 attempts left.')).toBeVisible();
    expect(await listManualEntries()).toEqual([]);
    await enterPin(page);
    await expect(page.getByText('Timesheet updated')).toBeVisible();
    expect(await listManualEntries()).toMatchObject([
        { locationId: locations.south.id, clockOut: shift.end, verifiedBy: 'pin' },
    ]);

    await selectTab(page, 'Timesheet');
    await pressButton(page, 'Previous month');
    await pressButton(page, /22:00–\u206006:00 · Vračar · Forgot phone Manual 8:00$/);
    await page.getByLabel('Reason').fill('Wrong person');
    await pressButton(page, 'Delete');
    await enterPin(page);
    await expect(getButton(page, /No clock-in$/)).toBeVisible();
    await openProfileAction(page, 'Activity');
    await pressButton(page, /^A manual time entry was deleted/);
    await expect(getButton(page, /No clock-in$/)).toBeVisible();
});

test('the calendar shows shifts and leave, biometrics close an entry, and five wrong PINs there sign out', async ({
    company,
    openApp,
}) => {
    const { locations, employees, managers } = company;
    const shift = buildShift(getPastDate(0), '06:00-14:00', employees.ana);
    await createShifts(locations.north, [shift]);
    await createLeave(employees.ana, getPastDate(1), getPastDate(2));
    const entryId = await createDeviceEntry(employees.ana, locations.north, shift.start + 12 * MINUTE_MS);
    await createDeviceEntry(employees.ana, locations.north, buildShift(getPastDate(4), '08:00-16:00').start);
    const page = await openApp(managers.local);
    await pressButton(page, 'Settings');
    await page.getByRole('switch').click();
    await pressButton(page, 'Back');
    await openAnaProfile(page);
    await pressButton(page, 'Previous month');
    await expect(page.getByRole('radio', { name: 'Approved leave' })).toHaveCount(2);
    await page.getByRole('radio', { name: / 11 \w+, 06:00–14:00/ }).click();
    await expect(getButton(page, '06:00–\u206014:00 Barista · Dorćol')).toBeVisible();

    await selectTab(page, 'Timesheet');
    await pressButton(page, 'Previous month');
    await pressButton(page, /No clock-out 12 min late$/);
    await expect(page.getByRole('textbox', { name: 'Clock-out' })).toHaveValue('14:00');
    await page.getByLabel('Reason').fill('Left in a hurry');
    await pressButton(page, 'Save');
    await expect(page.getByRole('group')).toHaveText(['8:00Scheduled', '7:48Worked', '1Late']);
    expect(await readRecord(`timesheetEntries/${entryId}`)).toMatchObject({
        clockOut: shift.end,
        verifiedBy: 'biometric',
    });

    await page.evaluate(() => localStorage.setItem('device/biometrics', 'fail'));
    await pressButton(page, /No clock-out$/);
    await page.getByRole('textbox', { name: 'Clock-out' }).fill('16');
    await page.getByLabel('Reason').fill('Left in a hurry');
    await pressButton(page, 'Save');
    for (const expectedText of [
        '4 attempts',
        '3 attempts',
        '2 attempts',
        '1 attempt',
        'signed out after 5 wrong PINs',
    ]) {
        await enterPin(page, '1111');
        await expect(page.getByText(expectedText)).toBeVisible();
    }
});

test('Home, Team and an opened profile are readable after a cold start offline', async ({ company, openApp }) => {
    const { locations, employees, managers } = company;
    await createStartedShifts(locations.north, 20, [employees.luka]);
    const shift = buildShift(getLocalDate(Date.now(), TIME_ZONE), '23:58-23:59', employees.ana);
    await createShifts(locations.north, [shift]);
    const page = await openApp(managers.local);
    await expect(getButton(page, /^Luka Petrović.*min late$/)).toBeVisible();
    await openAnaProfile(page);
    await waitUntilCached(page, 'minutesLate', 'hasClockedOut', 'timesheetEntries', 'policies', shift.id);

    await setOffline(page, true);
    await restartApp(page);
    await expect(page.getByRole('alert')).toContainText('Offline');
    await expect(getButton(page, /^Luka Petrović.*min late$/)).toBeVisible();
    await expect(getButton(page, /^Dorćol 1 late/)).toBeVisible();
    await expect(getButton(page, 'Call Luka Petrović')).toBeEnabled();
    await openAnaProfile(page);
    await expect(getButton(page, /^23:58–\u206023:59/)).toBeVisible();
    await selectTab(page, 'Timesheet');
    await expect(page.getByRole('group', { name: 'Worked: 0:00' })).toBeVisible();
    await expect(getButton(page, 'Add manual entry')).toBeDisabled();
});
