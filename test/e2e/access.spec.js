import { db } from '../support/backend.js';
import {
    authenticate,
    choosePin,
    enterPin,
    getButton,
    pressButton,
    restartApp,
    setAppInBackground,
    setOffline,
    signIn,
    signOut,
} from '../support/browser.js';
import { writeRecords } from '../support/company.js';
import { expect, test } from './fixtures.js';

const getHeading = (page, name) => page.getByRole('heading', { name });

const leaveAppWhile = async (page, changeClock) => {
    await setAppInBackground(page, true);
    await expect(page.getByRole('img', { name: 'Smena' })).toBeVisible();
    await changeClock();
    await setAppInBackground(page, false);
};

test('a fresh install signs in, sets a PIN and opens an empty Home', async ({ company, openApp }) => {
    const [unitId, loginEmail] = [company.createId('empty'), `${company.createId('new')}@zrno.example`];
    await writeRecords({
        [`orgUnits/${unitId}`]: { name: 'Empty' },
        [`managers/${unitId}`]: { loginEmail, unitIds: [unitId], employeeId: company.employees.ana.id },
    });
    const page = await openApp();
    await authenticate(page, loginEmail, 'Google Workspace');
    await expect(getHeading(page, 'Create a PIN')).toBeVisible();
    await enterPin(page, '123');
    await expect(getButton(page, 'Continue')).toBeDisabled();
    await enterPin(page, '4');
    await pressButton(page, 'Continue');
    await enterPin(page, '1235');
    await expect(page.getByText('The PINs did not match')).toBeVisible();
    await choosePin(page, '135790');
    await expect(page.getByText('No locations yet')).toBeVisible();
});

test('a login without a manager record is refused', async ({ openApp }) => {
    const page = await openApp();
    await authenticate(page, 'nobody@zrno.example');
    await expect(page.getByText('No manager account for this login')).toBeVisible();
});

test('the language starts as the device language and can be changed before sign-in', async ({ openApp }) => {
    const page = await openApp(null, { locale: 'ru-RU' });
    await pressButton(page, 'Язык: Русский');
    await page.getByRole('radio', { name: 'Crnogorski' }).click();
    await expect(page.getByText('zahtjevi cijelog vašeg tima')).toBeVisible();
});

test('language and theme persist across a restart', async ({ company, openApp }) => {
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Settings');
    await page.getByRole('tab', { name: 'Dark' }).click();
    await pressButton(page, /^Language/);
    await page.getByRole('radio', { name: 'Български' }).click();
    await restartApp(page);
    await pressButton(page, 'Настройки');
    await expect(page.getByRole('tab', { name: 'Тъмна', selected: true })).toBeVisible();
    await expect(getHeading(page, 'Настройки')).toHaveCSS('color', 'rgb(245, 245, 246)');
    await expect
        .poll(async () => (await db.doc(`managers/${company.managers.local.id}`).get()).data())
        .toMatchObject({ locale: 'bg', theme: 'dark' });
});

test('a session survives when the first snapshot of its manager arrives late', async ({ company, openApp }) => {
    const manager = company.managers.local;
    const managerReference = db.doc(`managers/${manager.id}`);
    await managerReference.update({ theme: 'dark' });
    const page = await openApp();
    const heldRoutes = [];
    let isHolding = true;
    // The server's messages arrive in the responses to the GET requests of a channel.
    await page.route('**/Listen/channel?*', (route) =>
        isHolding && route.request().method() === 'GET' ? heldRoutes.push(route) : route.continue(),
    );
    await signIn(page, manager.loginEmail);
    await pressButton(page, 'Settings');
    isHolding = false;
    await Promise.all(heldRoutes.map((route) => route.continue()));
    await expect(page.getByText(manager.loginEmail)).toBeVisible();
    await expect.poll(async () => (await managerReference.get()).get('theme')).toBe('system');
});

