// The deployed configuration against tokens in each provider's documented form. Only the key set is local.
import { createLocalJWKSet, errors, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { readConfig } from '../../functions/config.js';
import { exchangeIdToken } from '../../functions/signIn/exchangeIdToken.js';
import { createEntraProvider, createGoogleProvider } from '../../functions/signIn/providers.js';
import { db } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import { NONCE } from '../support/idTokens.js';

jest.mock('firebase-functions/logger');

const TENANT_ID = '3f2a9c1e-7b4d-4e6a-8c5f-1d0e9b8a7c6d';
const ENTRA_CLIENT_ID = 'b1c2d3e4-f5a6-4b7c-8d9e-0f1a2b3c4d5e';
const [IOS_CLIENT_ID, ANDROID_CLIENT_ID] = ['ios', 'android'].map((name) => `1234-${name}.apps.googleusercontent.com`);

const config = readConfig({
    ENTRA_TENANT_ID: TENANT_ID.toUpperCase(),
    ENTRA_CLIENT_ID: ENTRA_CLIENT_ID.toUpperCase(),
    GOOGLE_HOSTED_DOMAIN: 'Zrno.example',
    GOOGLE_CLIENT_IDS: `${IOS_CLIENT_ID}, ${ANDROID_CLIENT_ID}`,
});
const providers = { entra: createEntraProvider(config.entra), google: createGoogleProvider(config.google) };

let manager;
let privateKey;
let localKeySet;
beforeAll(async () => {
    manager = (await createCompany()).managers.local;
    const keyPair = await generateKeyPair('RS256');
    privateKey = keyPair.privateKey;
    // Entra ID publishes its keys without `alg`.
    localKeySet = createLocalJWKSet({ keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: 'key', use: 'sig' }] });
});

const buildClaims = ({ id, loginEmail }) => ({
    entra: {
        ver: '2.0',
        iss: `https://login.microsoftonline.com/${TENANT_ID}/v2.0`,
        aud: ENTRA_CLIENT_ID,
        sub: 'pairwise',
        oid: id,
        tid: TENANT_ID,
        preferred_username: loginEmail,
    },
    google: {
        iss: 'https://accounts.google.com',
        aud: IOS_CLIENT_ID,
        azp: IOS_CLIENT_ID,
        sub: id,
        hd: 'zrno.example',
        email: loginEmail,
        email_verified: true,
    },
});

const signIn = async (provider, claims, keySet = localKeySet) => {
    const idToken = await new SignJWT({ ...buildClaims(manager)[provider], nonce: NONCE, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'key', typ: 'JWT' })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(privateKey);
    const identityProviders = { [provider]: { ...providers[provider], keySet } };
    return exchangeIdToken(
        { db, identityProviders, auth: { createCustomToken: (uid) => uid } },
        { provider, idToken, nonce: NONCE },
    );
};

test.each([
    ['entra', 'the default claims', {}],
    ['entra', "a member whose idp is the tenant's own", { acct: 0, idp: `https://sts.windows.net/${TENANT_ID}/` }],
    ['google', 'the iOS client', {}],
    ['google', 'the Android client', { aud: ANDROID_CLIENT_ID, azp: ANDROID_CLIENT_ID }],
    ['google', 'the issuer without a scheme', { iss: 'accounts.google.com' }],
    ['google', 'email_verified as a string', { email_verified: 'true' }],
])('%s accepts %s', async (provider, _description, claims) => {
    await expect(signIn(provider, claims)).resolves.toEqual({ customToken: manager.id });
});

test.each([
    ['entra', 'a version 1 token', { iss: `https://sts.windows.net/${TENANT_ID}/` }, 'invalid_token'],
    [
        'entra',
        'a guest from another tenant',
        { idp: `https://sts.windows.net/${ENTRA_CLIENT_ID}/` },
        'no_manager_account',
    ],
    ['google', 'another client', { aud: '1234-web.apps.googleusercontent.com' }, 'invalid_token'],
    ['google', 'an unverified address', { email_verified: 'false' }, 'no_manager_account'],
])('%s refuses %s', async (provider, _description, claims, reason) => {
    await expect(signIn(provider, claims)).rejects.toMatchObject({ reason });
});

test("an outage of the provider's key endpoint is not reported as an invalid token", async () => {
    const error = new errors.JOSEError('Expected 200 OK from the JSON Web Key Set HTTP response');
    await expect(signIn('google', {}, () => Promise.reject(error))).rejects.toBe(error);
});
