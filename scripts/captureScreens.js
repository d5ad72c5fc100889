// Captures the screen tour of a running `npm run dev` into build/screens/, and checks each screen with axe.
import AxeBuilder from '@axe-core/playwright';
import { chromium } from '@playwright/test';
import { TEST_LOGINS } from '../dev/logins.js';
import { LOCALES } from '../functions/domain/formatting.js';
import { getLaunchOptions, openDevice, signIn, VIEWPORTS } from '../test/support/browser.js';
import { runTour } from '../test/support/screenTour.js';

const VARIANTS = {
    'phone-light': { viewport: VIEWPORTS.phone },
    'phone-dark': { viewport: VIEWPORTS.phone, colorScheme: 'dark' },
    'phone-empty': { viewport: VIEWPORTS.phone, isEmpty: true },
    'tablet-light': { viewport: VIEWPORTS.tablet },
    'tablet-dark': { viewport: VIEWPORTS.tablet, colorScheme: 'dark', locale: 'ru' },
    'tablet-empty': { viewport: VIEWPORTS.tablet, colorScheme: 'dark', isEmpty: true },
    ...Object.fromEntries(LOCALES.map((locale) => [`narrow-${locale}`, { viewport: VIEWPORTS.narrow, locale }])),
};

const reportFailure = (message) => {
    console.error(message);
    process.exitCode = 1;
};

const browser = await chromium.launch(getLaunchOptions());
const nameFilter = new RegExp(process.argv[2] ?? '');
for (const [variant, { isEmpty, locale = 'en', ...options }] of Object.entries(VARIANTS).filter(([name]) =>
    nameFilter.test(name),
)) {
    const page = await openDevice(browser, { locale, timezoneId: 'Europe/Belgrade', ...options });
    const captureScreen = async (name) => {
        await page.locator('[aria-busy=true]:not([role=button]):visible').first().waitFor({ state: 'hidden' });
        await page.screenshot({ path: `build/screens/${variant}/${name}.png` });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .forEach(({ id, nodes }) => reportFailure(`${variant}/${name}: ${id} at ${nodes[0].html.slice(0, 200)}`));
    };
    await page.getByRole('heading', { name: 'Smena' }).waitFor();
    await captureScreen('sign-in');
    await signIn(page, (isEmpty ? TEST_LOGINS.newManager : TEST_LOGINS.regionalManager).email);
    const skippedNames = await runTour(page, { locale, onStop: captureScreen });
    if (!isEmpty && skippedNames.length > 0) {
        reportFailure(`${variant}: could not open ${skippedNames.join(', ')}`);
    }
    await page.reload();
    await page.getByRole('button', { name: '0' }).waitFor();
    await captureScreen('lock');
    await page.context().close();
    console.log(`Captured build/screens/${variant}`);
}
await browser.close();
