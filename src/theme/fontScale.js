import { clamp } from 'es-toolkit/math';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from './tokens';

const BarContext = createContext(false);

/** Marks a region that does not scroll, whose text must leave room for the region that does. */
export const BarRegion = ({ children }) => <BarContext.Provider value>{children}</BarContext.Provider>;

/** @type {(isInBar?: boolean) => number} */
export const useMaxFontScale = (isInBar = false) =>
    useContext(BarContext) || isInBar ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE;

/** @type {() => number} The factor by which the system's text size enlarges an AppText at this position. */
export const useFontScale = () => clamp(useWindowDimensions().fontScale, 1, useMaxFontScale());
