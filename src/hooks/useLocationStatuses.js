import { countStaff, separateClockedOut } from '@smena/functions/domain/attendance/lateness';
import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCATION_STATUSES_QUERY } from '../services/attendance.service';
import { useLocations } from './useOrganization';
import { useSubscription } from './useSubscription';

const EMPTY_STATUS = { ...countStaff([]), staff: [] };

/** The first condition that applies describes a location. */
const CONDITIONS = [
    { key: 'absent', tone: 'danger', icon: 'user-x', severity: 2, getCount: ({ absent }) => absent },
    { key: 'late', tone: 'warning', icon: 'clock', severity: 1, getCount: ({ late }) => late },
    { key: 'clockedOut', tone: 'info', icon: 'log-out', severity: 0, getCount: ({ clockedOut }) => clockedOut },
    {
        key: 'expected',
        tone: 'info',
        icon: 'log-in',
        severity: 0,
        getCount: ({ scheduled, present }) => scheduled - present,
    },
    { key: 'present', tone: 'success', icon: 'check', severity: 0, getCount: ({ present }) => present },
];
const IDLE_CONDITION = { key: 'idle', tone: 'secondary', icon: 'minus', severity: 0, getCount: () => 0 };

/** The manager's locations, those that need attention first, each with its `status` counts and its `condition`. */
export const useLocationStatuses = () => {
    const { t } = useTranslation();
    const locations = useLocations();
    const statuses = useSubscription(LOCATION_STATUSES_QUERY);
    const records = useMemo(() => {
        const statusesById = new Map(statuses.data?.map((status) => [status.id, status]));
        const addStatus = (location) => {
            const status = separateClockedOut(statusesById.get(location.id) ?? EMPTY_STATUS);
            const { key, getCount, ...condition } =
                CONDITIONS.find((candidate) => candidate.getCount(status) > 0) ?? IDLE_CONDITION;
            return {
                ...location,
                status,
                condition: { ...condition, label: t(`home.conditions.${key}`, { count: getCount(status) }) },
            };
        };
        return statuses.data
            ? orderBy(locations.records.map(addStatus), [({ condition }) => condition.severity], ['desc'])
            : [];
    }, [locations.records, statuses.data, t]);
    return { locations: records, queries: [locations, statuses] };
};