test('five wrong PINs sign out and clear the PIN, also across a restart', async ({ company, openApp }) => {
    const page = await openApp(company.managers.local);
    await expect(getButton(page, 'Settings')).toBeVisible();
    await page.reload();
    for (const remainingCount of [4, 3, 2, 1]) {
        await enterPin(page, '0000');
        await expect(page.getByText(`Wrong PIN. ${remainingCount} attempt`)).toBeVisible();
    }
    await expect(page.getByText('Dorćol')).toHaveCount(0);
    await page.reload();
    await enterPin(page, '0000');
    await expect(page.getByText('signed out after 5 wrong PINs')).toBeVisible();
    await authenticate(page, company.managers.local.loginEmail);
    await expect(getHeading(page, 'Create a PIN')).toBeVisible();
});

test('the app locks after five minutes in the background or a clock set back, and keeps a form', async ({
    company,
    openApp,
}) => {
    const page = await openApp();
    await page.clock.install();
    await signIn(page, company.managers.local.loginEmail);
    await pressButton(page, 'Schedule');
    await getButton(page, 'Add shifts').first().click();
    const roleInput = page.getByLabel('Role');
    await roleInput.fill('Somm');

    await leaveAppWhile(page, () => page.clock.fastForward('04:00'));
    await expect(roleInput).toBeVisible();
    for (const changeClock of [() => page.clock.fastForward('05:00'), () => page.clock.setSystemTime(Date.now())]) {
        await leaveAppWhile(page, changeClock);
        await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
        await expect(roleInput).toBeHidden();
        await enterPin(page);
        await expect(roleInput).toBeVisible();
        await expect(roleInput).toHaveValue('Somm');
    }
});

test('changing the PIN asks for the current one, and biometrics unlock with the PIN as the fallback', async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Settings');
    await page.getByRole('switch').click();
    await pressButton(page, 'Change PIN');
    await enterPin(page, '0000');
    await expect(page.getByText('Wrong PIN. 4 attempts left.')).toBeVisible();
    await enterPin(page);
    await expect(getHeading(page, 'Choose a new PIN')).toBeVisible();
    await choosePin(page, '97531');
    await expect(page.getByText('PIN changed')).toBeVisible();

    await page.reload();
    await expect(getButton(page, 'Settings')).toBeVisible();
    await page.evaluate(() => localStorage.setItem('device/biometrics', 'fail'));
    await page.reload();
    await pressButton(page, 'Use face or fingerprint');
    await enterPin(page, '97531');
    await expect(getButton(page, 'Settings')).toBeVisible();
});

test('a change of units ends the session, and the next sign-in asks for the existing PIN', async ({
    company,
    openApp,
}) => {
    const { local, regional } = company.managers;
    const page = await openApp(local);
    await expect(getButton(page, 'Settings')).toBeVisible();
    await db.doc(`managers/${local.id}`).update({ unitIds: regional.unitIds });
    await expect(page.getByText('Your session has ended')).toBeVisible();
    await authenticate(page, local.loginEmail);
    await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
    await enterPin(page);
    await expect(getButton(page, /^Vračar/)).toBeVisible();
});

test('another manager on the same device finds nothing of the first', async ({ company, openApp }) => {
    const page = await openApp(company.managers.regional);
    await expect(getButton(page, /^Vračar/)).toBeVisible();
    await signOut(page);
    await signIn(page, company.managers.local.loginEmail);
    await expect(getButton(page, /^Dorćol/)).toBeVisible();
    expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain('Vračar');
    await setOffline(page, true);
    await restartApp(page);
    await expect(getButton(page, /^Dorćol/)).toBeVisible();
    await expect(page.getByText('Vračar')).toHaveCount(0);
});

test('a revocation ends the session even if the listener on the manager record misses it', async ({
    company,
    openApp,
}) => {
    const manager = company.managers.local;
    const page = await openApp();
    await page.route('**/Listen/channel?*', (route) =>
        route.continue({
            postData: route.request().postData()?.replace(`managers%2F${manager.id}%22`, 'managers%2Fother%22'),
        }),
    );
    await signIn(page, manager.loginEmail);
    await pressButton(page, 'Team');
    await expect(page.getByText('Ana Jović')).toBeVisible();
    await db.doc(`managers/${manager.id}`).update({ active: false });
    await expect(page.getByText('Your session has ended.')).toBeVisible();
});
