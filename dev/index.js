// The browser entry point: the shipped app with stand-ins for the device and the emulators for Firebase.
import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import App from '../src/App';
import { emulateFontScale } from './preview/fontScale';
import { getOrigin, getPorts } from './settings';
import { backButton } from './standIns/backButton';
import { biometrics } from './standIns/biometrics';
import DatePicker from './standIns/DatePicker';
import { getDeviceState } from './standIns/deviceState';
import { connectToEmulators } from './standIns/emulators';
import { fileServices } from './standIns/files';
import { keychain } from './standIns/keychain';
import MapView from './standIns/MapView';
import { openUrl } from './standIns/openUrl';
import { pushService } from './standIns/pushService';
import { createSso } from './standIns/sso';

const ports = getPorts(window.smenaPortOffset);

const services = {
    firebase: connectToEmulators(ports, browserLocalPersistence),
    sso: createSso(getOrigin(ports.identity)),
    keychain,
    biometrics,
    backButton,
    getDeviceLanguageTags: () => navigator.languages,
    openUrl,
    pushService,
    DatePicker,
    // `/?noMapToken` previews a build that has no Mapbox token.
    MapView: new URLSearchParams(location.search).has('noMapToken') ? null : MapView,
    ...fileServices,
};

const fontScale = Number(getDeviceState('fontScale'));
if (fontScale !== 1) {
    emulateFontScale(fontScale);
}

AppRegistry.registerComponent('Smena', () => () => <App services={services} />);
AppRegistry.runApplication('Smena', { rootTag: document.getElementById('root') });
