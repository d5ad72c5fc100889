import { useState, useSyncExternalStore } from 'react';
import { getQueryKey, getSubscription } from '../services/subscription.service';

const IDLE_STATE = { data: undefined, isLive: false, hasMore: false, error: null, retry: () => {} };
const IDLE_SUBSCRIPTION = { subscribe: () => () => {}, getState: () => IDLE_STATE };

/**
 * Subscribes to a query. `spec` is compared by value; null suspends the query.
 *
 * @type {(spec: ?import('../services/listener.service').QuerySpec) => import('../services/subscription.service').QueryState}
 */
export const useSubscription = (spec) => {
    const { subscribe, getState } = spec ? getSubscription(spec) : IDLE_SUBSCRIPTION;
    return useSyncExternalStore(subscribe, getState);
};

/** Subscribes to the first pages of an ordered query. `loadMore` adds a page and keeps the current rows meanwhile. */
export const usePagedSubscription = (spec, pageSize = 30) => {
    const key = spec && getQueryKey(spec);
    const [page, setPage] = useState(null);
    const { limit, previousData } = page && page.key === key ? page : { limit: pageSize };
    const state = useSubscription(spec && { ...spec, limit });
    return {
        ...state,
        data: state.error === 'denied' ? undefined : (state.data ?? previousData),
        loadMore: () => state.hasMore && setPage({ key, limit: limit + pageSize, previousData: state.data }),
    };
};
