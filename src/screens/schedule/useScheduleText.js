import { getFullName } from '@smena/functions/domain/records';
import { addDaysToDate } from '@smena/functions/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useEmployees } from '../../hooks/useOrganization';

const describeRest = (t, restMinutes) =>
    restMinutes === 0
        ? t('schedule.noRest')
        : t(restMinutes % 60 === 0 ? 'schedule.conflicts.short_rest' : 'schedule.shortRestWithMinutes', {
              hours: Math.floor(restMinutes / 60),
              minutes: Math.floor(restMinutes % 60),
          });

/** Texts about weeks, shifts and conflicts in the app's language. */
export const useScheduleText = () => {
    const { t } = useTranslation();
    const { formatDateRange } = useFormatters();
    const { byId: employeesById } = useEmployees();
    return useMemo(
        () => ({
            formatWeek: (weekStart) => {
                const weekEnd = addDaysToDate(weekStart, 6);
                const isCurrentYear = [weekStart, weekEnd].some((date) => date.startsWith(new Date().getFullYear()));
                return formatDateRange(weekStart, weekEnd, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
            },
            /** The stored name covers a holder who is outside the manager's scope. */
            getHolderName: ({ employeeId, employeeName }) =>
                employeesById.has(employeeId)
                    ? getFullName(employeesById.get(employeeId))
                    : employeeId && (employeeName ?? t('common.employee')),
            describeHours: (weekMinutes, { weeklyHours }) =>
                t(weeklyHours === undefined ? 'schedule.hours' : 'schedule.hoursOfTarget', {
                    hours: weekMinutes / 60,
                    target: weeklyHours,
                }),
            describeConflict: ({ type, restMinutes, weekMinutes }) =>
                type === 'short_rest'
                    ? describeRest(t, restMinutes)
                    : t(`schedule.conflicts.${type}`, { hours: (weekMinutes ?? 0) / 60 }),
        }),
        [t, formatDateRange, employeesById],
    );
};
