import { PDF_TYPE } from '@smena/functions/domain/media';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import AppIcon from '../AppIcon';
import Spinner from '../Spinner';
import { useMediaFile } from './useMediaFile';

const UPLOAD_ICONS = { waiting: 'upload-cloud', failed: 'alert-circle' };

const TileContent = ({ source }) => {
    const { file, uri, error, reportUnreadable } = useMediaFile(source, { isThumbnail: true });
    if (!file) {
        return (
            <View aria-busy={!error}>
                <AppIcon name={error ? 'cloud-off' : 'image'} tone="tertiary" />
            </View>
        );
    }
    if (file.contentType === PDF_TYPE) {
        return <AppIcon name="file-text" size={26} tone="accent" />;
    }
    return <Image source={{ uri }} resizeMethod="resize" onError={reportUnreadable} className="absolute inset-0" />;
};

const RemoveButton = ({ name, onPress }) => {
    const { t } = useTranslation();
    const [runAction] = useAsyncAction(onPress);
    return (
        <Pressable
            role="button"
            aria-label={t('media.remove', { name })}
            onPress={() => runAction()}
            className="absolute right-0 top-0 h-11 w-11 items-end active:opacity-60"
        >
            <View className="h-6 w-6 items-center justify-center rounded-full border border-border bg-surface">
                <AppIcon name="x" size={14} tone="primary" />
            </View>
        </Pressable>
    );
};

/** The thumbnail of a MediaSource. `uploadState` is `waiting`, `uploading` or `failed` for a queued photo. */
const MediaTile = ({ source, label, uploadState, onPress, onRemove }) => (
    <View className="pr-2 pt-2">
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-md border border-border bg-muted active:opacity-70"
        >
            <TileContent source={source} />
            {uploadState ? (
                <View className="absolute inset-0 items-center justify-center">
                    <View className="absolute inset-0 bg-scrim opacity-50" />
                    {uploadState === 'uploading' ? (
                        <Spinner tone="inverse" />
                    ) : (
                        <AppIcon name={UPLOAD_ICONS[uploadState]} tone="inverse" />
                    )}
                </View>
            ) : null}
        </Pressable>
        {onRemove ? <RemoveButton name={label} onPress={onRemove} /> : null}
    </View>
);

export default MediaTile;
