import { useWindowDimensions } from 'react-native';

/** A tablet's list pane is about as wide as a phone. */
const MAX_PANE_WIDTH = 440;
const MIN_REGULAR_WIDTH = 350;
const MIN_NARROW_WIDTH = 310;

const useScaledWidth = () => {
    const { width, fontScale } = useWindowDimensions();
    return Math.min(width, MAX_PANE_WIDTH) / fontScale;
};

/** True on a small phone or with large text, where a row with two buttons has no room for an avatar. */
export const useIsNarrow = () => useScaledWidth() < MIN_REGULAR_WIDTH;

/** True when texts that normally stand side by side must be stacked. */
export const useHasLargeText = () => useScaledWidth() < MIN_NARROW_WIDTH;
