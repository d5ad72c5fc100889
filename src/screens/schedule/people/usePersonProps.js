import { countWeekMinutes, groupByEmployee } from '@smena/functions/domain/schedule/conflicts';
import { useMemo } from 'react';

/** Returns a function that builds the props of one person's entry in the tray or the sidebar. */
export const usePersonProps = ({ editor, drag, selectedEmployeeId, onPressEmployee }) => {
    const shiftsByEmployee = useMemo(() => groupByEmployee(editor.shifts), [editor.shifts]);
    return (employee) => ({
        employee,
        drag,
        weekMinutes: countWeekMinutes(editor.people.checkContext, employee.id, shiftsByEmployee.get(employee.id) ?? []),
        isEnabled: editor.isEditable,
        isSelected: employee.id === selectedEmployeeId,
        onPress: onPressEmployee,
    });
};
