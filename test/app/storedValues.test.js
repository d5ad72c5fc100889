// Starts index.js on a device that holds STORED_VALUES. They are what version 1 of the format wrote, so a change
// of format adds a migration and a new fixture, and leaves these as they are.
import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@smena/functions/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { flushUpdates, launchApp, loadRootComponent } from '../support/app/launchApp';
import STORED_OUTBOX from '../support/app/storedOutboxV1.json';
import STORED_VALUES from '../support/app/storedValuesV1.json';

// The server never answers, so everything on screen comes from the device.
jest.mock('../../src/services/listener.service', () => ({
    openListener: () => () => {},
    onListenersInSync: () => () => {},
}));
jest.mock('../../src/services/auth.service', () => ({
    authenticateWithProvider: async () => ({ managerId: 'marko', unitIds: ['dorcol'], authenticatedAt: Date.now() }),
    discardCredentials: async () => {},
    onAuthenticatedIdChanged: () => () => {},
}));
jest.useFakeTimers({ now: STORED_VALUES.storage['smena/session'].value.authenticatedAt });

const Root = loadRootComponent(() => require('../../index'), {
    FIREBASE_PROJECT_ID: 'demo-smena',
    FIREBASE_API_KEY: 'api-key',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
});
const { fileSystem } = require('../../src/adapters/files/fileSystem');
const { keychain } = require('../../src/adapters/keychain');
const { useOutboxStore } = require('../../src/stores/outbox.store');
const { useScheduleEditorStore } = require('../../src/stores/scheduleEditor.store');
const { endSession } = require('../../src/stores/session.store');
const { useSettingsStore } = require('../../src/stores/settings.store');

const { RNKeychainManager } = NativeModules;
const EDITS_KEY = 'smena/scheduleEdits/marko';
const QUEUE_KEY = 'smena/photoQueue/marko';
const EDITS_ALERT = /unsent schedule changes on this device were damaged/;
const QUEUE_ALERT = /list of forms and photos waiting on this device was damaged/;
const RESTORED_TEXT = 'Restored from where you left off.';
const storedEdits = STORED_VALUES.storage[EDITS_KEY].value;
const storedQueue = STORED_VALUES.storage[QUEUE_KEY].value;
const STORES = {
    storage: AsyncStorage,
    cache: createAsyncStorage('smena-cache'),
    keychain: { setItem: (_key, text) => keychain.write(text) },
};

const launchDevice = async (textsByKey = {}) => {
    for (const [storeName, values] of Object.entries(STORED_VALUES)) {
        for (const [key, value] of Object.entries(values)) {
            await STORES[storeName].setItem(key, textsByKey[key] ?? JSON.stringify(value));
        }
    }
    await launchApp(Root);
};

const pressButtons = async (...names) => {
    for (const name of names) {
        fireEvent.press(screen.getByRole('button', { name }));
        await flushUpdates();
    }
};

const unlockDevice = async (textsByKey) => {
    await launchDevice(textsByKey);
    await pressButtons(...'2580');
};

