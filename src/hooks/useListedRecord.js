import { useSubscription } from './useSubscription';

/**
 * Subscribes to one document. `listedRecord`, its copy from a list, is used until it loads, so a detail opens
 * offline. A missing or malformed document is reported as `denied`.
 */
export const useListedRecord = (spec, listedRecord) => {
    const state = useSubscription(spec);
    if (state.data === null) {
        return { ...state, data: undefined, error: 'denied' };
    }
    return state.data === undefined && state.error !== 'denied' ? { ...state, data: listedRecord } : state;
};
