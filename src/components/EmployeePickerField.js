import { getFullName } from '@smena/functions/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmployees, useUnits } from '../hooks/useOrganization';
import { describePosition } from '../utils/text';
import PickerField from './PickerField';

/** A form field that holds the id of an active employee in the manager's scope. */
const EmployeePickerField = (fieldProps) => {
    const { t } = useTranslation();
    const { records: employees } = useEmployees();
    const { byId: unitsById } = useUnits();
    const options = useMemo(
        () =>
            employees
                .filter(({ active }) => active)
                .map((employee) => ({
                    value: employee.id,
                    label: getFullName(employee),
                    description: describePosition(employee, unitsById),
                    hasAvatar: true,
                })),
        [employees, unitsById],
    );
    return <PickerField label={t('common.employee')} options={options} {...fieldProps} />;
};

export default EmployeePickerField;
