import { createSearch } from '@smena/functions/domain/search';
import { useMemo, useState } from 'react';

/** Filters `items` by a typed query. `getText` must have a constant identity. */
export const useSearch = (items, getText) => {
    const [query, setQuery] = useState('');
    const filterItems = useMemo(() => createSearch(items, getText), [items, getText]);
    const results = useMemo(() => filterItems(query), [filterItems, query]);
    return { query, setQuery, results };
};
