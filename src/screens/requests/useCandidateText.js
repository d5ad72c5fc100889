import { useTranslation } from 'react-i18next';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { useEmployees, useLocations, useUnits } from '../../hooks/useOrganization';
import { getFrequentHoldersQuery } from '../../services/shiftRequest.service';
import { joinDetails } from '../../utils/text';
import { useScheduleText } from '../schedule/useScheduleText';

/** @type {(shift: ?object) => (employeeId: string, weekMinutes?: number) => string} Describes who could take `shift`. */
export const useCandidateText = (shift) => {
    const { t } = useTranslation();
    const { describeHours } = useScheduleText();
    const { byId: employeesById } = useEmployees();
    const { byId: unitsById } = useUnits();
    const location = useLocations().byId.get(shift?.locationId);
    const frequentHolderIds = useCommandQuery(shift ? getFrequentHoldersQuery(shift.id) : null).data?.employeeIds;
    return (employeeId, weekMinutes) => {
        const employee = employeesById.get(employeeId);
        return joinDetails(
            employee ? employee.roles.join(', ') : t('team.outsideScope'),
            employee?.homeUnitId !== location?.unitId && unitsById.get(employee?.homeUnitId)?.name,
            weekMinutes !== undefined && describeHours(weekMinutes, employee ?? {}),
            frequentHolderIds?.includes(employeeId) && t('requests.cover.frequent'),
        );
    };
};
