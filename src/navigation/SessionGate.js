import ConfirmationSheet from '../components/ConfirmationSheet';
import OverlayHost from '../components/OverlayHost';
import ToastHost from '../components/ToastHost';
import { FeatureContext } from '../context/FeatureContext';
import { useIsAppActive } from '../hooks/useIsAppActive';
import BrandCover from '../screens/lock/BrandCover';
import IdentityPrompt from '../screens/lock/IdentityPrompt';
import LockScreen from '../screens/lock/LockScreen';
import PinSetupScreen from '../screens/lock/PinSetupScreen';
import SignInScreen from '../screens/signIn/SignInScreen';
import { useLockStore } from '../stores/lock.store';
import { useOutboxStore } from '../stores/outbox.store';
import { useManagerId } from '../stores/session.store';
import { FEATURES } from './features';
import MainStack from './MainStack';
import NavigationRoot from './NavigationRoot';

/** Chooses between sign-in, PIN set-up, the lock screen and the app. Locking hides the app and keeps it mounted. */
const SessionGate = () => {
    const managerId = useManagerId();
    const isAppActive = useIsAppActive();
    const isLocked = useLockStore((state) => state.isLocked);
    const hasUnlocked = useLockStore((state) => state.hasUnlocked);
    // A form looks for its draft once, when it mounts.
    const isOutboxOpen = useOutboxStore((state) => state.isOpen);
    const UnlockScreen = useLockStore((state) => (state.pinRecord ? LockScreen : PinSetupScreen));
    if (!managerId) {
        return (
            <OverlayHost>
                <SignInScreen />
            </OverlayHost>
        );
    }
    return (
        <FeatureContext.Provider value={FEATURES}>
            {hasUnlocked && isOutboxOpen ? (
                <NavigationRoot>
                    <OverlayHost isHidden={isLocked}>
                        <MainStack />
                        <ConfirmationSheet />
                        <IdentityPrompt />
                    </OverlayHost>
                </NavigationRoot>
            ) : null}
            {isLocked ? <UnlockScreen /> : null}
            {/* The key drops a toast from before the lock. */}
            <ToastHost key={isLocked} />
            {isAppActive ? null : <BrandCover />}
        </FeatureContext.Provider>
    );
};

export default SessionGate;
