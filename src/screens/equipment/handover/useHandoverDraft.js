import { HANDOVER_FIELD_SCHEMAS } from '@smena/functions/domain/equipment';
import { assertImageType } from '@smena/functions/domain/media';
import { useWatch } from 'react-hook-form';
import { useDraftScreenForm } from '../../../hooks/useDraftForm';
import { HANDOVER_COMMANDS } from '../../../services/equipment.service';
import { submitHandover } from '../../../stores/photoQueue.store';
import { useManagerId } from '../../../stores/session.store';

// A return's employee is the item's holder.
const FORM_SCHEMAS = {
    issue: HANDOVER_FIELD_SCHEMAS.issue,
    return: HANDOVER_FIELD_SCHEMAS.return.omit({ employeeId: true }),
};
const EMPTY_VALUES = { employeeId: '', serial: '', condition: '' };

const assertImages = (files) => files.forEach(({ contentType }) => assertImageType(contentType));

/** A handover's form and photos. Once it has a photo, it also stays on the device when the screen is left. */
export const useHandoverDraft = (kind, initialValues = {}) => {
    const managerId = useManagerId();
    const form = useDraftScreenForm(
        FORM_SCHEMAS[kind],
        { ...EMPTY_VALUES, ...initialValues },
        { command: HANDOVER_COMMANDS[kind], params: initialValues, keepsFiles: true },
    );
    const { files: photos, addFile, removeFile, discard, submit } = form.draft;
    return {
        form,
        values: useWatch({ control: form.control }),
        photos,
        addPhoto: (source) => addFile(source, assertImages),
        removePhoto: removeFile,
        discard,
        submit: (fields, title) => submit(() => submitHandover(managerId, { kind, fields, title, photos })),
    };
};
