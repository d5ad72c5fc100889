import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import GroupedList from '../../../components/GroupedList';
import ListItem from '../../../components/ListItem';
import MediaTile from '../../../components/media/MediaTile';
import MessageState from '../../../components/MessageState';
import ScreenLayout from '../../../components/ScreenLayout';
import StatusLabel from '../../../components/StatusLabel';
import { requestConfirmation } from '../../../stores/overlay.store';
import { removeUpload, retryUpload, usePhotoQueueStore } from '../../../stores/photoQueue.store';
import { useManagerId } from '../../../stores/session.store';
import { describeError } from '../../../utils/feedback';
import PendingStatus from './PendingStatus';
import { getUploadState } from './uploadState';

const UploadFailure = ({ upload: { photo, failureReason } }) => {
    const { t } = useTranslation();
    const managerId = useManagerId();
    const confirmDeletion = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('equipment.queue.delete.title'),
            message: t('equipment.queue.delete.message'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await removeUpload(managerId, photo.id);
        }
    };
    return (
        <>
            <StatusLabel tone="danger" label={describeError({ reason: failureReason })} />
            <View className="-ml-2 flex-row flex-wrap">
                <ActionButton
                    requiresConnection
                    variant="link"
                    label={t('common.retry')}
                    onPress={() => retryUpload(managerId, photo.id)}
                />
                <ActionButton variant="link" tone="danger" label={t('common.delete')} onPress={confirmDeletion} />
            </View>
        </>
    );
};

const PhotoQueueScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { uploads, transfer } = usePhotoQueueStore();
    const renderUpload = (upload) => {
        const { title, photo } = upload;
        const uploadState = getUploadState(upload, transfer);
        const tile = (
            <View className="-mr-2 -mt-2">
                <MediaTile
                    source={photo}
                    label={t('equipment.photos.photo', { number: uploads.indexOf(upload) + 1 })}
                    uploadState={uploadState}
                    onPress={() => navigation.navigate('FileViewer', { title, sources: [photo] })}
                />
            </View>
        );
        return (
            <ListItem leading={tile} title={title}>
                {uploadState === 'failed' ? (
                    <UploadFailure upload={upload} />
                ) : (
                    <PendingStatus transfer={uploadState === 'uploading' ? transfer : null} />
                )}
            </ListItem>
        );
    };
    return (
        <ScreenLayout title={t('equipment.queue.title')}>
            <GroupedList
                sections={[{ key: 'uploads', data: uploads }]}
                getItemKey={({ photo }) => photo.id}
                renderItem={renderUpload}
                emptyState={
                    <MessageState
                        icon="check-circle"
                        tone="success"
                        title={t('equipment.queue.empty.title')}
                        message={t('equipment.queue.empty.message')}
                    />
                }
            />
        </ScreenLayout>
    );
};

export default PhotoQueueScreen;
