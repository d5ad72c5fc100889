import { addDaysToDate, listDates, toInterval } from '../../functions/domain/time.js';
import { db, listRecords, readRecord } from '../support/backend.js';
import { dragOver, getButton, pressButton, VIEWPORTS } from '../support/browser.js';
import { buildShift, createLeave, createSchedule, getRelativeWeekStart, TIME_ZONE } from '../support/company.js';
import { assignFromList, getSlot, openNextWeek } from '../support/schedulePage.js';
import { expect, test } from './fixtures.js';

let monday;
test.beforeEach(() => {
    monday = getRelativeWeekStart(1);
});

test('shifts are added for several days, edited, deleted and restored by undo', async ({ company, openApp }) => {
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    await getButton(page, 'Add shifts').first().click();
    await page.getByLabel('Start').fill('25');
    await pressButton(page, 'Add shifts');
    await expect(page.getByRole('alert')).toHaveText([
        'Enter a time such as 08:30',
        'Enter a time such as 08:30',
        'This is required',
        'Choose at least one day',
    ]);
    await page.getByLabel('Start').fill('22');
    await page.getByLabel('End', { exact: true }).fill('6,30');
    await expect(page.getByText('Ends the next day at 06:30')).toBeVisible();
    await page.getByLabel('Role').fill('Baker');
    await page.getByRole('checkbox', { name: 'Mon' }).click();
    await page.getByRole('checkbox', { name: 'Tue' }).click();
    await page.getByLabel('People per day').fill('2');
    await pressButton(page, 'Close');
    await pressButton(page, 'Keep editing');
    await pressButton(page, 'Add 4 shifts');
    await expect(getSlot(page, '(Mon|Tue)', '22:00–06:30, Baker')).toHaveCount(4);

    await getSlot(page, 'Mon', 'Baker').first().click();
    await pressButton(page, 'Edit shift');
    await page.getByLabel('Role').fill('Cook');
    await pressButton(page, 'Save');
    await getSlot(page, 'Mon', 'Cook').click();
    await pressButton(page, 'Delete shift');
    await expect(getSlot(page, 'Mon', 'Cook')).toHaveCount(0);
    await pressButton(page, 'Undo');
    await expect(page.getByText('Draft · saved')).toBeVisible();
    expect(await listRecords('shifts', { locationId: company.locations.north.id, role: 'Cook' })).toMatchObject([
        toInterval(monday, '22:00', '06:30', TIME_ZONE),
    ]);
});

test('an overlap blocks publishing and is listed by name and time', async ({ company, openApp }) => {
    await createSchedule(company.locations.north, monday, [
        buildShift(addDaysToDate(monday, 6), '08:00-16:00', company.employees.djordje),
        buildShift(addDaysToDate(monday, 6), '14:00-22:00', company.employees.djordje),
    ]);
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    const slot = getSlot(page, 'Sun', '08:00.*Overlapping shifts');
    await expect(slot).not.toBeInViewport();
    await pressButton(page, 'Publish');
    await expect(page.getByText('Publishing is blocked')).toBeVisible();
    await pressButton(page, /^Đorđe Marković Sun .*08:00–\u206016:00 and 14:00–\u206022:00 Overlapping shifts/);
    await expect(slot).toBeInViewport();
    await expect(page.getByText('Draft · saved')).toBeVisible();
});

test('a drag from the sidebar shows the fit and assigns on the drop', async ({ company, openApp }) => {
    const shifts = listDates(monday, 2).map((date) => buildShift(date, '06:00-14:00'));
    await createSchedule(company.locations.north, monday, shifts);
    await createLeave(company.employees.ana, monday, monday);
    const page = await openApp(company.managers.local, { viewport: VIEWPORTS.tablet });
    await openNextWeek(page);
    const person = page.getByRole('checkbox', { name: 'Ana Jović' });
    await dragOver(page, person, getSlot(page, 'Mon', 'Unassigned'));
    await expect(page.getByRole('status')).toContainText('On leave');
    await page.mouse.move(600, 10);
    await page.mouse.up();
    await dragOver(page, person, getSlot(page, 'Tue', 'Unassigned'));
    await expect(page.getByRole('status')).toContainText('Available');
    await page.mouse.up();
    await expect(getSlot(page, 'Tue', 'Ana Jović')).toBeVisible();
    await expect(getSlot(page, 'Mon', 'Unassigned')).toBeVisible();
    await expect(person).toContainText('8 of 40 h');
    await expect(person).not.toBeChecked();
    await expect
        .poll(() => readRecord(`shifts/${shifts[1].id}`))
        .toMatchObject({ employeeId: company.employees.ana.id });
});

