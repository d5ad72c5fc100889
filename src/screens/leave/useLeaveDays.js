import { countLeaveDays } from '@smena/functions/domain/leave';
import { useMemo } from 'react';
import { usePolicy } from '../../hooks/useOrganization';

/** Counts a request as the server will; an approved one keeps its stored count. Null until the policy has loaded. */
export const useLeaveDays = ({ start, end, days, status, unitPath }) => {
    const { policy, data } = usePolicy(unitPath);
    return useMemo(() => {
        const count = data && countLeaveDays({ start, end, days }, policy);
        return count ? { ...count, days: status === 'approved' ? (days ?? count.days) : count.days } : null;
    }, [start, end, days, status, policy, data]);
};
