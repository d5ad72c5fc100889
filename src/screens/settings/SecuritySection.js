import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import SwitchItem from '../../components/SwitchItem';
import { confirmIdentity, setBiometricsEnabled, setPin, useLockStore } from '../../stores/lock.store';
import { showToast } from '../../utils/feedback';
import NewPinForm from '../lock/NewPinForm';
import PinOverlay from '../lock/PinOverlay';
import { useHasBiometrics } from '../lock/useHasBiometrics';

const SecuritySection = () => {
    const { t } = useTranslation();
    const hasBiometrics = useHasBiometrics();
    const usesBiometrics = useLockStore((state) => Boolean(state.pinRecord?.biometricSecretHash));
    const [isChangingPin, setIsChangingPin] = useState(false);

    const startPinChange = async () =>
        setIsChangingPin(Boolean(await confirmIdentity({ message: t('access.currentPinHint'), isPinRequired: true })));
    const closePinForm = () => setIsChangingPin(false);
    const changePin = async (pin) => {
        await setPin(pin);
        closePinForm();
        showToast(t('access.pinChanged'));
    };
    const toggleBiometrics = (isEnabled) =>
        setBiometricsEnabled(isEnabled).catch(() => showToast(t('access.biometricsNotChanged'), 'warning'));

    return (
        <>
            <ListSection title={t('access.security')}>
                {hasBiometrics ? (
                    <SwitchItem
                        icon="smile"
                        title={t('access.biometricUnlock')}
                        value={usesBiometrics}
                        onChange={toggleBiometrics}
                    />
                ) : null}
                <ListItem icon="lock" title={t('access.changePin')} onPress={startPinChange} />
            </ListSection>
            {isChangingPin ? (
                <PinOverlay onCancel={closePinForm}>
                    <NewPinForm title={t('access.newPin')} onSubmit={changePin} />
                </PinOverlay>
            ) : null}
        </>
    );
};

export default SecuritySection;
