import { getLocalDate } from '@smena/functions/domain/time';
import { useCallback, useMemo } from 'react';
import { POLICIES_QUERY } from '../services/organization.service';
import { getEmployeeMonthQueries } from '../services/timesheet.service';
import { useNow } from './useNow';
import { useLocations } from './useOrganization';
import { useSubscription } from './useSubscription';

/**
 * One person's published `shifts`, timesheet `entries` and `leaveRequests` in and just around a month. The calendar
 * and the timesheet share it, so opening either stores both for offline use.
 */
export const useEmployeeMonth = (employeeId, monthStart) => {
    const specs = getEmployeeMonthQueries(employeeId, monthStart);
    const shifts = useSubscription(specs.shifts);
    const entries = useSubscription(specs.entries);
    const leaveRequests = useSubscription(specs.leaveRequests);
    const policies = useSubscription(POLICIES_QUERY);
    const locations = useLocations();
    const records = useMemo(
        () => ({
            shifts: shifts.data?.filter(({ isPublished }) => isPublished) ?? [],
            entries: entries.data ?? [],
            leaveRequests: leaveRequests.data ?? [],
        }),
        [shifts.data, entries.data, leaveRequests.data],
    );
    return { records, policies: policies.data, queries: [shifts, entries, leaveRequests, policies, locations] };
};

/** Local time for an employee's records. Their home location's zone serves for a location outside the manager's scope. */
export const useEmployeeTime = (employee) => {
    const { records: locations, byId } = useLocations();
    const now = useNow();
    const homeLocation = locations.find(({ unitPath }) => unitPath.includes(employee.homeUnitId));
    const homeTimeZone = (homeLocation ?? locations[0])?.timezone ?? 'UTC';
    const getTimeZone = useCallback(
        (locationId) => byId.get(locationId)?.timezone ?? homeTimeZone,
        [byId, homeTimeZone],
    );
    return { now, today: getLocalDate(now, homeTimeZone), homeLocation, getTimeZone };
};
