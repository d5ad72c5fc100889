import { Platform } from 'react-native';
import Config from 'react-native-config';
import { parseAppConfig } from '../config/parseAppConfig';

export const appConfig = parseAppConfig(Config, Platform.OS);
