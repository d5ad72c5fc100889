import { formatDate } from '../../functions/domain/formatting.js';
import { addDaysToDate, addMonthsToDate, getLocalDate, getMonthStart } from '../../functions/domain/time.js';
import { listRecords, runCommand } from '../support/backend.js';
import { getButton, openShortcut, pressButton, restartApp, setOffline, waitUntilCached } from '../support/browser.js';
import { buildShift, createLeave, writeRecords } from '../support/company.js';
import { createBalance, createPublishedSchedule, listUpcomingDates, readShift } from '../support/requests.js';
import { expect, test } from './fixtures.js';

const DATES = listUpcomingDates();

const pickDate = async (page, label, date) => {
    await pressButton(page, new RegExp(`^${label}:`));
    await page.getByRole('dialog').getByLabel(label).fill(date);
    await pressButton(page, 'Done');
};

test('five days against three remaining warn, approve to −2, and are refunded on cancellation', async ({
    company,
    openApp,
}) => {
    const { ana, luka } = company.employees;
    const year = DATES[0].slice(0, 4);
    const shift = buildShift(DATES[1], '06:00-14:00', ana);
    await createPublishedSchedule(company.locations.north, DATES[0], [shift]);
    await createBalance(ana, year, 20, 17);
    await createLeave(ana, DATES[0], DATES[4], { status: 'pending' });
    await createLeave(luka, DATES[3], DATES[5]);
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Leave: 1');
    await pressButton(page, /^Ana Jović.*5 working days/);
    await expect(page.getByText('Shifts that will become open')).toBeVisible();
    await expect(page.getByText('Luka Petrović')).toBeVisible();
    await expect(page.getByLabel('After: −2')).toBeVisible();
    await page.getByLabel('Comment (optional)').fill('Enjoy');
    await pressButton(page, 'Approve');
    await expect(page.getByRole('dialog')).toContainText(`2 days over the ${year} balance. Approving leaves −2.`);
    await pressButton(page, 'Approve anyway');
    await expect(page.getByLabel('Remaining: −2')).toBeVisible();
    await expect(page.getByText('Enjoy')).toBeVisible();
    expect(await readShift(shift)).toMatchObject({ isOpen: true });

    await pressButton(page, 'Cancel leave');
    await pressButton(page.getByRole('dialog'), 'Cancel leave');
    await expect(page.getByText('Cancelled by Marko Ilić')).toBeVisible();
    await expect(page.getByLabel('Remaining: 3')).toBeVisible();
});

test('leave is approved in three taps from Home, the next request follows, and no notification stays unread', async ({
    company,
    openApp,
}) => {
    const { employees, managers } = company;
    for (const [index, { id: employeeId }] of [employees.ana, employees.marko, employees.luka].entries()) {
        await runCommand(managers.regional, 'createLeaveRequest', {
            employeeId,
            type: 'unpaid',
            start: DATES[index],
            end: DATES[index],
        });
    }
    const page = await openApp(managers.local);
    await expect(page.getByText('Unread')).toBeVisible();
    await pressButton(page, 'Leave: 2');
    await pressButton(page, /^Ana Jović/);
    await pressButton(page, 'Approve');
    await pressButton(page, 'Next request');
    await expect(getButton(page, /^Luka Petrović/)).toBeVisible();
    await pressButton(page, 'Reject');
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await expect(page.getByText('No one is late')).toBeVisible();
    await expect(page.getByText('Waiting for you')).toBeHidden();
    await expect(page.getByText('Unread')).toBeHidden();
});

test('after a start in airplane mode the cached list opens, with Approve disabled', async ({ company, openApp }) => {
    await createLeave(company.employees.ana, DATES[0], DATES[4], { status: 'pending', comment: 'Wedding' });
    const page = await openApp(company.managers.local);
    await waitUntilCached(page, 'Wedding');
    await setOffline(page, true);
    await restartApp(page);
    await openShortcut(page, 'Leave');
    await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
    await pressButton(page, /^Ana Jović.*Annual leave/);
    await expect(page.getByText('Wedding')).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeDisabled();
    await expect(getButton(page, 'Reject')).toBeDisabled();
    await setOffline(page, false);
    await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('leave submitted from a profile counts days as they are picked, and names who decided first', async ({
    company,
    openApp,
}) => {
    const { employees, managers, orgUnits } = company;
    await writeRecords({ [`policies/${orgUnits.region.id}`]: { holidayDates: ['2027-02-15', '2027-02-16'] } });
    const page = await openApp(managers.local);
    await openShortcut(page, 'Team');
    await pressButton(page, /^Ana Jović/);
    await page.getByRole('tab', { name: 'Leave' }).click();
    await pressButton(page, 'Request leave');
    await pickDate(page, 'First day', '2027-02-12');
    await pickDate(page, 'Last day', '2027-02-11');
    await expect(page.getByText('The last day cannot be before the first')).toBeVisible();
    await pickDate(page, 'Last day', '2027-02-17');
    await expect(page.getByText('Annual leave · 2 working days')).toBeVisible();
    await expect(page.getByText('Holidays not counted: 15 Feb, 16 Feb')).toBeVisible();
    await expect(page.getByText('No entitlement is recorded for 2027.')).toBeVisible();
    await pressButton(page, 'Submit request');
    await expect(getButton(page, 'Approve')).toBeEnabled();

    const [request] = await listRecords('leaveRequests', { employeeId: employees.ana.id });
    expect(request).toMatchObject({ start: '2027-02-12', end: '2027-02-17', days: 2 });
    await runCommand(managers.regional, 'decideLeaveRequest', { leaveRequestId: request.id, decision: 'rejected' });
    await expect(page.getByText('Rejected by Jelena Nikolić')).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeHidden();
});

test("the calendar tells pending leave apart and filters by unit, and one's own leave has no Approve", async ({
    company,
    openApp,
}) => {
    const { employees, managers } = company;
    const monthStart = addMonthsToDate(getMonthStart(getLocalDate(Date.now(), 'America/Los_Angeles')), 1);
    await createLeave(employees.georgi, addDaysToDate(monthStart, -3), monthStart);
    await createLeave(employees.jelena, monthStart, addDaysToDate(monthStart, 40), { status: 'pending' });
    await createLeave(employees.ana, monthStart, monthStart, { status: 'rejected' });
    const page = await openApp(managers.regional);
    const getDay = (text) =>
        page.getByRole('radio', {
            name: `${formatDate(monthStart, 'weekdayDayMonthLong', 'en')}, ${text}`,
            exact: true,
        });
    await openShortcut(page, 'Leave');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await pressButton(page, 'Next month');
    await expect(getDay('Approved: 1, Pending: 1')).toBeVisible();
    await pressButton(page, /^Jelena Nikolić/);
    await expect(page.getByText('Another manager must decide your own request.')).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeHidden();
    await pressButton(page, 'Back');
    await pressButton(page, 'All units');
    await page.getByRole('radio', { name: /^Vračar/ }).click();
    await expect(getDay('Approved: 1')).toBeVisible();
});
