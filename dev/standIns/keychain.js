export const createKeychainItem = (name) => ({
    read: async () => localStorage.getItem(`keychain/${name}`),
    write: async (value) => localStorage.setItem(`keychain/${name}`, value),
    clear: async () => localStorage.removeItem(`keychain/${name}`),
});

export const keychain = createKeychainItem('pin');
