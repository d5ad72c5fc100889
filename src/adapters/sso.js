import { authorize } from 'react-native-app-auth';

// AppAuth reports a closed browser only in the message: "User cancelled flow" on Android, general error -3 on iOS.
// Android returns no intent when the manager leaves the browser and reopens the app from the launcher.
const isCancellation = ({ code, message }) =>
    code === 'access_denied' || /User cancelled|Data intent is null|general\D+-3\b/.test(message);

export const createSso = (providerConfigs) => ({
    providers: Object.keys(providerConfigs),
    /** Runs the code flow with PKCE. Resolves to null when the manager cancels. */
    requestIdToken: async (provider, nonce) => {
        const { additionalParameters, ...providerConfig } = providerConfigs[provider];
        try {
            const { idToken } = await authorize({
                ...providerConfig,
                scopes: ['openid', 'profile', 'email'],
                additionalParameters: { ...additionalParameters, nonce },
                iosPrefersEphemeralSession: true,
                androidPrefersEphemeralSession: true,
            });
            return idToken;
        } catch (error) {
            if (isCancellation(error)) {
                return null;
            }
            throw error;
        }
    },
});
