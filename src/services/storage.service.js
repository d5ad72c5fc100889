import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommandError } from '@smena/functions/domain/CommandError';
import { idSchema } from '@smena/functions/domain/schemas';
import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';

const FORMAT_VERSION = 1;

/** @type {(value: *) => string} Wraps a JSON value with the device format version. */
export const serializeValue = (value) => JSON.stringify({ version: FORMAT_VERSION, value });

/** @type {(text: ?string, schema: import('zod').ZodType) => *} Undefined when `text` is missing or corrupt. */
export const deserializeValue = (text, schema) => {
    try {
        return text ? schema.parse(JSON.parse(text).value) : undefined;
    } catch (error) {
        console.warn('stored value is corrupt', error.name);
        return undefined;
    }
};

/** @type {(key: string, schema: import('zod').ZodType) => Promise<*>} Undefined when missing or corrupt. */
export const readStoredValue = async (key, schema) =>
    deserializeValue(await AsyncStorage.getItem(`smena/${key}`), schema);

/**
 * Reads a value that consists of independent entries, so that a corrupt entry does not discard the others.
 *
 * @param {string} key
 * @param {(builders: {listOf: Function, recordOf: Function}) => import('zod').ZodType} createSchema Each builder takes
 *     the schema of one entry, and returns that of a collection without its corrupt entries.
 * @returns {Promise<{value: *, isCorrupt: boolean}>} `isCorrupt` is true when anything stored was left out.
 */
export const readStoredEntries = async (key, createSchema) => {
    let hasCorruptEntry = false;
    const catchCorruption = (entrySchema) =>
        entrySchema.catch(() => {
            hasCorruptEntry = true;
            return null;
        });
    const schema = createSchema({
        listOf: (entrySchema) => z.array(catchCorruption(entrySchema)).transform((list) => list.filter(Boolean)),
        recordOf: (entrySchema) =>
            z.record(idSchema, catchCorruption(entrySchema)).transform((record) => pickBy(record, Boolean)),
    });
    const text = await AsyncStorage.getItem(`smena/${key}`);
    const value = deserializeValue(text, schema);
    return { value, isCorrupt: hasCorruptEntry || (text !== null && value === undefined) };
};

/** @type {(keyPrefix: string) => Promise<string[]>} The unparsed text of every value whose key starts with `keyPrefix`. */
export const readStoredTexts = async (keyPrefix) => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`smena/${keyPrefix}`));
    return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
};

/** @type {(error: Error) => never} Reports a failed write to the device as `storage_failed`. */
export const throwStorageError = (error) => {
    throw new CommandError('storage_failed', error.message);
};

/** @type {(key: string, value: *) => Promise<void>} Rejects when the device's storage is full. */
export const writeStoredValue = (key, value) =>
    AsyncStorage.setItem(`smena/${key}`, serializeValue(value)).catch(throwStorageError);

/** @type {(key: string) => Promise<void>} */
export const removeStoredValue = (key) => AsyncStorage.removeItem(`smena/${key}`);

/** @type {(length: number) => Promise<void>} Rejects unless the device can store `length` characters. */
export const assertFreeStorage = async (length) => {
    await writeStoredValue('probe', ' '.repeat(length));
    await removeStoredValue('probe');
};
