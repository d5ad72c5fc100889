// Drives the app in Chromium. Tests, benchmarks and screenshot scripts share it.
/* eslint-env browser */
import { getOrigin, HOST } from '../../dev/settings.js';
import { ports } from '../../dev/stack/environment.js';
import { getChromiumPath } from '../../dev/stack/prerequisites.js';
import { waitUntil } from './backend.js';

export const APP_ORIGIN = getOrigin(ports.app);
const TEST_PIN = '2580';
export const VIEWPORTS = {
    narrow: { width: 320, height: 640 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1180, height: 820 },
};

export const getLaunchOptions = () => ({
    executablePath: getChromiumPath(),
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`, '--disable-gpu'],
});

/** Opens the app on a new device, whose time zone differs from every location's. `options` go to the context. */
export const openDevice = async (browser, options) => {
    const context = await browser.newContext({
        viewport: VIEWPORTS.phone,
        locale: 'en-GB',
        timezoneId: 'America/Los_Angeles',
        ...options,
    });
    const page = await context.newPage();
    await page.goto(APP_ORIGIN);
    return page;
};

/** A text `name` must match exactly. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const enterPin = async (page, pin = TEST_PIN) => {
    for (const digit of pin) {
        await pressButton(page, digit);
    }
};

export const authenticate = async (page, email, providerName = 'Microsoft Entra ID') => {
    await pressButton(page, new RegExp(providerName));
    const loginPage = page.frameLocator('iframe');
    await loginPage.getByLabel('Email').fill(email);
    await pressButton(loginPage, 'Sign in');
};

export const choosePin = async (page, pin = TEST_PIN) => {
    await enterPin(page, pin);
    await pressButton(page, /^(Continue|Nastavi|Продължи|Продолжить)$/);
    await enterPin(page, pin);
};

/** Signs in on a fresh install and sets the PIN. */
export const signIn = async (page, email) => {
    await authenticate(page, email);
    await choosePin(page);
};

export const signOut = async (page) => {
    await pressButton(page, 'Settings');
    await pressButton(page, 'Sign out');
    await pressButton(page.getByRole('dialog'), 'Sign out');
};

/** Restarts the app and unlocks it. */
export const restartApp = async (page) => {
    await page.reload();
    await enterPin(page);
};

/** Airplane mode. The app's own files stay available, as they are on a phone. */
export const setOffline = async (page, isOffline) => {
    const context = page.context();
    await context.unrouteAll({ behavior: 'wait' });
    if (isOffline) {
        // Chromium treats an intercepted page as remote, and asks before it may call the emulators.
        await context.grantPermissions(['local-network-access']);
        await context.route(`${APP_ORIGIN}/**`, async (route) => {
            const response = await fetch(route.request().url());
            await route.fulfill({
                contentType: response.headers.get('content-type') ?? undefined,
                body: Buffer.from(await response.arrayBuffer()),
            });
        });
    }
    await context.setOffline(isOffline);
};

export const setAppInBackground = (page, isInBackground) =>
    page.evaluate(
        (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        isInBackground ? 'hidden' : 'visible',
    );

/** Presses on `source` and moves onto `target`, without releasing. */
export const dragOver = async (page, source, target) => {
    const { x, y, width, height } = await target.boundingBox();
    await source.hover();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
};

/** Waits until the device's storage contains each of `texts`. */
export const waitUntilCached = (page, ...texts) =>
    waitUntil(async () => {
        const storedText = JSON.stringify(await page.context().storageState({ indexedDB: true }));
        return texts.every((text) => storedText.includes(text));
    });

/** Opens a Home shortcut, through More when it is not shown directly. */
export const openShortcut = async (page, name) => {
    await getButton(page, 'Schedule').waitFor();
    if (!(await getButton(page, name).isVisible())) {
        await pressButton(page, 'More');
    }
    await pressButton(page, name);
};