test('a drag from the tray scrolls the grid at its edge', async ({ company, openApp }) => {
    await createSchedule(
        company.locations.north,
        monday,
        listDates(monday, 7).map((date) => buildShift(date, '06:00-14:00')),
    );
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    await dragOver(page, page.getByRole('checkbox', { name: 'Luka Petrović' }), getSlot(page, 'Tue', 'Unassigned'));
    const { y, height } = await getSlot(page, 'Tue', 'Unassigned').boundingBox();
    await page.mouse.move(VIEWPORTS.phone.width - 6, y + height / 2);
    await expect(getSlot(page, 'Sun', 'Unassigned')).toBeInViewport({ ratio: 0.9 });
    await page.mouse.up();
    await expect(getSlot(page, 'Sun', 'Luka Petrović')).toBeVisible();
    await expect(page.getByText('06–\u206014')).toBeInViewport();
});

test('the day view assigns from a ranked list that explains who does not fit', async ({ company, openApp }) => {
    const { locations, employees } = company;
    await createSchedule(locations.south, monday, [buildShift(monday, '10:00-18:00', employees.ana)], {
        isPublished: true,
    });
    await createSchedule(
        locations.north,
        monday,
        listDates(monday, 2).map((date) => buildShift(date, '06:00-14:00')),
    );
    const page = await openApp(company.managers.regional);
    await openNextWeek(page);
    await page.getByRole('tab', { name: 'Day' }).click();
    await page.getByRole('tab', { name: 'Mon' }).click();
    await expect(getSlot(page, '\\w+', 'Unassigned')).toHaveCount(1);
    await getSlot(page, 'Mon', 'Unassigned').click();
    await expect(getButton(page, 'Ana Jović 8 of 40 h Overlapping shifts')).toBeVisible();
    await page.getByRole('searchbox').pressSequentially('ivanov');
    await pressButton(page, /^Георги Иванов/);
    await assignFromList(page, getSlot(page, 'Mon', 'Георги Иванов'), 'Luka');
    await expect(getSlot(page, 'Mon', 'Luka Petrović')).toBeVisible();
});

test('a copied week leaves out people who are on leave or have left, and says so', async ({ company, openApp }) => {
    const { ana, luka, djordje } = company.employees;
    const sourceMonday = addDaysToDate(monday, -7);
    await createSchedule(
        company.locations.north,
        sourceMonday,
        [ana, luka, djordje].map((employee) => buildShift(sourceMonday, '09:00-17:00', employee)),
    );
    await createLeave(ana, monday, monday);
    await db.doc(`employees/${luka.id}`).update({ active: false });
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    await pressButton(page, 'Copy an earlier week');
    await pressButton(page, 'Copy');
    const report = page.getByRole('dialog', { name: '2 shifts arrived empty' });
    await expect(getButton(report, /^Ana Jović.*On leave/)).toBeVisible();
    await expect(getButton(report, /^Luka Petrović.*No longer employed/)).toBeVisible();
    await pressButton(page, 'Done');
    await expect(getSlot(page, 'Mon', '09:00–17:00, Barista, Đorđe')).toHaveCount(1);
    await expect(getSlot(page, 'Mon', 'Unassigned')).toHaveCount(2);
});

test('a malformed record is left out of its list', async ({ company, openApp }) => {
    const shifts = listDates(monday, 2).map((date) => buildShift(date, '06:00-14:00'));
    await createSchedule(company.locations.north, monday, shifts);
    await db.doc(`shifts/${shifts[0].id}`).update({ start: 'soon' });
    await db.doc(`employees/${company.employees.ana.id}`).update({ firstName: { text: 'Ana' } });
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    await expect(getSlot(page, '\\w+', 'Unassigned')).toHaveCount(1);
    await expect(page.getByRole('checkbox')).toHaveCount(3);
});
