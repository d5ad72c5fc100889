import { NativeModules, Platform } from 'react-native';
import { biometrics, keychain } from '../../src/adapters/keychain';
import { createSso } from '../../src/adapters/sso';
import { parseAppConfig } from '../../src/config/parseAppConfig';

const { RNAppAuth, RNKeychainManager } = NativeModules;
const CONFIG_VALUES = {
    FIREBASE_PROJECT_ID: 'zrno',
    FIREBASE_API_KEY: 'api-key',
    ENTRA_TENANT_ID: 'tenant',
    ENTRA_CLIENT_ID: 'client',
};
const sso = createSso(parseAppConfig(CONFIG_VALUES, 'ios').providers);

test.each(['android', 'ios'])('on %s sign-in passes the nonce, and forces a fresh login', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    RNAppAuth.authorize.mockResolvedValue({ idToken: 'id-token', accessToken: 'access-token' });
    expect(await sso.requestIdToken('entra', 'nonce-1')).toBe('id-token');
    const parameters = RNAppAuth.authorize.mock.lastCall;
    expect(parameters).toContainEqual({ prompt: 'login', nonce: 'nonce-1' });
    const prefersEphemeralSession = parameters.at(-1);
    expect(prefersEphemeralSession).toBe(true);
});

test.each([
    ['authentication_error', 'User cancelled flow'],
    ['authentication_error', 'Data intent is null'],
    ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
    ['authentication_failed', 'Не удалось завершить операцию. (org.openid.appauth.general, ошибка -3)'],
    ['access_denied', 'The user declined to consent.'],
])('%s "%s" is a cancellation', async (code, message) => {
    RNAppAuth.authorize.mockRejectedValue({ code, message });
    expect(await sso.requestIdToken('entra', 'nonce')).toBeNull();
});

test.each([
    ['service_configuration_fetch_error', 'Network error'],
    ['invalid_client', 'The subscription of this tenant was cancelled.'],
])('%s "%s" is a failure', async (code, message) => {
    RNAppAuth.authorize.mockRejectedValue({ code, message });
    await expect(sso.requestIdToken('entra', 'nonce')).rejects.toMatchObject({ code });
});

test('the PIN record and the biometric secret are separate items that stay on the device', async () => {
    const prompt = { title: 'Confirm that it is you', cancel: 'Cancel' };
    await keychain.write('record');
    await biometrics.write('secret', prompt);
    expect(RNKeychainManager.setGenericPasswordForOptions.mock.calls.map(([options]) => options)).toMatchObject([
        { accessible: 'AccessibleWhenUnlockedThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
        {
            accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
            accessControl: 'BiometryCurrentSet',
            storage: 'KeystoreAESGCM',
            authenticationPrompt: prompt,
        },
    ]);
    await biometrics.clear();
    expect([await keychain.read(), await biometrics.read(prompt)]).toEqual(['record', null]);
});

test('a write that the keychain refuses is an error', async () => {
    RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(keychain.write('record')).rejects.toThrow('app.smena.pin was not stored');
});

test.each([
    ['FaceID', true],
    [null, false],
])('with the biometry type %s, availability is %s', async (biometryType, expected) => {
    RNKeychainManager.getSupportedBiometryType.mockResolvedValueOnce(biometryType);
    expect(await biometrics.isAvailable()).toBe(expected);
});
