import Mapbox, { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/useTheme';

const BOTTOM_CENTER = { x: 0.5, y: 1 };

/**
 * Creates the map component. It fits `viewport` (`{bounds, padding}`) whenever that object changes, and draws
 * `renderPin(pin)` with its bottom centre on each pin's `lat` and `lng`.
 */
export const createMapView = (accessToken) => {
    Mapbox.setAccessToken(accessToken);
    const MapboxView = ({ viewport, pins, renderPin }) => {
        const { scheme } = useTheme();
        useEffect(() => {
            Mapbox.setTelemetryEnabled(false);
        }, []);
        return (
            <MapView
                style={StyleSheet.absoluteFill}
                styleURL={scheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
                scaleBarEnabled={false}
                pitchEnabled={false}
                rotateEnabled={false}
            >
                <Camera defaultSettings={viewport} {...viewport} animationDuration={0} />
                {pins.map((pin) => (
                    <MarkerView key={pin.id} allowOverlap anchor={BOTTOM_CENTER} coordinate={[pin.lng, pin.lat]}>
                        {renderPin(pin)}
                    </MarkerView>
                ))}
            </MapView>
        );
    };
    return MapboxView;
};
