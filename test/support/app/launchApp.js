/* eslint-env jest */
import './hermesGlobals';
import { act, render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

/** Runs the due timers, and the effects and queries that they start. It needs Jest's fake timers. */
export const flushUpdates = async () => {
    for (let round = 0; round < 4; round += 1) {
        await act(() => jest.advanceTimersByTimeAsync(5));
    }
};

/** @type {(requireEntryPoint: () => void, config: object) => Function} `config` holds the values of `.env`. */
export const loadRootComponent = (requireEntryPoint, config) => {
    NativeModules.RNCConfigModule.getConfig.mockReturnValue({ config });
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    requireEntryPoint();
    const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Smena');
    return getRootComponent();
};

/** @type {(Root: Function) => Promise<void>} */
export const launchApp = async (Root) => {
    render(<Root />);
    await flushUpdates();
};
