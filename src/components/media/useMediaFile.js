import { CommandError } from '@smena/functions/domain/CommandError';
import { Semaphore } from 'es-toolkit/promise';
import { useEffect, useState } from 'react';
import { getServices } from '../../context/appServices';
import { useStableCallback } from '../../hooks/useStableCallback';
import { downloadFile, evictDownload } from '../../services/media.service';
import { useIsOffline } from '../../stores/connection.store';

/** @typedef {string | import('../../services/localFile.service').LocalFile} MediaSource A URL, or a file on the device. */

const LOADING_STATE = { file: null, uri: null, error: null, fraction: 0 };
const thumbnailSemaphore = new Semaphore(2);

/** @type {(source: MediaSource) => string} */
export const getSourceKey = (source) => source.name ?? source;

/**
 * Makes `source` available on the device, and tries again when the connection returns. Thumbnails take turns, so
 * that they leave bandwidth for the rest. `reportUnreadable` is for a view that cannot decode the file.
 *
 * @type {(source: MediaSource, options?: {isThumbnail?: boolean}) => typeof LOADING_STATE & {retry: () => void, reportUnreadable: () => void}}
 */
export const useMediaFile = (source, { isThumbnail = false } = {}) => {
    const isOffline = useIsOffline();
    const [attemptCount, setAttemptCount] = useState(0);
    const key = `${attemptCount}/${getSourceKey(source)}`;
    const isThrottled = isThumbnail && typeof source === 'string';
    const [state, setState] = useState(null);
    const loadFile = useStableCallback(async (onProgress) => {
        const file = typeof source === 'string' ? await downloadFile(source, onProgress) : source;
        return { file, uri: await getServices().fileSystem.getUri(file.name) };
    });
    useEffect(() => {
        let isCurrent = true;
        const publishState = (fields) => isCurrent && setState({ key, ...fields });
        const semaphore = isThrottled ? thumbnailSemaphore : null;
        Promise.resolve(semaphore?.acquire())
            .then(() => isCurrent && loadFile((fraction) => publishState({ fraction })))
            .then(publishState, (error) => publishState({ error }))
            .finally(() => semaphore?.release());
        return () => {
            isCurrent = false;
        };
    }, [key, isOffline, isThrottled, loadFile]);
    const reportUnreadable = useStableCallback(() => {
        evictDownload(getSourceKey(source));
        setState({ key, error: new CommandError('file_unreadable', 'the view cannot decode the file') });
    });
    return {
        ...LOADING_STATE,
        ...(state?.key === key && state),
        retry: () => setAttemptCount(attemptCount + 1),
        reportUnreadable,
    };
};
