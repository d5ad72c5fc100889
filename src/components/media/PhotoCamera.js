import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getServices } from '../../context/appServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import ActionButton from '../ActionButton';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Spinner from '../Spinner';
import CameraOverlay from './CameraOverlay';

/** Takes photos until it is closed or `photoCount` reaches `maxPhotoCount`. `onCapture` stores each FileSource. */
const PhotoCamera = ({ title, photoCount, maxPhotoCount, onCapture, onChooseFiles, onClose }) => {
    const { t } = useTranslation();
    const { PhotoView } = getServices().camera;
    const viewRef = useRef(null);
    const [takePhoto, isCapturing] = useAsyncAction(async () => {
        await onCapture(await viewRef.current.takePhoto());
        if (photoCount + 1 >= maxPhotoCount) {
            onClose();
        }
    });
    return (
        <CameraOverlay
            title={title}
            fallback={{
                message: t('media.camera.chooseInstead'),
                label: t('media.chooseFile'),
                onPress: onChooseFiles,
            }}
            onClose={onClose}
            renderView={(viewProps) => <PhotoView ref={viewRef} {...viewProps} />}
            footer={
                <View className="flex-row items-center gap-4">
                    <AppText variant="strong" aria-live="polite" className="flex-1 text-center">
                        {t('media.position', { current: photoCount, total: maxPhotoCount })}
                    </AppText>
                    <Pressable
                        role="button"
                        aria-label={t('media.camera.shutter')}
                        disabled={isCapturing}
                        onPress={() => takePhoto()}
                        className="h-16 w-16 items-center justify-center rounded-full bg-accent-fill active:opacity-70"
                    >
                        {isCapturing ? <Spinner tone="inverse" /> : <AppIcon name="camera" size={26} tone="inverse" />}
                    </Pressable>
                    <View className="flex-1">
                        <ActionButton
                            variant="secondary"
                            label={t('common.done')}
                            isDisabled={isCapturing}
                            onPress={onClose}
                        />
                    </View>
                </View>
            }
        />
    );
};

export default PhotoCamera;
