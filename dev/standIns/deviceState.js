// The simulated device's switches. They persist across reloads, and tests set them through localStorage.
const DEFAULT_STATE = {
    /** `pass`, `fail` or `none` */
    biometrics: 'pass',
    /** `granted` or `denied` */
    cameraPermission: 'granted',
    /** `granted` or `denied` */
    notificationPermission: 'granted',
    /** The system text size, as a factor. */
    fontScale: '1',
};

export const getDeviceState = (name) => localStorage.getItem(`device/${name}`) ?? DEFAULT_STATE[name];

export const setDeviceState = (name, value) => localStorage.setItem(`device/${name}`, value);
