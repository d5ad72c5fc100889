import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './components/CrashBoundary';
import { registerServices } from './context/appServices';
import i18n from './i18n';
import SessionGate from './navigation/SessionGate';
import BrandCover from './screens/lock/BrandCover';
import { watchNetwork } from './stores/connection.store';
import { restoreSession } from './stores/sessionLifecycle';
import { loadSettings } from './stores/settings.store';
import ThemeProvider from './theme/ThemeProvider';

/** `services` holds the Firebase clients and device adapters; src/adapters/index.js lists the latter. */
const App = ({ services }) => {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
        registerServices(services);
        Promise.allSettled([loadSettings().finally(restoreSession)]).then(() => setIsReady(true));
        return watchNetwork();
    }, [services]);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <I18nextProvider i18n={i18n}>
                    <ThemeProvider>
                        <CrashBoundary>{isReady ? <SessionGate /> : <BrandCover />}</CrashBoundary>
                    </ThemeProvider>
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
