import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { range } from 'es-toolkit/math';
import { decodeJwt } from 'jose';
import { TEMPLATES } from '../../dev/seed/templates.js';
import { importPolicy } from '../../operator/importPolicy.js';
import { importTemplates } from '../../operator/importTemplates.js';
import { linkManager, revokeManager } from '../../operator/managers.js';
import { buildCommandExamples } from '../support/commandExamples.js';
import { issueIdToken, NONCE } from '../support/idTokens.js';
import { listChanges, openIsolatedProject } from '../support/isolatedProject.js';

const { recordsByPath, orgUnits, employees, managers, createId } = buildCommandExamples();
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'smena-'));

let project;
beforeAll(async () => {
    project = openIsolatedProject();
    await project.writeRawRecords(recordsByPath);
});
afterAll(async () => {
    rmSync(temporaryDirectory, { recursive: true });
    await project.close();
});

const runOperator = async (name, options = {}) => {
    const flags = Object.entries({ project: project.projectId, ...options }).map(([key, value]) => `--${key}=${value}`);
    return (await promisify(execFile)(process.execPath, ['operator/index.js', name, ...flags], { env: process.env }))
        .stdout;
};

const executeCommand = async ({ schema, execute }, options) => execute(project.db, schema.parse(options));

const expectNoChange = async (work) => {
    const records = await project.readDatabase();
    await work();
    expect(listChanges(records, await project.readDatabase())).toEqual([]);
};

const writeFile = (content) => {
    const filePath = path.join(temporaryDirectory, 'import.json');
    writeFileSync(filePath, content);
    return filePath;
};

test('backfill makes existing records visible, ordered and searchable, and names the hidden ones', async () => {
    const buildEmployee = (id, homeUnitId) => [`employees/${id}`, { firstName: 'Worker', homeUnitId }];
    await project.writeRawRecords({
        ...Object.fromEntries([
            buildEmployee('orphan', 'missing'),
            ...range(301).map((index) => buildEmployee(`worker${index}`, orgUnits.north.id)),
        ]),
        'bonuses/paid': { employeeId: employees.ana.id, amount: 50, currency: 'EUR', status: 'approved' },
    });
    expect(await runOperator('backfill')).toMatch(
        /employees: 3\d\d checked, 1 hidden by an unresolved reference \(orphan\)/,
    );
    const records = await project.readDatabase();
    const unitPath = [orgUnits.north.id, orgUnits.region.id];
    expect(records['employees/worker99']).toMatchObject({ unitPath });
    expect(records[`swapRequests/${createId('swap')}`]).toMatchObject({ unitPath, fromEmployeeName: 'Ana Jović' });
    expect(records['bonuses/paid']).toMatchObject({ unitPath, recordedAt: expect.any(Number) });
    expect(records[`documents/${createId('document')}`]).toMatchObject({
        unitPath,
        createdAt: expect.any(Number),
        searchTerms: { ana: true },
    });
    await expectNoChange(() => runOperator('backfill'));
});

describe('managers', () => {
    const link = {
        manager: 'ana',
        employee: employees.ana.id,
        login: ' Ana@Zrno.example',
        units: `${orgUnits.north.id}, ${orgUnits.south.id}`,
    };
    const signIn = async (sub) => {
        const idToken = await issueIdToken('google', 'ana@zrno.example', { sub });
        const { customToken } = await project.callFunction('exchangeIdToken', {
            provider: 'google',
            idToken,
            nonce: NONCE,
        });
        const { uid, claims, iat } = decodeJwt(customToken);
        return { id: uid, unitIds: claims.unitIds, authTime: iat };
    };
    const listEvents = (session) => project.runCommand(session, 'listAuditEvents', { employeeId: employees.georgi.id });

    test('linking again admits a new account and ends the old sessions, and so does revoking', async () => {
        await runOperator('link-manager', link);
        await expectNoChange(() => executeCommand(linkManager, link));
        const firstSession = await signIn('first');
        await expect(listEvents(firstSession)).resolves.toHaveProperty('events');
        await expect(signIn('second')).rejects.toMatchObject({ reason: 'no_manager_account' });

        await executeCommand(linkManager, link);
        await expectNoChange(() => executeCommand(linkManager, link));
        await expect(listEvents(firstSession)).rejects.toMatchObject({ reason: 'session_expired' });
        const secondSession = { ...(await signIn('second')), authTime: Date.now() / 1000 };
        await expect(listEvents(secondSession)).resolves.toHaveProperty('events');

        await runOperator('revoke-manager', { manager: 'ana' });
        await expectNoChange(() => executeCommand(revokeManager, { manager: 'ana' }));
        await expect(signIn('second')).rejects.toMatchObject({ reason: 'no_manager_account' });
        await project.db.doc('managers/ana').update({ active: true });
        await expect(listEvents(secondSession)).rejects.toMatchObject({ reason: 'session_expired' });
    });

    test('a link that could not work is refused', () =>
        expectNoChange(async () => {
            for (const [options, message] of [
                [{ units: 'missing' }, 'orgUnits/missing does not exist'],
                [{ units: range(11).join() }, '<=10'],
                [
                    {
                        units: range(5)
                            .map((index) => String(index).repeat(200))
                            .join(),
                    },
                    '1000 bytes',
                ],
                [{ employee: 'missing' }, 'employees/missing does not exist'],
                [{ login: managers.local.loginEmail }, `linked to active manager ${managers.local.id}`],
            ]) {
                await expect(executeCommand(linkManager, { ...link, ...options })).rejects.toThrow(message);
            }
            await expect(runOperator('link-manager', { manager: 'ana' })).rejects.toMatchObject({
                code: 1,
                stderr: expect.stringContaining('link-manager requires --employee, --login, --units'),
            });
        }));
});

