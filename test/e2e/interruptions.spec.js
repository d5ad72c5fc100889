import { uniq } from 'es-toolkit/array';
import { COMMANDS } from '../../functions/commands/registry.js';
import { getButton, restartApp } from '../support/browser.js';
import { deliverRequest, revokeSession } from '../support/faults.js';
import { readDevicePhotos } from '../support/filesPage.js';
import { FLOWS } from '../support/flows/index.js';
import { expect } from './fixtures.js';
import { expectNoUnfinishedWork, getHomeRow, RESTORED_TEXT, signInAgain, test } from './flowFixtures.js';

test('every command that writes has a flow', () => {
    const writingCommands = Object.keys(COMMANDS).filter((name) => COMMANDS[name].isRecorded !== false);
    expect(uniq(Object.values(FLOWS).map(({ command }) => command)).sort()).toEqual(writingCommands.sort());
});

for (const [flowName, flow] of Object.entries(FLOWS)) {
    const hasDraft = Boolean(flow.fillForm || flow.texts);

    test(`${flowName} survives a lost connection, a revoked session and restarts`, async ({ company, startFlow }) => {
        const { page, submitButton, openForm, expectFilled, submitForm, readState, waitForCall, listEvents } =
            await startFlow(flow);
        const initialState = await readState();
        const expectRestored = async () => {
            await expect(submitButton).toBeVisible();
            const restoredMark = page.getByText(flow.restoredText ?? RESTORED_TEXT).filter({ visible: true });
            await expect(restoredMark).toHaveCount(Number(hasDraft));
            await expectFilled();
        };

        await test.step('the connection drops before the submit', async () => {
            await expect(submitButton).toBeEnabled();
            await page.context().setOffline(true);
            await expect(submitButton).toBeDisabled();
            await expectFilled();
            await page.context().setOffline(false);
        });

        if (hasDraft) {
            await test.step('the app restarts with the form filled', async () => {
                await restartApp(page);
                await openForm(
                    flow.draftRowName ? getButton(page, flow.draftRowName) : getHomeRow(page, flow, 'Not sent'),
                );
                await expectRestored();
            });
        }

        await test.step('the session is revoked during the submit', async () => {
            await submitForm();
            const route = await waitForCall();
            await revokeSession(route);
            expect(await deliverRequest(route)).toMatchObject({ error: { details: { reason: 'session_expired' } } });
            await expect(page.getByText(flow.title ? 'see whether it was saved' : 'session has ended')).toBeVisible();
            await route.abort();
            await signInAgain(page, company.managers.regional);
            expect(await readState()).toEqual(initialState);
            expect(await listEvents()).toEqual([]);
            if (flow.title) {
                await openForm(getHomeRow(page, flow, 'Not saved'));
                await expectRestored();
                await submitForm();
            }
        });

        await test.step('a reply is lost, and the app restarts before the reply to the retry', async () => {
            const route = await waitForCall();
            const reply = await deliverRequest(route);
            expect(reply).toHaveProperty('result');
            await route.abort();
            expect(await deliverRequest(await waitForCall())).toEqual(reply);
            if (flow.queueRowName) {
                await expect(getButton(page, flow.queueRowName)).toBeVisible();
            }
            await restartApp(page);
            if (flow.title) {
                await expect(getHomeRow(page, flow, 'Saved$')).toBeVisible();
                await expect(getButton(page, /^(Remove from this list|Unfinished equipment)/)).toHaveCount(1);
            } else {
                await (await waitForCall()).continue();
                await expectNoUnfinishedWork(page);
            }
        });

        await expect.poll(readState).toMatchObject(flow.expectedState);
        expect(await listEvents()).toHaveLength(flow.expectedEventCount ?? 1);
        await expect.poll(() => readDevicePhotos(page)).toEqual({});
    });
}
