import { create } from 'zustand';

/** `overlays` is in opening order, so its last entry is on top. */
export const useOverlayStore = create(() => ({ overlays: [], confirmation: null }));

export const setOverlay = (overlay) =>
    useOverlayStore.setState(({ overlays }) => ({
        overlays: overlays.some(({ id }) => id === overlay.id)
            ? overlays.map((other) => (other.id === overlay.id ? overlay : other))
            : [...overlays, overlay],
    }));

export const removeOverlay = (overlayId) =>
    useOverlayStore.setState(({ overlays }) => ({ overlays: overlays.filter(({ id }) => id !== overlayId) }));

export const clearOverlays = () => useOverlayStore.setState({ overlays: [] });

export const settleConfirmation = (isConfirmed) => {
    useOverlayStore.getState().confirmation?.resolve(isConfirmed);
    useOverlayStore.setState({ confirmation: null });
};

/** @type {(options: {title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}) => Promise<boolean>} */
export const requestConfirmation = (options) =>
    new Promise((resolve) => {
        settleConfirmation(false);
        useOverlayStore.setState({ confirmation: { ...options, resolve } });
    });
