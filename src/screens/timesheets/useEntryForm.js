import { useEffect } from 'react';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/** A form whose rules span several fields: after the first submit, any change revalidates all of them. */
export const useEntryForm = (schema, defaultValues) => {
    const form = useValidatedForm(schema, defaultValues);
    const { watch, trigger } = form;
    const { isSubmitted } = form.formState;
    useEffect(() => (isSubmitted ? watch(() => trigger()).unsubscribe : undefined), [isSubmitted, watch, trigger]);
    return form;
};
