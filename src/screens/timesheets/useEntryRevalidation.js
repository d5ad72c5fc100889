import { useEffect } from 'react';

/** For a `form` whose rules span several fields and the stored `entries`. After the first submit, any change revalidates it. */
export const useEntryRevalidation = ({ watch, trigger, formState: { isSubmitted } }, entries) => {
    useEffect(() => (isSubmitted ? watch(() => trigger()).unsubscribe : undefined), [isSubmitted, watch, trigger]);
    useEffect(() => {
        if (isSubmitted) {
            trigger();
        }
    }, [isSubmitted, entries, trigger]);
};
