import Mapbox, { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createMapView } from '../../src/adapters/createMapView';
import { systemTray } from '../../src/adapters/systemTray';
import { registerServices } from '../../src/context/appServices';
import LocationMap from '../../src/screens/map/LocationMap';
import { ColorSchemeContext } from '../../src/theme/useTheme';

const MESSAGE = {
    managerId: 'jelena',
    id: null,
    title: 'Late: Ana',
    body: 'Bar <b>& Grill',
    targetType: 'employee',
    targetId: 'ana',
};

afterEach(() => jest.clearAllMocks());

test('the system tray reports a denied permission', async () => {
    notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED });
    expect(await systemTray.requestPermission()).toBe(false);
});

test.each([
    ['android', 'Bar &lt;b&gt;&amp; Grill', 3],
    ['ios', 'Bar <b>& Grill', 2],
])(
    'on %s a message is displayed as typed, and each tap returns it',
    async (platform, expectedBody, expectedTapCount) => {
        jest.replaceProperty(Platform, 'OS', platform);
        await systemTray.display(MESSAGE);
        const [notification] = notifee.displayNotification.mock.lastCall;
        expect(notification.body).toBe(expectedBody);

        const handlePress = jest.fn();
        notifee.getInitialNotification.mockResolvedValue({ notification });
        systemTray.onPress(handlePress);
        for (const subscribe of [notifee.onForegroundEvent, notifee.onBackgroundEvent]) {
            const [handleEvent] = subscribe.mock.lastCall;
            await handleEvent({ type: EventType.DISMISSED, detail: { notification } });
            await handleEvent({ type: EventType.PRESS, detail: { notification } });
        }
        expect(handlePress.mock.calls).toEqual(Array(expectedTapCount).fill([MESSAGE]));
    },
);

test('the Mapbox view fits the locations, follows the theme, and reports a pressed pin', () => {
    registerServices({ MapView: createMapView('pk.test') });
    const condition = { tone: 'warning', icon: 'clock', label: '1 late' };
    const locations = [
        { id: 'dorcol', name: 'Dorćol', lat: 44.82, lng: 20.46, condition },
        { id: 'sofia', name: 'София', lat: 42.69, lng: 23.32, condition },
    ];
    const handleSelect = jest.fn();
    render(
        <ColorSchemeContext.Provider value="dark">
            <LocationMap locations={locations} onSelect={handleSelect} />
        </ColorSchemeContext.Provider>,
    );
    const layoutEvent = { nativeEvent: { layout: { width: 390, height: 700 } } };
    fireEvent(screen.root, 'layout', layoutEvent);
    const mapView = screen.UNSAFE_getByType(MapView);
    fireEvent(mapView.children[0], 'layout', layoutEvent);

    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(mapView.props.styleURL).toContain('dark');
    expect(mapView.props.children[0]).toMatchObject({
        type: Camera,
        props: { bounds: { ne: [23.32, 44.82], sw: [20.46, 42.69] } },
    });
    expect(screen.UNSAFE_getAllByType(MarkerView).map(({ props }) => props.coordinate)).toEqual([
        [20.46, 44.82],
        [23.32, 42.69],
    ]);
    fireEvent.press(screen.getByRole('button', { name: 'София: 1 late' }));
    expect(handleSelect).toHaveBeenCalledWith('sofia');
});
