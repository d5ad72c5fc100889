import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../utils/feedback';

/** Asks before a screen with a changed form is left. Call the returned function before leaving after a save. */
export const useDiscardGuard = (isDirty, onDiscard) => {
    const navigation = useNavigation();
    const isReleasedRef = useRef(false);
    usePreventRemove(isDirty, async ({ data }) => {
        if (isReleasedRef.current) {
            navigation.dispatch(data.action);
        } else if (await confirmDiscard()) {
            await onDiscard?.();
            navigation.dispatch(data.action);
        }
    });
    return () => {
        isReleasedRef.current = true;
    };
};
