import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListItem from '../../../components/ListItem';
import ListSection from '../../../components/ListSection';
import StatusLabel from '../../../components/StatusLabel';
import { selectHasQueuedPhotos, usePhotoQueueStore } from '../../../stores/photoQueue.store';
import { joinDetails } from '../../../utils/text';
import { HANDOVER_ROUTES } from '../handover/routes';
import PendingStatus from './PendingStatus';

/** Lists unfinished handovers, and the photos that only this device has. */
const PhotoQueueSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const queue = usePhotoQueueStore();
    if (!selectHasQueuedPhotos(queue)) {
        return null;
    }
    const { drafts, uploads, transfer } = queue;
    const failedCount = uploads.filter(({ failureReason }) => failureReason).length;
    return (
        <ListSection title={t('equipment.queue.title')}>
            {Object.entries(drafts).map(([kind, { values, photos }]) => (
                <ListItem
                    key={kind}
                    icon="package"
                    title={t(`equipment.${kind}.unfinished`)}
                    subtitle={joinDetails(values.serial, t('equipment.photos.count', { count: photos.length }))}
                    onPress={() => navigation.navigate(HANDOVER_ROUTES[kind])}
                />
            ))}
            {uploads.length > 0 ? (
                <ListItem
                    icon="upload-cloud"
                    title={t('equipment.photos.notUploaded', { count: uploads.length })}
                    onPress={() => navigation.navigate('PhotoQueue')}
                >
                    {failedCount < uploads.length ? <PendingStatus transfer={transfer} /> : null}
                    {failedCount > 0 ? (
                        <StatusLabel tone="danger" label={t('equipment.queue.failed', { count: failedCount })} />
                    ) : null}
                </ListItem>
            ) : null}
        </ListSection>
    );
};

export default PhotoQueueSection;
