import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (onChange) => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
};

const isAppActive = () => !['inactive', 'background'].includes(AppState.currentState);

export const useIsAppActive = () => useSyncExternalStore(subscribeToAppState, isAppActive);
