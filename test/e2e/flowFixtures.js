import { db, listRecords } from '../support/backend.js';
import { authenticate, enterPin, getButton, openDevice, setOffline, signIn, VIEWPORTS } from '../support/browser.js';
import { deliverRequest, holdCommand } from '../support/faults.js';
import { bindFlow } from '../support/flows/index.js';
import { test as baseTest, expect } from './fixtures.js';

export const RESTORED_TEXT = 'Restored from where you left off.';

export const getHomeRow = (page, { title }, status) => getButton(page, new RegExp(`^${title} .*${status}`));

export const expectNoUnfinishedWork = async (page) => {
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(page.getByText(/^(Interrupted work|Handover photos|Schedules to finish)$/)).toHaveCount(0);
};

export const signInAgain = async (page, manager) => {
    await authenticate(page, manager.loginEmail);
    await enterPin(page);
};

export const test = baseTest.extend({
    // Loading the app is the costliest step, so the managers of a worker's tests take turns on one device.
    sharedPage: [
        async ({ browser }, provideFixture) => {
            const page = await openDevice(browser);
            await provideFixture(page);
            await page.context().close();
        },
        { scope: 'worker' },
    ],

    /** `startFlow(flow)` signs in, checks that nothing of the previous manager shows, and opens and fills the form. */
    startFlow: async ({ sharedPage: page, company }, provideFixture) => {
        const manager = company.managers.regional;
        const uncaughtErrors = [];
        const recordError = (error) => uncaughtErrors.push(error.stack);
        page.on('pageerror', recordError);
        await provideFixture(async (flow) => {
            const records = { ...company, ...(await flow.createRecords?.(company)) };
            const steps = bindFlow(flow, page, records);
            await signIn(page, manager.loginEmail);
            await expectNoUnfinishedWork(page);
            await steps.openForm();
            await steps.fillForm();
            const waitForCall = await holdCommand(page, flow.command);
            const listEvents = () => listRecords('auditEvents', { managerId: manager.id, command: flow.command });
            return { ...steps, page, records, waitForCall, listEvents };
        });
        await db.doc(`managers/${manager.id}`).update({ active: false });
        await expect(page.getByText('Your session has ended.')).toBeVisible();
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await page.setViewportSize(VIEWPORTS.phone);
        page.off('pageerror', recordError);
        expect(uncaughtErrors).toEqual([]);
    },
});

/** Submits a started flow. The server commits it, and the connection drops before the reply. */
export const loseReply = async ({ page, submitForm, waitForCall }) => {
    await submitForm();
    const route = await waitForCall();
    expect(await deliverRequest(route)).toHaveProperty('result');
    await setOffline(page, true);
    await route.abort();
    await expect(page.getByText('The server did not answer.')).toBeVisible();
};
