// The emulator runs any query without an index, so the queries are collected here and checked against
// firestore.indexes.json.
import { readFileSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { query } from 'firebase/firestore';
import { MAX_MANAGER_UNIT_COUNT } from '../../functions/domain/limits.js';
import { listQueryTerms } from '../../functions/domain/documents/searchTerms.js';
import { getLocalDate, getWeekStart, HOUR_MS } from '../../functions/domain/time.js';
import { buildScheduleRecords } from '../../dev/seed/schedules.js';
import { openListener } from '../../src/services/listener.service.js';
import { getSubscription, readLiveData } from '../../src/services/subscription.service.js';
import { useSessionStore } from '../../src/stores/session.store.js';
import { buildShiftAt } from '../support/attendance.js';
import { buildCommandExamples } from '../support/commandExamples.js';
import { TIME_ZONE } from '../support/company.js';
import { COMPOSITE_INDEX_NAMES, isWithinQueryLimits, listRequiredIndexes } from '../support/firestoreIndexes.js';
import { issueIdToken, NONCE } from '../support/idTokens.js';
import { openIsolatedProject } from '../support/isolatedProject.js';
import { buildLargeSave } from '../support/largeSave.js';
import { findSourceLines, listSourceFiles } from '../support/sourceLines.js';

jest.mock('firebase/firestore', () => ({
    collection: (_db, path) => path,
    where: (...filter) => ({ where: [filter] }),
    orderBy: (...order) => ({ orderBy: [order] }),
    limit: () => ({}),
    query: jest.fn(),
    doc: () => ({}),
    onSnapshot: () => {},
    getDocsFromServer: async () => [],
    writeBatch: () => ({ commit: async () => {} }),
}));
jest.mock('../../src/context/appServices', () => ({ getServices: () => ({ firebase: {} }) }));
jest.mock('../../src/services/cache.service', () => ({}));
jest.mock('../../src/services/command.service', () => ({}));
jest.mock('../../src/services/storage.service', () => ({}));
jest.mock('../../src/services/subscription.service', () => ({ readLiveData: jest.fn(), getSubscription: jest.fn() }));

const SERVER_QUERY_PATTERN = /\.(collection|collectionGroup|where|orderBy|list|listWhereIn|count)\(/;
const APP_QUERY_PATTERN = /\b(where|orderBy|isScoped)[:,](?!.* from ')/;

const DEFAULT_PARAMETER_LISTS = [['dorcol_2027-01-04', '2027-01-01']];
/** For the builders that take other parameters, or whose filters depend on them. */
const PARAMETER_LISTS = {
    markTargetNotificationsRead: [['manager', range(100)]],
    getDocumentsQuery: [[null], ['signed']],
    getDocumentSearchQuery: [['signed', listQueryTerms(range(20).join(' '))]],
};

/** The exports of a service that name a collection, directly or through its other declarations. */
const listQueryExports = (file) => {
    const declarations = readFileSync(file, 'utf8')
        .split(/^(?=export |const )/m)
        .map((text) => ({ text, name: /(?:const|function) (\w+)/.exec(text)?.[1] }));
    const names = new Set(['collection']);
    for (const name of names) {
        declarations
            .filter(({ text }) => new RegExp(`\\b${name}\\b`).test(text))
            .forEach((declaration) => names.add(declaration.name));
    }
    return declarations
        .filter(({ text, name }) => text.startsWith('export') && names.has(name))
        .map(({ name }) => name);
};

const collectAppQueries = async () => {
    useSessionStore.setState({ session: { unitIds: range(MAX_MANAGER_UNIT_COUNT) } });
    getSubscription.mockImplementation((spec) => {
        openListener(spec);
        return { getState: () => ({}), subscribe: () => {} };
    });
    readLiveData.mockImplementation(async (spec) => {
        openListener(spec);
        return [];
    });
    for (const file of listSourceFiles('src/services').filter(
        (name) => !/(listener|subscription)\.service/.test(name),
    )) {
        for (const name of listQueryExports(file)) {
            const value = require(`../../${file}`)[name];
            for (const parameters of PARAMETER_LISTS[name] ?? DEFAULT_PARAMETER_LISTS) {
                const result = typeof value === 'function' ? await value(...parameters) : value;
                [result, ...Object.values(result ?? {})]
                    .filter((spec) => spec?.collection)
                    .forEach((spec) => openListener(spec));
            }
        }
    }
    return query.mock.calls.map(([collection, ...constraints]) => ({
        collection,
        where: constraints.flatMap((constraint) => constraint.where ?? []),
        orderBy: constraints.flatMap((constraint) => constraint.orderBy ?? []),
    }));
};

/** Each holder has an open entry from long before their running shift, for which attendance runs every query it has. */
const buildAttendanceRecords = (locationId, employeeIds) => {
    const start = Date.now() - HOUR_MS;
    const shifts = employeeIds.map((id) => buildShiftAt(start, { id }));
    return {
        ...buildScheduleRecords({
            locationId,
            weekStart: getWeekStart(getLocalDate(start, TIME_ZONE)),
            isPublished: true,
            shifts,
        }),
        ...Object.fromEntries(
            employeeIds.map((employeeId) => [
                `timesheetEntries/${employeeId}`,
                { employeeId, locationId, source: 'device', clockIn: new Date(start - 12 * HOUR_MS) },
            ]),
        ),
    };
};

const collectServerQueries = async (project) => {
    const { recordsByPath, payloadsByCommand, managers, orgUnits } = buildCommandExamples();
    const { scheduleKey, operations, manager, ...largeCompany } = buildLargeSave(60, 1);
    const employeeIds = operations.map(({ shift }) => shift.employeeId);
    await project.writeRecords({
        ...recordsByPath,
        ...largeCompany.recordsByPath,
        ...buildAttendanceRecords(scheduleKey.locationId, employeeIds),
    });
    await project.recordQueries();

    for (const [name, payloads] of Object.entries(payloadsByCommand)) {
        for (const payload of payloads) {
            await project.runCommand(managers.regional, name, payload);
        }
    }
    await project.runCommand(manager, 'saveSchedule', { ...scheduleKey, version: 0, operations });
    await project.runCommand(manager, 'publishSchedule', { ...scheduleKey, version: 1 });
    await project.callFunction('suggestShifts', scheduleKey, manager);
    await project.callFunction('exchangeIdToken', {
        provider: 'google',
        idToken: await issueIdToken('google', manager.loginEmail),
        nonce: NONCE,
    });
    await project.runBackgroundFunction(
        'onTimesheetEntryWritten',
        null,
        await project.readRecord(`timesheetEntries/${employeeIds[0]}`),
    );
    await project.runBackgroundFunction('onOrgUnitWritten', null, orgUnits.region);
    await project.db.recursiveDelete(project.db.collection('employeePushes'));
    await project.runBackgroundFunction('runMinuteJob');
    return project.listQueries();
};

let project;
let serverQueries;
let allQueries;
beforeAll(async () => {
    project = openIsolatedProject();
    serverQueries = await collectServerQueries(project);
    allQueries = [...serverQueries, ...(await collectAppQueries())];
});
afterAll(() => project.close());

test('collectServerQueries reaches every query in functions/', () => {
    const reachedLines = serverQueries.flatMap(({ callSites }) => callSites);
    expect(difference(findSourceLines('functions', SERVER_QUERY_PATTERN), reachedLines)).toEqual([]);
});

test('the app declares queries only in src/services/', () => {
    expect(
        difference(findSourceLines('src', APP_QUERY_PATTERN), findSourceLines('src/services', APP_QUERY_PATTERN)),
    ).toEqual([]);
});

test('every query has its indexes', () => {
    const missingIndexes = allQueries.flatMap(listRequiredIndexes).filter(({ isDeclared }) => !isDeclared);
    expect(uniq(missingIndexes.map(({ name }) => name))).toEqual([]);
});

test('every composite index serves a query', () => {
    expect(
        difference(
            COMPOSITE_INDEX_NAMES,
            allQueries.flatMap(listRequiredIndexes).map(({ name }) => name),
        ),
    ).toEqual([]);
});

test('every query has at most 30 disjunctions, and 100 filters and sort orders', () => {
    const oversizedQueries = allQueries.filter((shape) => !isWithinQueryLimits(shape));
    expect(
        uniq(oversizedQueries.map(({ collection, where }) => `${collection}: ${where.map((filter) => filter[0])}`)),
    ).toEqual([]);
});
