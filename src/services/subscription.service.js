// Serves every screen's data: the cached copy first, then server snapshots, with one listener per distinct query.
import { debounce, throttle } from 'es-toolkit/function';
import { z } from 'zod';
import { createStore } from 'zustand';
import { setListenerFailing } from '../stores/connection.store';
import { readCacheEntry, writeCacheEntry } from './cache.service';
import { executeCommand } from './command.service';
import { onListenersInSync, openListener } from './listener.service';

/**
 * @typedef {object} QueryState
 * @property {*} data Undefined until a cached or server result exists.
 * @property {boolean} isLive The server has confirmed `data` as current.
 * @property {boolean} hasMore The result reached the query's `limit`.
 * @property {null | 'denied' | 'failed'} error
 * @property {() => void} retry
 */

const IDLE_LISTENER_MS = 30_000;
const MAX_IDLE_SUBSCRIPTION_COUNT = 40;
const CACHE_WRITE_INTERVAL_MS = 1000;
const SESSION_CHECK_DELAY_MS = 250;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const subscriptions = new Map();
const stagedUpdates = new Map();
let stopSyncListener = null;

// Results are published together, so a schedule's version never disagrees with its shifts.
const publishStagedUpdates = () => {
    const updates = [...stagedUpdates.values()];
    stagedUpdates.clear();
    updates.forEach((publishUpdate) => publishUpdate());
};

// A denial does not say whether a record left the manager's scope or the session ended. A refusal of this call ends it.
const checkSession = debounce(
    () => executeCommand('checkSession', {}).catch((error) => console.warn('session was not confirmed', error.reason)),
    SESSION_CHECK_DELAY_MS,
);

class Subscription {
    consumerCount = 0;
    failureCount = 0;
    stopListener = null;

    constructor(key, spec) {
        this.key = key;
        this.spec = spec;
        this.store = createStore(() => ({
            data: undefined,
            isLive: false,
            hasMore: false,
            error: null,
            retry: () => this.startListening(),
        }));
        this.writeCache = throttle((data) => writeCacheEntry(key, data), CACHE_WRITE_INTERVAL_MS);
        readCacheEntry(key, (spec.id ? spec.schema.nullable() : z.array(spec.schema)).optional()).then((data) =>
            this.store.setState((state) => (state.data === undefined && state.error !== 'denied' ? { data } : state)),
        );
    }

    startListening() {
        this.stopListening();
        stopSyncListener ??= onListenersInSync(publishStagedUpdates);
        this.stopListener = openListener(
            this.spec,
            (result, isFromServer) => stagedUpdates.set(this, () => this.publishResult(result, isFromServer)),
            (error) => this.handleError(error),
        );
    }

    stopListening() {
        clearTimeout(this.retryTimer);
        stagedUpdates.delete(this);
        this.stopListener?.();
        this.stopListener = null;
    }

    publishResult(result, isFromServer) {
        // A list is also unconfirmed while the SDK resolves a removed entry, so only a document signals a lost connection.
        if (isFromServer || this.spec.id) {
            setListenerFailing(
                this.key,
                !isFromServer && this.consumerCount > 0 && (!result || this.store.getState().isLive),
            );
        }
        if (!isFromServer) {
            this.store.setState({ isLive: false });
            return;
        }
        const data = this.spec.id || !result.includes(null) ? result : result.filter(Boolean);
        this.failureCount = 0;
        this.store.setState({ data, isLive: true, hasMore: result?.length >= this.spec.limit, error: null });
        this.writeCache(data);
    }

    handleError(error) {
        this.stopListening();
        const isDenied = error.code === 'permission-denied';
        setListenerFailing(this.key, !isDenied && this.consumerCount > 0);
        if (isDenied) {
            this.store.setState({ data: undefined, isLive: false, error: 'denied' });
            this.writeCache(undefined);
            checkSession();
            return;
        }
        console.warn(`listener on ${this.spec.collection} failed`, error.message);
        this.store.setState({ isLive: false, error: 'failed' });
        const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
        this.failureCount += 1;
        this.retryTimer = setTimeout(() => this.startListening(), delayMs);
    }

    dispose() {
        subscriptions.delete(this.key);
        clearTimeout(this.idleTimer);
        this.stopListening();
        this.writeCache.cancel();
        setListenerFailing(this.key, false);
    }

    handleIdle() {
        setListenerFailing(this.key, false);
        this.idleTimer = setTimeout(() => {
            this.stopListening();
            this.store.setState({ isLive: false });
        }, IDLE_LISTENER_MS);
        // Reinsertion keeps the map ordered from the least to the most recently used.
        subscriptions.delete(this.key);
        subscriptions.set(this.key, this);
        [...subscriptions.values()]
            .filter((subscription) => subscription.idleTimer)
            .slice(0, -MAX_IDLE_SUBSCRIPTION_COUNT)
            .forEach((subscription) => subscription.dispose());
    }

    /** @type {() => QueryState} */
    getState = () => this.store.getState();

    /** @type {(onChange: () => void) => () => void} */
    subscribe = (onChange) => {
        const unsubscribe = this.store.subscribe(onChange);
        this.consumerCount += 1;
        clearTimeout(this.idleTimer);
        this.idleTimer = null;
        if (!this.stopListener) {
            this.startListening();
        }
        return () => {
            unsubscribe();
            this.consumerCount -= 1;
            if (this.consumerCount > 0) {
                return;
            }
            if (subscriptions.get(this.key) === this) {
                this.handleIdle();
            } else {
                this.stopListening();
            }
        };
    };
}

/** @type {(spec: import('./listener.service').QuerySpec) => string} Equal for specs of the same query. */
export const getQueryKey = ({ schema, ...shape }) => JSON.stringify(shape);

/** @type {(spec: import('./listener.service').QuerySpec) => Subscription} Shared by all consumers of one query. */
export const getSubscription = (spec) => {
    const key = getQueryKey(spec);
    if (!subscriptions.has(key)) {
        subscriptions.set(key, new Subscription(key, spec));
    }
    return subscriptions.get(key);
};

/** @type {(spec: import('./listener.service').QuerySpec) => Promise<*>} The query's next result from the server. */
export const readLiveData = (spec) =>
    new Promise((resolve, reject) => {
        const { subscribe, getState } = getSubscription(spec);
        const checkState = () => {
            const { data, isLive, error } = getState();
            if (isLive || error) {
                unsubscribe();
                return isLive ? resolve(data) : reject(new Error(`query on ${spec.collection} ${error}`));
            }
        };
        const unsubscribe = subscribe(checkState);
        checkState();
    });

/** @type {() => void} Closes every listener and drops its data from memory. */
export const closeSubscriptions = () => {
    subscriptions.forEach((subscription) => subscription.dispose());
    checkSession.cancel();
    stopSyncListener?.();
    stopSyncListener = null;
};
