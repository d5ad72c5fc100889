import { findConflicts } from '@smena/functions/domain/schedule/conflicts';
import { buildUpdate } from '@smena/functions/domain/schedule/operations';
import { useMemo } from 'react';
import { useIsOffline } from '../../stores/connection.store';
import { applyEdits, editSchedule, useEdits } from '../../stores/scheduleEditor.store';
import { buildGridLayout } from './grid/gridLayout';
import { useWeekSchedule } from './useWeekSchedule';
import { useWeekStaff } from './useWeekStaff';

/** An empty or suggested slot already looks different, so it is not flagged as a conflict too. */
export const isFlaggedConflict = ({ type }) => type !== 'unassigned_shift' && type !== 'pending_suggestion';

const groupConflictsByShift = (conflicts) => {
    const conflictsByShift = new Map();
    for (const conflict of conflicts.filter(isFlaggedConflict)) {
        for (const shiftId of conflict.shiftIds) {
            const others = conflictsByShift.get(shiftId) ?? [];
            conflictsByShift.set(shiftId, conflict.isBlocking ? [conflict, ...others] : [...others, conflict]);
        }
    }
    return conflictsByShift;
};

/** The week with the manager's pending edits applied, its conflicts and its layout. */
export const useScheduleEditor = (location, weekStart) => {
    const schedule = useWeekSchedule(location, weekStart);
    const { scheduleId, week, shifts: serverShifts } = schedule;
    const edits = useEdits(scheduleId);
    const { request, changes } = edits;
    const shifts = useMemo(() => applyEdits(serverShifts, { request, changes }), [serverShifts, request, changes]);
    const people = useWeekStaff(location, { scheduleId, week, shifts });
    const conflicts = useMemo(() => findConflicts(shifts, people.checkContext), [shifts, people.checkContext]);
    return {
        ...schedule,
        location,
        edits,
        serverShifts,
        shifts,
        people,
        conflicts,
        conflictsByShift: useMemo(() => groupConflictsByShift(conflicts), [conflicts]),
        layout: useMemo(() => buildGridLayout(shifts, week), [shifts, week]),
        isEditable: !useIsOffline() && schedule.queries.every(({ data }) => data !== undefined),
        applyChanges: (newChanges) => editSchedule(scheduleId, newChanges),
        assignShift: (shift, employeeId) =>
            editSchedule(scheduleId, [buildUpdate(shift, { employeeId, aiSuggested: false })]),
    };
};
