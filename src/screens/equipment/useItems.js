import { transliterate } from '@smena/functions/domain/search';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useSubscription } from '../../hooks/useSubscription';
import { SCOPED_ITEMS_QUERY, SHARED_ITEMS_QUERY } from '../../services/equipment.service';

/** The items in the manager's scope and in shared stock, sorted by name, and the `queries` that load them. */
export const useItems = () => {
    const scoped = useSubscription(SCOPED_ITEMS_QUERY);
    const shared = useSubscription(SHARED_ITEMS_QUERY);
    const items = useMemo(() => {
        const entries = uniqBy([...(scoped.data ?? []), ...(shared.data ?? [])], ({ id }) => id).map((item) => ({
            item,
            sortKey: transliterate(`${item.name} ${item.serial}`),
        }));
        return sortBy(entries, ['sortKey']).map(({ item }) => item);
    }, [scoped.data, shared.data]);
    return { items, queries: [scoped, shared] };
};
