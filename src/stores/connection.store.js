import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { setNetworkEnabled } from '../services/firebase.service';

export const useConnectionStore = create(() => ({ hasNetwork: true, failingListenerKeys: [] }));

export const selectIsOffline = (state) => !state.hasNetwork || state.failingListenerKeys.length > 0;

export const useIsOffline = () => useConnectionStore(selectIsOffline);

export const setListenerFailing = (key, isFailing) => {
    const keys = useConnectionStore.getState().failingListenerKeys;
    if (keys.includes(key) !== isFailing) {
        useConnectionStore.setState({
            failingListenerKeys: isFailing ? [...keys, key] : keys.filter((other) => other !== key),
        });
    }
};

export const watchNetwork = () => {
    // The listeners show whether the server is reachable, so NetInfo's probe of a third-party URL stays off.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
        const hasNetwork = isConnected !== false;
        if (hasNetwork !== useConnectionStore.getState().hasNetwork) {
            useConnectionStore.setState({ hasNetwork });
            setNetworkEnabled(hasNetwork);
        }
    });
};
