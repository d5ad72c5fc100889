import { once } from 'node:events';
import { getOrigin, HOST, PUSH_WEBHOOK_SECRET } from '../../dev/settings.js';
import { startWebhookReceiver } from '../../dev/simulator/webhookReceiver.js';
import { runMinuteJob } from '../../functions/attendance/minuteJob.js';
import { createReader } from '../../functions/database/reader.js';
import { runUnitOfWork } from '../../functions/database/unitOfWork.js';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { deliverPushes } from '../../functions/notifications/deliverPushes.js';
import { pushToEmployee } from '../../functions/notifications/notify.js';
import { runWithEmptyDatabase } from '../support/attendance.js';

jest.mock('firebase-functions/logger');

const MESSAGE = {
    type: 'schedule',
    targetType: 'schedule',
    targetId: 'dorcol_2027-01-11',
    messageKey: 'schedule.published',
    params: { locationName: 'Dorćol', weekStart: '2027-01-11' },
};

const handleEvent = jest.fn();
let receiver;
let webhook;

beforeEach(async () => {
    handleEvent.mockReset().mockReturnValue(204);
    receiver = await startWebhookReceiver(0, handleEvent);
    webhook = { url: getOrigin(receiver.address().port), secret: PUSH_WEBHOOK_SECRET };
});

afterEach(() => receiver.close().closeAllConnections());

const queuePushes = (db, pushCount) =>
    runUnitOfWork(db, async (unitOfWork) => {
        for (let index = 0; index < pushCount; index += 1) {
            pushToEmployee({ ...unitOfWork, now: Date.now(), eventId: 'event' }, `employee-${index}`, MESSAGE, 'sr');
        }
    });

const listPushes = (db) => createReader(db).list(db.collection('employeePushes'));

test('a push keeps its id while the receiver is down, slow, failing and then back', () =>
    runWithEmptyDatabase(async (db) => {
        await queuePushes(db, 1);
        let now = Date.now();
        const deliverAfter = async (delayMs, options) => {
            now += delayMs;
            await deliverPushes(db, { ...webhook, ...options }, () => now);
            return (await listPushes(db))[0];
        };

        const { port } = receiver.address();
        await once(receiver.close(), 'close');
        expect(await deliverAfter(0)).toMatchObject({
            status: 'pending',
            attemptCount: 1,
            lastError: expect.stringContaining('ECONNREFUSED'),
        });
        await once(receiver.listen(port, HOST), 'listening');
        expect(await deliverAfter(29_000)).toMatchObject({ attemptCount: 1 });

        handleEvent.mockReturnValue(new Promise(() => {}));
        expect(await deliverAfter(1000, { timeoutMs: 500 })).toMatchObject({
            status: 'pending',
            nextAttemptAt: now + 60_000,
            lastError: expect.stringContaining('timeout'),
        });
        handleEvent.mockReturnValue(503);
        expect(await deliverAfter(60_000)).toMatchObject({
            status: 'pending',
            nextAttemptAt: now + 120_000,
            lastError: 'HTTP 503',
        });

        handleEvent.mockReturnValue(204);
        const push = await deliverAfter(120_000);
        expect(push).toMatchObject({
            status: 'delivered',
            attemptCount: 4,
            lastError: null,
            expiresAt: now + 30 * DAY_MS,
        });
        expect(await deliverAfter(HOUR_MS)).toEqual(push);
        expect(new Set(handleEvent.mock.calls.map((call) => JSON.stringify(call))).size).toBe(1);
        expect(handleEvent).toHaveBeenLastCalledWith(push.id, {
            type: 'employee_push.created',
            timestamp: new Date(push.createdAt).toISOString(),
            data: {
                ...MESSAGE,
                employeeId: 'employee-0',
                title: 'Vaš raspored je objavljen',
                body: 'Dorćol, nedelja od 11. jan',
            },
        });
    }));

test('two overlapping jobs deliver each of 60 pushes once', () =>
    runWithEmptyDatabase(async (db) => {
        await queuePushes(db, 60);
        await Promise.all([1, 2].map(() => runMinuteJob({ db, config: { pushWebhook: webhook } })));
        const pushes = await listPushes(db);
        expect(handleEvent.mock.calls.map(([webhookId]) => webhookId).sort()).toEqual(pushes.map(({ id }) => id));
        expect(pushes.filter(({ status }) => status === 'delivered')).toHaveLength(60);
    }));

test('a push stays pending with no webhook, or with a secret that the receiver does not share', () =>
    runWithEmptyDatabase(async (db) => {
        await queuePushes(db, 1);
        await deliverPushes(db, { url: webhook.url });
        await deliverPushes(db, { ...webhook, secret: 'whsec_b3RoZXItc2VjcmV0LW90aGVyLXNlY3JldA==' });
        expect(await listPushes(db)).toMatchObject([{ status: 'pending', attemptCount: 1, lastError: 'HTTP 401' }]);
        expect(handleEvent).not.toHaveBeenCalled();
    }));
