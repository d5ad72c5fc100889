import HomeScreen from './HomeScreen';

export default { screens: { Home: HomeScreen } };
