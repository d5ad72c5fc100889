import {
    getKnownValue,
    isKnownField,
    isPrintableText,
    listTemplateFields,
} from '@smena/functions/domain/documents/templates';
import { commentSchema, idSchema } from '@smena/functions/domain/schemas';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFormatters } from '../../hooks/useFormatters';
import { useEmployees, useManager, useUnits } from '../../hooks/useOrganization';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getDeviceDate } from '../../utils/deviceDate';

const formSchema = z.object({
    templateId: idSchema,
    employeeId: idSchema,
    values: z.array(commentSchema.min(1).refine(isPrintableText, 'documents.generate.unprintable')),
});

/**
 * The form that generates a document. A template's field names are arbitrary text, so `values` is indexed like
 * `fields`. Changing the template or employee refills the known fields and keeps what was typed into the others.
 */
export const useTemplateForm = (templates, initialEmployeeId = '') => {
    const { locale } = useFormatters();
    const { byId: employeesById } = useEmployees();
    const { byId: unitsById } = useUnits();
    const managerName = useManager()?.employeeName;
    const form = useValidatedForm(formSchema, { templateId: '', employeeId: initialEmployeeId, values: [] });
    const [templateId, employeeId] = useWatch({ control: form.control, name: ['templateId', 'employeeId'] });
    const [fields, setFields] = useState([]);
    const template = templates?.find(({ id }) => id === templateId);
    const employee = employeesById.get(employeeId);

    const refillFields = useStableCallback(() => {
        const nextFields = template && employee ? listTemplateFields(template) : [];
        const unitName = unitsById.get(employee?.homeUnitId)?.name;
        const context = {
            employee,
            unitName,
            managerName,
            date: getDeviceDate(Date.now()),
            locale: template?.locale ?? locale,
        };
        const typedValues = form.getValues('values');
        const getValue = (field) =>
            isKnownField(field) ? getKnownValue(field, context) : (typedValues[fields.indexOf(field)] ?? '');
        form.setValue('values', nextFields.map(getValue));
        form.clearErrors('values');
        setFields(nextFields);
    });
    useEffect(() => refillFields(), [template, employee?.id, refillFields]);
    return { ...form, fields };
};
