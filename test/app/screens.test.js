// Runs index.js with the real adapters and compiled styles. The tests share one app, and run in order.
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { kebabCase } from 'es-toolkit/string';
import {
    BackHandler,
    DeviceEventEmitter,
    Dimensions,
    Keyboard,
    KeyboardAvoidingView,
    NativeModules,
} from 'react-native';
import { TEST_LOGINS } from '../../dev/logins';
import { flushUpdates, launchApp, loadRootComponent } from '../support/app/launchApp';
import { readScriptOutput } from '../support/app/readScriptOutput';
import { listRecords } from '../support/app/sampleListeners';

jest.mock('../../src/services/listener.service', () => require('../support/app/sampleListeners'));
jest.useFakeTimers();

// The entry point loads first, so that the modules are evaluated in its order.
const Root = loadRootComponent(() => require('../../index'), {
    FIREBASE_PROJECT_ID: 'demo-smena',
    FIREBASE_API_KEY: 'api-key',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    MAPBOX_ACCESS_TOKEN: 'pk.test',
});
const { FEATURES } = require('../../src/navigation/features');
const { default: HomeScreen } = require('../../src/screens/home/HomeScreen');
const { useLockStore } = require('../../src/stores/lock.store');
const { useSettingsStore } = require('../../src/stores/settings.store');

const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const ROUTES = FEATURES.flatMap((feature) => Object.keys(feature.screens ?? {}));

const findId = (collection, predicate = Boolean) => listRecords(collection).find(predicate).id;
const manager = listRecords('managers').find(({ loginEmail }) => loginEmail === TEST_LOGINS.regionalManager.email);
const { employeeId } = listRecords('documents')[0];
const ROUTE_PARAMS = {
    Document: { documentId: findId('documents') },
    EmployeeProfile: { employeeId },
    EquipmentItem: { itemId: findId('equipmentItems') },
    FileViewer: { title: 'Photo', sources: [{ name: 'photos/scanner.jpg', contentType: 'image/jpeg' }] },
    LeaveRequest: { leaveRequestId: findId('leaveRequests', ({ status }) => status === 'pending') },
    ManualEntry: { employeeId },
    OpenShift: { id: findId('shifts', ({ isOpen }) => isOpen) },
    SignedOriginal: { documentId: findId('documents') },
    SwapRequest: { id: findId('swapRequests') },
};

const claims = { sub: manager.id, unitIds: manager.unitIds, iat: 1, exp: 3601, auth_time: 1 };
const idToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
const RESPONSES_BY_ENDPOINT = {
    exchangeIdToken: { result: { customToken: 'custom-token' } },
    'accounts:signInWithCustomToken': { idToken, refreshToken: 'refresh-token', expiresIn: '3600' },
    'accounts:lookup': { users: [{ localId: manager.id }] },
};

const pressButton = async (name) => {
    fireEvent.press(screen.getByRole('button', { name }));
    await flushUpdates();
};

const listHostViews = (root = screen.UNSAFE_root) => root.findAll(({ type }) => typeof type === 'string');

const openRoute = async (name, size = WINDOW_SIZES.phone) => {
    const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
    const routes = name === 'Home' ? [] : [{ name, params: ROUTE_PARAMS[name] }];
    act(() => {
        Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
        navigation.reset({ routes: [navigation.getState().routes[0], ...routes] });
    });
    await flushUpdates();
    // The test renderer computes no layout, and the schedule grid and the map wait for theirs.
    const event = { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist: () => {} };
    await act(async () => listHostViews().forEach(({ props }) => props.onLayout?.(event)));
    await flushUpdates();
};

const expectNativeRendering = () => {
    expect(screen.queryByText('This screen stopped working')).toBeNull();
    const bareTexts = listHostViews()
        .flatMap(({ type, children }) => (type === 'Text' ? [] : children))
        .filter((child) => typeof child === 'string');
    expect(bareTexts).toEqual([]);
    // A class name that reaches a native view was not converted to a style.
    expect(listHostViews().flatMap(({ props }) => props.className || props.contentContainerClassName || [])).toEqual(
        [],
    );
};

const consoleMessages = [];
const backHandlers = new Set();

// Android calls the newest handler first, until one consumes the press.
const pressBackButton = async () => {
    await act(async () => [...backHandlers].reverse().some((handlePress) => handlePress()));
    await flushUpdates();
};

