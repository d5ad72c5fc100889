import { getOrigin } from '../../dev/settings.js';
import { ports } from '../../dev/stack/environment.js';

export const NONCE = 'test-nonce';

/** @type {(provider: 'entra' | 'google', email: string, claims?: object) => Promise<string>} From the local identity provider. */
export const issueIdToken = async (provider, email, claims) => {
    const response = await fetch(`${getOrigin(ports.identity)}/id-tokens`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, email, claims: { nonce: NONCE, ...claims } }),
    });
    return response.text();
};
