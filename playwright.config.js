import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/browser.js';

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
