import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { removeOverlay, setOverlay } from '../stores/overlay.store';

/**
 * Renders `children` in the OverlayHost: above every screen, below the lock screen, and outside the screen's own
 * React context. The back button calls `onClose`.
 */
const Overlay = ({ onClose, children }) => {
    const id = useId();
    const isVisible = useContext(ScreenFocusContext);
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    useLayoutEffect(() => setOverlay({ id, isVisible, onClose, content: children }));
    useLayoutEffect(() => () => removeOverlay(id), [id]);
    return null;
};

export default Overlay;
