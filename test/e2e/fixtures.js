import { test as baseTest, expect } from '@playwright/test';
import { openDevice, signIn } from '../support/browser.js';
import { createCompany } from '../support/company.js';

export { expect };

export const test = baseTest.extend({
    company: async ({ browserName: _browserName }, provideFixture) => provideFixture(await createCompany()),

    /** `openApp(manager?, contextOptions?)` opens a new device and signs the manager in. Uncaught errors fail the test. */
    openApp: async ({ browser }, provideFixture) => {
        const pages = [];
        const uncaughtErrors = [];
        await provideFixture(async (manager, contextOptions) => {
            const page = await openDevice(browser, contextOptions);
            page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
            pages.push(page);
            if (manager) {
                await signIn(page, manager.loginEmail);
            }
            return page;
        });
        await Promise.all(pages.map((page) => page.context().close()));
        expect(uncaughtErrors).toEqual([]);
    },
});
