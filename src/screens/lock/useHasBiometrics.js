import { useEffect, useState } from 'react';
import { getServices } from '../../context/appServices';

/** True once the device reports an enrolled face or fingerprint. */
export const useHasBiometrics = () => {
    const [hasBiometrics, setHasBiometrics] = useState(false);
    useEffect(() => {
        getServices()
            .biometrics.isAvailable()
            .then(setHasBiometrics, () => setHasBiometrics(false));
    }, []);
    return hasBiometrics;
};
