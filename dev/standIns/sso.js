// The code flow with PKCE against the local provider, with a frame in the role of the system browser.
import * as oauth from 'oauth4webapi';
import { OIDC_CLIENT_ID } from '../settings';

const CLIENT = { client_id: OIDC_CLIENT_ID };
const HTTP_OPTIONS = { [oauth.allowInsecureRequests]: true };

const waitForCallbackUrl = (authorizationUrl) =>
    new Promise((resolve) => {
        const frame = Object.assign(document.createElement('iframe'), {
            src: authorizationUrl,
            title: 'Identity provider',
        });
        frame.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; z-index: 10; background: white';
        const handleMessage = (event) => {
            if (event.source === frame.contentWindow && event.origin === location.origin) {
                window.removeEventListener('message', handleMessage);
                frame.remove();
                resolve(new URL(event.data.callbackUrl));
            }
        };
        window.addEventListener('message', handleMessage);
        document.body.append(frame);
    });

export const createSso = (issuerUrl) => ({
    providers: ['entra', 'google'],
    requestIdToken: async (provider, nonce) => {
        const issuer = new URL(issuerUrl);
        const server = await oauth.processDiscoveryResponse(issuer, await oauth.discoveryRequest(issuer, HTTP_OPTIONS));
        const redirectUrl = `${location.origin}/callback`;
        const codeVerifier = oauth.generateRandomCodeVerifier();
        const query = new URLSearchParams({
            ...CLIENT,
            provider,
            nonce,
            redirect_uri: redirectUrl,
            response_type: 'code',
            scope: 'openid profile email',
            code_challenge: await oauth.calculatePKCECodeChallenge(codeVerifier),
            code_challenge_method: 'S256',
        });
        const callbackUrl = await waitForCallbackUrl(`${server.authorization_endpoint}?${query}`);
        if (callbackUrl.searchParams.get('error') === 'access_denied') {
            return null;
        }
        const parameters = oauth.validateAuthResponse(server, CLIENT, callbackUrl);
        const response = await oauth.authorizationCodeGrantRequest(
            server,
            CLIENT,
            oauth.None(),
            parameters,
            redirectUrl,
            codeVerifier,
            HTTP_OPTIONS,
        );
        return (await response.json()).id_token;
    },
});
