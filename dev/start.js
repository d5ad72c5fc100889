import { runMinuteJob } from '../functions/attendance/minuteJob.js';
import { MINUTE_MS } from '../functions/domain/time.js';
import { DEV_CONFIG } from './functions/config.js';
import { TEST_LOGINS } from './logins.js';
import { seedCompany } from './seed/index.js';
import { getOrigin } from './settings.js';
import { startWebhookReceiver } from './simulator/webhookReceiver.js';
import { createWorkforce } from './simulator/workforce.js';
import { runWithoutTriggers } from './stack/emulators.js';
import { db, ports } from './stack/environment.js';
import { runScript, startStack } from './stack/index.js';

/** Seeds the company and keeps it running. The emulator has no scheduler, so this process runs the per-minute job. */
const startCompany = async () => {
    const seededAt = Date.now();
    await runWithoutTriggers(() => seedCompany(seededAt));
    await startWebhookReceiver(ports.pushWebhook, () => 204);
    const recordClockEvents = await createWorkforce(db, seededAt);
    const advanceCompany = async () => {
        await recordClockEvents(Date.now());
        await runMinuteJob({ db, config: DEV_CONFIG });
    };
    await advanceCompany();
    setInterval(() => advanceCompany().catch(console.error), MINUTE_MS);
};

runScript(async () => {
    await startStack({ bundleMode: 'development', seedData: startCompany });
    const origin = getOrigin(ports.app);
    console.log(`\nSmena is running at ${origin}\nThe event simulator is at ${origin}/simulator`);
    console.log('\nTest logins (either provider, no password):');
    Object.values(TEST_LOGINS).forEach(({ email, description }) => console.log(`  ${email.padEnd(30)} ${description}`));
    console.log('\nPress Ctrl-C to stop.');
});
