import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useFeatureEntries } from '../context/FeatureContext';
import { useTheme } from '../theme/useTheme';

const NavigationRoot = ({ children }) => {
    const { scheme, colors } = useTheme();
    const [isReady, setIsReady] = useState(false);
    const sessionTasks = useFeatureEntries('sessionTasks');
    const theme = useMemo(() => {
        const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
        return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
    }, [scheme, colors]);
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
            {children}
            {isReady ? sessionTasks.map(({ key, Component }) => <Component key={key} />) : null}
        </NavigationContainer>
    );
};

export default NavigationRoot;
