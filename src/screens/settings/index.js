import DataLossAlerts from './DataLossAlerts';
import SettingsScreen from './SettingsScreen';

export default {
    screens: { Settings: SettingsScreen },
    homeSections: [{ key: 'dataLoss', order: 5, Component: DataLossAlerts }],
};
