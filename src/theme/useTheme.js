import { createContext, useContext } from 'react';
import { PALETTES } from './tokens';

export const ColorSchemeContext = createContext('light');

/** @type {() => {scheme: 'light' | 'dark', colors: Record<string, string>}} For props that take no class name. */
export const useTheme = () => {
    const scheme = useContext(ColorSchemeContext);
    return { scheme, colors: PALETTES[scheme] };
};
