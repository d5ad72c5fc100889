import { listDates } from '../../functions/domain/time.js';
import { listRecords } from '../support/backend.js';
import { getButton, pressButton, signIn } from '../support/browser.js';
import { buildShift, createSchedule, getRelativeWeekStart } from '../support/company.js';
import { assignFromList, getSlot, interceptCommand, openNextWeek } from '../support/schedulePage.js';
import { expect, test } from './fixtures.js';

const createWeek = ({ locations }, weekOffset, employees, options) => {
    const weekStart = getRelativeWeekStart(weekOffset);
    const shifts = listDates(weekStart, 3).map((date, index) => buildShift(date, '06:00-14:00', employees[index]));
    return createSchedule(locations.north, weekStart, shifts, options);
};

/** Holds the next reply of suggestShifts. The promise resolves to the function that delivers it. */
const holdReply = (page) =>
    new Promise((resolve) => {
        page.route('**/suggestShifts', async (route) => {
            const response = await route.fetch();
            resolve(() => route.fulfill({ response }));
        }).then(() => pressButton(page, 'AI suggest'));
    });

test('an empty week is copied, suggested, reviewed and published', async ({ company, openApp }) => {
    const { ana, luka, djordje } = company.employees;
    await Promise.all(
        [-1, 0].map((weekOffset) => createWeek(company, weekOffset, [ana, luka, djordje], { isPublished: true })),
    );
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    await pressButton(page, 'AI suggest');
    await pressButton(page, 'Copy and suggest');
    await expect(page.getByText('3 suggestions')).toBeVisible();
    await pressButton(page, 'Publish');
    await expect(getButton(page, /Suggestion not accepted yet/)).toHaveCount(3);
    await pressButton(page, 'Close');

    await getSlot(page, 'Tue', 'Luka Petrović, Suggested').click();
    await expect(page.getByText('Luka Petrović worked this shift in 2 of the last 2 weeks; 8 of 40 h.')).toBeVisible();
    await pressButton(page, 'Discard');
    await pressButton(page, 'Discard all');
    await pressButton(page, 'Undo');
    await pressButton(page, 'Accept all');
    await pressButton(page, 'Publish');
    await pressButton(page.getByRole('dialog'), 'Publish');
    await expect(page.getByText('Schedule published')).toBeVisible();
    const pushes = await listRecords('employeePushes', {
        targetId: `${company.locations.north.id}_${getRelativeWeekStart(1)}`,
    });
    expect(pushes.map(({ employeeId }) => employeeId).sort()).toEqual([ana.id, djordje.id]);
});

test('a slot that is filled while suggestions run is left alone', async ({ company, openApp }) => {
    await createWeek(company, 1, []);
    const page = await openApp(company.managers.local);
    await openNextWeek(page);
    const deliverReply = await holdReply(page);
    await assignFromList(page, getSlot(page, 'Mon', 'Unassigned'), 'Ana');
    await deliverReply();
    await expect(page.getByText('2 suggestions')).toBeVisible();
    await expect(getSlot(page, 'Mon', 'Ana Jović$')).toBeVisible();
});

test('a slow save of the copied week does not count toward the timeout of the suggestions', async ({
    company,
    openApp,
}) => {
    await createWeek(company, 0, [], { isPublished: true });
    const page = await openApp();
    await page.clock.install();
    await signIn(page, company.managers.local.loginEmail);
    await openNextWeek(page);
    const interceptedSave = new Promise((resolve) => interceptCommand(page, 'saveSchedule', resolve));
    await pressButton(page, 'AI suggest');
    await pressButton(page, 'Copy and suggest');
    const saveRoute = await interceptedSave;
    await page.clock.fastForward(10_000);
    await saveRoute.continue();
    await expect(page.getByText('3 suggestions')).toBeVisible();
});

test('a slow, unreachable or refusing server shows a message and leaves editing working', async ({
    company,
    openApp,
}) => {
    await createWeek(company, 1, []);
    const page = await openApp();
    await page.clock.install();
    await signIn(page, company.managers.local.loginEmail);
    await openNextWeek(page);
    const message = page.getByText('Suggestions unavailable');

    const deliverLateReply = await holdReply(page);
    await page.clock.fastForward(10_000);
    await expect(message).toBeVisible();
    await deliverLateReply();
    const refusal = {
        status: 403,
        json: { error: { status: 'PERMISSION_DENIED', details: { reason: 'out_of_scope' } } },
    };
    for (const failRequest of [(route) => route.abort(), (route) => route.fulfill(refusal)]) {
        await page.clock.fastForward(6000);
        await expect(message).toBeHidden();
        await page.route('**/suggestShifts', failRequest);
        await pressButton(page, 'AI suggest');
        await expect(message).toBeVisible();
    }
    await assignFromList(page, getSlot(page, 'Mon', 'Unassigned'), 'Ana');
    await expect(page.getByText('Draft · saved')).toBeVisible();
    await expect(getSlot(page, '\\w+', 'Unassigned')).toHaveCount(2);
});
