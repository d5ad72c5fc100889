import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';
import { getServices } from '../context/appServices';
import { callFunction } from './command.service';

/**
 * Signs in through the company's identity provider.
 *
 * @type {(provider: 'entra' | 'google') => Promise<?import('../stores/session.store').Session>} Null when cancelled.
 */
export const authenticateWithProvider = async (provider) => {
    const { sso, firebase } = getServices();
    const nonce = createUuid();
    const idToken = await sso.requestIdToken(provider, nonce);
    if (!idToken) {
        return null;
    }
    const { customToken } = await callFunction('exchangeIdToken', { provider, idToken, nonce });
    const { user } = await signInWithCustomToken(firebase.auth, customToken);
    const { claims } = await user.getIdTokenResult();
    return {
        managerId: user.uid,
        unitIds: claims.unitIds,
        authenticatedAt: Date.now(),
        serverAuthenticatedAt: claims.auth_time * 1000,
    };
};

/** @type {() => Promise<void>} */
export const discardCredentials = () => signOut(getServices().firebase.auth);

/** @type {(callback: (managerId: ?string) => void) => () => void} */
export const onAuthenticatedIdChanged = (callback) =>
    onAuthStateChanged(getServices().firebase.auth, (user) => callback(user?.uid ?? null));
