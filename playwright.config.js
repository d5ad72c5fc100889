import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/browser.js';

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 300_000,
    expect: { timeout: 90_000 },
    reporter: 'list',
    use: { launchOptions: getLaunchOptions(), actionTimeout: 90_000, screenshot: 'only-on-failure' },
});
