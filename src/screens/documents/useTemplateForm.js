import {
    getKnownValue,
    isKnownField,
    isPrintableText,
    listTemplateFields,
} from '@smena/functions/domain/documents/templates';
import { commentSchema, idSchema } from '@smena/functions/domain/schemas';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDraftScreenForm } from '../../hooks/useDraftForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useEmployees, useManager, useUnits } from '../../hooks/useOrganization';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getDeviceDate } from '../../utils/deviceDate';

const formSchema = z.object({
    templateId: idSchema,
    employeeId: idSchema,
    values: z.array(commentSchema.min(1).refine(isPrintableText, 'documents.generate.unprintable')),
});

const NO_PREFILL = { key: '', fields: [], values: [] };

/**
 * The form that generates a document. A template's field names are arbitrary text, so `values` is indexed like
 * `fields`. Changing the template or employee refills the known fields and keeps what was typed into the others.
 * `prefill` records the last filling, so a restored value follows its field's name even if the template has changed.
 */
export const useTemplateForm = (templates, initialEmployeeId) => {
    const { locale } = useFormatters();
    const { byId: employeesById, data: employees } = useEmployees();
    const { byId: unitsById } = useUnits();
    const managerName = useManager()?.employeeName;
    const form = useDraftScreenForm(
        formSchema,
        { templateId: '', employeeId: initialEmployeeId ?? '', values: [], prefill: NO_PREFILL },
        { command: 'generateDocument', params: { employeeId: initialEmployeeId } },
    );
    const [templateId, employeeId, prefill] = useWatch({
        control: form.control,
        name: ['templateId', 'employeeId', 'prefill'],
    });
    const template = templates?.find(({ id }) => id === templateId);
    const employee = employeesById.get(employeeId);
    const unitName = unitsById.get(employee?.homeUnitId)?.name;
    const isLoaded = Boolean(templates && employees);

    const refillFields = useStableCallback(() => {
        const key = `${templateId}/${employeeId}`;
        const fields = template && employee ? listTemplateFields(template) : [];
        const context = {
            employee,
            unitName,
            managerName,
            date: getDeviceDate(Date.now()),
            locale: template?.locale ?? locale,
        };
        const values = fields.map((field) => (isKnownField(field) ? getKnownValue(field, context) : ''));
        const { values: typedValues, prefill: previousPrefill } = form.getValues();
        const getTypedValue = (field) => {
            const index = previousPrefill.fields.indexOf(field);
            const isEdited = previousPrefill.key === key && typedValues[index] !== previousPrefill.values[index];
            return isEdited || !isKnownField(field) ? typedValues[index] : undefined;
        };
        form.setValue(
            'values',
            fields.map((field, index) => getTypedValue(field) ?? values[index]),
        );
        form.setValue('prefill', { key, fields, values });
        form.clearErrors('values');
    });
    useEffect(() => {
        if (isLoaded && templateId) {
            refillFields();
        }
    }, [isLoaded, templateId, template, employee?.id, unitName, managerName, refillFields]);
    return { ...form, fields: prefill.fields };
};
