// A local OpenID Connect provider (code flow with PKCE) that issues the claims of Entra ID or Google Workspace.
import { once } from 'node:events';
import { escape } from 'es-toolkit/string';
import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { TEST_LOGINS } from '../logins.js';
import { ENTRA_TENANT_ID, getOrigin, HOST, OIDC_CLIENT_ID } from '../settings.js';
import { ports } from './environment.js';

const buildClaims = ({ provider, email }) => ({
    aud: OIDC_CLIENT_ID,
    sub: `${provider}-${email.toLowerCase()}`,
    ...(provider === 'entra'
        ? { tid: ENTRA_TENANT_ID, oid: `object-${email.toLowerCase()}`, preferred_username: email }
        : { hd: email.split('@')[1]?.toLowerCase(), email, email_verified: true }),
});

const renderLoginPage = (query) => {
    const hiddenInputs = Object.entries(query)
        .map(([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(String(value))}">`)
        .join('');
    const loginButtons = Object.values(TEST_LOGINS)
        .map(
            ({ email, description }) =>
                `<button name="email" value="${email}"><b>${email}</b><br>${description}</button>`,
        )
        .join('');
    return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Test identity provider</title>
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <style>
            body { font: 15px/1.4 system-ui; background: #fff; max-width: 360px; margin: 32px auto; padding: 0 16px; }
            button, input { box-sizing: border-box; width: 100%; margin: 4px 0; padding: 12px; font: inherit; text-align: left; }
        </style>
        <h2>Test identity provider</h2>
        <form>${hiddenInputs}${loginButtons}</form>
        <form>${hiddenInputs}<p><label>Email<input name="email" required></label><button>Sign in</button></form>
        <form action="${escape(String(query.redirect_uri))}"><button name="error" value="access_denied">Cancel</button></form>`;
};

/** @type {() => Promise<void>} */
export const startIdentityProvider = async () => {
    const issuer = new OAuth2Issuer();
    issuer.url = getOrigin(ports.identity);
    await issuer.keys.generate('RS256');
    const service = new OAuth2Service(issuer);
    const loginsByCode = new Map();
    service.on('beforeAuthorizeRedirect', ({ url }, { query }) =>
        loginsByCode.set(url.searchParams.get('code'), query),
    );
    service.on('beforeTokenSigning', ({ payload }, { body }) =>
        Object.assign(payload, buildClaims(loginsByCode.get(body.code))),
    );

    const server = express()
        .get('/authorize', ({ query }, response, next) =>
            query.email ? next() : response.send(renderLoginPage(query)),
        )
        // Tests request tokens with chosen claims here.
        .post('/id-tokens', express.json(), async ({ body }, response) => {
            const scopesOrTransform = (_header, payload) => Object.assign(payload, buildClaims(body), body.claims);
            response.send(await issuer.buildToken({ scopesOrTransform }));
        })
        .use(service.requestHandler)
        .listen(ports.identity, HOST);
    await once(server, 'listening');
};
