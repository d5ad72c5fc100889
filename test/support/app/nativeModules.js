/* eslint-env jest */
// Replaces the native side of each library, with the library's own mock where it has one. Its JavaScript still runs.
import { NativeModules } from 'react-native';

jest.mock('react-native-safe-area-context', () => ({
    ...require('react-native-safe-area-context/jest/mock').default,
    useSafeAreaInsets: () => ({ top: 24, right: 48, bottom: 16, left: 30 }),
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('@rnmapbox/maps', () => {
    require('@rnmapbox/maps/setup-jest');
    return jest.requireActual('@rnmapbox/maps');
});
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-nitro-modules', () => {
    const device = { id: 'back', position: 'back', hasTorch: true };
    const deviceFactory = {
        cameraDevices: [device],
        getDefaultCamera: (position) => (position === 'back' ? device : undefined),
        addOnCameraDevicesChangedListener: () => ({ remove: jest.fn() }),
    };
    const hybridObjects = { CameraFactory: { createDeviceFactory: async () => deviceFactory } };
    return {
        NitroModules: { createHybridObject: (name) => (hybridObjects[name] ??= {}) },
        getHostComponent: (name) => name,
        callback: (handler) => handler,
    };
});

// Without this hook, libraries assume a remote debugger and avoid synchronous native calls.
globalThis.nativeCallSyncHook = jest.fn();

const keychainItems = new Map();

Object.assign(NativeModules, {
    ReactNativeBlobUtil: {
        getConstants: () => ({}),
        fetchBlob: jest.fn(),
        fetchBlobForm: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    },
    RNAppAuth: { authorize: jest.fn() },
    RNCConfigModule: { getConfig: jest.fn(() => ({ config: {} })) },
    RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
    RNDocumentPicker: {},
    RNFSManager: {
        RNFSCachesDirectoryPath: '/caches',
        RNFSDocumentDirectoryPath: '/documents',
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        downloadFile: jest.fn(),
        moveFile: jest.fn(async () => {}),
        exists: async () => false,
        mkdir: async () => {},
    },
    RNGetRandomValues: {
        getRandomBase64: (byteCount) => require('node:crypto').randomBytes(byteCount).toString('base64'),
    },
    RNKeychainManager: {
        getSupportedBiometryType: jest.fn(async () => null),
        getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
        setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
            keychainItems.set(service, { service, username, password });
            return { service };
        }),
        resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
    },
    RNLocalize: { getLocales: () => [{ languageTag: 'en-GB' }] },
});
