import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useSubscription } from '../../hooks/useSubscription';
import { CURRENT_LATENESS_QUERY } from '../../services/attendance.service';
import { useShiftActions } from '../team/useShiftActions';
import LateRow from './LateRow';
import { refreshInBackground } from './useAttendanceRefresh';

const STATUS_ORDER = ['late', 'absent', 'present'];

/** The late arrivals of the shifts in progress. */
export const useLateArrivals = () => {
    const query = useSubscription(CURRENT_LATENESS_QUERY);
    const { renderActions, actionSheet } = useShiftActions(refreshInBackground);
    const records = useMemo(
        () => sortBy(query.data ?? [], [({ status }) => STATUS_ORDER.indexOf(status), 'shiftStart', 'employeeName']),
        [query.data],
    );
    return {
        query,
        records,
        renderRow: (lateness) => <LateRow key={lateness.id} lateness={lateness} renderActions={renderActions} />,
        actionSheet,
    };
};
