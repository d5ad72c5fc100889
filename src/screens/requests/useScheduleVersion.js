import { useSubscription } from '../../hooks/useSubscription';
import { getScheduleQuery } from '../../services/schedule.service';

/** The live version of the schedule of `shift`, so that a preview reloads when the week changes. */
export const useScheduleVersion = (shift) =>
    useSubscription(shift ? getScheduleQuery(shift.scheduleId) : null).data?.version;
