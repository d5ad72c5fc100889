import { MAX_SESSION_SECONDS } from '@smena/functions/domain/limits';
import { MINUTE_MS } from '@smena/functions/domain/time';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { authenticateWithProvider, discardCredentials, onAuthenticatedIdChanged } from '../services/auth.service';
import { clearCache, openCache } from '../services/cache.service';
import { getManagerQuery, saveManagerPreferences } from '../services/organization.service';
import { clearPinRecord, loadPinRecord } from '../services/pin.service';
import { assertFreeStorage, readStoredEntries, removeStoredValue, writeStoredValue } from '../services/storage.service';
import { closeSubscriptions, getSubscription, readLiveData } from '../services/subscription.service';
import { useDataLossStore } from './dataLoss.store';
import { resetLock, watchBackgroundTime } from './lock.store';
import { openOutbox } from './outbox.store';
import { clearOverlays } from './overlay.store';
import { startScheduleSync } from './scheduleSync';
import { endSession, getManagerId, useSessionStore } from './session.store';
import { useSettingsStore } from './settings.store';

const SESSION_KEY = 'session';
const MAX_CREDENTIALS_LENGTH = 8000;
const sessionSchema = z.object({
    managerId: z.string(),
    unitIds: z.array(z.string()).min(1),
    authenticatedAt: z.number(),
    serverAuthenticatedAt: z.number().catch(0),
});

let pendingTeardown = Promise.resolve();

const isExpired = (session) => Date.now() >= session.authenticatedAt + MAX_SESSION_SECONDS * 1000;

/** The one teardown path of sign-out, expiry and revocation. */
const releaseSession = (endReason) => {
    closeSubscriptions();
    resetLock(null);
    clearOverlays();
    useDataLossStore.setState(useDataLossStore.getInitialState());
    pendingTeardown = Promise.allSettled([
        removeStoredValue(SESSION_KEY),
        clearCache(),
        discardCredentials(),
        endReason === 'expired' ? null : clearPinRecord(),
    ]);
};

const watchRevocation = (session) => {
    const subscription = getSubscription(getManagerQuery(session.managerId));
    return subscription.subscribe(() => {
        const { data: manager, isLive } = subscription.getState();
        const isRevoked =
            !manager?.active ||
            !isEqual(manager.unitIds, session.unitIds) ||
            manager.sessionsRevokedAt > session.serverAuthenticatedAt;
        if (isLive && isRevoked) {
            endSession('expired');
        }
    });
};

const watchExpiry = (session) => {
    const timer = setInterval(() => isExpired(session) && endSession('expired'), MINUTE_MS / 6);
    return () => clearInterval(timer);
};

const mirrorPreferences = ({ managerId }) => {
    // After a write that is acknowledged before the first snapshot, the SDK reports the record as missing, which reads
    // as a revocation.
    const savePreferences = ({ locale, theme }) =>
        readLiveData(getManagerQuery(managerId))
            .then(() => getManagerId() === managerId && saveManagerPreferences(managerId, { locale, theme }))
            .catch((error) => console.warn('preferences were not mirrored', error.code));
    savePreferences(useSettingsStore.getState());
    return useSettingsStore.subscribe(savePreferences);
};

const startSession = (session, pinRecord) => {
    openCache(session.managerId);
    resetLock(pinRecord);
    useSessionStore.setState({ session, endReason: null });
    const stopWatchers = [
        watchRevocation(session),
        watchExpiry(session),
        watchBackgroundTime(),
        mirrorPreferences(session),
        startScheduleSync(session.managerId),
        openOutbox(session.managerId),
        onAuthenticatedIdChanged((managerId) => managerId !== session.managerId && endSession('expired')),
        useSessionStore.subscribe(({ endReason }) => {
            stopWatchers.forEach((stopWatcher) => stopWatcher());
            releaseSession(endReason);
        }),
    ];
};

/** @type {() => Promise<void>} Resumes the stored session without waiting for the network. */
export const restoreSession = async () => {
    const { value: session, isCorrupt } = await readStoredEntries(SESSION_KEY, () => sessionSchema);
    const pinRecord = session && (await loadPinRecord(session.managerId));
    // Only a fresh sign-in may choose a PIN, so a session without one is not resumed.
    if (pinRecord && !isExpired(session)) {
        startSession(session, pinRecord);
        return;
    }
    releaseSession('expired');
    useSessionStore.setState({ endReason: session || isCorrupt ? 'expired' : null });
};

/** @type {(provider: 'entra' | 'google') => Promise<void>} */
export const signIn = async (provider) => {
    await pendingTeardown;
    // Firebase Auth stores its credentials itself, and has no error code for a full device.
    await assertFreeStorage(MAX_CREDENTIALS_LENGTH);
    const session = await authenticateWithProvider(provider);
    if (session) {
        const pinRecord = await loadPinRecord(session.managerId);
        await writeStoredValue(SESSION_KEY, session);
        startSession(session, pinRecord);
    }
};
