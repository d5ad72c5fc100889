import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import CenteredLayout from '../../components/CenteredLayout';
import { unlockApp } from '../../stores/lock.store';
import { endSession } from '../../stores/session.store';
import PinVerification from './PinVerification';

const LockScreen = () => {
    const { t } = useTranslation();
    return (
        <CenteredLayout>
            <PinVerification message={t('access.locked')} onVerified={unlockApp} />
            <ActionButton
                variant="link"
                className="self-center"
                label={t('access.signOut')}
                onPress={() => endSession('signedOut')}
            />
        </CenteredLayout>
    );
};

export default LockScreen;
