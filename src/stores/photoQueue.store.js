// The outbox's handover photos. A photo moves from a draft (the form in progress) through a submission (confirmed,
// outcome unknown) to an upload.
import { intersectionBy } from 'es-toolkit/array';
import { mapValues, omitBy, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { isRetryableError } from '../services/command.service';
import { HANDOVER_COMMANDS, recordHandover } from '../services/equipment.service';
import { findDraft } from './formDrafts';
import { updateOutbox, useOutboxStore } from './outbox.store';

const inFlightSubmissionIds = new Set();

/**
 * `drafts` holds, by handover kind, the newest draft if it has photos. `transfer` is the `{photoId, fraction}` in
 * progress. photoUploader.js runs when `uploadRequestCount` changes.
 */
export const usePhotoQueueStore = create(() => ({ drafts: {}, uploads: [], transfer: null, uploadRequestCount: 0 }));

useOutboxStore.subscribe(({ uploads }) => {
    const drafts = pickBy(
        mapValues(HANDOVER_COMMANDS, (command) => findDraft(command)),
        (draft) => draft?.photos.length > 0,
    );
    usePhotoQueueStore.setState((state) =>
        uploads === state.uploads && isEqual(drafts, state.drafts) ? state : { drafts, uploads },
    );
});

export const selectHasQueuedPhotos = ({ drafts, uploads }) => Object.keys(drafts).length + uploads.length > 0;

const requestUploads = () =>
    usePhotoQueueStore.setState(({ uploadRequestCount }) => ({ uploadRequestCount: uploadRequestCount + 1 }));

/** @type {(submission: {id: string}) => boolean} */
export const isSubmissionInFlight = ({ id }) => inFlightSubmissionIds.has(id);

/** @type {(managerId: string, submission: {id: string}) => Promise<void>} For a handover that was not recorded. */
export const removeSubmission = (managerId, submission) =>
    updateOutbox(managerId, ({ submissions }) => ({
        submissions: submissions.filter(({ id }) => id !== submission.id),
    }));

/** @type {(managerId: string, submission: object, handoverId: string) => Promise<void>} For a recorded handover. */
export const enqueueSubmission = (managerId, { id, title, photos }, handoverId) =>
    updateOutbox(managerId, ({ drafts, submissions, uploads }) => {
        // A repeated confirmation and the uploader can both learn of one handover.
        if (!submissions.some((submission) => submission.id === id)) {
            return {};
        }
        return {
            drafts: omitBy(drafts, (draft) => intersectionBy(draft.photos, photos, (photo) => photo.id).length > 0),
            submissions: submissions.filter((submission) => !isEqual(submission.photos, photos)),
            uploads: [...uploads, ...photos.map((photo) => ({ handoverId, title, photo, failureReason: null }))],
        };
    });

/**
 * Records a handover and queues its photos. The submission is stored first, so that the photos still reach a
 * handover whose response is lost.
 *
 * @type {(managerId: string, handover: {kind: string, fields: object, title: string, photos: object[]}) => Promise<void>}
 */
export const submitHandover = async (managerId, { kind, fields, title, photos }) => {
    const submission = { id: createUuid(), title, photos, submittedAt: Date.now() };
    inFlightSubmissionIds.add(submission.id);
    try {
        await updateOutbox(managerId, ({ submissions }) => ({ submissions: [...submissions, submission] }));
        const { handoverId } = await recordHandover(kind, fields, photos).catch(async (error) => {
            if (!isRetryableError(error)) {
                await removeSubmission(managerId, submission);
            }
            throw error;
        });
        await enqueueSubmission(managerId, submission, handoverId);
    } finally {
        inFlightSubmissionIds.delete(submission.id);
        requestUploads();
    }
};

/** @type {(managerId: string, photoId: string) => Promise<void>} */
export const removeUpload = (managerId, photoId) =>
    updateOutbox(managerId, ({ uploads }) => ({ uploads: uploads.filter(({ photo }) => photo.id !== photoId) }));

/** @type {(managerId: string, photoId: string, failureReason: ?string) => Promise<void>} A failed upload is skipped. */
export const setUploadFailure = (managerId, photoId, failureReason) =>
    updateOutbox(managerId, ({ uploads }) => ({
        uploads: uploads.map((upload) => (upload.photo.id === photoId ? { ...upload, failureReason } : upload)),
    }));

/** @type {(managerId: string, photoId: string) => Promise<void>} */
export const retryUpload = (managerId, photoId) => setUploadFailure(managerId, photoId, null).then(requestUploads);
