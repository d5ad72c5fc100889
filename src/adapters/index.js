import { Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import { createPushService } from '../services/push.service';
import { backButton } from './backButton';
import { createMapView } from './createMapView';
import DatePicker from './DatePicker';
import { fileServices } from './files';
import { biometrics, keychain } from './keychain';
import { createSso } from './sso';
import { systemTray } from './systemTray';

/** Builds the native implementation of every device service that `App` takes. */
export const createDeviceServices = (appConfig) => ({
    sso: createSso(appConfig.providers),
    keychain,
    biometrics,
    backButton,
    getDeviceLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    openUrl: (url) => Linking.openURL(url),
    pushService: createPushService(systemTray),
    DatePicker,
    MapView: appConfig.mapboxAccessToken ? createMapView(appConfig.mapboxAccessToken) : null,
    ...fileServices,
});
