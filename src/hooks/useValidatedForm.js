import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import i18n from '../i18n';

const describeIssue = (issue) => {
    if (issue.code === 'too_big' && issue.origin === 'string') {
        return i18n.t('common.validation.tooLong', { limit: issue.maximum });
    }
    return issue.input?.length > 0 ? 'common.validation.invalid' : 'common.validation.required';
};

/**
 * A react-hook-form instance validated by a zod schema. An error message is a translation key or translated text;
 * an issue without one gets a general message.
 */
export const useValidatedForm = (schema, defaultValues) =>
    useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });

/** The display text of a field's error, or undefined. */
export const useFieldError = ({ error }) => {
    const { t } = useTranslation();
    return error && (i18n.exists(error.message) ? t(error.message) : error.message);
};
