import SettingsScreen from './SettingsScreen';

export default { screens: { Settings: SettingsScreen } };
