// Every case is generated from the command registry, so a new command is tested as soon as it is registered.
import { randomUUID } from 'node:crypto';
import { partition } from 'es-toolkit/array';
import { get, set } from 'es-toolkit/compat';
import { cloneDeep } from 'es-toolkit/object';
import fc from 'fast-check';
import { z } from 'zod';
import { COMMANDS } from '../../functions/commands/registry.js';
import { MAX_OPERATION_COUNT, MAX_SESSION_SECONDS } from '../../functions/domain/limits.js';
import { idSchema } from '../../functions/domain/schemas.js';
import { buildCommandExamples } from '../support/commandExamples.js';
import { listChanges, openIsolatedProject } from '../support/isolatedProject.js';

const COMMAND_NAMES = Object.keys(COMMANDS);
const REFERENCE_FIELD_PATTERN = /(Id|Ids\.\d+|^serial|^qrCode|^url|^urls\.\d+)$/;
const INPUT_REFUSALS = ['invalid_input', 'limit_exceeded', 'unknown_document'];

/** The fields for which another company's value gives an outcome other than `out_of_scope`. */
const FOREIGN_VALUE_OUTCOMES = {
    'attachHandoverPhoto photoId': 'invalid_input',
    'attachHandoverPhoto url': 'invalid_input',
    'attachSignedOriginal urls.0': 'invalid_input',
    'checkSchedule employeeIds.0': 'accepted',
    'coverShift holderId': 'shift_changed',
    'findHandover photoIds.0': 'accepted',
    'matchDocument qrCode': 'unknown_document',
    'saveSchedule operations.1.shiftId': 'not_found',
    'saveSchedule operations.2.shiftId': 'not_found',
};
/** These name a new record, or one that every manager shares. */
const UNSCOPED_FIELDS = [
    'createEquipmentItem serial',
    'generateDocument templateId',
    'issueEquipment photoIds.0',
    'returnEquipment photoIds.0',
];

const [company, otherCompany] = [buildCommandExamples(), buildCommandExamples()];
const manager = company.managers.regional;
const nowSeconds = Math.floor(Date.now() / 1000);
const INVALID_SESSIONS = {
    missing: undefined,
    expired: { ...manager, authTime: nowSeconds - MAX_SESSION_SECONDS },
    deleted: { ...manager, id: 'deleted' },
    deactivated: { ...manager, id: 'deactivated' },
    revoked: { ...manager, id: 'revoked', authTime: nowSeconds - 1 },
    reassigned: { ...manager, id: company.managers.local.id },
};

let project;
beforeAll(async () => {
    project = openIsolatedProject();
    await project.writeRecords({
        ...company.recordsByPath,
        ...otherCompany.recordsByPath,
        'managers/deactivated': { unitIds: manager.unitIds, active: false },
        'managers/revoked': { unitIds: manager.unitIds, sessionsRevokedAt: new Date() },
    });
});
afterAll(() => project.close());

const listFieldPaths = (value, prefix = '') =>
    Object.entries(value).flatMap(([key, child]) => [
        `${prefix}${key}`,
        ...(typeof child === 'object' && child ? listFieldPaths(child, `${prefix}${key}.`) : []),
    ]);

const replaceField = (payload, fieldPath, value) => set(cloneDeep(payload), fieldPath, value);

const getOutcome = (call) =>
    call.then(
        () => 'accepted',
        ({ reason, code }) => reason ?? code,
    );

/** The names of the properties that take an id, at any depth of a JSON schema. */
const listIdProperties = (jsonSchema) =>
    listFieldPaths(jsonSchema)
        .filter((fieldPath) => get(jsonSchema, fieldPath) === z.toJSONSchema(idSchema).pattern)
        .map((fieldPath) => [...fieldPath.matchAll(/properties\.(\w+)/g)].at(-1)[1]);

test.each(COMMAND_NAMES)('%s has an example with each id field of its schema', (name) => {
    expect(company.payloadsByCommand).toHaveProperty(name);
    const idProperties = ['input', 'output'].flatMap((io) =>
        listIdProperties(z.toJSONSchema(COMMANDS[name].schema, { io, unrepresentable: 'any' })),
    );
    const exampleProperties = listFieldPaths(company.payloadsByCommand[name]).map((path) => path.split('.').at(-1));
    expect(exampleProperties).toEqual(expect.arrayContaining(idProperties));
});

