import MapScreen from './MapScreen';

export default {
    screens: { Map: MapScreen },
    shortcuts: [{ key: 'map', order: 40, icon: 'map', labelKey: 'map.title', route: 'Map' }],
};
