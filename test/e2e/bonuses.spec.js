import { listRecords, runCommand } from '../support/backend.js';
import { getButton, openShortcut, pressButton } from '../support/browser.js';
import { writeRecords } from '../support/company.js';
import { createBonus } from '../support/requests.js';
import { interceptCommand } from '../support/schedulePage.js';
import { expect, test } from './fixtures.js';

test('three selected bonuses total 175 EUR, are approved together and appear in Activity', async ({
    company,
    openApp,
}) => {
    const { ana, luka, djordje } = company.employees;
    await Promise.all([createBonus(ana, '100'), createBonus(luka, 50), createBonus(djordje, '25.00')]);
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Bonuses: 3');
    for (const { firstName } of [ana, luka, djordje]) {
        await page.getByRole('checkbox', { name: firstName }).click();
    }
    await expect(page.getByText('175 EUR')).toBeVisible();
    await pressButton(page, 'Approve 3');
    await expect(getButton(page, /Stocktake Approved/)).toHaveCount(3);
    await page.getByRole('tab', { name: 'Approved' }).click();
    await expect(getButton(page, /Stocktake Approved/)).toHaveCount(3);
    await pressButton(page, 'Back');
    await openShortcut(page, 'Activity');
    await expect(getButton(page, /^A bonus was approved for Luka Petrović 50\sEUR Marko Ilić/)).toBeVisible();
});

test('a bonus that another manager decided first stops the selection, and is named', async ({ company, openApp }) => {
    const { ana, luka, djordje, marko } = company.employees;
    const [bonusId] = await Promise.all([
        createBonus(djordje, '100', 'RSD'),
        createBonus(ana, 0.1),
        createBonus(luka, 0.2),
        createBonus(marko, '9'),
    ]);
    const page = await openApp(company.managers.local);
    await pressButton(page, 'Bonuses: 3');
    await pressButton(page, 'Select all');
    await expect(page.getByText('0.30 EUR + 100 RSD')).toBeVisible();
    await interceptCommand(page, 'decideBonuses', async (route) => {
        await runCommand(company.managers.regional, 'decideBonuses', { bonusIds: [bonusId], decision: 'rejected' });
        await route.continue();
    });
    await pressButton(page, 'Approve 3');
    await expect(page.getByText('Nothing was decided')).toContainText(
        'Đorđe Marković, 100 RSD: Rejected by Jelena Nikolić',
    );
    await expect(getButton(page, 'Approve 2')).toBeEnabled();
});

test('a typed amount is parsed or refused as ambiguous, and one bonus is decided alone', async ({
    company,
    openApp,
}) => {
    await writeRecords({ [`policies/${company.orgUnits.region.id}`]: { currency: 'RSD' } });
    const page = await openApp(company.managers.local);
    await openShortcut(page, 'Bonuses');
    await pressButton(page, 'Request bonus');
    await pressButton(page, /^Employee:/);
    await page.getByRole('radio', { name: 'Ana Jović' }).click();
    await page.getByLabel('Reason').fill('Night shift');
    await page.getByLabel('Amount').fill('1.250');
    await pressButton(page, 'Submit request');
    await expect(page.getByText('This can be read two ways.')).toBeVisible();
    await page.getByLabel('Amount').fill('1.250,50');
    await pressButton(page, 'Submit request');
    await pressButton(page, 'Bonus details: Ana Jović');
    await pressButton(page.getByRole('dialog'), 'Reject');
    await expect(page.getByText('Rejected by Marko Ilić')).toBeVisible();
    expect(await listRecords('bonuses', { employeeId: company.employees.ana.id })).toMatchObject([
        { amount: '1250.50', currency: 'RSD', status: 'rejected' },
    ]);
});
