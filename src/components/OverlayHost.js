import { useEffect } from 'react';
import { getServices } from '../context/appServices';
import { useStableCallback } from '../hooks/useStableCallback';
import { useOverlayStore } from '../stores/overlay.store';
import Layer from './Layer';

/** Renders the open overlays above `children`. With `isHidden`, everything stays mounted but out of reach. */
const OverlayHost = ({ isHidden = false, children }) => {
    const overlays = useOverlayStore((state) => state.overlays);
    const topOverlay = overlays.filter(({ isVisible }) => isVisible).at(-1);
    const handlesBackButton = isHidden || Boolean(topOverlay);
    const handleBackPress = useStableCallback(() =>
        isHidden ? getServices().backButton.leaveApp() : topOverlay.onClose(),
    );
    useEffect(
        () => (handlesBackButton ? getServices().backButton.subscribe(handleBackPress) : undefined),
        [handlesBackButton, handleBackPress],
    );
    return (
        <Layer isHidden={isHidden}>
            <Layer isCovered={Boolean(topOverlay)}>{children}</Layer>
            {overlays.map((overlay) => (
                <Layer key={overlay.id} isHidden={!overlay.isVisible} isCovered={overlay !== topOverlay}>
                    {overlay.content}
                </Layer>
            ))}
        </Layer>
    );
};

export default OverlayHost;
