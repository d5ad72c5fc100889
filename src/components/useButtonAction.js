import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOffline } from '../stores/connection.store';

/** A button ignores presses while a promise from `onPress` is pending. `requiresConnection` disables it offline. */
export const useButtonAction = ({ onPress, isDisabled = false, requiresConnection = false }) => {
    const [runAction, isRunning] = useAsyncAction(onPress);
    const isUnavailable = (useIsOffline() && requiresConnection) || isDisabled;
    return {
        isRunning,
        stateClasses: isUnavailable ? 'opacity-40' : '',
        pressableProps: {
            role: 'button',
            'aria-busy': isRunning,
            disabled: isUnavailable || isRunning,
            onPress: () => runAction(),
        },
    };
};
