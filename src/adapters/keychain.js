import {
    ACCESS_CONTROL,
    ACCESSIBLE,
    getGenericPassword,
    getSupportedBiometryType,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

/** `authenticationPrompt` is `{title, cancel}`, and is shown only for an item with access control. */
const createKeychainItem = ({ service, accessControl, ...storageOptions }) => ({
    read: async (authenticationPrompt) => {
        const credentials = await getGenericPassword({ service, accessControl, authenticationPrompt });
        return credentials ? credentials.password : null;
    },
    write: async (value, authenticationPrompt) => {
        if (
            !(await setGenericPassword('smena', value, {
                service,
                accessControl,
                authenticationPrompt,
                ...storageOptions,
            }))
        ) {
            throw new Error(`keychain item ${service} was not stored`);
        }
    },
    clear: () => resetGenericPassword({ service }),
});

export const keychain = createKeychainItem({
    service: 'app.smena.pin',
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
});

/** A secret that only the currently enrolled faces or fingerprints release. */
export const biometrics = {
    ...createKeychainItem({
        service: 'app.smena.biometrics',
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
    }),
    isAvailable: async () => Boolean(await getSupportedBiometryType()),
};
