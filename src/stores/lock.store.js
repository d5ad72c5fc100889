import { MINUTE_MS } from '@smena/functions/domain/time';
import { AppState, Keyboard } from 'react-native';
import { create } from 'zustand';
import i18n from '../i18n';
import {
    MAX_PIN_ATTEMPT_COUNT,
    recordBiometricAttempt,
    recordPinAttempt,
    storeBiometricSetting,
    storePin,
} from '../services/pin.service';
import { endSession, useSessionStore } from './session.store';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 5000;

const INITIAL_STATE = { pinRecord: null, isLocked: true, hasUnlocked: false, identityRequest: null };

export const useLockStore = create(() => INITIAL_STATE);

const getPinRecord = () => useLockStore.getState().pinRecord;

const getBiometricPrompt = () => ({ title: i18n.t('access.biometricPrompt'), cancel: i18n.t('common.cancel') });

/** @type {(method: 'pin' | 'biometric' | null) => void} Settles the pending `confirmIdentity` call. */
export const settleIdentityRequest = (method) => {
    useLockStore.getState().identityRequest?.resolve(method);
    useLockStore.setState({ identityRequest: null });
};

/**
 * Asks for the PIN or biometrics. Wrong PINs count toward the sign-out limit.
 *
 * @type {(options: {message: string, isPinRequired?: boolean}) => Promise<'pin' | 'biometric' | null>} Null when cancelled.
 */
export const confirmIdentity = (options) =>
    new Promise((resolve) => {
        useLockStore.setState({ identityRequest: { ...options, resolve } });
    });

export const resetLock = (pinRecord) => {
    settleIdentityRequest(null);
    useLockStore.setState({ ...INITIAL_STATE, pinRecord });
};

export const unlockApp = () => useLockStore.setState({ isLocked: false, hasUnlocked: true });

export const setPin = async (pin) => {
    const { managerId } = useSessionStore.getState().session;
    useLockStore.setState({
        pinRecord: await storePin(getPinRecord() ?? { managerId }, pin),
        isLocked: false,
        hasUnlocked: true,
    });
};

export const setBiometricsEnabled = async (isEnabled) =>
    useLockStore.setState({ pinRecord: await storeBiometricSetting(getPinRecord(), isEnabled, getBiometricPrompt()) });

/** @type {(pin: string) => Promise<boolean>} Ends the session at the attempt limit. */
export const verifyPin = async (pin) => {
    const pinRecord = await recordPinAttempt(getPinRecord(), pin);
    useLockStore.setState({ pinRecord });
    if (pinRecord.failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT) {
        endSession('tooManyAttempts');
    }
    return pinRecord.failedAttemptCount === 0;
};

/** @type {() => Promise<boolean>} */
export const verifyBiometrics = async () => {
    const pinRecord = await recordBiometricAttempt(getPinRecord(), getBiometricPrompt());
    if (pinRecord) {
        useLockStore.setState({ pinRecord });
    }
    return Boolean(pinRecord);
};

const readClocks = () => ({ wallMs: Date.now(), monotonicMs: performance.now() });

// The wall clock can be set, and the monotonic clock can pause in deep sleep, so both are consulted.
const isLockDue = (leftAt, returnedAt) => {
    const wallElapsedMs = returnedAt.wallMs - leftAt.wallMs;
    const monotonicElapsedMs = returnedAt.monotonicMs - leftAt.monotonicMs;
    return wallElapsedMs >= LOCK_TIMEOUT_MS || wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
};

/** @type {() => () => void} Locks on a return from the background after the timeout, or after the clock was set back. */
export const watchBackgroundTime = () => {
    let leftAt = null;
    const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') {
            leftAt ??= readClocks();
            return;
        }
        if (leftAt && isLockDue(leftAt, readClocks())) {
            Keyboard.dismiss();
            settleIdentityRequest(null);
            useLockStore.setState({ isLocked: true });
            if (!getPinRecord()) {
                endSession('expired');
            }
        }
        leftAt = null;
    });
    return () => subscription.remove();
};
