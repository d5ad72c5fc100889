import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServices } from '../../context/appServices';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLockStore } from '../../stores/lock.store';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import IconAction from '../IconAction';
import MessageState from '../MessageState';
import Overlay from '../Overlay';
import ScreenLayout from '../ScreenLayout';
import ScrollContent from '../ScrollContent';

/**
 * The full-screen frame of a camera view. `renderView` receives the view's `isActive`, `isTorchOn` and `onError`.
 * `fallback` is the `{message, label, onPress}` that is offered when the camera is denied or fails.
 */
const CameraOverlay = ({ title, renderView, footer, fallback, onClose }) => {
    const { t } = useTranslation();
    const { useAccess, openSettings } = getServices().camera;
    const access = useAccess();
    const isFocused = useContext(ScreenFocusContext);
    const isAppActive = useIsAppActive();
    const isLocked = useLockStore((state) => state.isLocked);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [hasFailed, setHasFailed] = useState(false);
    const isUnavailable = access === 'denied' || hasFailed;

    const handleError = (error) => {
        console.warn('camera failed', error.message);
        setHasFailed(true);
    };
    const header = (
        <View className="min-h-14 flex-row items-center px-1.5">
            <IconAction icon="x" tone="primary" label={t('common.close')} onPress={onClose} />
            <AppText isInBar variant="title" role="heading" className="flex-1 text-center">
                {title}
            </AppText>
            <IconAction
                icon={isTorchOn ? 'zap-off' : 'zap'}
                label={t(isTorchOn ? 'media.camera.torchOff' : 'media.camera.torchOn')}
                isDisabled={isUnavailable}
                onPress={() => setIsTorchOn(!isTorchOn)}
            />
        </View>
    );
    return (
        <Overlay onClose={onClose}>
            <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} className="flex-1">
                <ScreenLayout header={header} footer={isUnavailable ? null : footer}>
                    {isUnavailable ? (
                        <ScrollContent>
                            <MessageState
                                icon="camera-off"
                                tone="warning"
                                title={t(hasFailed ? 'media.camera.failed' : 'media.camera.denied')}
                                message={fallback.message}
                            >
                                <ActionButton label={fallback.label} onPress={fallback.onPress} />
                                <ActionButton
                                    variant="secondary"
                                    label={t(hasFailed ? 'common.retry' : 'media.camera.openSettings')}
                                    onPress={hasFailed ? () => setHasFailed(false) : openSettings}
                                />
                            </MessageState>
                        </ScrollContent>
                    ) : (
                        <View className="flex-1 bg-scrim">
                            {access === 'granted'
                                ? renderView({
                                      isActive: isFocused && isAppActive && !isLocked,
                                      isTorchOn,
                                      onError: handleError,
                                  })
                                : null}
                        </View>
                    )}
                </ScreenLayout>
            </View>
        </Overlay>
    );
};

export default CameraOverlay;