beforeAll(async () => {
    // Only sign-in gets a response. Commands and Firestore writes stay pending.
    globalThis.fetch = (url) =>
        new Promise((resolve) => {
            const body = RESPONSES_BY_ENDPOINT[new URL(url).pathname.split('/').at(-1)];
            return body && resolve(Response.json(body));
        });
    globalThis.XMLHttpRequest = jest.fn(() => ({ open() {}, setRequestHeader() {}, send() {}, abort() {} }));
    // NativeWind reports a remount with console.log.
    for (const level of ['error', 'warn', 'log']) {
        jest.spyOn(console, level).mockImplementation((...parts) => consoleMessages.push(parts.join(' ')));
    }
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
        backHandlers.add(handler);
        return { remove: () => backHandlers.delete(handler) };
    });
    await launchApp(Root);
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));

afterAll(cleanup);

test('index.js starts at a styled sign-in screen with a button for the one configured provider', () => {
    expect(screen.getByRole('button', { name: /^Sign in with/ })).toHaveTextContent(/Google Workspace/);
    expect(screen.getByText('Smena')).toHaveStyle({
        fontFamily: 'Inter-Bold',
        fontSize: 24,
        lineHeight: 30,
        color: 'rgba(16, 24, 40, 1)',
    });
    act(() => useSettingsStore.setState({ theme: 'dark' }));
    expect(screen.getByText('Smena')).toHaveStyle({ color: 'rgba(245, 245, 246, 1)' });
});

test('signing in and creating a PIN opens Home', async () => {
    NativeModules.RNAppAuth.authorize.mockResolvedValue({ idToken: 'provider-token' });
    await pressButton(/^Sign in with/);
    for (const name of [...'2580', 'Continue', ...'2580']) {
        await pressButton(name);
    }
    await flushUpdates();
    expect(screen.getAllByText('Dorćol')).not.toHaveLength(0);
});

describe.each(Object.entries(WINDOW_SIZES))('on a %s', (_device, size) => {
    test.each(ROUTES)('%s renders, with each of its tabs', async (name) => {
        await openRoute(name, size);
        expectNativeRendering();
        for (let index = 0; index < screen.queryAllByRole('tab').length; index += 1) {
            fireEvent.press(screen.getAllByRole('tab')[index]);
            await flushUpdates();
            expectNativeRendering();
        }
    });
});

test('the screenshots include a stop named after each route, and no name twice', () => {
    const stopNames = readScriptOutput('printStopNames.js');
    expect(stopNames).toEqual(expect.arrayContaining(ROUTES.map(kebabCase)));
    expect([...new Set(stopNames)]).toEqual(stopNames);
});

test('a screen that throws offers Back and Retry, which opens it again', async () => {
    const useManager = jest.spyOn(require('../../src/hooks/useOrganization'), 'useManager');
    await openRoute('Settings');
    useManager.mockReturnValue({ employeeName: {} });
    await pressButton(/^Language/);
    expect(screen.getByText('This screen stopped working')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
    expect(consoleMessages.splice(0)).not.toEqual([]);
    useManager.mockRestore();
    await pressButton('Retry');
    expect(screen.getByText('Change PIN')).toBeVisible();
});

test('a form shrinks by the part that the keyboard covers', async () => {
    await openRoute('BonusForm');
    await act(async () =>
        DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 544, height: 300 } }),
    );
    const form = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    expect(listHostViews(form)[0]).toHaveStyle({ flexGrow: 1, paddingBottom: 300 });
    await act(async () => DeviceEventEmitter.emit('keyboardWillHide'));
});

test('the back button dismisses the keyboard and asks before it discards a form, then closes only the sheet', async () => {
    await openRoute('BonusForm');
    fireEvent.changeText(screen.getByLabelText(/^Amount/), '1500');
    await flushUpdates();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    expect(dismissKeyboard).toHaveBeenCalled();

    await pressBackButton();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByDisplayValue('1500')).toBeVisible();
});

test('the lock screen hides an open sheet, and the back button leaves the app without reaching it', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await pressBackButton();
    await act(async () => useLockStore.setState({ isLocked: true }));
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
    await pressButton('Sign out');
    await pressButton('Cancel');
    expect(screen.getByText('Discard your changes?', { includeHiddenElements: true })).not.toBeVisible();
    for (const digit of '2580') {
        await pressButton(digit);
    }
    expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a sheet stays inside the safe area', () => {
    expect(screen.getByLabelText('Discard your changes?')).toHaveStyle({
        marginTop: 40,
        paddingLeft: 30,
        paddingRight: 48,
    });
});
