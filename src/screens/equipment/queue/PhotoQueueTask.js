import { useEffect } from 'react';
import { startPhotoUploader } from '../../../stores/photoUploader';
import { useManagerId } from '../../../stores/session.store';

const PhotoQueueTask = () => {
    const managerId = useManagerId();
    useEffect(() => (managerId ? startPhotoUploader(managerId) : undefined), [managerId]);
    return null;
};

export default PhotoQueueTask;
