import { useNavigation } from '@react-navigation/native';
import { getPhotoPath } from '@smena/functions/domain/equipment';
import { getMediaUrl } from '@smena/functions/domain/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import MediaTile from '../../components/media/MediaTile';
import { getSourceKey } from '../../components/media/useMediaFile';
import StatusLabel from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { usePhotoQueueStore } from '../../stores/photoQueue.store';
import { getDeviceDate } from '../../utils/deviceDate';
import { joinDetails } from '../../utils/text';
import { getUploadState } from './queue/uploadState';

/** Each photo is shown from this device's queue or from the server. One that is in neither is on another device. */
const listAvailablePhotos = ({ id, photoIds, photoUrls }, uploads) => {
    if (photoIds.length === 0) {
        return photoUrls.map((source) => ({ source }));
    }
    return photoIds.flatMap((photoId) => {
        const upload = uploads.find(({ photo }) => photo.id === photoId);
        const source = upload?.photo ?? photoUrls.find((url) => url === getMediaUrl(getPhotoPath(id, photoId)));
        return source ? [{ source, upload }] : [];
    });
};

const HandoverListItem = ({ handover, title }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { uploads, transfer } = usePhotoQueueStore();
    const photos = listAvailablePhotos(handover, uploads);
    const missingCount = handover.photoIds.length - photos.length;
    const sources = photos.map(({ source }) => source);
    return (
        <ListItem
            title={title}
            subtitle={joinDetails(
                t(`equipment.${handover.kind}.recorded`),
                formatDate(getDeviceDate(handover.at), 'dayMonthYear'),
            )}
        >
            {handover.condition ? (
                <AppText variant="secondary">{`${t('equipment.condition.label')}: ${handover.condition}`}</AppText>
            ) : null}
            <View className="flex-row flex-wrap pb-1">
                {photos.map(({ source, upload }, index) => (
                    <MediaTile
                        key={getSourceKey(source)}
                        source={source}
                        label={t('equipment.photos.photo', { number: index + 1 })}
                        uploadState={upload ? getUploadState(upload, transfer) : null}
                        onPress={() => navigation.navigate('FileViewer', { title, sources, index })}
                    />
                ))}
            </View>
            {missingCount > 0 ? (
                <StatusLabel tone="warning" label={t('equipment.photos.notUploaded', { count: missingCount })} />
            ) : null}
        </ListItem>
    );
};

export default HandoverListItem;
