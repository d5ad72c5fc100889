// The offline copies of one manager's queries. It has its own database, so it cannot crowd out unsent work.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { deserializeValue, serializeValue } from './storage.service';

const MAX_CACHE_LENGTH = 8_000_000;
/** Android reads a row through a 2 MB cursor window. */
const MAX_ENTRY_LENGTH = 1_800_000;
const MAX_ENTRY_COUNT = 400;

const indexSchema = z.array(z.tuple([z.string(), z.object({ value: z.number(), size: z.int().positive() })]));

const storage = createAsyncStorage('smena-cache');
const reportFailure = (error) => console.warn('cache operation failed', error.message);

/** @type {?{managerId: string, index: Promise<LRUCache>}} */
let openedCache = null;

const loadIndex = async (managerId) => {
    const index = new LRUCache({
        max: MAX_ENTRY_COUNT,
        maxSize: MAX_CACHE_LENGTH,
        maxEntrySize: MAX_ENTRY_LENGTH,
        sizeCalculation: (length) => length,
        noDisposeOnSet: true,
        dispose: (_length, key) => storage.removeItem(`${managerId}/${key}`).catch(reportFailure),
    });
    index.load(deserializeValue(await storage.getItem(managerId).catch(reportFailure), indexSchema) ?? []);
    return index;
};

/** @type {(managerId: string) => void} */
export const openCache = (managerId) => {
    openedCache = { managerId, index: loadIndex(managerId) };
};

/** @type {() => Promise<void>} Deletes every entry and ignores writes until the next `openCache`. */
export const clearCache = () => {
    openedCache = null;
    return storage.clear().catch(reportFailure);
};

/** @type {(key: string, schema: import('zod').ZodType) => Promise<*>} Undefined when there is no valid entry. */
export const readCacheEntry = async (key, schema) => {
    const cache = openedCache;
    const isIndexed = (await cache?.index)?.get(key);
    return (
        isIndexed && deserializeValue(await storage.getItem(`${cache.managerId}/${key}`).catch(reportFailure), schema)
    );
};

/** @type {(key: string, value: *) => Promise<void>} Evicts the least recently used entries to stay within bounds. */
export const writeCacheEntry = async (key, value) => {
    const cache = openedCache;
    const index = await cache?.index;
    if (!cache || cache !== openedCache) {
        return;
    }
    const text = serializeValue(value);
    index.set(key, text.length);
    await storage
        .setMany({
            [cache.managerId]: serializeValue(index.dump()),
            ...(index.has(key) && { [`${cache.managerId}/${key}`]: text }),
        })
        .catch(reportFailure);
};
