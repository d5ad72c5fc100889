// A manager's work that the server does not have yet, or has not confirmed. It outlives the session and the process,
// and opens only for its manager. A file exists while any entry lists it.
import { CommandError } from '@smena/functions/domain/CommandError';
import { dateSchema } from '@smena/functions/domain/schemas';
import { differenceBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { Mutex } from 'es-toolkit/promise';
import { z } from 'zod';
import { create } from 'zustand';
import { localFileSchema } from '../services/localFile.service';
import { deleteFile, listFileNames } from '../services/media.service';
import { readStoredEntries, readStoredTexts, writeStoredValue } from '../services/storage.service';
import { useDataLossStore } from './dataLoss.store';
import { getManagerId } from './session.store';

/**
 * @typedef {object} Draft A form in progress.
 * @property {string} command The command that the form submits.
 * @property {object} params The ids of the records that the form was opened for.
 * @property {object} values
 * @property {import('../services/localFile.service').LocalFile[]} photos
 *
 * @typedef {object} CommandRequest A command that was sent, and whose reply the manager has not seen.
 * @property {string} requestId
 * @property {string} command
 * @property {string} payloadHash
 * @property {object} params The ids of the records that it concerns.
 * @property {?string} draftId Of the form that sent it.
 * @property {string[]} unitIds The manager's units when it was sent.
 * @property {number} sentAt
 * @property {boolean} isApplied
 * @property {boolean} [isSuperseded] A later request of its command concerned the same records.
 *
 * @typedef {{drafts: Record<string, Draft>, requests: CommandRequest[], submissions: object[], uploads: object[]}} Outbox
 */

// Both names are part of format version 1, whose first outbox held only handover photos.
const STORAGE_PREFIX = 'photoQueue/';
export const OUTBOX_DIRECTORY = 'photos';

const EMPTY_OUTBOX = { drafts: {}, requests: [], submissions: [], uploads: [] };

const photosSchema = z.array(localFileSchema);
// `date` is also read outside its form, which checks the other values when it restores them.
const fieldsSchema = z.looseObject({ date: dateSchema.optional().catch(undefined) });
const createOutboxSchema = ({ listOf, recordOf }) =>
    z.object({
        drafts: recordOf(
            z.object({
                command: z.string().optional(),
                params: fieldsSchema.default({}),
                values: fieldsSchema,
                photos: photosSchema,
            }),
            // A draft without `command` is a handover that is keyed by its kind.
        ).transform((drafts) => mapValues(drafts, (draft, id) => ({ command: `${id}Equipment`, ...draft }))),
        requests: listOf(
            z.object({
                requestId: z.string(),
                command: z.string(),
                payloadHash: z.string(),
                params: fieldsSchema,
                draftId: z.string().nullable(),
                unitIds: z.array(z.string()),
                sentAt: z.number(),
                isApplied: z.boolean(),
                isSuperseded: z.boolean().optional(),
            }),
        ).default([]),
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

/** `interruptedWork` is what the session that just ended left in its outbox: `requests`, `drafts` or null. */
export const useOutboxStore = create(() => ({
    ...EMPTY_OUTBOX,
    isOpen: false,
    inFlightRequestIds: [],
    interruptedWork: null,
}));

const listFiles = ({ drafts, submissions, uploads }) => [
    ...[...Object.values(drafts), ...submissions].flatMap(({ photos }) => photos),
    ...uploads.map(({ photo }) => photo),
];

/**
 * Each change starts from the stored outbox, so a call that outlives its session cannot overwrite newer state.
 *
 * @type {(managerId: string, getChanges: (outbox: Outbox) => Partial<Outbox>) => Promise<void>}
 */
export const updateOutbox = async (managerId, getChanges) => {
    const storageKey = STORAGE_PREFIX + managerId;
    await storageMutex.acquire();
    try {
        const { value: previousOutbox = EMPTY_OUTBOX, isCorrupt } = await readStoredEntries(
            storageKey,
            createOutboxSchema,
        );
        if (isCorrupt) {
            useDataLossStore.setState({ photoQueue: true });
        }
        const outbox = { ...previousOutbox, ...getChanges(previousOutbox) };
        if (isCorrupt || !isEqual(outbox, previousOutbox)) {
            await writeStoredValue(storageKey, outbox);
        }
        if (getManagerId() === managerId) {
            // An unchanged collection keeps its identity, so a keystroke does not render its consumers.
            useOutboxStore.setState((state) =>
                mapValues(outbox, (entries, name) => (isEqual(entries, state[name]) ? state[name] : entries)),
            );
        }
        await Promise.all(differenceBy(listFiles(previousOutbox), listFiles(outbox), ({ id }) => id).map(deleteFile));
    } catch (error) {
        throw new CommandError('storage_failed', `${storageKey} was not updated: ${error.message}`);
    } finally {
        storageMutex.release();
    }
};

/** @type {(managerId: string) => Promise<void>} */
export const loadOutbox = (managerId) => updateOutbox(managerId, () => ({}));

// A corrupt entry or a termination between two writes leaves such a file. The texts are searched and not parsed, so
// the files of another manager's corrupt outbox stay until that manager is told of the loss.
const deleteUnlistedFiles = async () => {
    const [names, texts] = await Promise.all([listFileNames(OUTBOX_DIRECTORY), readStoredTexts(STORAGE_PREFIX)]);
    const unlistedNames = names.filter((name) => !texts.some((text) => text.includes(name)));
    await Promise.all(unlistedNames.map((name) => deleteFile({ name })));
};

/** @type {(managerId: string) => () => void} The returned function empties the store; the stored outbox remains. */
export const openOutbox = (managerId) => {
    let isClosed = false;
    loadOutbox(managerId)
        .then(deleteUnlistedFiles)
        .catch((error) => console.warn('outbox was not opened completely', error.message))
        .then(() => !isClosed && useOutboxStore.setState({ isOpen: true }));
    return () => {
        isClosed = true;
        const outbox = useOutboxStore.getState();
        useOutboxStore.setState({
            ...useOutboxStore.getInitialState(),
            interruptedWork: ['requests', 'drafts'].find((name) => Object.keys(outbox[name]).length > 0) ?? null,
        });
    };
};
