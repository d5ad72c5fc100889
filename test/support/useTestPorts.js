// Moves this process's stack clear of `npm run dev`. Import it before anything that reads the ports.
const TEST_PORT_OFFSET = 10_000;

process.env.SMENA_PORT_OFFSET = String(Number(process.env.SMENA_PORT_OFFSET ?? 0) + TEST_PORT_OFFSET);
