import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { getServices } from '../../context/appServices';
import LocationPin from './LocationPin';
import { createViewport, getExtent, layOutPins } from './mapLayout';

/** Every element of `locations` has coordinates. */
const LocationMap = ({ locations, onSelect }) => {
    const { MapView } = getServices();
    const [size, setSize] = useState(null);
    const [west, east, south, north] = getExtent(locations);
    // A change of status must not undo the manager's panning.
    const viewport = useMemo(() => createViewport([west, east, south, north]), [west, east, south, north]);
    return (
        <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            {size?.width > 0 ? (
                <MapView
                    size={size}
                    viewport={viewport}
                    pins={layOutPins(locations, size)}
                    renderPin={(pin) => <LocationPin pin={pin} onPress={() => onSelect(pin.id)} />}
                />
            ) : null}
        </View>
    );
};

export default LocationMap;
