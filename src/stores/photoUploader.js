import { MINUTE_MS } from '@smena/functions/domain/time';
import i18n from '../i18n';
import { isRetryableError } from '../services/command.service';
import { findHandover, uploadHandoverPhoto } from '../services/equipment.service';
import { showToast } from '../utils/feedback';
import { selectIsOffline, useConnectionStore } from './connection.store';
import { loadOutbox, useOutboxStore } from './outbox.store';
import {
    enqueueSubmission,
    isSubmissionInFlight,
    removeSubmission,
    removeUpload,
    setUploadFailure,
    usePhotoQueueStore,
} from './photoQueue.store';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** Longer than every attempt of a command together with the function's timeout. */
const SUBMISSION_TIMEOUT_MS = 10 * MINUTE_MS;

const listUnresolvedSubmissions = () =>
    useOutboxStore.getState().submissions.filter((submission) => !isSubmissionInFlight(submission));

const listPendingUploads = () => useOutboxStore.getState().uploads.filter(({ failureReason }) => !failureReason);

const reportFailure = (error) => !isRetryableError(error) && console.warn('photo queue step failed', error.message);

const resolveSubmission = async (managerId, submission) => {
    const isTimedOut = Date.now() - submission.submittedAt > SUBMISSION_TIMEOUT_MS;
    const { handoverId } = await findHandover(submission.photos);
    if (handoverId) {
        await enqueueSubmission(managerId, submission, handoverId);
        showToast(i18n.t('equipment.handover.recovered', { title: submission.title }));
    } else if (isTimedOut) {
        await removeSubmission(managerId, submission);
    }
};

const processUpload = async (managerId, { handoverId, photo }) => {
    const reportProgress = (fraction) => usePhotoQueueStore.setState({ transfer: { photoId: photo.id, fraction } });
    await uploadHandoverPhoto(handoverId, photo, reportProgress)
        .then(
            () => removeUpload(managerId, photo.id),
            (error) =>
                !isRetryableError(error) && setUploadFailure(managerId, photo.id, error.reason ?? 'file_unreadable'),
        )
        .finally(() => usePhotoQueueStore.setState({ transfer: null }));
};

/**
 * Restores a manager's photo queue and uploads it whenever there is a connection. Each pass tries every photo, so
 * one that keeps failing does not block the others.
 *
 * @type {(managerId: string) => () => void} The returned function stops it; the stored queue remains.
 */
export const startPhotoUploader = (managerId) => {
    let isStopped = false;
    let isLoaded = false;
    let isRunning = false;
    let isPassRequested = false;
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    let retryTimer;

    const canSend = () => !isStopped && !selectIsOffline(useConnectionStore.getState());

    const processEntries = async (entries, processEntry) => {
        for (const entry of entries) {
            if (canSend()) {
                await processEntry(managerId, entry).catch(reportFailure);
            }
        }
    };

    const requestPass = async () => {
        isPassRequested = true;
        if (isRunning) {
            return;
        }
        isRunning = true;
        clearTimeout(retryTimer);
        while (isPassRequested) {
            isPassRequested = false;
            isLoaded ||= await loadOutbox(managerId).then(() => true, reportFailure);
            await processEntries(listUnresolvedSubmissions(), resolveSubmission);
            await processEntries(listPendingUploads(), processUpload);
        }
        isRunning = false;
        const hasPendingWork = listUnresolvedSubmissions().length + listPendingUploads().length > 0;
        if (canSend() && (hasPendingWork || !isLoaded)) {
            retryTimer = setTimeout(requestPass, retryDelayMs);
            retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        } else {
            retryDelayMs = MIN_RETRY_DELAY_MS;
        }
    };

    const stopWatchers = [
        usePhotoQueueStore.subscribe(
            (state, previousState) => state.uploadRequestCount !== previousState.uploadRequestCount && requestPass(),
        ),
        useConnectionStore.subscribe(
            (state, previousState) => selectIsOffline(previousState) && !selectIsOffline(state) && requestPass(),
        ),
    ];
    requestPass();

    return () => {
        isStopped = true;
        clearTimeout(retryTimer);
        stopWatchers.forEach((stopWatcher) => stopWatcher());
        usePhotoQueueStore.setState({ transfer: null });
    };
};
