import { decodeJwt, UnsecuredJWT } from 'jose';
import { readConfig } from '../../functions/config.js';
import { exchangeIdToken } from '../../functions/signIn/exchangeIdToken.js';
import { createEntraProvider, createGoogleProvider } from '../../functions/signIn/providers.js';
import { callFunction, db } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import { issueIdToken, NONCE } from '../support/idTokens.js';

const NO_ACCOUNT = { status: 'PERMISSION_DENIED', reason: 'no_manager_account' };
const INVALID_TOKEN = { status: 'UNAUTHENTICATED', reason: 'invalid_token' };

const exchangeToken = (provider, idToken) => callFunction('exchangeIdToken', { provider, idToken, nonce: NONCE });
const signIn = async (provider, email, claims) => exchangeToken(provider, await issueIdToken(provider, email, claims));

let managers;
beforeAll(async () => ({ managers } = await createCompany()));

describe.each(['entra', 'google'])('%s', (provider) => {
    test('binds the subject at the first sign-in and requires it afterwards', async () => {
        const { id, unitIds, loginEmail } = managers.regional;
        const { customToken } = await signIn(provider, loginEmail.toUpperCase());
        expect(decodeJwt(customToken).uid).toBe(id);
        expect(decodeJwt(customToken).claims).toEqual({ unitIds });
        await expect(signIn(provider, loginEmail, { sub: 'other', oid: 'other' })).rejects.toMatchObject(NO_ACCOUNT);
        await expect(signIn(provider, loginEmail)).resolves.toHaveProperty('customToken');
    });

    test.each([
        ['issuer', { iss: 'https://issuer.example' }],
        ['audience', { aud: 'other-client' }],
        ['nonce', { nonce: 'other-nonce' }],
        ['expiry', { exp: 1_000_000 }],
    ])('refuses a wrong %s', async (_claim, claims) => {
        await expect(signIn(provider, managers.local.loginEmail, claims)).rejects.toMatchObject(INVALID_TOKEN);
    });

    test('refuses a wrong or missing signature', async () => {
        const idToken = await issueIdToken(provider, managers.local.loginEmail);
        const otherSignature = (await issueIdToken(provider, 'other@zrno.example')).split('.')[2];
        for (const forgedToken of [
            idToken.replace(/[^.]+$/, otherSignature),
            new UnsecuredJWT(decodeJwt(idToken)).encode(),
            'text',
        ]) {
            await expect(exchangeToken(provider, forgedToken)).rejects.toMatchObject(INVALID_TOKEN);
        }
    });

    test('refuses a login that is not a manager', async () => {
        await expect(signIn(provider, 'nobody@zrno.example')).rejects.toMatchObject(NO_ACCOUNT);
    });

    test('refuses everyone without configuration', async () => {
        const config = readConfig({ ENTRA_CLIENT_ID: 'client', GOOGLE_CLIENT_IDS: 'client' });
        const identityProviders = {
            entra: createEntraProvider(config.entra),
            google: createGoogleProvider(config.google),
        };
        await expect(
            exchangeIdToken({ identityProviders }, { provider, idToken: 'token', nonce: NONCE }),
        ).rejects.toMatchObject({ reason: 'provider_not_configured' });
    });
});

test.each([
    ['entra', 'another tenant', { tid: 'other-tenant' }],
    ['entra', 'a guest with another identity provider', { idp: 'live.com' }],
    ['entra', 'a guest account', { acct: 1 }],
    ['google', 'another domain', { hd: 'other.example' }],
    ['google', 'a consumer account', { hd: null }],
    ['google', 'an unverified address', { email_verified: false }],
])('%s refuses %s', async (provider, _description, claims) => {
    await expect(signIn(provider, managers.local.loginEmail, claims)).rejects.toMatchObject(NO_ACCOUNT);
});

test('entra ignores the email claim', async () => {
    await expect(signIn('entra', 'nobody@zrno.example', { email: managers.local.loginEmail })).rejects.toMatchObject(
        NO_ACCOUNT,
    );
});

test.each([{ active: false }, { unitIds: [] }])('refuses a manager with %j', async (changes) => {
    const { local } = (await createCompany()).managers;
    await db.doc(`managers/${local.id}`).update(changes);
    await expect(signIn('google', local.loginEmail)).rejects.toMatchObject(NO_ACCOUNT);
});
