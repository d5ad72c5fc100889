import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { flushUpdates, launchApp, loadRootComponent } from '../support/app/launchApp';

jest.useFakeTimers();

const Root = loadRootComponent(() => require('../../dev/phone'), {});

test('a debug build needs no .env, and signs in with the local identity provider', async () => {
    await launchApp(Root);
    NativeModules.RNAppAuth.authorize.mockRejectedValue({ code: 'access_denied' });
    fireEvent.press(screen.getByRole('button', { name: 'Sign in with Microsoft Entra ID' }));
    await flushUpdates();
    expect(NativeModules.RNAppAuth.authorize.mock.lastCall).toEqual(
        expect.arrayContaining([
            'http://127.0.0.1:9602',
            'smena-dev',
            { provider: 'entra', nonce: expect.any(String) },
        ]),
    );
});
