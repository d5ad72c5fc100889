// Sends `employeePushes` to the company backend as Standard Webhooks, at least once each.
import { pick } from 'es-toolkit/object';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { Webhook } from 'standardwebhooks';
import { decodeSnapshot } from '../domain/records.js';
import { DAY_MS, HOUR_MS } from '../domain/time.js';

const CONCURRENT_REQUEST_COUNT = 25;
const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RUN_MS = 45_000;
/** Longer than a request, so that a push in flight is not due. */
const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const DELIVERED_LIFETIME_MS = 30 * DAY_MS;

const PAYLOAD_FIELDS = ['employeeId', 'type', 'targetType', 'targetId', 'title', 'body', 'messageKey', 'params'];

/** Schedules the next attempt before this one is made. It resolves to false when a concurrent run did so first. */
const claimPush = async (snapshot, now) => {
    const attemptCount = snapshot.get('attemptCount');
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    try {
        await snapshot.ref.update(
            { attemptCount: attemptCount + 1, nextAttemptAt: new Date(now + delayMs) },
            { lastUpdateTime: snapshot.updateTime },
        );
        return true;
    } catch (error) {
        if (error.code === GrpcStatus.FAILED_PRECONDITION) {
            return false;
        }
        throw error;
    }
};

const postPush = async (push, { url, secret, timeoutMs = REQUEST_TIMEOUT_MS }) => {
    const sentAt = new Date();
    const body = JSON.stringify({
        type: 'employee_push.created',
        timestamp: new Date(push.createdAt),
        data: pick(push, PAYLOAD_FIELDS),
    });
    const response = await fetch(url, {
        method: 'POST',
        headers: {
            'content-type': 'application/json',
            'webhook-id': push.id,
            'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
            'webhook-signature': new Webhook(secret).sign(push.id, sentAt, body),
        },
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
        throw new Error(`HTTP ${response.status}`);
    }
};

const attemptDelivery = async (snapshot, webhook, getNow) => {
    if (!(await claimPush(snapshot, getNow()))) {
        return;
    }
    const outcome = await postPush(decodeSnapshot(snapshot), webhook).then(
        () => ({
            status: 'delivered',
            deliveredAt: new Date(getNow()),
            expiresAt: new Date(getNow() + DELIVERED_LIFETIME_MS),
            nextAttemptAt: null,
            lastError: null,
        }),
        (error) => ({ lastError: error.cause?.message || error.message }),
    );
    if (outcome.lastError) {
        logger.warn('push delivery failed', { pushId: snapshot.id, ...outcome });
    }
    await snapshot.ref.update(outcome);
};

/**
 * Attempts each due push. One that is not accepted stays pending, with exponential backoff. Without a configured
 * webhook, every push stays pending.
 *
 * @param {FirebaseFirestore.Firestore} db
 * @param {{url?: string, secret?: string, timeoutMs?: number}} webhook
 * @param {() => number} [getNow]
 * @returns {Promise<void>}
 */
export const deliverPushes = async (db, webhook, getNow = Date.now) => {
    if (!webhook.url || !webhook.secret) {
        return;
    }
    const startedAt = getNow();
    const dueQuery = db
        .collection('employeePushes')
        .where('status', '==', 'pending')
        .where('nextAttemptAt', '<=', new Date(startedAt))
        .orderBy('nextAttemptAt')
        .limit(CONCURRENT_REQUEST_COUNT);
    let page;
    do {
        page = await dueQuery.get();
        await Promise.all(page.docs.map((snapshot) => attemptDelivery(snapshot, webhook, getNow)));
    } while (page.size === CONCURRENT_REQUEST_COUNT && getNow() - startedAt < MAX_RUN_MS);
};
