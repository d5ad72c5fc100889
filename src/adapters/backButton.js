import { BackHandler } from 'react-native';

export const backButton = {
    /** Consumes presses of the Android back button until the returned function is called. */
    subscribe: (handlePress) => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handlePress();
            return true;
        });
        return () => subscription.remove();
    },
    /** Runs Android's default action for the button on an app's first screen. */
    leaveApp: () => BackHandler.exitApp(),
};
