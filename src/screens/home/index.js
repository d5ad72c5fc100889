import HomeScreen from './HomeScreen';
import LateArrivalsScreen from './LateArrivalsScreen';
import LateSection from './LateSection';

export default {
    screens: { Home: HomeScreen, LateArrivals: LateArrivalsScreen },
    homeSections: [{ key: 'late', order: 20, Component: LateSection }],
};
