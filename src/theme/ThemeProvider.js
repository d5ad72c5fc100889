import { mapValues } from 'es-toolkit/object';
import { vars } from 'nativewind';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useSettingsStore } from '../stores/settings.store';
import { PALETTES } from './tokens';
import { ColorSchemeContext } from './useTheme';

const toRgbChannels = (hexColor) =>
    hexColor
        .match(/\w\w/g)
        .map((channel) => parseInt(channel, 16))
        .join(' ');

const VARIABLES = mapValues(PALETTES, (palette) =>
    vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, toRgbChannels(color)]))),
);

const ThemeProvider = ({ children }) => {
    const theme = useSettingsStore((state) => state.theme);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = theme === 'system' ? systemScheme : theme;
    return (
        <ColorSchemeContext.Provider value={scheme}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <View className="flex-1" style={VARIABLES[scheme]}>
                <View className="flex-1 bg-background">{children}</View>
            </View>
        </ColorSchemeContext.Provider>
    );
};

export default ThemeProvider;
