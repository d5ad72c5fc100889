import { HANDOVER_FIELD_SCHEMAS } from '@smena/functions/domain/equipment';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
    addDraftPhoto,
    discardDraft,
    removeDraftPhoto,
    saveDraftValues,
    submitHandover,
    usePhotoQueueStore,
} from '../../../stores/photoQueue.store';
import { useManagerId } from '../../../stores/session.store';
import { showErrorToast } from '../../../utils/feedback';

// A return's employee is the item's holder.
const FORM_SCHEMAS = {
    issue: HANDOVER_FIELD_SCHEMAS.issue,
    return: HANDOVER_FIELD_SCHEMAS.return.omit({ employeeId: true }),
};
const EMPTY_VALUES = { employeeId: '', serial: '', condition: '' };

/** A handover's form and photos. From its first photo it is stored on the device, and resumes when reopened. */
export const useHandoverDraft = (kind, initialValues) => {
    const managerId = useManagerId();
    const draft = usePhotoQueueStore((state) => state.drafts[kind]);
    const [resumedValues] = useState(draft?.values);
    const form = useValidatedForm(FORM_SCHEMAS[kind], { ...EMPTY_VALUES, ...initialValues, ...resumedValues });
    const { employeeId, serial, condition } = useWatch({ control: form.control });
    const isStored = Boolean(draft);
    useEffect(() => {
        if (isStored) {
            saveDraftValues(managerId, kind, { employeeId, serial, condition }).catch(showErrorToast);
        }
    }, [isStored, managerId, kind, employeeId, serial, condition]);
    const photos = draft?.photos ?? [];
    return {
        form,
        values: { employeeId, serial, condition },
        photos,
        isResumed: isStored && Boolean(resumedValues),
        addPhoto: (source) => addDraftPhoto(managerId, kind, form.getValues(), source),
        removePhoto: (photo) => removeDraftPhoto(managerId, kind, photo),
        discard: () => discardDraft(managerId, kind),
        submit: (fields, title) => submitHandover(managerId, { kind, fields, title, photos }),
    };
};
