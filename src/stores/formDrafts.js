// The outbox's forms in progress.
import { dateSchema } from '@smena/functions/domain/schemas';
import { mapValues, omit } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';
import { deleteFile, importFile } from '../services/media.service';
import { OUTBOX_DIRECTORY, updateOutbox, useOutboxStore } from './outbox.store';

/** @typedef {import('./outbox.store').Draft} Draft */
/** @typedef {{command: string, params: object, values: object}} DraftContent */

/** @type {(draft: Draft) => object} A field overrides the parameter of its name, as when another employee is picked. */
export const getDraftSubject = ({ params, values }) => ({ ...params, ...values });

/** @type {(command: string, params?: object) => (Draft & {id: string}) | undefined} The newest that has every defined parameter. */
export const findDraft = (command, params = {}) =>
    Object.entries(useOutboxStore.getState().drafts)
        .map(([id, draft]) => ({ id, ...draft }))
        .filter((draft) => draft.command === command)
        .filter((draft) =>
            Object.entries(params).every(
                ([name, value]) => value === undefined || getDraftSubject(draft)[name] === value,
            ),
        )
        .at(-1);

const isDate = (value) => dateSchema.safeParse(value).success;

const hasSameType = (value, defaultValue) => {
    if (defaultValue === null || defaultValue === undefined) {
        return value !== undefined;
    }
    if (Array.isArray(defaultValue)) {
        return Array.isArray(value);
    }
    if (isPlainObject(defaultValue)) {
        return (
            isPlainObject(value) && Object.keys(defaultValue).every((key) => hasSameType(value[key], defaultValue[key]))
        );
    }
    return isDate(defaultValue) ? isDate(value) : typeof value === typeof defaultValue;
};

/** @type {(defaultValues: object, storedValues: object) => object} A stored value of another type than its default is ignored. */
export const restoreValues = (defaultValues, storedValues) =>
    mapValues(defaultValues, (defaultValue, name) =>
        hasSameType(storedValues[name], defaultValue) ? storedValues[name] : defaultValue,
    );

/** @type {(managerId: string, draftId: string, content: DraftContent, getPhotos?: (photos: object[]) => object[]) => Promise<void>} */
export const saveDraft = (managerId, draftId, content, getPhotos = (photos) => photos) =>
    updateOutbox(managerId, ({ drafts, requests }) =>
        requests.some((request) => request.draftId === draftId && request.isApplied)
            ? {}
            : { drafts: { ...drafts, [draftId]: { ...content, photos: getPhotos(drafts[draftId]?.photos ?? []) } } },
    );

/**
 * Stores the file of `source`, and then its entry. `assertFiles` receives the draft's files with the new one.
 * `getContent` is called once the file is stored, and returns null if the form was discarded meanwhile.
 *
 * @type {(managerId: string, draftId: string, getContent: () => ?DraftContent, source: object, assertFiles: (files: object[]) => void) => Promise<void>}
 */
export const addDraftFile = async (managerId, draftId, getContent, source, assertFiles) => {
    const file = await importFile(source, OUTBOX_DIRECTORY);
    const content = getContent();
    if (!content) {
        return deleteFile(file);
    }
    try {
        assertFiles([...(useOutboxStore.getState().drafts[draftId]?.photos ?? []), file]);
        await saveDraft(managerId, draftId, content, (photos) => [...photos, file]);
    } catch (error) {
        await deleteFile(file);
        throw error;
    }
};

/** @type {(managerId: string, draftId: string) => Promise<void>} */
export const discardDraft = (managerId, draftId) =>
    updateOutbox(managerId, ({ drafts }) => ({ drafts: omit(drafts, [draftId]) }));
