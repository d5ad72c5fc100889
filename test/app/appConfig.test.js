import { spawnSync } from 'node:child_process';
import { parseAppConfig } from '../../src/config/parseAppConfig';

const FIREBASE = { FIREBASE_PROJECT_ID: 'zrno', FIREBASE_API_KEY: 'api-key' };
const ENTRA = { ENTRA_TENANT_ID: 'tenant', ENTRA_CLIENT_ID: 'entra-client' };
const GOOGLE = { GOOGLE_IOS_CLIENT_ID: 'ios-client', GOOGLE_ANDROID_CLIENT_ID: 'android-client' };

test.each(['ios', 'android'])('%s gets the configured providers, and its own Google client id', (platform) => {
    expect(Object.keys(parseAppConfig({ ...FIREBASE, ...ENTRA }, platform).providers)).toEqual(['entra']);
    expect(parseAppConfig({ ...FIREBASE, ...ENTRA, ...GOOGLE }, platform).providers).toMatchObject({
        entra: { clientId: 'entra-client', issuer: 'https://login.microsoftonline.com/tenant/v2.0' },
        google: { clientId: `${platform}-client` },
    });
});

test('a file with CRLF line endings gives the same configuration', () => {
    const values = { ...FIREBASE, ...GOOGLE, ENTRA_CLIENT_ID: '', MAPBOX_ACCESS_TOKEN: '' };
    const crlfValues = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}\r`]));
    expect(parseAppConfig(crlfValues, 'ios')).toEqual(parseAppConfig(values, 'ios'));
});

test.each([
    [{ ENTRA_TENANT_ID: 'tenant' }, 'missing from .env: ENTRA_CLIENT_ID'],
    [{ ENTRA_CLIENT_ID: 'entra-client' }, 'missing from .env: ENTRA_TENANT_ID'],
    [{ MAPBOX_ACCESS_TOKEN: 'sk.secret' }, 'MAPBOX_ACCESS_TOKEN in .env must be a public token'],
])('%j is refused', (values, expectedMessage) => {
    expect(() => parseAppConfig({ ...FIREBASE, ...GOOGLE, ...values }, 'ios')).toThrow(expectedMessage);
});

test('the check of a release build fails on the example file, and names every missing value', () => {
    const { status, stderr } = spawnSync(process.execPath, ['scripts/checkAppConfig.js', 'android'], {
        env: { ENVFILE: '.env.example' },
        encoding: 'utf8',
    });
    expect(status).toBe(1);
    expect(stderr).toContain('FIREBASE_PROJECT_ID, FIREBASE_API_KEY, ENTRA_CLIENT_ID or GOOGLE_ANDROID_CLIENT_ID');
});
