import { db } from '../support/backend.js';
import {
    getButton,
    openShortcut,
    pressButton,
    restartApp,
    setOffline,
    signIn,
    signOut,
    VIEWPORTS,
} from '../support/browser.js';
import { createLeave } from '../support/company.js';
import { failOutboxWrites, holdFileWrite, revokeSession, writeStoredDrafts } from '../support/faults.js';
import { createItem, drawPhoto } from '../support/files.js';
import { chooseFiles, readDevicePhotos } from '../support/filesPage.js';
import { FLOWS } from '../support/flows/index.js';
import { expectImageCount, getTextInput, openProfileAction } from '../support/flows/steps.js';
import { listUpcomingDates } from '../support/requests.js';
import { expect } from './fixtures.js';
import { expectNoUnfinishedWork, getHomeRow, loseReply, RESTORED_TEXT, signInAgain, test } from './flowFixtures.js';

/** Fails the call of `firstRoute` and both of its retries before they reach the server. */
const abortAttempts = async (firstRoute, { page, waitForCall }) => {
    await firstRoute.abort();
    await (await waitForCall()).abort();
    await (await waitForCall()).abort();
    await expect(page.getByText('The server did not answer.')).toBeVisible();
};

for (const flowName of ['requestLeave', 'closeTimesheetEntry', 'attachSignedOriginal']) {
    test(`the open form of ${flowName} closes when its lost submit turns out saved`, async ({ startFlow }) => {
        const flow = FLOWS[flowName];
        const run = await startFlow(flow);
        await loseReply(run);
        await run.expectFilled();
        await setOffline(run.page, false);
        await expect(run.page.getByText(`Saved after all: ${flow.title}`)).toBeVisible();
        await expect(run.submitButton).toBeHidden();
        expect(await run.readState()).toMatchObject(flow.expectedState);
    });
}

test('a bonus that is typed again after a lost reply is added only on request', async ({ startFlow }) => {
    const flow = FLOWS.requestBonus;
    const run = await startFlow(flow);
    const { page } = run;
    await loseReply(run);
    await restartApp(page);
    await expect(getHomeRow(page, flow, 'Not known yet')).toBeVisible();
    await page.unrouteAll();
    await setOffline(page, false);
    await expect(getHomeRow(page, flow, 'Ana Jović.*Saved$')).toBeVisible();
    await openShortcut(page, 'Bonuses');
    for (const [answer, expectedCount] of [
        ['Add another', 2],
        ['Keep one', 2],
        [null, 3],
    ]) {
        await pressButton(page, 'Request bonus');
        await expect(getTextInput(page, 'Amount')).toHaveValue('');
        await run.fillForm();
        await run.submitForm();
        if (answer) {
            await pressButton(page, answer);
        }
        await expect(run.submitButton).toBeHidden();
        await expect(getButton(page, 'Bonus details: Ana Jović')).toHaveCount(expectedCount);
        expect(await run.readState()).toHaveLength(expectedCount);
    }
});

test('a form that is edited after a lost reply is not applied a second time', async ({ startFlow }) => {
    const { page, submitForm, waitForCall, readState } = await startFlow(FLOWS.requestBonus);
    await submitForm();
    const firstRoute = await waitForCall();
    await setOffline(page, true);
    await firstRoute.abort();
    await expect(page.getByText('The server did not answer.')).toBeVisible();
    await setOffline(page, false);
    await getTextInput(page, 'Amount').fill('3000');
    await submitForm();
    const secondRoute = await waitForCall();
    // The first request was delayed in the network, and overtakes the second.
    await page.request.fetch(firstRoute.request(), { timeout: 0 });
    await secondRoute.continue();
    await expect(page.getByText('saved after all, without your later changes')).toBeVisible();
    await expect(getTextInput(page, 'Amount')).toBeHidden();
    expect(await readState()).toMatchObject(FLOWS.requestBonus.expectedState);
});

test('a draft and its request reach neither another manager nor another employee', async ({ company, startFlow }) => {
    const { local, regional } = company.managers;
    const flow = FLOWS.requestBonus;
    const { page, openForm, submitForm, expectFilled, waitForCall, readState } = await startFlow(flow);
    await submitForm();
    const route = await waitForCall();
    await revokeSession(route);
    await signIn(page, local.loginEmail);
    await expectNoUnfinishedWork(page);
    // A retry of the held request would now be sent, and applied, with the second manager's credentials.
    await page.route('**/executeCommand', (nextRoute) => nextRoute.continue());
    await route.abort();
    await openForm();
    await expect(getTextInput(page, 'Amount')).toHaveValue('');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await signOut(page);

    await db.doc(`managers/${regional.id}`).update({ unitIds: local.unitIds });
    await signIn(page, regional.loginEmail);
    await openShortcut(page, 'Team');
    await pressButton(page, /^Luka Petrović/);
    await openProfileAction(page, 'Request bonus');
    await expect(getButton(page, 'Employee: Luka Petrović')).toBeVisible();
    await expect(getTextInput(page, 'Amount')).toHaveValue('');
    await getTextInput(page, 'Amount').fill('10');
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(getTextInput(page, 'Amount')).toBeHidden();
    await restartApp(page);
    await expect(getHomeRow(page, flow, '')).toHaveCount(1);
    await openForm(getHomeRow(page, flow, 'Ana Jović.*Cannot be checked'));
    await expectFilled();
    await pressButton(page, 'Start over');
    await pressButton(page, 'Discard');
    await expect(getTextInput(page, 'Amount')).toHaveValue('');
    await expect(page.getByText(RESTORED_TEXT)).toBeHidden();
    expect(await readState()).toEqual([]);
});

