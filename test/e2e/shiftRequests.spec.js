import { randomUUID } from 'node:crypto';
import { getLocalDate, getWeekStart, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { listRecords } from '../support/backend.js';
import { getButton, pressButton, VIEWPORTS } from '../support/browser.js';
import { buildShift, getRelativeWeekStart, TIME_ZONE } from '../support/company.js';
import { createApplication, createPublishedSchedule, createSwap, readShift } from '../support/requests.js';
import { assignFromList, getSlot, openNextWeek } from '../support/schedulePage.js';
import { expect, test } from './fixtures.js';

test('a sick call is covered and recorded in four taps from Home', async ({ company, openApp }) => {
    const { ana, luka, djordje } = company.employees;
    const start = Date.now() - 20 * MINUTE_MS;
    const shift = { id: randomUUID(), start, end: start + 8 * HOUR_MS, role: 'Barista', employeeId: luka.id };
    await createPublishedSchedule(company.locations.north, getWeekStart(getLocalDate(start, TIME_ZONE)), [
        shift,
        { ...shift, id: randomUUID(), employeeId: djordje.id },
    ]);
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Find cover: Luka Petrović');
    await expect(page.getByText('Overlapping shifts')).toBeVisible();
    await expect(getButton(page, 'Call Ana Jović')).toBeVisible();
    await expect(getButton(page, 'Assign to Đorđe Marković')).toBeHidden();
    await pressButton(page, 'Assign to Ana Jović');
    await page.getByRole('switch', { name: 'Also record sick leave' }).click();
    await pressButton(page, 'Assign');
    await expect(page.getByText('Ana Jović has the shift')).toBeVisible();
    expect(await readShift(shift)).toMatchObject({ employeeId: ana.id, isPublished: true });
    expect(await listRecords('leaveRequests', { employeeId: luka.id })).toMatchObject([
        { type: 'sick', status: 'approved' },
    ]);
    await expect(getButton(page, /^Find cover: /)).toHaveCount(1);
});

test('cover from the grid saves only its own change and keeps the pending ones', async ({ company, openApp }) => {
    const { ana, luka } = company.employees;
    const weekStart = getRelativeWeekStart(1);
    const [shift, otherShift] = [buildShift(weekStart, '06:00-14:00', luka), buildShift(weekStart, '14:00-22:00')];
    await createPublishedSchedule(company.locations.north, weekStart, [shift, otherShift]);
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    await assignFromList(page, getSlot(page, 'Mon', 'Unassigned'), 'Đorđe');
    await getSlot(page, 'Mon', 'Luka').click();
    await pressButton(page, 'Find cover');
    await pressButton(page, 'Record sick leave');
    await pressButton(page.getByRole('dialog', { name: 'Record sick leave' }), 'Record sick leave');
    await expect(page.getByText('Sick leave is recorded.')).toBeVisible();
    await pressButton(page, 'Assign to Ana Jović');
    await pressButton(page, 'Assign');
    await expect(getSlot(page, 'Mon', 'Ana')).toBeVisible();
    await expect(page.getByText('1 change to publish').filter({ visible: true })).toBeVisible();
    expect(await Promise.all([shift, otherShift].map(readShift))).toMatchObject([
        { employeeId: ana.id },
        { employeeId: null },
    ]);
    await pressButton(page, 'More actions');
    await pressButton(page, 'Activity');
    await expect(page.getByText('A shift of Luka Petrović was made open')).toBeVisible();
    await expect(page.getByText('Ana Jović was given an open shift')).toBeVisible();
});

test('an applicant is picked from the ranking', async ({ company, openApp }) => {
    const { ana, georgi } = company.employees;
    const weekStart = getRelativeWeekStart(1);
    const shift = buildShift(weekStart, '06:00-14:00', null, { isOpen: true });
    await createPublishedSchedule(company.locations.north, weekStart, [
        shift,
        buildShift(weekStart, '16:00-22:00', ana),
    ]);
    await Promise.all([ana, georgi].map((employee) => createApplication(shift, employee)));
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Open shifts: 1');
    await pressButton(page, /2 applicants/);
    await expect(page.getByText('6 of 40 h')).toBeVisible();
    await expect(page.getByText('Only 2 h of rest')).toBeVisible();
    await getButton(page, /^Assign to/)
        .first()
        .click();
    await pressButton(page, 'Assign');
    await expect(page.getByText('Георги Иванов has the shift')).toBeVisible();
    await expect(page.getByText('Rejected by Marko Ilić')).toBeVisible();
});

test('approving one of two swaps of a shift updates an open grid, and the other says why it cannot be approved', async ({
    company,
    openApp,
}) => {
    const { ana, luka, djordje } = company.employees;
    const weekStart = getRelativeWeekStart(1);
    const shift = buildShift(weekStart, '06:00-14:00', ana);
    await createPublishedSchedule(company.locations.north, weekStart, [shift]);
    await Promise.all([luka, djordje].map((employee) => createSwap(shift, employee)));
    const [page, gridPage] = await Promise.all([
        openApp(company.managers.local, { viewport: VIEWPORTS.tablet }),
        openApp(company.managers.regional),
    ]);
    await openNextWeek(gridPage);
    await pressButton(page, 'Swaps: 2');
    await pressButton(page, /^Ana Jović → Luka/);
    await expect(page.getByText('No conflicts')).toBeVisible();
    await pressButton(page, 'Approve');
    await expect(getSlot(gridPage, 'Mon', 'Luka')).toBeVisible();
    await pressButton(page, /^Ana Jović → Đorđe/);
    await expect(page.getByText('This swap cannot be approved. The shift has changed hands.')).toBeVisible();
    await expect(getButton(page, 'Approve')).toBeDisabled();
    await pressButton(page, 'Reject');
    await expect(getButton(page, /Đorđe.*Rejected by Marko Ilić/)).toBeVisible();
});
