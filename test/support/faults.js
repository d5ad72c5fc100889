// Faults between the app and the emulators.
/* eslint-env browser */
import { decodeJwt } from 'jose';
import { db, waitUntil } from './backend.js';
import { interceptCommand } from './schedulePage.js';

/** Holds each of the page's calls of the command `name`. The returned function waits for the next one's route. */
export const holdCommand = async (page, name) => {
    const routes = [];
    await interceptCommand(page, name, (route) => routes.push(route));
    return async () => {
        await waitUntil(() => routes.length > 0);
        return routes.shift();
    };
};

/** @type {(route: import('@playwright/test').Route) => Promise<object>} The server's reply, which the page does not get. */
export const deliverRequest = async (route) => (await route.fetch({ timeout: 0 })).json();

/** Makes every write of an outbox fail, as on a full device. Returns the function that ends the fault. */
export const failOutboxWrites = async (page) => {
    const originalSetItem = await page.evaluateHandle(() => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function (key, text) {
            if (key.startsWith('smena/photoQueue/')) {
                throw new DOMException(`${key} exceeds the quota`, 'QuotaExceededError');
            }
            setItem.call(this, key, text);
        };
        return setItem;
    });
    return () =>
        originalSetItem.evaluate((setItem) => {
            Storage.prototype.setItem = setItem;
        });
};

/** Holds the device's next write of a file. The returned function waits for that write, and completes it. */
export const holdFileWrite = async (page) => {
    const hold = await page.evaluateHandle(() => {
        const { put } = Cache.prototype;
        const heldWrite = Promise.withResolvers();
        Cache.prototype.put = function (...parameters) {
            Cache.prototype.put = put;
            return new Promise((resolve) => heldWrite.resolve(() => this.put(...parameters).then(resolve)));
        };
        return heldWrite;
    });
    return () => hold.evaluate(({ promise }) => promise.then((completeWrite) => completeWrite()));
};

/** Replaces the stored outbox of `manager` with one that holds `drafts`, oldest first. The app reads it on a restart. */
export const writeStoredDrafts = (page, manager, drafts) => {
    const entries = drafts.map((draft, index) => [`draft-${index}`, { params: {}, photos: [], ...draft }]);
    const value = { drafts: Object.fromEntries(entries), submissions: [], uploads: [] };
    return page.evaluate(
        ([key, text]) => localStorage.setItem(key, text),
        [`smena/photoQueue/${manager.id}`, JSON.stringify({ version: 1, value })],
    );
};

/** Revokes the session that sent the request of `route`. */
export const revokeSession = async (route) => {
    const idToken = route.request().headers().authorization.replace('Bearer ', '');
    const { sub: managerId, auth_time: authTime } = decodeJwt(idToken);
    // `auth_time` has whole seconds, so the next sign-in must fall into a later one.
    const revokedAt = (authTime + 1) * 1000;
    await waitUntil(() => Date.now() >= revokedAt);
    await db.doc(`managers/${managerId}`).update({ sessionsRevokedAt: new Date(revokedAt) });
};
