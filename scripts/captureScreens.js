// Captures every screen of a running `npm run dev` into build/screens/, and checks its layout and accessibility.
// The arguments are two patterns, which select variants and stops.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { chromium } from '@playwright/test';
import { TEST_LOGINS } from '../dev/logins.js';
import { LOCALES } from '../functions/domain/formatting.js';
import { TABLET_MIN_WIDTH } from '../src/theme/tokens.js';
import { waitUntil } from '../test/support/backend.js';
import {
    APP_ORIGIN,
    authenticate,
    enterPin,
    getLaunchOptions,
    openDevice,
    VIEWPORTS,
} from '../test/support/browser.js';
import { deleteTemporaryRecords } from '../test/support/captureSteps.js';
import { CAPTURE_STOPS } from '../test/support/captureStops.js';
import { findLayoutProblems } from '../test/support/layoutCheck.js';
import { createDriver, runTour } from '../test/support/screenTour.js';

const ACTION_TIMEOUT_MS = 90_000;
const LARGE_TEXT = { viewport: { width: 360, height: 740 }, fontScale: 1.5 };
const VARIANTS = {
    'phone-light': { viewport: VIEWPORTS.phone },
    'phone-dark': { viewport: VIEWPORTS.phone, colorScheme: 'dark' },
    'phone-empty': { viewport: VIEWPORTS.phone, isEmpty: true },
    'tablet-light': { viewport: VIEWPORTS.tablet },
    'tablet-dark': { viewport: VIEWPORTS.tablet, colorScheme: 'dark', locale: 'ru' },
    'tablet-portrait': { viewport: { width: TABLET_MIN_WIDTH, height: 1024 }, locale: 'bg' },
    'tablet-empty': { viewport: VIEWPORTS.tablet, colorScheme: 'dark', isEmpty: true },
    ...Object.fromEntries(LOCALES.map((locale) => [`narrow-${locale}`, { viewport: VIEWPORTS.narrow, locale }])),
    'large-text-en': LARGE_TEXT,
    'large-text-ru': { ...LARGE_TEXT, locale: 'ru' },
};
const CATALOG_NAMES = readdirSync('src/i18n/catalogs').map((fileName) => path.parse(fileName).name);

const [variantPattern, stopPattern] = [process.argv[2], process.argv[3]].map((source) => new RegExp(source ?? ''));

const reportFailure = (message) => {
    console.error(message);
    process.exitCode = 1;
};

/** Keeps the stops that match `stopPattern`, and those that lead to them. */
const selectStops = (stops, isTablet) =>
    stops
        .filter(({ isPhoneOnly }) => !(isPhoneOnly && isTablet))
        .map((stop) => ({ ...stop, children: selectStops(stop.children, isTablet) }))
        .filter(({ name, children }) => stopPattern.test(name) || children.length > 0);

const findViolations = async (page) => {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

/** Returns the live set of unanswered commands. Conflicts and hours load through them without a spinner. */
const trackCommands = (page) => {
    const requests = new Set();
    page.on('request', (request) => request.url().endsWith('/executeCommand') && requests.add(request));
    ['requestfinished', 'requestfailed'].forEach((event) => page.on(event, (request) => requests.delete(request)));
    page.on('domcontentloaded', () => requests.clear());
    return requests;
};

const captureVariant = async (browser, variant, { isEmpty, locale = 'en', fontScale = 1, ...options }) => {
    const localStorage = [{ name: 'device/fontScale', value: String(fontScale) }];
    const page = await openDevice(browser, {
        locale,
        timezoneId: 'Europe/Belgrade',
        storageState: { origins: [{ origin: APP_ORIGIN, localStorage }] },
        ...options,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const { findControls } = createDriver(page, locale);
    const pendingCommands = trackCommands(page);
    const captureScreen = async (name) => {
        if (stopPattern.test(name)) {
            await waitUntil(() => pendingCommands.size === 0);
            await page.locator('[aria-busy=true]:not([role=button]):visible').first().waitFor({ state: 'hidden' });
            await page.screenshot({ path: `build/screens/${variant}/${name}.png` });
            const problems = [
                ...(await page.evaluate(findLayoutProblems, CATALOG_NAMES)),
                ...(await findViolations(page)),
            ];
            new Set(problems).forEach((problem) => reportFailure(`${variant}/${name}: ${problem}`));
        }
    };

    await page.getByRole('heading', { name: 'Smena' }).waitFor();
    await captureScreen('sign-in');
    await authenticate(page, TEST_LOGINS.employee.email);
    await page.getByRole('alert').waitFor();
    await captureScreen('sign-in-refused');
    await authenticate(page, (isEmpty ? TEST_LOGINS.newManager : TEST_LOGINS.regionalManager).email);
    await enterPin(page);
    await captureScreen('pin-setup');
    await findControls('common.continue').click();
    await captureScreen('pin-repeat');
    await enterPin(page);

    const stops = selectStops(CAPTURE_STOPS, options.viewport.width >= TABLET_MIN_WIDTH);
    const skippedNames = await runTour(page, { locale, stops, onStop: captureScreen }).finally(deleteTemporaryRecords);
    if (!isEmpty && skippedNames.length > 0) {
        reportFailure(`${variant}: could not open ${skippedNames.join(', ')}`);
    }

    await page.reload();
    await findControls('access.signOut').waitFor();
    await captureScreen('lock');
    await enterPin(page, '0000');
    await page.getByRole('alert').waitFor();
    await captureScreen('wrong-pin');
    await findControls('access.signOut').click();
    await captureScreen('lock-sign-out');
    await page.context().close();
    console.log(`Captured build/screens/${variant}`);
};

const browser = await chromium.launch(getLaunchOptions());
for (const [variant, options] of Object.entries(VARIANTS).filter(([name]) => variantPattern.test(name))) {
    await captureVariant(browser, variant, options);
}
await browser.close();
