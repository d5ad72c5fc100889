/** @type {(upload: object, transfer: ?{photoId: string}) => 'failed' | 'uploading' | 'waiting'} */
export const getUploadState = ({ photo, failureReason }, transfer) => {
    if (failureReason) {
        return 'failed';
    }
    return transfer?.photoId === photo.id ? 'uploading' : 'waiting';
};
