import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import CenteredLayout from '../../components/CenteredLayout';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import Overlay from '../../components/Overlay';
import SwitchItem from '../../components/SwitchItem';
import { confirmIdentity, setBiometricsEnabled, setPin, useLockStore } from '../../stores/lock.store';
import { showToast } from '../../utils/feedback';
import NewPinForm from '../lock/NewPinForm';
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
                <Overlay onClose={closePinForm}>
                    <CenteredLayout>
                        <NewPinForm title={t('access.newPin')} onSubmit={changePin} />
                        <ActionButton
                            variant="link"
                            className="self-center"
                            label={t('common.cancel')}
                            onPress={closePinForm}
                        />
                    </CenteredLayout>
                </Overlay>
            ) : null}
        </>
    );
};

export default SecuritySection;
