import './src/adapters/polyfills';
import './global.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/adapters';
import { appConfig } from './src/adapters/appConfig';
import App from './src/App';
import { createFirebaseClients } from './src/services/firebase.service';

const services = {
    firebase: createFirebaseClients(appConfig.firebase, getReactNativePersistence(AsyncStorage)),
    ...createDeviceServices(appConfig),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
