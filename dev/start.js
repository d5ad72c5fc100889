import { seedCompany } from './seed/index.js';
import { TEST_LOGINS } from './logins.js';
import { getOrigin } from './settings.js';
import { runWithoutTriggers } from './stack/emulators.js';
import { ports } from './stack/environment.js';
import { runScript, startStack } from './stack/index.js';

runScript(async () => {
    await startStack({ bundleMode: 'development', seedData: () => runWithoutTriggers(() => seedCompany(Date.now())) });
    console.log(`\nSmena is running at ${getOrigin(ports.app)}\n\nTest logins (either provider, no password):`);
    Object.values(TEST_LOGINS).forEach(({ email, description }) => console.log(`  ${email.padEnd(30)} ${description}`));
    console.log('\nPress Ctrl-C to stop.');
});
