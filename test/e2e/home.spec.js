import { HOUR_MS } from '../../functions/domain/time.js';
import { createDeviceEntry, createStartedShifts } from '../support/attendance.js';
import { db, listRecords } from '../support/backend.js';
import { APP_ORIGIN, enterPin, getButton, pressButton, setAppInBackground, signIn } from '../support/browser.js';
import { writeRecords } from '../support/company.js';
import { expect, test } from './fixtures.js';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

const openSimulator = async (page, employee) => {
    const simulator = await page.context().newPage();
    await simulator.goto(`${APP_ORIGIN}/simulator`);
    await simulator.getByLabel('Employee').selectOption(employee.id);
    return simulator;
};

const buildNotification = (title, employee, createdAt = Date.now()) => ({
    type: 'lateness',
    title,
    body: 'Dorćol',
    targetType: 'employee',
    targetId: employee.id,
    read: false,
    createdAt: new Date(createdAt),
});

test('Home shows "10 min late", calls, lists an arrival last, and covers a shift', async ({ company, openApp }) => {
    const { locations, employees, managers } = company;
    const page = await openApp();
    await page.clock.install();
    await signIn(page, managers.local.loginEmail);
    await expect(page.getByText('No one is late')).toBeVisible();
    await pressButton(page, 'Team');
    await createStartedShifts(locations.north, 40, [employees.luka]);
    await createStartedShifts(locations.north, 10, [employees.ana]);
    await pressButton(page, 'Back');

    const lateRows = getButton(page, /min late$/);
    await expect(lateRows).toHaveText([/Luka Petrović.*40\smin late/, /Ana JovićDorćol10\smin late/]);
    await expect(getButton(page, /^Dorćol/)).toHaveAccessibleName(
        'Dorćol 2 late Scheduled: 2 Present: 0 Late: 2 Absent: 0',
    );
    await expect(getButton(page, /^Late: Ana Jović/)).toBeVisible();
    await pressButton(page, 'Call Ana Jović');
    await expect(page.getByText('tel:+38164555000')).toBeVisible();

    await pressButton(await openSimulator(page, employees.luka), 'The chosen employee clocks in');
    await expect(getButton(page, /^Dorćol 1 late Scheduled: 2 Present: 1/)).toBeVisible();
    await page.clock.fastForward('20:00');
    await expect(lateRows).toHaveText([/Ana Jović.*3\d\smin late/, /Luka Petrović.*Arrived 4\d\smin late/]);
    await lateRows.first().click();
    await expect(getHeading(page, 'Ana Jović')).toBeVisible();

    await pressButton(page, 'Back');
    await pressButton(page, 'Find cover: Ana Jović');
    await pressButton(page, 'Assign to Đorđe Marković');
    await pressButton(page, 'Assign');
    await expect(lateRows).toHaveText([/Luka Petrović/]);
    await expect(getButton(page, /^Dorćol 1 expected/)).toBeVisible();
});

test('a pin opens the staff of its location, and the list does so without a map token', async ({
    company,
    openApp,
}) => {
    const { locations, employees, managers } = company;
    const [shift] = await createStartedShifts(locations.north, 20, [employees.ana, employees.luka]);
    await createDeviceEntry(employees.luka, locations.north, shift.start);
    const page = await openApp(managers.regional);
    await pressButton(page, 'Map');
    await expect(page.locator('svg path')).toHaveAttribute('d', /^M/);
    await expect(getButton(page, 'Vračar: No one on shift now')).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Dorćol: 1 late');
    await expect(page.getByRole('dialog')).toContainText(
        /Dorćol 1, Beograd.*Staff present.*Luka Petrović.*Not here.*Ana Jović/,
    );
    await pressButton(page, 'Open schedule');
    await expect(getButton(page, 'Next week')).toBeVisible();

    await page.goto(`${APP_ORIGIN}/?noMapToken`);
    await enterPin(page);
    await pressButton(page, 'Map');
    await expect(page.getByText('locations are shown as a list')).toBeVisible();
    await pressButton(page, /^Dorćol/);
    await expect(page.getByRole('dialog')).toContainText('Luka Petrović');
});

test('with permission denied, notifications are paged, opened and marked as read', async ({ company, openApp }) => {
    const { employees, managers } = company;
    const collection = `managers/${managers.local.id}/notifications`;
    await writeRecords(
        Object.fromEntries(
            Array.from({ length: 45 }, (_, index) => [
                `${collection}/${index}`,
                buildNotification(
                    `Notice ${index}`,
                    index === 0 ? employees.georgi : employees.ana,
                    Date.now() - index * 6 * HOUR_MS,
                ),
            ]),
        ),
    );
    const page = await openApp();
    const simulator = await openSimulator(page, employees.ana);
    await simulator.getByLabel('Notification permission').selectOption('denied');
    await signIn(page, managers.local.loginEmail);
    await pressButton(page, /^Notice 0/);
    await expect(page.getByText('No longer available')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getButton(page, /^Notice/)).toHaveText([/Notice 1/, /Notice 2/, /Notice 3/]);

    await pressButton(page, 'Notifications');
    await expect(getHeading(page, 'Yesterday')).toBeVisible();
    await pressButton(page, 'Mark all as read');
    await expect.poll(() => listRecords(collection, { read: false })).toEqual([]);
    await expect(async () => {
        await page.mouse.move(200, 400);
        await page.mouse.wheel(0, 2000);
        await expect(page.getByText('Notice 44')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });

    await db.collection(collection).add(buildNotification('Just arrived', employees.ana));
    await expect(page.getByRole('alert').getByText('Just arrived')).toBeVisible();
    await expect(getButton(simulator, /^Just arrived/)).toHaveCount(0);
});

test('a system notification opens its target: in the app, after the lock screen and after a cold start', async ({
    company,
    openApp,
}) => {
    const { employees, managers } = company;
    const notifications = db.collection(`managers/${managers.local.id}/notifications`);
    await notifications.add(buildNotification('Earlier', employees.ana));
    const page = await openApp();
    await page.clock.install();
    await signIn(page, managers.local.loginEmail);
    await expect(getButton(page, /^Earlier/)).toBeVisible();
    const simulator = await openSimulator(page, employees.ana);
    await pressButton(simulator, /^Emit a push/);
    await pressButton(simulator, /^Test push/);
    await expect(getHeading(page, 'Ana Jović')).toBeVisible();

    const notification = await notifications.add(buildNotification('First', employees.luka));
    await notifications.add(buildNotification('Second', employees.djordje));
    await expect(getButton(simulator, /— Dorćol$/)).toHaveText([/^Second/, /^First/]);
    await setAppInBackground(page, true);
    await page.clock.fastForward('05:00');
    await setAppInBackground(page, false);
    await pressButton(simulator, /^First/);
    await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
    await enterPin(page);
    await expect(getHeading(page, 'Luka Petrović')).toBeVisible();
    await expect.poll(async () => (await notification.get()).get('read')).toBe(true);

    await page.goto('about:blank');
    await pressButton(simulator, /^Second/);
    await page.goto(APP_ORIGIN);
    await enterPin(page);
    await expect(getHeading(page, 'Đorđe Marković')).toBeVisible();
});
