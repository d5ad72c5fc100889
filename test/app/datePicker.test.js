import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { NativeModules, Platform } from 'react-native';
import { backButton } from '../../src/adapters/backButton';
import DatePicker from '../../src/adapters/DatePicker';
import OverlayHost from '../../src/components/OverlayHost';
import { registerServices } from '../../src/context/appServices';
import i18n from '../../src/i18n';
import { useLockStore } from '../../src/stores/lock.store';

// Jest resolves iOS files, so this selects the library's implementation by Platform.OS.
jest.mock(
    '@react-native-community/datetimepicker',
    () => (props) =>
        require(
            `@react-native-community/datetimepicker/src/datetimepicker.${require('react-native').Platform.OS}`,
        ).default(props),
);
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () =>
    require('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => {
    const renderIosView = (props) => require('react/jsx-runtime').jsx('RNDateTimePicker', props);
    return Object.assign(renderIosView, { date: require('react-native').NativeModules.RNCDatePicker });
});

const { RNCDatePicker } = NativeModules;
const SELECTED_TIMESTAMP = new Date(2027, 2, 31, 23, 30).getTime();

const openPicker = (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    registerServices({ backButton });
    useLockStore.setState({ isLocked: false });
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    render(
        <I18nextProvider i18n={i18n}>
            <OverlayHost>
                <DatePicker title="First day" date="2027-03-28" {...handlers} />
            </OverlayHost>
        </I18nextProvider>,
    );
    return handlers;
};

test('the iOS picker returns the local date once it is confirmed', async () => {
    const { onSelect } = openPicker('ios');
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
        nativeEvent: { timestamp: SELECTED_TIMESTAMP },
    });
    expect(onSelect).not.toHaveBeenCalled();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
    expect(onSelect).toHaveBeenCalledWith('2027-03-31');
});

test('the Android dialog opens at the given date, and returns the local date', async () => {
    RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: SELECTED_TIMESTAMP });
    const { onSelect } = openPicker('android');
    await waitFor(() => expect(onSelect).toHaveBeenCalledWith('2027-03-31'));
    expect(RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
        value: new Date(2027, 2, 28).getTime(),
        dialogButtons: { positive: { label: 'Done' } },
    });
});

test('cancelling the Android dialog closes the picker', async () => {
    RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    const { onClose } = openPicker('android');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('locking the app dismisses the Android dialog', () => {
    RNCDatePicker.open.mockReturnValue(new Promise(() => {}));
    openPicker('android');
    RNCDatePicker.dismiss.mockClear();
    act(() => useLockStore.setState({ isLocked: true }));
    expect(RNCDatePicker.dismiss).toHaveBeenCalled();
});
