import { getFieldLabel, isKnownField } from '@smena/functions/domain/documents/templates';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import EmployeePickerField from '../../components/EmployeePickerField';
import MessageState from '../../components/MessageState';
import PickerField from '../../components/PickerField';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import TextInputField from '../../components/TextInputField';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubscription } from '../../hooks/useSubscription';
import { generateDocument, TEMPLATES_QUERY } from '../../services/documents.service';
import { getDeviceDate } from '../../utils/deviceDate';
import { showToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import { useTemplateForm } from './useTemplateForm';

const GenerateDocumentScreen = ({ navigation, route, onRestart }) => {
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const templates = useSubscription(TEMPLATES_QUERY);
    const form = useTemplateForm(templates.data, route.params?.employeeId);
    const { control, handleSubmit, fields, draft } = form;
    const templateOptions = (templates.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
    const hasTemplates = templateOptions.length > 0;

    const submitForm = handleSubmit(async ({ templateId, employeeId, values }) => {
        const fieldValues = Object.fromEntries(fields.map((field, index) => [field, values[index]]));
        const { documentId } = await draft.submit(() =>
            generateDocument({ templateId, employeeId, fieldValues, date: getDeviceDate(Date.now()) }),
        );
        showToast(t('documents.generate.done'));
        if (navigation.isFocused()) {
            navigation.replace('Document', { documentId });
        }
    });
    const renderField = (field) => {
        const name = `values.${fields.indexOf(field)}`;
        return <TextInputField key={name} control={control} name={name} label={getFieldLabel(field, locale)} />;
    };
    const knownFields = fields.filter(isKnownField);
    return (
        <ScreenLayout
            title={t('documents.generate.title')}
            footer={
                hasTemplates ? (
                    <ActionButton requiresConnection label={t('documents.generate.submit')} onPress={submitForm} />
                ) : null
            }
        >
            <QueryBoundary queries={[templates]}>
                {hasTemplates ? (
                    <ScrollContent>
                        <RestoredDraftAlert form={form} onRestart={onRestart} />
                        <PickerField
                            control={control}
                            name="templateId"
                            label={t('documents.generate.template')}
                            options={templateOptions}
                        />
                        <EmployeePickerField control={control} name="employeeId" />
                        {fields.filter((field) => !isKnownField(field)).map(renderField)}
                        {knownFields.length > 0 ? (
                            <AppText variant="title" role="heading" className="px-1 pt-2">
                                {t('documents.generate.prefilled')}
                            </AppText>
                        ) : null}
                        {knownFields.map(renderField)}
                    </ScrollContent>
                ) : (
                    <MessageState
                        icon="file-plus"
                        title={t('documents.generate.noTemplates.title')}
                        message={t('documents.generate.noTemplates.message')}
                    />
                )}
            </QueryBoundary>
        </ScreenLayout>
    );
};

export default withRestart(GenerateDocumentScreen);
