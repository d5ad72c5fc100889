import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CenteredLayout from '../../components/CenteredLayout';
import ListSection from '../../components/ListSection';
import SwitchItem from '../../components/SwitchItem';
import { setBiometricsEnabled, setPin } from '../../stores/lock.store';
import { showToast } from '../../utils/feedback';
import NewPinForm from './NewPinForm';
import { useHasBiometrics } from './useHasBiometrics';

const PinSetupScreen = () => {
    const { t } = useTranslation();
    const hasBiometrics = useHasBiometrics();
    const [usesBiometrics, setUsesBiometrics] = useState(false);
    const completeSetup = async (pin) => {
        await setPin(pin);
        if (usesBiometrics) {
            await setBiometricsEnabled(true).catch(() => showToast(t('access.biometricsNotChanged'), 'warning'));
        }
    };
    return (
        <CenteredLayout>
            <NewPinForm title={t('access.createPin')} onSubmit={completeSetup}>
                {hasBiometrics ? (
                    <ListSection>
                        <SwitchItem
                            icon="smile"
                            title={t('access.biometricUnlock')}
                            value={usesBiometrics}
                            onChange={setUsesBiometrics}
                        />
                    </ListSection>
                ) : null}
            </NewPinForm>
        </CenteredLayout>
    );
};

export default PinSetupScreen;