test('a session that ends between the commit and the reply reports it, also for shared stock', async ({
    company,
    startFlow,
}) => {
    const item = await createItem(null, { name: 'Shared ladder' });
    const flow = {
        ...FLOWS.retireItem,
        createRecords: () => ({ item }),
        openScreen: async (page) => {
            await openShortcut(page, 'Equipment');
            await pressButton(page, new RegExp(item.serial));
        },
    };
    const { page, submitForm, waitForCall } = await startFlow(flow);
    await submitForm();
    const route = await waitForCall();
    const response = await route.fetch({ timeout: 0 });
    await revokeSession(route);
    await expect(page.getByText('Sign in to see whether it was saved.')).toBeVisible();
    await route.fulfill({ response });
    await signInAgain(page, company.managers.regional);
    await expect(getHomeRow(page, flow, 'Saved$')).toBeVisible();
    await pressButton(page, `Remove from this list: ${flow.title}`);
    await expectNoUnfinishedWork(page);
    await db.doc(`equipmentItems/${item.id}`).delete();
});

test('on a tablet, a comment survives a narrowed window but not a confirmed discard', async ({
    company,
    sharedPage,
    startFlow,
}) => {
    const [date] = listUpcomingDates();
    await createLeave(company.employees.luka, date, date, { status: 'pending' });
    await sharedPage.setViewportSize(VIEWPORTS.tablet);
    const { page, expectFilled } = await startFlow(FLOWS.rejectLeave);
    const commentInput = getTextInput(page, 'Comment');
    await page.setViewportSize(VIEWPORTS.phone);
    await expect(commentInput).toBeHidden();
    await page.setViewportSize(VIEWPORTS.tablet);
    await expectFilled();
    await pressButton(page, /^Luka Petrović/);
    await pressButton(page, 'Discard');
    await expect(commentInput).toHaveValue('');
    await pressButton(page, 'Back');
    await expectNoUnfinishedWork(page);
});

test('a restored document keeps each value with its field after the template has changed', async ({ startFlow }) => {
    const flow = FLOWS.generateDocument;
    const { page, records, openForm, expectFilled } = await startFlow(flow);
    await restartApp(page);
    await db.doc(`documentTemplates/${records.template.id}`).update({ fields: ['country', 'purpose', 'fullName'] });
    await openForm();
    await expect(getTextInput(page, 'Country')).toHaveValue('');
    await expectFilled();
});

test('suggestions that arrive after the session has ended change nothing', async ({ company, startFlow }) => {
    const { page, openForm, submitForm, readState } = await startFlow(FLOWS.suggestShifts);
    const heldRoute = new Promise((resolve) => page.route('**/suggestShifts', resolve, { times: 1 }));
    await submitForm();
    const route = await heldRoute;
    const response = await route.fetch({ timeout: 0 });
    await revokeSession(route);
    await signInAgain(page, company.managers.regional);
    await route.fulfill({ response });
    await openForm();
    await expect(getButton(page, /^Mon \d+, .*Unassigned/)).toBeVisible();
    expect(await readState()).toMatchObject({ version: 1, assignedCount: 0 });
});

test('a change is applied again after a lost reply and a different change', async ({ startFlow }) => {
    const { page, submitButton, waitForCall, readState } = await startFlow(FLOWS.changeDocumentStatus);
    const chooseStatus = async (name) => {
        await submitButton.click();
        await page.getByRole('radio', { name, exact: true }).click();
        return waitForCall();
    };
    const getRequestId = (route) => route.request().postDataJSON().data.requestId;
    const firstRoute = await chooseStatus('Archived');
    await abortAttempts(firstRoute, { page, waitForCall });
    await (await chooseStatus('Signed')).continue();
    await expect.poll(readState).toMatchObject({ status: 'signed' });
    const lastRoute = await chooseStatus('Archived');
    // Had the first request been applied unnoticed, the server would only repeat its result for the same id.
    expect(getRequestId(lastRoute)).not.toBe(getRequestId(firstRoute));
    await lastRoute.continue();
    await expect.poll(readState).toMatchObject({ status: 'archived' });
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await expectNoUnfinishedWork(page);
});

