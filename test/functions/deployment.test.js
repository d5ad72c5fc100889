// Cloud Build installs functions/ alone, from its own lock file. This does the same outside the workspace.
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { difference } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { FUNCTIONS_REGION } from '../../functions/domain/region.js';
import { listSourceFiles } from '../support/sourceLines.js';

const MAX_EVENT_TIMEOUT_SECONDS = 540;

const buildDirectory = mkdtempSync(path.join(tmpdir(), 'smena-'));

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const runInBuildDirectory = (command, parameters, variables) =>
    promisify(execFile)(command, parameters, {
        cwd: buildDirectory,
        env: { ...omitBy(process.env, (_, name) => name === 'npm_config_local_prefix'), ...variables },
    });

beforeAll(async () => {
    cpSync('functions', buildDirectory, { recursive: true, filter: (source) => !/node_modules|\.env/.test(source) });
    await runInBuildDirectory('npm', ['ci', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund']);
});
afterAll(() => rmSync(buildDirectory, { recursive: true }));

test('functions/package-lock.json has the tested versions (else run `npm run lock:functions`)', () => {
    const listVersions = (lockPath) =>
        Object.entries(readJson(lockPath).packages)
            .filter(([location]) => location)
            .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
    expect(difference(listVersions('functions/package-lock.json'), listVersions('package-lock.json'))).toEqual([]);
});

test('every module loads, including those behind a dynamic import', async () => {
    const imports = listSourceFiles('functions').map((file) => `import './${path.relative('functions', file)}';`);
    await expect(
        runInBuildDirectory(process.execPath, ['--input-type=module', '--eval', imports.join('')]),
    ).resolves.toBeDefined();
});

test('discovery without settings finds every function, each with its region, memory, timeout and instance limit', async () => {
    const manifestPath = path.join(buildDirectory, 'manifest.json');
    await runInBuildDirectory('node_modules/.bin/firebase-functions', [], {
        FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    });
    const { endpoints } = readJson(manifestPath);
    expect(
        Object.keys(endpoints)
            .filter((name) => endpoints[name].callableTrigger)
            .sort(),
    ).toEqual(['downloadMedia', 'exchangeIdToken', 'executeCommand', 'suggestShifts', 'uploadMedia']);
    expect(endpoints['background-runMinuteJob'].scheduleTrigger.schedule).toBe('* * * * *');
    for (const { region, availableMemoryMb, timeoutSeconds, maxInstances, eventTrigger } of Object.values(endpoints)) {
        expect(region).toEqual([FUNCTIONS_REGION]);
        expect(availableMemoryMb).toBeGreaterThanOrEqual(512);
        expect(timeoutSeconds).toBeLessThanOrEqual(MAX_EVENT_TIMEOUT_SECONDS);
        expect(maxInstances).toBeGreaterThan(0);
        expect(eventTrigger?.retry).not.toBe(false);
    }
});
