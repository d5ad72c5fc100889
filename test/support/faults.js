// Faults between the app and the emulators.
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

/** Revokes the session that sent the request of `route`. */
export const revokeSession = async (route) => {
    const idToken = route.request().headers().authorization.replace('Bearer ', '');
    const { sub: managerId, auth_time: authTime } = decodeJwt(idToken);
    // `auth_time` has whole seconds, so the next sign-in must fall into a later one.
    const revokedAt = (authTime + 1) * 1000;
    await waitUntil(() => Date.now() >= revokedAt);
    await db.doc(`managers/${managerId}`).update({ sessionsRevokedAt: new Date(revokedAt) });
};
