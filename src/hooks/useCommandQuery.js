import { memoize } from 'es-toolkit/function';
import { LRUCache } from 'lru-cache';
import { useContext, useEffect, useState } from 'react';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { readCacheEntry, writeCacheEntry } from '../services/cache.service';
import { executeCommand } from '../services/command.service';
import { useIsOffline } from '../stores/connection.store';
import { useSessionStore } from '../stores/session.store';
import { useIsAppActive } from './useIsAppActive';

/** @typedef {{name: string, payload: object, cacheSchema?: import('zod').ZodType}} CommandSpec `cacheSchema` keeps an offline copy. */

const MAX_REMEMBERED_RESULT_COUNT = 50;

/** The latest results, which are unreachable once their session has ended. */
const getSessionResults = memoize(() => new LRUCache({ max: MAX_REMEMBERED_RESULT_COUNT }), { cache: new WeakMap() });

/**
 * Reads through an unrecorded command, as a query state. It reloads when `revision` changes, and when the screen,
 * the app or the connection returns. An earlier result shows until `isLive`. A null `spec` suspends it.
 *
 * @type {(spec: ?CommandSpec, revision?: string) => {data: *, isLive: boolean, error: null | 'denied' | 'failed', retry: () => void}}
 */
export const useCommandQuery = (spec, revision) => {
    const key = spec ? JSON.stringify([spec.name, spec.payload]) : null;
    const cacheSchema = spec?.cacheSchema;
    const isWatched = [useContext(ScreenFocusContext), useIsAppActive(), !useIsOffline()].every(Boolean);
    const sessionResults = getSessionResults(useSessionStore());
    const [result, setResult] = useState({});
    const [failure, setFailure] = useState({});
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        let isCurrent = true;
        setFailure({});
        if (cacheSchema) {
            readCacheEntry(key, cacheSchema).then((data) =>
                setResult((previous) => (data && isCurrent && previous.key !== key ? { key, data } : previous)),
            );
        }
        if (key && isWatched) {
            executeCommand(...JSON.parse(key)).then(
                (data) => isCurrent && setResult({ key, data, isFromServer: true }),
                ({ reason }) =>
                    isCurrent && setFailure({ key, error: reason === 'out_of_scope' ? 'denied' : 'failed' }),
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [key, cacheSchema, revision, isWatched, attemptCount]);

    const error = failure.key === key ? failure.error : null;
    useEffect(() => {
        if (error === 'denied') {
            setResult({ key, isFromServer: true });
        }
    }, [key, error]);
    useEffect(() => {
        if (result.isFromServer) {
            sessionResults.set(result.key, result.data);
        }
        if (cacheSchema && result.isFromServer) {
            writeCacheEntry(result.key, result.data);
        }
    }, [cacheSchema, result, sessionResults]);

    const rememberedData = error ? undefined : sessionResults.get(key);
    return {
        data: result.key === key ? result.data : rememberedData,
        isLive: result.key === key && Boolean(result.isFromServer && result.data),
        error,
        retry: () => setAttemptCount((count) => count + 1),
    };
};
