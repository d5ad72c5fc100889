// A manager's handover photos that the server does not have yet. A photo moves from a draft (the form in progress)
// through a submission (confirmed, outcome unknown) to an upload, and its file exists while any of them lists it.
import { CommandError } from '@smena/functions/domain/CommandError';
import { assertImageType } from '@smena/functions/domain/media';
import { differenceBy } from 'es-toolkit/array';
import { mapValues, omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { Mutex } from 'es-toolkit/promise';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { create } from 'zustand';
import { isTransientError } from '../services/command.service';
import { recordHandover } from '../services/equipment.service';
import { localFileSchema } from '../services/localFile.service';
import { deleteFile, importFile } from '../services/media.service';
import { readStoredEntries, writeStoredValue } from '../services/storage.service';
import { useDataLossStore } from './dataLoss.store';
import { useSessionStore } from './session.store';

const PHOTO_DIRECTORY = 'photos';
const EMPTY_QUEUE = { drafts: {}, submissions: [], uploads: [] };

const photosSchema = z.array(localFileSchema);
const createQueueSchema = ({ listOf, recordOf }) =>
    z.object({
        drafts: recordOf(z.object({ values: z.record(z.string(), z.string()), photos: photosSchema })),
        submissions: listOf(
            z.object({ id: z.string(), title: z.string(), photos: photosSchema, submittedAt: z.number() }),
        ),
        uploads: listOf(
            z.object({
                handoverId: z.string(),
                title: z.string(),
                photo: localFileSchema,
                failureReason: z.string().nullable(),
            }),
        ),
    });

const storageMutex = new Mutex();
const inFlightSubmissionIds = new Set();

/** `transfer` is the `{photoId, fraction}` in progress. photoUploader.js runs when `uploadRequestCount` changes. */
export const usePhotoQueueStore = create(() => ({
    ...EMPTY_QUEUE,
    isLoaded: false,
    transfer: null,
    uploadRequestCount: 0,
}));

export const selectHasQueuedPhotos = ({ drafts, uploads }) => Object.keys(drafts).length + uploads.length > 0;

const requestUploads = () =>
    usePhotoQueueStore.setState(({ uploadRequestCount }) => ({ uploadRequestCount: uploadRequestCount + 1 }));

const excludePhotos = (photos, excludedPhotos) => differenceBy(photos, excludedPhotos, ({ id }) => id);

const listPhotos = ({ drafts, submissions, uploads }) => [
    ...[...Object.values(drafts), ...submissions].flatMap(({ photos }) => photos),
    ...uploads.map(({ photo }) => photo),
];

// Each change starts from the stored queue, so a call that outlives its session cannot overwrite newer state.
const updateQueue = async (managerId, getChanges) => {
    const storageKey = `photoQueue/${managerId}`;
    await storageMutex.acquire();
    try {
        const { value: previousQueue = EMPTY_QUEUE, isCorrupt } = await readStoredEntries(
            storageKey,
            createQueueSchema,
        );
        if (isCorrupt) {
            useDataLossStore.setState({ photoQueue: true });
        }
        const { drafts, ...lists } = { ...previousQueue, ...getChanges(previousQueue) };
        const queue = { ...lists, drafts: pickBy(drafts, ({ photos }) => photos.length > 0) };
        if (isCorrupt || !isEqual(queue, previousQueue)) {
            await writeStoredValue(storageKey, queue);
        }
        if (useSessionStore.getState().session?.managerId === managerId) {
            usePhotoQueueStore.setState({ ...queue, isLoaded: true });
        }
        await Promise.all(excludePhotos(listPhotos(previousQueue), listPhotos(queue)).map(deleteFile));
    } catch (error) {
        throw new CommandError('storage_failed', `${storageKey} was not updated: ${error.message}`);
    } finally {
        storageMutex.release();
    }
};

const updateDraft = (managerId, kind, getChanges) =>
    updateQueue(managerId, ({ drafts }) => {
        const draft = drafts[kind] ?? { values: {}, photos: [] };
        return { drafts: { ...drafts, [kind]: { ...draft, ...getChanges(draft) } } };
    });

/** @type {(error: Error) => boolean} True when the server has not ruled on the request, which can be repeated. */
export const isRetryableError = (error) => isTransientError(error) || error.reason === 'session_expired';

/** @type {(managerId: string) => Promise<void>} */
export const loadPhotoQueue = (managerId) => updateQueue(managerId, () => ({}));

/** @type {(managerId: string, kind: string, values: object, source: object) => Promise<void>} Stores the file, then its entry. */
export const addDraftPhoto = async (managerId, kind, values, source) => {
    const photo = await importFile(source, PHOTO_DIRECTORY);
    try {
        assertImageType(photo.contentType);
        await updateDraft(managerId, kind, ({ photos }) => ({ values, photos: [...photos, photo] }));
    } catch (error) {
        await deleteFile(photo);
        throw error;
    }
};

/** @type {(managerId: string, kind: string, photo: object) => Promise<void>} */
export const removeDraftPhoto = (managerId, kind, photo) =>
    updateDraft(managerId, kind, ({ photos }) => ({ photos: excludePhotos(photos, [photo]) }));

/** @type {(managerId: string, kind: string, values: object) => Promise<void>} A draft without photos is not kept. */
export const saveDraftValues = (managerId, kind, values) => updateDraft(managerId, kind, () => ({ values }));

/** @type {(managerId: string, kind: string) => Promise<void>} */
export const discardDraft = (managerId, kind) =>
    updateQueue(managerId, ({ drafts }) => ({ drafts: omit(drafts, [kind]) }));

/** @type {(submission: {id: string}) => boolean} */
export const isSubmissionInFlight = ({ id }) => inFlightSubmissionIds.has(id);

/** @type {(managerId: string, submission: {id: string}) => Promise<void>} For a handover that was not recorded. */
export const removeSubmission = (managerId, submission) =>
    updateQueue(managerId, ({ submissions }) => ({
        submissions: submissions.filter(({ id }) => id !== submission.id),
    }));

/** @type {(managerId: string, submission: object, handoverId: string) => Promise<void>} For a recorded handover. */
export const enqueueSubmission = (managerId, { id, title, photos }, handoverId) =>
    updateQueue(managerId, ({ drafts, submissions, uploads }) => {
        // A repeated confirmation and the uploader can both learn of one handover.
        if (!submissions.some((submission) => submission.id === id)) {
            return {};
        }
        return {
            drafts: mapValues(drafts, (draft) => ({ ...draft, photos: excludePhotos(draft.photos, photos) })),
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
        await updateQueue(managerId, ({ submissions }) => ({ submissions: [...submissions, submission] }));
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
    updateQueue(managerId, ({ uploads }) => ({ uploads: uploads.filter(({ photo }) => photo.id !== photoId) }));

/** @type {(managerId: string, photoId: string, failureReason: ?string) => Promise<void>} A failed upload is skipped. */
export const setUploadFailure = (managerId, photoId, failureReason) =>
    updateQueue(managerId, ({ uploads }) => ({
        uploads: uploads.map((upload) => (upload.photo.id === photoId ? { ...upload, failureReason } : upload)),
    }));

/** @type {(managerId: string, photoId: string) => Promise<void>} */
export const retryUpload = (managerId, photoId) => setUploadFailure(managerId, photoId, null).then(requestUploads);
