// The manager's units, locations and people. Each list hook adds `records` (sorted by name) and `byId` to its query state.
import { resolvePolicy } from '@smena/functions/domain/policy';
import { getFullName } from '@smena/functions/domain/records';
import { transliterate } from '@smena/functions/domain/search';
import { memoize } from 'es-toolkit/function';
import { useMemo } from 'react';
import {
    EMPLOYEES_QUERY,
    getManagerQuery,
    LOCATIONS_QUERY,
    POLICIES_QUERY,
    UNITS_QUERY,
} from '../services/organization.service';
import { useManagerId } from '../stores/session.store';
import { useSubscription } from './useSubscription';

const NO_RECORDS = [];

const getSortKey = memoize((record) => transliterate(record.name ?? getFullName(record)), { cache: new WeakMap() });

const indexRecords = memoize(
    (records) => ({
        records: [...records].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1)),
        byId: new Map(records.map((record) => [record.id, record])),
    }),
    { cache: new WeakMap() },
);

const useDirectory = (spec) => {
    const state = useSubscription(spec);
    return useMemo(() => ({ ...state, ...indexRecords(state.data ?? NO_RECORDS) }), [state]);
};

export const useUnits = () => useDirectory(UNITS_QUERY);

export const useLocations = () => useDirectory(LOCATIONS_QUERY);

/** Includes former employees. */
export const useEmployees = () => useDirectory(EMPLOYEES_QUERY);

/** The signed-in manager's record, or undefined while it loads. */
export const useManager = () => {
    const managerId = useManagerId();
    return useSubscription(managerId ? getManagerQuery(managerId) : null).data;
};

/** The query state of the policies, with `policy` resolved for `unitPath`; the defaults apply while they load. */
export const usePolicy = (unitPath = NO_RECORDS) => {
    const state = useSubscription(POLICIES_QUERY);
    return useMemo(() => ({ ...state, policy: resolvePolicy(unitPath, state.data ?? NO_RECORDS) }), [state, unitPath]);
};
