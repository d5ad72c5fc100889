import { listEmployeeIds } from '@smena/functions/domain/schedule/changes';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useEmployees } from '../../hooks/useOrganization';
import { useCheckContext } from './useCheckContext';

/**
 * The people of one location's week, and the data to check them. `staff` are the active people of the nearest unit
 * that has any, and those on `shifts`; `otherEmployees` are the rest of the manager's scope, and `neighbors`
 * those of them under the same parent unit.
 */
export const useWeekStaff = (location, { scheduleId, week, shifts }) => {
    const { records: employees } = useEmployees();
    const [localEmployees, remoteEmployees] = useMemo(() => {
        const activeEmployees = employees.filter(({ active }) => active);
        const unitId = location.unitPath.find((id) => activeEmployees.some(({ unitPath }) => unitPath.includes(id)));
        return partition(activeEmployees, ({ unitPath }) => unitPath.includes(unitId));
    }, [employees, location.unitPath]);

    // A text key keeps the lists below stable across edits that involve only local people.
    const visitorKey = useMemo(() => {
        const localIds = new Set(localEmployees.map(({ id }) => id));
        return JSON.stringify(
            listEmployeeIds(shifts)
                .filter((id) => !localIds.has(id))
                .sort(),
        );
    }, [localEmployees, shifts]);

    const { employeeIds, ...people } = useMemo(() => {
        const visitorIds = new Set(JSON.parse(visitorKey));
        const [visitors, otherEmployees] = partition(remoteEmployees, ({ id }) => visitorIds.has(id));
        return {
            staff: [...localEmployees, ...visitors],
            otherEmployees,
            neighbors: otherEmployees.filter(({ unitPath }) => unitPath.includes(location.unitPath[1])),
            employeeIds: [...visitorIds, ...localEmployees.map(({ id }) => id)],
        };
    }, [localEmployees, remoteEmployees, visitorKey, location.unitPath]);

    return { ...people, ...useCheckContext(scheduleId, week, employeeIds) };
};
