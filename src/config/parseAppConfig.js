/**
 * Builds the app's configuration from the values of `.env`. A provider is enabled by its client id.
 *
 * @param {Record<string, string | undefined>} values
 * @param {'ios' | 'android'} platform
 */
export const parseAppConfig = (values, platform) => {
    const requireValue = (name) => {
        if (!values[name]) {
            throw new Error(`${name} is missing from .env`);
        }
        return values[name];
    };
    const googleClientId = values[`GOOGLE_${platform.toUpperCase()}_CLIENT_ID`];
    const providers = {};
    if (values.ENTRA_CLIENT_ID || !googleClientId) {
        providers.entra = {
            clientId: requireValue('ENTRA_CLIENT_ID'),
            issuer: `https://login.microsoftonline.com/${requireValue('ENTRA_TENANT_ID')}/v2.0`,
            redirectUrl: 'app.smena://oauth/redirect/',
            additionalParameters: { prompt: 'login' },
        };
    }
    if (googleClientId) {
        providers.google = {
            clientId: googleClientId,
            issuer: 'https://accounts.google.com',
            redirectUrl: 'app.smena:/oauth2redirect',
            additionalParameters: { prompt: 'select_account', max_age: '0' },
        };
    }
    return {
        firebase: { projectId: requireValue('FIREBASE_PROJECT_ID'), apiKey: requireValue('FIREBASE_API_KEY') },
        providers,
        mapboxAccessToken: values.MAPBOX_ACCESS_TOKEN || null,
    };
};
