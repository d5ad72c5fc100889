import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createCallable } from '../../functions/callables/callable.js';
import { createRecordTrigger } from '../../functions/triggers/recordTrigger.js';

jest.mock('firebase-functions/logger');

const PERSONAL_TEXT = 'Ana Jović\n    at ana.jovic@zrno.example';

beforeEach(() => logger.write.mockClear());

const failCallable = (data, error) =>
    expect(createCallable({}, () => Promise.reject(error)).run({ data })).rejects.toMatchObject({
        code: 'internal',
        message: 'internal error',
    });

const getLogEntry = () => {
    expect(logger.write).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(logger.write.mock.calls)).not.toMatch(/jovi/i);
    return logger.write.mock.calls[0][0];
};

test('a failed command is logged with its request id and stack frames, without the message or the payload', async () => {
    const requestId = randomUUID();
    const error = new AggregateError([new TypeError(PERSONAL_TEXT)], PERSONAL_TEXT);
    await failCallable({ name: 'createBonus', requestId, payload: { reason: PERSONAL_TEXT } }, error);
    expect(getLogEntry()).toMatchObject({
        severity: 'ERROR',
        command: 'createBonus',
        requestId,
        error: {
            frames: expect.arrayContaining([expect.stringContaining('logging.test.js')]),
            causes: [{ name: 'TypeError' }],
        },
    });
});

test('a missing index is logged with its message, and malformed identifiers are left out', async () => {
    const error = Object.assign(new Error('The query requires an index.'), { code: GrpcStatus.FAILED_PRECONDITION });
    await failCallable({ name: PERSONAL_TEXT, requestId: PERSONAL_TEXT }, error);
    expect(getLogEntry().error.detail).toBe(error.message);
});

test('a failed trigger is logged with its event id, and rejects so that the event is retried', async () => {
    const snapshot = { id: 'contract', data: () => ({}) };
    const trigger = createRecordTrigger({}, 'contracts', () => Promise.reject(new Error(PERSONAL_TEXT)));
    await expect(trigger.run({ id: 'event', data: { before: snapshot, after: snapshot } })).rejects.toThrow(
        /^trigger failed$/,
    );
    expect(getLogEntry()).toMatchObject({ collection: 'contracts', eventId: 'event' });
});
