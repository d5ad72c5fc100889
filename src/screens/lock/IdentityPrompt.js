import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import CenteredLayout from '../../components/CenteredLayout';
import Overlay from '../../components/Overlay';
import { settleIdentityRequest, useLockStore } from '../../stores/lock.store';
import PinVerification from './PinVerification';

const cancelRequest = () => settleIdentityRequest(null);

/** Shows the pending `confirmIdentity` call. */
const IdentityPrompt = () => {
    const { t } = useTranslation();
    const request = useLockStore((state) => state.identityRequest);
    if (!request) {
        return null;
    }
    return (
        <Overlay onClose={cancelRequest}>
            <CenteredLayout>
                <PinVerification
                    message={request.message}
                    isPinRequired={request.isPinRequired}
                    onVerified={settleIdentityRequest}
                />
                <ActionButton
                    variant="link"
                    className="self-center"
                    label={t('common.cancel')}
                    onPress={cancelRequest}
                />
            </CenteredLayout>
        </Overlay>
    );
};

export default IdentityPrompt;
