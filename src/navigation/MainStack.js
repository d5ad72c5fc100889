import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import CrashBoundary from '../components/CrashBoundary';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { FEATURES } from './features';

const Stack = createNativeStackNavigator();
const SCREENS = FEATURES.flatMap((feature) => Object.entries(feature.screens ?? {}));

const ScreenContainer = ({ navigation, route, children }) => (
    <ScreenFocusContext.Provider value={useIsFocused()}>
        <CrashBoundary onBack={route.name === 'Home' ? undefined : navigation.goBack}>{children}</CrashBoundary>
    </ScreenFocusContext.Provider>
);

const MainStack = () => (
    <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <ScreenContainer {...props} />}
    >
        {SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
);

export default memo(MainStack);
