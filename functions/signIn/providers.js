import { createRemoteJWKSet } from 'jose';

/**
 * @typedef {object} IdentityProvider
 * @property {string | string[]} issuer
 * @property {string[]} clientIds
 * @property {Function} keySet
 * @property {(claims: object) => ?{subject: string, loginEmail: string}} getIdentity Null outside the company.
 */

/** @type {(settings: {tenantId?: string, clientIds: string[], issuer: string, jwksUrl: string}) => ?IdentityProvider} */
export const createEntraProvider = ({ tenantId, clientIds, issuer, jwksUrl }) => {
    if (!tenantId || clientIds.length === 0) {
        return null;
    }
    const tenantIssuers = [issuer, `https://sts.windows.net/${tenantId}/`];
    const getIdentity = (claims) => {
        const loginEmail = claims.upn ?? claims.preferred_username;
        // A guest authenticates at another provider (`idp`), and has `acct` 1 when that optional claim is configured.
        const isGuest =
            !tenantIssuers.includes(claims.idp ?? issuer) || Number(claims.acct) === 1 || /#EXT#/i.test(loginEmail);
        return claims.tid === tenantId && claims.oid && !isGuest
            ? { subject: `${claims.tid}/${claims.oid}`, loginEmail }
            : null;
    };
    return { issuer, clientIds, keySet: createRemoteJWKSet(new URL(jwksUrl)), getIdentity };
};

/** @type {(settings: {hostedDomain?: string, clientIds: string[], issuer: string[], jwksUrl: string}) => ?IdentityProvider} */
export const createGoogleProvider = ({ hostedDomain, clientIds, issuer, jwksUrl }) => {
    if (!hostedDomain || clientIds.length === 0) {
        return null;
    }
    // Google documents `email_verified` both as a boolean and as a string.
    const getIdentity = (claims) =>
        claims.hd === hostedDomain && [true, 'true'].includes(claims.email_verified)
            ? { subject: claims.sub, loginEmail: claims.email }
            : null;
    return { issuer, clientIds, keySet: createRemoteJWKSet(new URL(jwksUrl)), getIdentity };
};
