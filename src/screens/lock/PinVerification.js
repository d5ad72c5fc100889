import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MAX_PIN_ATTEMPT_COUNT } from '../../services/pin.service';
import { useLockStore, verifyBiometrics, verifyPin } from '../../stores/lock.store';
import PinPad from './PinPad';
import { useHasBiometrics } from './useHasBiometrics';

/** Calls `onVerified` with the method that succeeded. Enabled biometrics are tried first. */
const PinVerification = ({ message, isPinRequired = false, onVerified }) => {
    const { t } = useTranslation();
    const { pinLength, failedAttemptCount, biometricSecretHash } = useLockStore((state) => state.pinRecord);
    const offersBiometrics = useHasBiometrics() && Boolean(biometricSecretHash) && !isPinRequired;
    const [pin, setPin] = useState('');

    const [submitPin] = useAsyncAction(async (completePin) => {
        if (await verifyPin(completePin).finally(() => setPin(''))) {
            onVerified('pin');
        }
    });
    const promptBiometrics = useStableCallback(async () => (await verifyBiometrics()) && onVerified('biometric'));
    useEffect(() => {
        if (offersBiometrics) {
            promptBiometrics();
        }
    }, [offersBiometrics, promptBiometrics]);

    const handleChange = (nextPin) => {
        setPin(nextPin.slice(0, pinLength));
        if (nextPin.length === pinLength) {
            submitPin(nextPin);
        }
    };
    return (
        <PinPad
            title={t('access.enterPin')}
            message={message}
            error={
                failedAttemptCount > 0
                    ? t('access.wrongPin', { count: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount })
                    : null
            }
            pin={pin}
            dotCount={pinLength}
            onChange={handleChange}
            onPressBiometrics={offersBiometrics ? promptBiometrics : undefined}
        />
    );
};

export default PinVerification;
