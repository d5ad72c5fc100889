import { createWeek, getScheduleId } from '@smena/functions/domain/schedule/week';
import { useMemo } from 'react';
import { useSubscription } from '../../hooks/useSubscription';
import { getScheduleQuery, getScheduleShiftsQuery } from '../../services/schedule.service';

const NO_SHIFTS = [];

/** One location's week as the server has it, without the manager's pending edits. */
export const useWeekSchedule = (location, weekStart) => {
    const scheduleId = getScheduleId(location.id, weekStart);
    const scheduleQuery = useSubscription(getScheduleQuery(scheduleId));
    const shiftsQuery = useSubscription(getScheduleShiftsQuery(scheduleId));
    return {
        scheduleId,
        week: useMemo(() => createWeek(weekStart, location.timezone), [weekStart, location.timezone]),
        queries: [scheduleQuery, shiftsQuery],
        version: scheduleQuery.data?.version ?? 0,
        isPublished: scheduleQuery.data?.status === 'published',
        shifts: shiftsQuery.data ?? NO_SHIFTS,
    };
};
