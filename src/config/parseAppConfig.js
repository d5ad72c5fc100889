import { mapValues } from 'es-toolkit/object';

/** The scheme is registered in android/app/build.gradle and ios/Smena/Info.plist. Entra ID adds the trailing slash. */
export const REDIRECT_URLS = { entra: 'app.smena://oauth/redirect/', google: 'app.smena:/oauth2redirect' };

const GOOGLE_CLIENT_ID_NAMES = { ios: 'GOOGLE_IOS_CLIENT_ID', android: 'GOOGLE_ANDROID_CLIENT_ID' };

/**
 * Builds the app's configuration from the values of `.env`, or throws an error that names every missing one.
 *
 * @param {Record<string, *>} rawValues On Android they include the other fields of BuildConfig.
 * @param {'ios' | 'android'} platform
 */
export const parseAppConfig = (rawValues, platform) => {
    // On iOS, react-native-config keeps trailing spaces and the carriage return of a CRLF line.
    const values = mapValues(rawValues, (value) => String(value ?? '').trim());
    const googleClientIdName = GOOGLE_CLIENT_ID_NAMES[platform];
    const providers = {};
    if (values.ENTRA_CLIENT_ID || values.ENTRA_TENANT_ID) {
        providers.entra = {
            clientId: values.ENTRA_CLIENT_ID,
            issuer: `https://login.microsoftonline.com/${values.ENTRA_TENANT_ID}/v2.0`,
            redirectUrl: REDIRECT_URLS.entra,
            additionalParameters: { prompt: 'login' },
        };
    }
    if (values[googleClientIdName]) {
        providers.google = {
            clientId: values[googleClientIdName],
            issuer: 'https://accounts.google.com',
            redirectUrl: REDIRECT_URLS.google,
            additionalParameters: { prompt: 'select_account', max_age: '0' },
        };
    }

    const missingNames = [
        'FIREBASE_PROJECT_ID',
        'FIREBASE_API_KEY',
        ...(providers.entra ? ['ENTRA_TENANT_ID', 'ENTRA_CLIENT_ID'] : []),
    ].filter((name) => !values[name]);
    if (!providers.entra && !providers.google) {
        missingNames.push(`ENTRA_CLIENT_ID or ${googleClientIdName}`);
    }
    if (missingNames.length > 0) {
        throw new Error(`missing from .env: ${missingNames.join(', ')}`);
    }
    if (values.MAPBOX_ACCESS_TOKEN && !values.MAPBOX_ACCESS_TOKEN.startsWith('pk.')) {
        throw new Error('MAPBOX_ACCESS_TOKEN in .env must be a public token, which starts with "pk."');
    }
    return {
        firebase: { projectId: values.FIREBASE_PROJECT_ID, apiKey: values.FIREBASE_API_KEY },
        providers,
        mapboxAccessToken: values.MAPBOX_ACCESS_TOKEN || null,
    };
};
