import { getDeviceState } from './deviceState';
import { createKeychainItem } from './keychain';

const item = createKeychainItem('biometrics');

export const biometrics = {
    ...item,
    isAvailable: async () => getDeviceState('biometrics') !== 'none',
    read: async () => {
        if (getDeviceState('biometrics') !== 'pass') {
            throw Object.assign(new Error('biometric authentication failed'), { code: 'E_AUTH_ERROR' });
        }
        return item.read();
    },
};
