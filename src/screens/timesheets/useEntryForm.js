import { useEffect } from 'react';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/** A form whose rules span several fields and the stored `entries`. After the first submit, any change revalidates it. */
export const useEntryForm = (schema, entries, defaultValues) => {
    const form = useValidatedForm(schema, defaultValues);
    const { watch, trigger } = form;
    const { isSubmitted } = form.formState;
    useEffect(() => (isSubmitted ? watch(() => trigger()).unsubscribe : undefined), [isSubmitted, watch, trigger]);
    useEffect(() => {
        if (isSubmitted) {
            trigger();
        }
    }, [isSubmitted, entries, trigger]);
    return form;
};
