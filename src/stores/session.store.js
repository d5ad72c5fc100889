import { create } from 'zustand';

/** @typedef {{managerId: string, unitIds: string[], authenticatedAt: number}} Session */
/** @typedef {'signedOut' | 'tooManyAttempts' | 'expired'} EndReason */

export const useSessionStore = create(() => ({ session: null, endReason: null }));

/** @type {(endReason: EndReason) => void} Returns to sign-in. sessionLifecycle.js then releases the session's data. */
export const endSession = (endReason) =>
    useSessionStore.setState((state) => (state.session ? { session: null, endReason } : state));

/** @type {() => string | undefined} */
export const getManagerId = () => useSessionStore.getState().session?.managerId;

export const useManagerId = () => useSessionStore((state) => state.session?.managerId);
