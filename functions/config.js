const parseList = (text = '') => text.split(/[\s,]+/).filter(Boolean);

/**
 * Reads the deployment's settings. It never throws, since function discovery runs without them; a provider with a
 * missing value refuses every sign-in.
 *
 * @param {Record<string, string | undefined>} environment
 */
export const readConfig = (environment) => {
    const tenantId = environment.ENTRA_TENANT_ID?.trim().toLowerCase();
    return {
        entra: {
            tenantId,
            clientIds: parseList(environment.ENTRA_CLIENT_ID?.toLowerCase()),
            issuer: `https://login.microsoftonline.com/${tenantId}/v2.0`,
            jwksUrl: `https://login.microsoftonline.com/${tenantId}/discovery/v2.0/keys`,
        },
        google: {
            hostedDomain: environment.GOOGLE_HOSTED_DOMAIN?.trim().toLowerCase(),
            clientIds: parseList(environment.GOOGLE_CLIENT_IDS),
            issuer: ['https://accounts.google.com', 'accounts.google.com'],
            jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
        },
        pushWebhook: { url: environment.PUSH_WEBHOOK_URL, secret: environment.PUSH_WEBHOOK_SECRET },
    };
};
