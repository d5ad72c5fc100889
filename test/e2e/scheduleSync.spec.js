import { listDates } from '../../functions/domain/time.js';
import { listRecords, readRecord } from '../support/backend.js';
import { getButton, pressButton, restartApp, setOffline, waitUntilCached } from '../support/browser.js';
import { buildShift, createLeave, createSchedule, getRelativeWeekStart } from '../support/company.js';
import { assignFromList, getSlot, interceptCommand, openNextWeek } from '../support/schedulePage.js';
import { expect, test } from './fixtures.js';

const createNextWeek = (company, options) => {
    const shifts = listDates(getRelativeWeekStart(1), 3).map((date) => buildShift(date, '06:00-14:00'));
    return createSchedule(company.locations.north, getRelativeWeekStart(1), shifts, options);
};

const openWeekAs = async (openApp, manager) => {
    const page = await openApp(manager);
    await openNextWeek(page);
    return page;
};

const assignSlot = (page, weekday, name) => assignFromList(page, getSlot(page, weekday, 'Unassigned'), name);

test('publishing a valid draft updates a second device', async ({ company, openApp }) => {
    await createNextWeek(company);
    const [page, secondPage] = await Promise.all(
        Object.values(company.managers).map((manager) => openWeekAs(openApp, manager)),
    );
    await assignSlot(page, 'Mon', 'Ana');
    await pressButton(page, 'Publish');
    await expect(page.getByText('1 person will be notified. 2 shifts have nobody assigned.')).toBeVisible();
    await pressButton(page.getByRole('dialog'), 'Publish');
    await expect(secondPage.getByText('Published', { exact: true })).toBeVisible();
    await expect(getSlot(secondPage, 'Mon', 'Ana Jović')).toBeVisible();
});

test('the server refuses a conflict that the device has not seen yet', async ({ company, openApp }) => {
    const { weekStart } = await createNextWeek(company);
    const page = await openWeekAs(openApp, company.managers.local);
    await assignSlot(page, 'Mon', 'Ana');
    await pressButton(page, 'Publish');
    await createLeave(company.employees.ana, weekStart, weekStart);
    await pressButton(page.getByRole('dialog'), 'Publish');
    await expect(getButton(page, /^Ana Jović Mon .*On leave/)).toBeVisible();
});

test('a stale save is reapplied, and only the edit that no longer fits is reported', async ({ company, openApp }) => {
    await createNextWeek(company);
    const pages = await Promise.all(Object.values(company.managers).map((manager) => openWeekAs(openApp, manager)));
    const [slowPage, fastPage] = pages;
    let releaseSaves;
    const savesReleased = new Promise((resolve) => (releaseSaves = resolve));
    await interceptCommand(slowPage, 'saveSchedule', (route) => savesReleased.then(() => route.continue()));
    await assignSlot(slowPage, 'Mon', 'Ana');
    await assignSlot(slowPage, 'Wed', 'Ana');
    await assignSlot(fastPage, 'Tue', 'Luka');
    await assignSlot(fastPage, 'Wed', 'Luka');
    await expect(fastPage.getByText('Draft · saved')).toBeVisible();
    releaseSaves();

    for (const page of pages) {
        await expect(getSlot(page, '\\w+', '')).toHaveText(['Ana J.', 'Luka P.', 'Luka P.']);
    }
    await pressButton(slowPage, 'Review');
    await expect(slowPage.getByRole('dialog', { name: '1 of your changes was not applied' })).toContainText(
        /Ana JovićWed/,
    );
});

test('an edit survives failed saves, a lost reply and a restart, and is applied once', async ({ company, openApp }) => {
    const { scheduleId } = await createNextWeek(company);
    const page = await openWeekAs(openApp, company.managers.local);
    await interceptCommand(page, 'saveSchedule', (route) => route.abort());
    await assignSlot(page, 'Mon', 'Ana');
    await expect(page.getByText('Not saved · retrying')).toBeVisible();
    await assignSlot(page, 'Tue', 'Luka');
    await pressButton(page, 'Back');
    await interceptCommand(page, 'saveSchedule', (route) => route.fetch().then(() => route.abort()));
    await expect.poll(() => readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 2 });
    await page.reload();
    await page.unrouteAll({ behavior: 'ignoreErrors' });

    await expect
        .poll(async () => (await listRecords('shifts', { scheduleId })).map(({ employeeName }) => employeeName).sort())
        .toEqual(['Ana Jović', 'Luka Petrović', undefined]);
    expect(await readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 3 });
});

test('edits of a published week wait, with a reminder on Home, until Publish changes', async ({ company, openApp }) => {
    const { scheduleId } = await createNextWeek(company, { isPublished: true });
    const page = await openWeekAs(openApp, company.managers.local);
    await page.getByRole('checkbox', { name: 'Ana Jović' }).click();
    await getSlot(page, 'Mon', 'Unassigned').click();
    await getSlot(page, 'Tue', 'Unassigned').click();
    await restartApp(page);
    await pressButton(page, /2 changes to publish/);
    expect(await readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 1 });
    await pressButton(page, 'Publish changes');
    await pressButton(page.getByRole('dialog'), 'Publish');
    await expect(page.getByText('Changes published')).toBeVisible();
    expect(await readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 2 });
    expect(await listRecords('employeePushes', { targetId: scheduleId })).toMatchObject([
        { employeeId: company.employees.ana.id },
    ]);
});

test('a cold start offline shows the stored week with editing disabled', async ({ company, openApp }) => {
    await createNextWeek(company);
    const page = await openWeekAs(openApp, company.managers.local);
    await waitUntilCached(page, 'Barista', 'draft', 'Jović');
    await setOffline(page, true);
    await restartApp(page);
    await openNextWeek(page);
    await expect(page.getByRole('alert')).toContainText('Offline');
    await expect(getSlot(page, '\\w+', '06:00–14:00')).toHaveCount(3);
    await expect(getButton(page, 'Publish')).toBeDisabled();
    await expect(getButton(page, 'Add shifts')).toBeDisabled();
    await getSlot(page, 'Mon', 'Unassigned').click();
    await expect(getButton(page, /^Ana Jović/)).toBeDisabled();
    await setOffline(page, false);
    await pressButton(page, /^Ana Jović/);
    await expect(page.getByText('Draft · saved')).toBeVisible();
});
