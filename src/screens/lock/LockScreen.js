import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import CenteredLayout from '../../components/CenteredLayout';
import MessageState from '../../components/MessageState';
import { unlockApp } from '../../stores/lock.store';
import { endSession } from '../../stores/session.store';
import PinVerification from './PinVerification';

const LockScreen = () => {
    const { t } = useTranslation();
    const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
    // Sheets are hidden while the app is locked, so the confirmation replaces the keypad.
    if (isConfirmingSignOut) {
        return (
            <CenteredLayout>
                <MessageState
                    icon="log-out"
                    tone="danger"
                    title={t('access.signOutTitle')}
                    message={t('access.signOutMessage')}
                >
                    <ActionButton
                        variant="danger"
                        label={t('access.signOut')}
                        onPress={() => endSession('signedOut')}
                    />
                    <ActionButton
                        variant="secondary"
                        label={t('common.cancel')}
                        onPress={() => setIsConfirmingSignOut(false)}
                    />
                </MessageState>
            </CenteredLayout>
        );
    }
    return (
        <CenteredLayout>
            <PinVerification message={t('access.locked')} onVerified={unlockApp} />
            <ActionButton
                variant="link"
                className="self-center"
                label={t('access.signOut')}
                onPress={() => setIsConfirmingSignOut(true)}
            />
        </CenteredLayout>
    );
};

export default LockScreen;
