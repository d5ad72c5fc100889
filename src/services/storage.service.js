import AsyncStorage from '@react-native-async-storage/async-storage';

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

/** @type {(key: string, value: *) => Promise<void>} Rejects when the device's storage is full. */
export const writeStoredValue = (key, value) => AsyncStorage.setItem(`smena/${key}`, serializeValue(value));

/** @type {(key: string) => Promise<void>} */
export const removeStoredValue = (key) => AsyncStorage.removeItem(`smena/${key}`);
