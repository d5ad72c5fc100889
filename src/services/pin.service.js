// The PIN and the biometric secret. Both stay in the device's keychain.
import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { getServices } from '../context/appServices';
import {
    deserializeValue,
    readStoredValue,
    serializeValue,
    throwStorageError,
    writeStoredValue,
} from './storage.service';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPT_COUNT = 5;

/** No iteration count makes a million PINs slow to search; the keychain and the attempt limit protect the PIN. */
const HASH_ITERATION_COUNT = 1000;
const INSTALLATION_KEY = 'isInstalled';

const pinRecordSchema = z.object({
    managerId: z.string(),
    salt: z.string(),
    pinHash: z.string(),
    pinLength: z.int(),
    failedAttemptCount: z.int(),
    biometricSecretHash: z.string().nullable(),
});

/** @typedef {z.infer<typeof pinRecordSchema>} PinRecord */

const hashSecret = (secret, salt) => bytesToHex(pbkdf2(sha256, secret, salt, { c: HASH_ITERATION_COUNT }));

const writePinRecord = async (record) => {
    await getServices().keychain.write(serializeValue(record)).catch(throwStorageError);
    return record;
};

/** @type {() => Promise<void>} */
export const clearPinRecord = async () => {
    const { keychain, biometrics } = getServices();
    await Promise.all([keychain.clear(), biometrics.clear()]);
};

/**
 * Loads the manager's record. It clears one that belongs to another manager, that iOS kept after an uninstall, or
 * that the keychain can no longer decrypt.
 *
 * @type {(managerId: string) => Promise<?PinRecord>}
 */
export const loadPinRecord = async (managerId) => {
    const text = await getServices()
        .keychain.read()
        .catch((error) => console.warn('PIN record is unreadable', error.message));
    const record = deserializeValue(text, pinRecordSchema);
    const isUsable = record?.managerId === managerId && record.failedAttemptCount < MAX_PIN_ATTEMPT_COUNT;
    if (isUsable && (await readStoredValue(INSTALLATION_KEY, z.boolean()))) {
        return record;
    }
    await clearPinRecord();
    return null;
};

/** @type {(previousRecord: Partial<PinRecord> & {managerId: string}, pin: string) => Promise<PinRecord>} */
export const storePin = async ({ managerId, salt = createUuid(), biometricSecretHash = null }, pin) => {
    await writeStoredValue(INSTALLATION_KEY, true);
    const pinHash = hashSecret(pin, salt);
    return writePinRecord({
        managerId,
        salt,
        pinHash,
        pinLength: pin.length,
        failedAttemptCount: 0,
        biometricSecretHash,
    });
};

/**
 * Counts the attempt before comparing, so that killing the app gains none.
 *
 * @type {(record: PinRecord, pin: string) => Promise<PinRecord>} `failedAttemptCount` is 0 for the correct PIN.
 */
export const recordPinAttempt = async (record, pin) => {
    const countedRecord = await writePinRecord({ ...record, failedAttemptCount: record.failedAttemptCount + 1 });
    const isCorrect = hashSecret(pin, record.salt) === record.pinHash;
    return isCorrect ? writePinRecord({ ...record, failedAttemptCount: 0 }) : countedRecord;
};

/** @type {(record: PinRecord, isEnabled: boolean, prompt: object) => Promise<PinRecord>} */
export const storeBiometricSetting = async (record, isEnabled, prompt) => {
    const { biometrics } = getServices();
    const secret = createUuid();
    await (isEnabled ? biometrics.write(secret, prompt) : biometrics.clear());
    return writePinRecord({ ...record, biometricSecretHash: isEnabled ? hashSecret(secret, record.salt) : null });
};

/** @type {(record: PinRecord, prompt: object) => Promise<?PinRecord>} Null when the check fails or is cancelled. */
export const recordBiometricAttempt = async (record, prompt) => {
    const secret = await getServices()
        .biometrics.read(prompt)
        .catch(() => null);
    const isCorrect = secret && hashSecret(secret, record.salt) === record.biometricSecretHash;
    // A full device cannot reset the count of wrong PINs, which is no reason to refuse the fingerprint.
    return isCorrect ? writePinRecord({ ...record, failedAttemptCount: 0 }).catch(() => record) : null;
};
