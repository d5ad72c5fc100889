// Runs every suite against a stack of its own, beside any `npm run dev`.
import './support/useTestPorts.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { runScript, startStack } from '../dev/stack/index.js';
import { getChromiumPath } from '../dev/stack/prerequisites.js';

const REPORT_PATH = 'build/test-report.json';

const runSuite = async (command, parameters) => {
    rmSync(REPORT_PATH, { force: true });
    const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH };
    const [exitCode] = await once(spawn(`node_modules/.bin/${command}`, parameters, { env, stdio: 'inherit' }), 'exit');
    return { exitCode, report: JSON.parse(readFileSync(REPORT_PATH, 'utf8')) };
};

runScript(async () => {
    getChromiumPath();
    await startStack({ bundleMode: 'production' });
    const jestRun = await runSuite('jest', ['--maxWorkers=2', '--json', `--outputFile=${REPORT_PATH}`]);
    const browserRun = await runSuite('playwright', ['test', '--reporter=list,json']);
    const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = jestRun.report;
    const { stats, errors } = browserRun.report;
    const failedCount = numFailedTests + numRuntimeErrorTestSuites + stats.unexpected + errors.length;
    console.log(`\n${numPassedTests + stats.expected} passed, ${failedCount} failed`);
    return jestRun.exitCode === 0 && browserRun.exitCode === 0 ? 0 : 1;
});
