// The entry point of a debug build: the shipped app and its real adapters, connected to `npm run dev`.
import '../src/adapters/polyfills';
import '../global.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { mapValues } from 'es-toolkit/object';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { createDeviceServices } from '../src/adapters';
import App from '../src/App';
import { REDIRECT_URLS } from '../src/config/parseAppConfig';
import { getOrigin, getPorts, OIDC_CLIENT_ID } from './settings';
import { connectToEmulators } from './standIns/emulators';

const ports = getPorts();

const services = {
    firebase: connectToEmulators(ports, getReactNativePersistence(AsyncStorage)),
    ...createDeviceServices({
        providers: mapValues(REDIRECT_URLS, (redirectUrl, provider) => ({
            clientId: OIDC_CLIENT_ID,
            issuer: getOrigin(ports.identity),
            redirectUrl,
            additionalParameters: { provider },
            dangerouslyAllowInsecureHttpRequests: true,
        })),
        mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN?.trim(),
    }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
