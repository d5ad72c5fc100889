import { once } from 'es-toolkit/function';
import { cloneDeep, toMerged } from 'es-toolkit/object';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { submitDraft } from '../services/request.service';
import { addDraftFile, discardDraft, findDraft, restoreValues, saveDraft } from '../stores/formDrafts';
import { useOutboxStore } from '../stores/outbox.store';
import { getManagerId } from '../stores/session.store';
import { showErrorToast } from '../utils/feedback';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useStableCallback } from './useStableCallback';
import { useValidatedForm } from './useValidatedForm';

/**
 * @typedef {object} DraftOptions
 * @property {string} command The command that the form submits.
 * @property {object} params The ids that the form was opened for. Only a draft with the same ones is restored.
 * @property {boolean} [isEnabled] False deletes the draft, for a record that can no longer be changed.
 * @property {() => void} [onApplied] Closes the form when a submission without a reply turns out to be applied.
 *
 * @typedef {object} FormDraft
 * @property {boolean} isDirty
 * @property {boolean} isRestored
 * @property {object[]} files
 * @property {(source: object, assertFiles: (files: object[]) => void) => Promise<void>} addFile
 * @property {(file: object) => Promise<void>} removeFile
 * @property {<T>(sendCommand: () => Promise<T>) => Promise<T>} submit The command's success deletes the draft.
 * @property {() => Promise<void>} discard Deletes the draft; later changes to the form are not stored.
 */

const NO_FILES = [];

/** A draft that two stacked screens shared could be submitted from each. */
const mountedDraftIds = new Set();

/** The id of the only draft that the form inside may restore. Without one, it restores the newest that matches. */
export const DraftIdContext = createContext(undefined);

/** @type {(command: string, params: object) => {id: string, params?: object, values?: object}} The draft that a form opens with. */
export const useInitialDraft = (command, params) => {
    const draftId = useContext(DraftIdContext);
    const [initialDraft] = useState(() => {
        const id = draftId ?? findDraft(command, params)?.id;
        return id && !mountedDraftIds.has(id) ? { ...useOutboxStore.getState().drafts[id], id } : { id: createUuid() };
    });
    return initialDraft;
};

/**
 * A `useValidatedForm` that stays in the outbox from its first change until it is submitted or discarded. Unmounting
 * keeps it, since an ended session unmounts too.
 *
 * @type {(schema: import('zod').ZodType, defaultValues: object, options: DraftOptions) => import('react-hook-form').UseFormReturn & {draft: FormDraft}}
 */
export const useDraftForm = (schema, defaultValues, { command, params, isEnabled = true, onApplied }) => {
    const [managerId] = useState(getManagerId);
    const { id, params: restoredParams = {}, values: restoredValues } = useInitialDraft(command, params);
    useEffect(() => {
        mountedDraftIds.add(id);
        return () => mountedDraftIds.delete(id);
    }, [id]);
    const form = useValidatedForm(
        schema,
        restoredValues ? restoreValues(defaultValues, restoredValues) : defaultValues,
    );
    const { watch, formState } = form;
    const files = useOutboxStore(({ drafts }) => (drafts[id]?.photos.length > 0 ? drafts[id].photos : NO_FILES));
    const isRestored = Boolean(restoredValues);
    const isDirty = (formState.isDirty || isRestored || files.length > 0) && isEnabled;
    const isClosedRef = useRef(false);
    const wasDirtyRef = useRef(isRestored);

    const getContent = () => ({
        command,
        params: toMerged(restoredParams, params),
        values: cloneDeep(form.getValues()),
    });
    // On a full device, the write of every keystroke fails.
    const [reportSaveFailure] = useState(() => once(showErrorToast));
    const saveValues = useStableCallback(
        () => !isClosedRef.current && saveDraft(managerId, id, getContent()).catch(reportSaveFailure),
    );
    useEffect(() => {
        const wasDirty = wasDirtyRef.current;
        wasDirtyRef.current = isDirty;
        if (isDirty) {
            saveValues();
            return watch(saveValues).unsubscribe;
        }
        if (wasDirty) {
            discardDraft(managerId, id).catch(showErrorToast);
        }
    }, [isDirty, managerId, id, watch, saveValues]);

    const discard = () => {
        isClosedRef.current = true;
        return discardDraft(managerId, id).catch(showErrorToast);
    };
    const isApplied = useOutboxStore(({ requests }) =>
        requests.some((request) => request.draftId === id && request.isApplied),
    );
    const { isSubmitting } = formState;
    const closeAppliedForm = useStableCallback(() => {
        if (!isClosedRef.current) {
            discard();
            onApplied?.();
        }
    });
    useEffect(() => {
        if (isApplied && !isSubmitting) {
            closeAppliedForm();
        }
    }, [isApplied, isSubmitting, closeAppliedForm]);

    const draft = {
        isDirty,
        isRestored,
        files,
        addFile: (source, assertFiles) =>
            addDraftFile(managerId, id, () => (isClosedRef.current ? null : getContent()), source, assertFiles),
        removeFile: (file) =>
            saveDraft(managerId, id, getContent(), (photos) => photos.filter((photo) => photo.id !== file.id)),
        submit: (sendCommand) => submitDraft({ id, command, params }, sendCommand),
        discard,
    };
    return { ...form, draft };
};

/**
 * A `useDraftForm` that fills a screen. Leaving asks first and then discards; with `keepsFiles`, a draft that has
 * files is left without a question and stays in the outbox.
 *
 * @type {(schema: import('zod').ZodType, defaultValues: object, options: DraftOptions & {keepsFiles?: boolean}) => ReturnType<typeof useDraftForm>}
 */
export const useDraftScreenForm = (schema, defaultValues, { keepsFiles = false, ...options }) => {
    const closeScreen = useCloseScreen();
    const { draft, ...form } = useDraftForm(schema, defaultValues, {
        ...options,
        onApplied: () => {
            releaseGuard();
            closeScreen();
        },
    });
    const releaseGuard = useDiscardGuard(draft.isDirty && !(keepsFiles && draft.files.length > 0), draft.discard);
    const discard = () => {
        releaseGuard();
        return draft.discard();
    };
    const submit = async (sendCommand) => {
        const result = await draft.submit(sendCommand);
        discard();
        return result;
    };
    return { ...form, draft: { ...draft, submit, discard } };
};
