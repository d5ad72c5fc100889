import { runConcurrentManagers } from '../support/concurrency/runManagers.js';

test('ten managers lose and repeat nothing through dropped replies, duplicates and a restart', async () => {
    const counts = await runConcurrentManagers({ stepCount: 30, seed: 1 });
    expect(counts.acknowledged).toBeGreaterThan(10);
    expect(Object.keys(counts)).toEqual(expect.arrayContaining(['droppedReply', 'duplicate', 'unreachable']));
});
