import {
    COMPANY_DOMAIN,
    ENTRA_TENANT_ID,
    getOrigin,
    getPorts,
    OIDC_CLIENT_ID,
    PUSH_WEBHOOK_SECRET,
} from '../settings.js';

const ports = getPorts(process.env.SMENA_PORT_OFFSET);
const issuer = getOrigin(ports.identity);
const provider = { clientIds: [OIDC_CLIENT_ID], issuer, jwksUrl: `${issuer}/jwks` };

export const DEV_CONFIG = {
    entra: { ...provider, tenantId: ENTRA_TENANT_ID },
    google: { ...provider, hostedDomain: COMPANY_DOMAIN },
    pushWebhook: { url: getOrigin(ports.pushWebhook), secret: PUSH_WEBHOOK_SECRET },
};
