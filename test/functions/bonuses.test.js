import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import { createBonus, listPushKeys } from '../support/requests.js';

let employees, managers;
beforeEach(async () => {
    ({ employees, managers } = await createCompany());
});

const decideBonuses = (bonusIds, decision = 'approved', manager = managers.local) =>
    runCommand(manager, 'decideBonuses', { bonusIds, decision });
const requestBonus = (fields) =>
    runCommand(managers.local, 'createBonus', {
        employeeId: employees.ana.id,
        amount: '12.50',
        currency: 'EUR',
        reason: 'Stocktake',
        ...fields,
    });
const readStatus = async (bonusId) => (await readRecord(`bonuses/${bonusId}`)).status;

test('a selection is decided once per bonus, and only an approval is pushed', async () => {
    const { bonusId } = await requestBonus({ currency: ' rsd' });
    const numericId = await createBonus(employees.luka, 0.1);
    const rejectedId = await createBonus(employees.djordje, '-5');
    await decideBonuses([bonusId, numericId, bonusId]);
    await decideBonuses([rejectedId], 'rejected');
    expect(await readRecord(`bonuses/${bonusId}`)).toMatchObject({
        amount: '12.50',
        currency: 'RSD',
        status: 'approved',
        decidedBy: managers.local.id,
    });
    expect(await Promise.all([numericId, rejectedId].map(readStatus))).toEqual(['approved', 'rejected']);
    expect(await listRecords('employeePushes', { employeeId: employees.ana.id })).toMatchObject([
        { type: 'bonus', body: '12.50 RSD' },
    ]);
    expect(await listPushKeys(employees.djordje)).toEqual([]);
});

test('a bonus that cannot be decided stops the whole selection and is named', async () => {
    const validId = await createBonus(employees.ana, '10');
    const decidedId = await createBonus(employees.luka, '10');
    await decideBonuses([decidedId], 'rejected', managers.regional);
    const refusals = [
        { bonusId: decidedId, reason: 'already_decided', details: { deciderName: 'Jelena Nikolić' } },
        { bonusId: await createBonus(employees.marko, '10'), reason: 'self_approval' },
        { bonusId: await createBonus(employees.georgi, '10'), reason: 'out_of_scope' },
        { bonusId: await createBonus(employees.ana, '0.001'), reason: 'invalid_input' },
        { bonusId: 'missing', reason: 'not_found' },
    ];
    await expect(decideBonuses([validId, ...refusals.map(({ bonusId }) => bonusId)])).rejects.toMatchObject({
        reason: 'already_decided',
        bonusId: decidedId,
        refusals,
    });
    await expect(decideBonuses(Array(501).fill(validId))).rejects.toMatchObject({ reason: 'limit_exceeded' });
    expect(await readStatus(validId)).toBe('pending');
    expect(await listPushKeys(employees.ana)).toEqual([]);
});

test('simultaneous opposite decisions have one winner for the whole selection', async () => {
    const bonusIds = [await createBonus(employees.ana, '10'), await createBonus(employees.luka, '20')];
    const [approval, rejection] = await Promise.allSettled([
        decideBonuses(bonusIds),
        decideBonuses(bonusIds, 'rejected', managers.regional),
    ]);
    expect([approval, rejection].flatMap(({ reason }) => reason ?? [])).toMatchObject([{ reason: 'already_decided' }]);
    expect(await Promise.all(bonusIds.map(readStatus))).toEqual(
        Array(2).fill(approval.reason ? 'rejected' : 'approved'),
    );
});

test('createBonus names the invalid field', async () => {
    for (const fields of [
        { amount: '0' },
        { amount: '-1' },
        { amount: '1.005' },
        { amount: '1,5' },
        { amount: 5 },
        { amount: '1.5', currency: 'JPY' },
        { currency: 'EURO' },
        { reason: ' ' },
    ]) {
        await expect(requestBonus(fields)).rejects.toMatchObject({
            reason: 'invalid_input',
            field: Object.keys(fields)[0],
        });
    }
    await expect(requestBonus({ employeeId: employees.georgi.id })).rejects.toMatchObject({ reason: 'out_of_scope' });
});

test("a manager's own bonus is announced to their superior, and one decided elsewhere enters the history", async () => {
    const reference = await db.collection('bonuses').add({
        employeeId: employees.marko.id,
        amount: 40,
        currency: 'EUR',
        reason: 'Audit',
        status: 'pending',
        requestedBy: 'payroll',
    });
    await waitUntil(
        async () =>
            (await listRecords(`managers/${managers.regional.id}/notifications`, { targetId: reference.id })).length ===
            1,
    );
    expect(await listRecords(`managers/${managers.local.id}/notifications`)).toEqual([]);
    await reference.update({ status: 'approved' });
    await waitUntil(async () => (await readRecord(reference.path)).recordedAt);
});