beforeAll(() => {
    globalThis.fetch = () => new Promise(() => {});
    globalThis.XMLHttpRequest = jest.fn(() => ({ open() {}, setRequestHeader() {}, send() {}, abort() {} }));
    jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(async () => {
    await act(async () => endSession('signedOut'));
    await flushUpdates();
});

test('the settings, session, PIN, cache, schedule edits and photo queue of format version 1 open', async () => {
    await unlockDevice();
    expect(useSettingsStore.getState()).toEqual({ locale: 'sr', theme: 'dark' });
    expect(screen.getByText(/^Dorćol · /)).toBeVisible();
    expect(useScheduleEditorStore.getState().editsBySchedule).toMatchObject(storedEdits);
    expect(useOutboxStore.getState()).toMatchObject(storedQueue);
    expect(screen.queryByText(/oštećen/)).toBeNull();
});

describe('with a corrupt language, which falls back to the device’s', () => {
    const corruptValues = (text, ...keys) =>
        Object.fromEntries(['smena/settings/locale', ...keys].map((key) => [key, text]));
    const CORRUPT_TEXTS = ['{"version":1,"val', '{"version":1,"value":7}'];

    test.each(CORRUPT_TEXTS)(
        '%s as the theme, cache and unsent work opens Home, which reports the loss',
        async (text) => {
            await unlockDevice(
                corruptValues(text, 'smena/settings/theme', EDITS_KEY, QUEUE_KEY, ...Object.keys(STORED_VALUES.cache)),
            );
            expect(useSettingsStore.getState()).toEqual({ locale: 'en', theme: 'system' });
            expect(screen.getByText(EDITS_ALERT)).toBeVisible();
            expect(screen.getByText(QUEUE_ALERT)).toBeVisible();
            expect(await Promise.all([EDITS_KEY, QUEUE_KEY].map((key) => AsyncStorage.getItem(key)))).not.toContain(
                text,
            );
        },
    );

    test('one corrupt week or photo does not discard the others', async () => {
        await unlockDevice({
            ...corruptValues(''),
            [EDITS_KEY]: JSON.stringify({ value: { ...storedEdits, 'dorcol_2027-02-01': { changes: 7 } } }),
            [QUEUE_KEY]: JSON.stringify({ value: { ...storedQueue, uploads: [{}, ...storedQueue.uploads] } }),
        });
        expect(useScheduleEditorStore.getState().editsBySchedule).toMatchObject(storedEdits);
        expect(useOutboxStore.getState()).toMatchObject(storedQueue);
        expect(screen.getByText(EDITS_ALERT)).toBeVisible();
        expect(screen.getByText(QUEUE_ALERT)).toBeVisible();
    });

    test('a handover that is stored under its kind resumes in its form', async () => {
        await unlockDevice(corruptValues(''));
        await pressButtons(/Unfinished equipment issue/);
        expect(screen.getByText(RESTORED_TEXT)).toBeVisible();
        expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('LT-3007');
        expect(screen.getByRole('button', { name: 'Photo 1' })).toBeVisible();
    });

    test('a form and a request of format version 1 open', async () => {
        await unlockDevice({ ...corruptValues(''), [QUEUE_KEY]: JSON.stringify(STORED_OUTBOX) });
        expect(screen.getByRole('button', { name: /Leave decision/ })).toHaveTextContent(/Not known yet/);
        await pressButtons('Bonus request');
        expect(screen.getByText(RESTORED_TEXT)).toBeVisible();
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.250,5');
        expect(JSON.parse(await AsyncStorage.getItem(QUEUE_KEY))).toEqual(STORED_OUTBOX);
    });

    test('the file of a corrupt entry is deleted, and those of other entries and managers are kept', async () => {
        const listFiles = jest
            .spyOn(fileSystem, 'list')
            .mockResolvedValue([1, 2, 3, 4, 5].map((number) => `photos/photo-${number}.jpg`));
        const removeFile = jest.spyOn(fileSystem, 'remove');
        await AsyncStorage.setItem('smena/photoQueue/jelena', '{"value":{"uploads":[{"name":"photos/photo-5.jpg"');
        const uploads = [{ photo: { name: 'photos/photo-4.jpg' } }, ...storedQueue.uploads];
        await unlockDevice({
            ...corruptValues(''),
            [QUEUE_KEY]: JSON.stringify({ value: { ...storedQueue, uploads } }),
        });
        expect(removeFile.mock.calls.flat().filter((name) => name.startsWith('photos'))).toEqual([
            'photos/photo-4.jpg',
        ]);
        [listFiles, removeFile].forEach((spy) => spy.mockRestore());
    });

    test.each(['smena/session', 'pin'])('a corrupt %s asks for a sign-in and keeps the unsent work', async (key) => {
        await launchDevice(corruptValues(CORRUPT_TEXTS[0], key));
        expect(screen.getByText('Your session has ended. Sign in again.')).toBeVisible();
        expect(JSON.parse(await AsyncStorage.getItem(EDITS_KEY)).value).toEqual(storedEdits);
    });

    const buildSessionText = (fields) =>
        JSON.stringify({ value: { ...STORED_VALUES.storage['smena/session'].value, ...fields } });

    test.each([
        ['is seven days old', { 'smena/session': buildSessionText({ authenticatedAt: Date.now() - 7 * DAY_MS }) }],
        ['has the PIN of another manager', { 'smena/session': buildSessionText({ managerId: 'jelena' }) }],
        ['has a PIN from before the app was reinstalled', { 'smena/isInstalled': '' }],
    ])('a session that %s is not resumed, and its cache is cleared', async (_description, textsByKey) => {
        await launchDevice({ ...corruptValues(''), ...textsByKey });
        expect(screen.getByText('Your session has ended. Sign in again.')).toBeVisible();
        expect(await STORES.cache.getAllKeys()).toEqual([]);
    });

    test('a PIN record that the keychain cannot decrypt is replaced after a sign-in', async () => {
        await launchDevice(corruptValues('', 'smena/session'));
        RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('decryption failed'));
        await pressButtons(/^Sign in with/);
        expect(screen.getByText('Create a PIN')).toBeVisible();
    });

    test('a full device says why it cannot sign in', async () => {
        await launchDevice(corruptValues('', 'smena/session'));
        jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
        await pressButtons(/^Sign in with/);
        expect(screen.getByText(/Free up some space/)).toBeVisible();
    });

    test('a full device, which cannot count a PIN attempt, stays locked and says why', async () => {
        await launchDevice(corruptValues(''));
        RNKeychainManager.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('ENOSPC'));
        await pressButtons(...'2580');
        expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
        expect(screen.getByText('Smena is locked')).toBeVisible();
    });
});