describe('policies', () => {
    const LEAVE_DAYS_BY_FILE = { 'bulgaria.json': 42, 'montenegro.json': 43, 'russia.json': 37, 'serbia.json': 40 };
    const unit = orgUnits.region.id;

    test.each(readdirSync('operator/policies'))(
        '%s keeps holidays out of the 44 weekdays of a leave request',
        async (name) => {
            await executeCommand(importPolicy, { unit, file: `operator/policies/${name}` });
            const leave = { employeeId: employees.luka.id, type: 'annual', start: '2027-01-01', end: '2027-03-03' };
            const { leaveRequestId } = await project.runCommand(managers.regional, 'createLeaveRequest', leave);
            expect((await project.readRecord(`leaveRequests/${leaveRequestId}`)).days).toBe(LEAVE_DAYS_BY_FILE[name]);
        },
    );

    test('an import names the units that have no holidays this year', async () => {
        await executeCommand(importPolicy, { unit, file: writeFile('{}') });
        const options = {
            unit: orgUnits.north.id,
            file: writeFile(`\ufeff{"holidayDates":\r\n["${new Date().getFullYear()}-01-01"]}`),
        };
        expect(await runOperator('import-policy', options)).toContain(
            `counts as leave: ${unit}, ${orgUnits.south.id}.`,
        );
        await expectNoChange(() => executeCommand(importPolicy, options));
    });

    test('an invalid file is refused with its cause', () =>
        expectNoChange(async () => {
            for (const [content, message] of [
                ['{"holidayDates": ["07.01.2027"]}', 'holidayDates[0]'],
                ['{"holidays": []}', 'Unrecognized key: "holidays"'],
                ['{"currency": "DIN"}', 'currency'],
                ['{"workingWeekendDates": ["2027-02-19"]}', 'Saturday'],
                ['{"currency": "RSD",}', 'JSON'],
                [Buffer.from([0xc7, 0xe0]), 'utf-8'],
            ]) {
                await expect(executeCommand(importPolicy, { unit, file: writeFile(content) })).rejects.toThrow(message);
            }
        }));
});

test('templates are imported together or not at all', async () => {
    const invalidFile = writeFile(
        JSON.stringify({ ...TEMPLATES, broken: { name: 'Letter', body: 'Dear {{fullName}' } }),
    );
    await expectNoChange(() =>
        expect(executeCommand(importTemplates, { file: invalidFile })).rejects.toThrow('broken.body'),
    );
    const file = writeFile(JSON.stringify(TEMPLATES));
    await runOperator('import-templates', { file });
    await expectNoChange(() => executeCommand(importTemplates, { file }));
    expect(await project.readRecord('documentTemplates/safety-briefing')).toMatchObject(TEMPLATES['safety-briefing']);
});

test('a template name and locale that were pasted or typed in another case equal the clean ones', async () => {
    const template = { name: ' Potvrda\u00a0o\r\nzaposlenju\0', locale: ' SR-me ', body: '{{fullName}}' };
    await executeCommand(importTemplates, { file: writeFile(JSON.stringify({ pasted: template })) });
    expect(await project.readRecord('documentTemplates/pasted')).toMatchObject({
        name: 'Potvrda o zaposlenju',
        locale: 'sr-ME',
    });
});
