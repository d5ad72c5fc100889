// The emulator does not count index entries in a commit, so a sample is measured and scaled. See bench/limits.bench.js.
import { GrpcStatus } from 'firebase-admin/firestore';
import { runUnitOfWork } from '../../functions/database/unitOfWork.js';
import { MAX_BONUS_DECISION_COUNT, MAX_WEEK_SHIFT_COUNT, SAVE_BATCH_SIZE } from '../../functions/domain/limits.js';
import { estimateCommit, MAX_COMMIT_BYTES } from '../support/commitSize.js';
import { listChanges, openIsolatedProject } from '../support/isolatedProject.js';
import { buildLargeSave } from '../support/largeSave.js';

const SAMPLE_SIZE = 50;

let project;
beforeAll(() => {
    project = openIsolatedProject();
});
afterAll(() => project.close());

test('a batch of edits, a full week of different people and a full bonus decision each fit in a commit', async () => {
    const { recordsByPath, manager, scheduleKey, operations } = buildLargeSave(SAMPLE_SIZE, 1);
    const bonusIds = operations.map(({ shift: { id, employeeId } }) => {
        recordsByPath[`bonuses/${id}`] = {
            employeeId,
            amount: '100',
            currency: 'EUR',
            reason: 'я'.repeat(2000),
            status: 'pending',
        };
        return id;
    });
    await project.writeRecords(recordsByPath);
    const moves = operations.map(({ shift }) => ({
        type: 'update',
        shiftId: shift.id,
        changes: { start: shift.start.replace(':00:', ':30:'), end: shift.end.replace(':00:', ':30:') },
    }));
    for (const [name, payload, fullSize] of [
        ['saveSchedule', { ...scheduleKey, version: 0, operations }, SAVE_BATCH_SIZE],
        ['saveSchedule', { ...scheduleKey, version: 1, operations: moves }, SAVE_BATCH_SIZE],
        ['publishSchedule', { ...scheduleKey, version: 2 }, MAX_WEEK_SHIFT_COUNT],
        ['decideBonuses', { bonusIds, decision: 'approved' }, MAX_BONUS_DECISION_COUNT],
    ]) {
        const records = await project.readDatabase();
        await project.runCommand(manager, name, payload);
        const { commitBytes } = estimateCommit(listChanges(records, await project.readDatabase()));
        expect((commitBytes * fullSize) / SAMPLE_SIZE).toBeLessThan(MAX_COMMIT_BYTES);
    }
});

test("Firestore's refusal of a larger commit becomes limit_exceeded", async () => {
    const error = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction too big. Decrease transaction size.'), {
        code: GrpcStatus.INVALID_ARGUMENT,
    });
    await expect(runUnitOfWork(project.db, () => Promise.reject(error))).rejects.toMatchObject({
        reason: 'limit_exceeded',
        details: { limit: SAVE_BATCH_SIZE },
    });
});