test('a request that arrives after a refused edit and a discard turns from not saved to saved', async ({
    startFlow,
}) => {
    const flow = FLOWS.requestBonus;
    const run = await startFlow(flow);
    const { page } = run;
    await run.submitForm();
    const firstRoute = await run.waitForCall();
    await abortAttempts(firstRoute, run);
    await getTextInput(page, 'Amount').fill('3000');
    await run.submitForm();
    const secondRoute = await run.waitForCall();
    const employee = db.doc(`employees/${run.records.employees.ana.id}`);
    const snapshot = await employee.get();
    await employee.delete();
    const response = await secondRoute.fetch({ timeout: 0 });
    expect(await response.json()).toHaveProperty('error');
    await employee.set(snapshot.data());
    await secondRoute.fulfill({ response });
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(run.submitButton).toBeHidden();
    await pressButton(page, 'Back');
    await expect(getHomeRow(page, flow, 'Not saved')).toBeVisible();
    await page.request.fetch(firstRoute.request(), { timeout: 0 });
    await expect(getHomeRow(page, flow, 'Saved$')).toBeVisible();
    await run.openForm();
    await run.fillForm();
    await run.submitForm();
    await pressButton(page, 'Keep one');
    await (await run.waitForCall()).continue();
    await expect(run.submitButton).toBeHidden();
    expect(await run.readState()).toMatchObject(flow.expectedState);
});

test('a full device warns once per form, and still sends a decision', async ({ startFlow }) => {
    const { page, submitForm, waitForCall, readState } = await startFlow(FLOWS.approveLeave);
    const warning = page.getByText('Free up some space');
    const restoreWrites = await failOutboxWrites(page);
    await getTextInput(page, 'Comment').fill('Enjoy');
    await expect(warning).toBeVisible();
    await expect(warning).toBeHidden();
    await getTextInput(page, 'Comment').pressSequentially(' it');
    await submitForm();
    const route = await waitForCall();
    expect(await warning.count()).toBe(0);
    await route.continue();
    await expect.poll(readState).toMatchObject({ status: 'approved', decisionComment: 'Enjoy it' });
    await restoreWrites();
});

test('a row on Home opens its own draft, also with malformed values or a deleted record', async ({
    company,
    startFlow,
}) => {
    const { page } = await startFlow({ command: 'createBonus', openScreen: () => {} });
    const employeeId = company.employees.ana.id;
    const createBonusDraft = (amount) => ({
        command: 'createBonus',
        values: { employeeId, amount, reason: 'Night shift' },
    });
    await writeStoredDrafts(page, company.managers.regional, [
        createBonusDraft('100'),
        createBonusDraft(200),
        {
            command: 'createTimesheetEntry',
            params: { employeeId },
            values: { date: 'Monday', clockIn: 6, reason: 'Forgot phone' },
        },
        {
            command: 'createLeaveRequest',
            values: { employeeId, start: '2027-13-40', end: null, comment: 'Moving house' },
        },
        { command: 'decideLeaveRequest', params: { employeeId, leaveRequestId: 'deleted' }, values: { comment: 'No' } },
    ]);
    await restartApp(page);
    await getHomeRow(page, FLOWS.requestBonus, 'Not sent').first().click();
    await expect(getTextInput(page, 'Amount')).toHaveValue('100');
    await pressButton(page, 'Start over');
    await pressButton(page, 'Discard');
    await expect(getTextInput(page, 'Reason')).toHaveValue('');
    await pressButton(page, 'Back');
    for (const [flow, label, expectedText] of [
        [FLOWS.requestBonus, 'Reason', 'Night shift'],
        [FLOWS.addTimesheetEntry, 'Reason', 'Forgot phone'],
        [FLOWS.requestLeave, 'Comment', 'Moving house'],
    ]) {
        await getHomeRow(page, flow, 'Not sent').click();
        await expect(getTextInput(page, label)).toHaveValue(expectedText);
        await pressButton(page, 'Back');
        await pressButton(page, 'Discard');
    }
    await getHomeRow(page, FLOWS.rejectLeave, 'Not sent').click();
    await expect(page.getByText('No longer available')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, `Remove from this list: ${FLOWS.rejectLeave.title}`);
    await pressButton(page, 'Discard');
    await expectNoUnfinishedWork(page);
});

test('a file that is still being stored undoes neither typing nor a discard', async ({ startFlow }) => {
    const { command, openScreen, draftRowName } = FLOWS.returnItem;
    const { page } = await startFlow({ command, openScreen });
    const chooseHeldFile = async () => {
        const completeWrite = await holdFileWrite(page);
        await chooseFiles(page, { 'photo.jpg': drawPhoto('Printer') });
        return completeWrite;
    };
    const completeFirstWrite = await chooseHeldFile();
    await getTextInput(page, 'Condition').fill('Cracked lid');
    await completeFirstWrite();
    await expectImageCount(page, /^Photo \d/, 1);
    await restartApp(page);
    await pressButton(page, draftRowName);
    await expect(getTextInput(page, 'Condition')).toHaveValue('Cracked lid');

    const completeSecondWrite = await chooseHeldFile();
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Discard');
    await expectNoUnfinishedWork(page);
    await completeSecondWrite();
    await expect.poll(() => readDevicePhotos(page)).toEqual({});
    await expectNoUnfinishedWork(page);
});