describe('a refused call changes nothing', () => {
    let initialRecords;
    beforeAll(async () => (initialRecords = await project.readDatabase()));
    afterAll(async () => expect(listChanges(initialRecords, await project.readDatabase())).toEqual([]));

    test.each(Object.entries(INVALID_SESSIONS))('every call refuses a session that is %s', async (_kind, session) => {
        const calls = [
            ...['suggestShifts', 'uploadMedia', 'downloadMedia'].map((name) => [
                name,
                project.callFunction(name, {}, session),
            ]),
            ...COMMAND_NAMES.map((name) => [
                name,
                project.runCommand(session, name, company.payloadsByCommand[name]?.[0]),
            ]),
            ['a malformed command', project.runCommand(session, COMMAND_NAMES[0], null)],
        ];
        const outcomes = await Promise.all(calls.map(async ([name, call]) => [name, await getOutcome(call)]));
        expect(outcomes).toEqual(calls.map(([name]) => [name, 'session_expired']));
    });

    test.each(COMMAND_NAMES)("%s refuses or ignores another company's record in each field", async (name) => {
        for (const [exampleIndex, payload] of company.payloadsByCommand[name].entries()) {
            const fieldPaths = listFieldPaths(payload).filter(
                (fieldPath) =>
                    REFERENCE_FIELD_PATTERN.test(fieldPath) && !UNSCOPED_FIELDS.includes(`${name} ${fieldPath}`),
            );
            for (const fieldPath of fieldPaths) {
                const foreignValue = get(otherCompany.payloadsByCommand[name][exampleIndex], fieldPath);
                const call = project.runCommand(manager, name, replaceField(payload, fieldPath, foreignValue));
                expect([fieldPath, await getOutcome(call)]).toEqual([
                    fieldPath,
                    FOREIGN_VALUE_OUTCOMES[`${name} ${fieldPath}`] ?? 'out_of_scope',
                ]);
                expect(JSON.stringify(await call.catch(() => ({})))).not.toContain(otherCompany.createId(''));
            }
        }
    });

    test.each(COMMAND_NAMES)('%s refuses a malformed or oversized value in each field', async (name) => {
        const listInvalidValues = (validValue) => [
            ['wrong type', [[{ nested: true }]]],
            ['long text', 'я'.repeat(600_000)],
            ...(typeof validValue === 'string' ? [['long number', '1'.repeat(1_200_000)]] : []),
            ...(Array.isArray(validValue) ? [['long list', Array(MAX_OPERATION_COUNT + 1).fill(validValue[0])]] : []),
        ];
        const cases = company.payloadsByCommand[name].flatMap((payload) =>
            listFieldPaths(payload).flatMap((fieldPath) =>
                listInvalidValues(get(payload, fieldPath)).map(([kind, value]) => [
                    `${fieldPath}: ${kind}`,
                    replaceField(payload, fieldPath, value),
                ]),
            ),
        );
        const failures = [];
        for (const [description, payload] of [...cases, ...[null, 'text', 1, []].map((value) => ['payload', value])]) {
            const outcome = await getOutcome(project.runCommand(manager, name, payload));
            failures.push(...(INPUT_REFUSALS.includes(outcome) ? [] : [`${description}: ${outcome}`]));
        }
        expect(failures).toEqual([]);
    });
});

describe('generated values', () => {
    const EDGE_VALUES = [
        ...[undefined, null, [], {}, -1, 0.1, 1e308],
        ...['\ud800', '😀'.repeat(128), '\u0000', '', 'a/b', '__proto__', '2199-12-31', '1970-01-01T00:00:00Z'],
    ];
    const VALUE_ARBITRARY = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.string({ unit: 'binary' }));

    /** The schema sees every value here. Only a few of each verdict are sent, since an accepted one costs a transaction. */
    const selectPayloads = (name, payloads, acceptedCount) => {
        const [accepted, refused] = partition(payloads, (payload) => COMMANDS[name].schema.safeParse(payload).success);
        return [...accepted.slice(0, acceptedCount), ...refused.slice(0, 1)];
    };

    test.each(COMMAND_NAMES)('%s accepts each or names a reason', async (name) => {
        const payloads = otherCompany.payloadsByCommand[name].flatMap((example) =>
            listFieldPaths(example).flatMap((fieldPath, seed) => {
                const buildPayloads = (values) => values.map((value) => replaceField(example, fieldPath, value));
                return [
                    ...selectPayloads(name, buildPayloads(EDGE_VALUES), 4),
                    ...selectPayloads(name, buildPayloads(fc.sample(VALUE_ARBITRARY, { seed, numRuns: 20 })), 1),
                ];
            }),
        );
        for (const payload of payloads) {
            const outcome = await getOutcome(project.runCommand(otherCompany.managers.regional, name, payload));
            expect([payload, outcome]).toEqual([payload, expect.not.stringMatching(/^(internal|unreachable)$/)]);
        }
    });
});

test('every example is accepted, and its repeat returns the same result and changes nothing', async () => {
    const calls = Object.entries(company.payloadsByCommand).flatMap(([name, payloads]) =>
        payloads.map((payload) => ({ name, payload, requestId: randomUUID() })),
    );
    const [unrecordedCalls, recordedCalls] = partition(calls, ({ name }) => COMMANDS[name].isRecorded === false);
    const runCalls = async (requests) => {
        const results = [];
        for (const request of requests) {
            results.push(await project.callFunction('executeCommand', request, manager));
        }
        return results;
    };
    await runCalls(unrecordedCalls);
    const results = await runCalls(recordedCalls);
    const records = await project.readDatabase();
    expect(await runCalls(recordedCalls)).toEqual(results);
    expect(listChanges(records, await project.readDatabase())).toEqual([]);
});
