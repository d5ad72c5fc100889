import { getDocumentSearchText, listQueryTerms } from '@smena/functions/domain/documents/searchTerms';
import { createSearch } from '@smena/functions/domain/search';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { getDocumentSearchQuery, getDocumentsQuery } from '../../services/documents.service';
import { useIsOffline } from '../../stores/connection.store';

const SEARCH_DELAY_MS = 300;

/**
 * The paged query state of the documents with `status` (null for any), plus the `records` that match `query`. The
 * loaded pages are searched at once and offline, and the server adds the matches from the rest of the history.
 */
export const useDocumentList = (status, query) => {
    const list = usePagedSubscription(getDocumentsQuery(status));
    const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
    const terms = listQueryTerms(debouncedQuery);
    const search = usePagedSubscription(terms.length > 0 ? getDocumentSearchQuery(status, terms) : null);
    const isOffline = useIsOffline();
    const records = useMemo(() => {
        if (!query.trim()) {
            return list.data ?? [];
        }
        const candidates = uniqBy([...(list.data ?? []), ...(search.data ?? [])], ({ id }) => id);
        return orderBy(createSearch(candidates, getDocumentSearchText)(query), ['createdAt'], ['desc']);
    }, [list.data, search.data, query]);
    return {
        ...list,
        records,
        isSearching: !isOffline && (query !== debouncedQuery || (terms.length > 0 && !search.data && !search.error)),
        loadMore: terms.length > 0 ? search.loadMore : list.loadMore,
    };
};
