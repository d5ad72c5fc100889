import { sortBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useSubscription } from '../../hooks/useSubscription';
import { CURRENT_LATENESS_QUERY } from '../../services/attendance.service';
import LateRow from './LateRow';
import { refreshInBackground } from './useAttendanceRefresh';

const STATUS_ORDER = ['late', 'absent', 'present'];

/** The late arrivals of the shifts in progress. `actionSheet` outlives its row, which goes once the shift is covered. */
export const useLateArrivals = () => {
    const query = useSubscription(CURRENT_LATENESS_QUERY);
    const [action, setAction] = useState(null);
    const records = useMemo(
        () => sortBy(query.data ?? [], [({ status }) => STATUS_ORDER.indexOf(status), 'shiftStart', 'employeeName']),
        [query.data],
    );
    const closeSheet = () => {
        setAction(null);
        refreshInBackground();
    };
    return {
        query,
        records,
        renderRow: (lateness) => <LateRow key={lateness.id} lateness={lateness} onOpenAction={setAction} />,
        actionSheet: action ? (
            <action.Sheet scheduleId={action.scheduleId} shiftId={action.shiftId} onClose={closeSheet} />
        ) : null,
    };
};
