import { settleIdentityRequest, useLockStore } from '../../stores/lock.store';
import PinOverlay from './PinOverlay';
import PinVerification from './PinVerification';

const cancelRequest = () => settleIdentityRequest(null);

/** Shows the pending `confirmIdentity` call. */
const IdentityPrompt = () => {
    const request = useLockStore((state) => state.identityRequest);
    if (!request) {
        return null;
    }
    return (
        <PinOverlay onCancel={cancelRequest}>
            <PinVerification
                message={request.message}
                isPinRequired={request.isPinRequired}
                onVerified={settleIdentityRequest}
            />
        </PinOverlay>
    );
};

export default IdentityPrompt;
