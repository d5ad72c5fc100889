import { countBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { countWeekMinutes, groupByEmployee, hasRole } from '../schedule/conflicts.js';
import { rankCandidates } from '../schedule/ranking.js';
import { suggestAssignments } from './index.js';
import { buildProblem, isSuggestible } from './problem.js';

/** Why a person cannot take a slot: the first entry that matches one of their conflicts. */
const OBSTACLES = [
    ['on_leave', ['approved_leave', 'pending_leave']],
    ['unavailable_weekday', ['unavailable_weekday']],
    ['already_working', ['overlap', 'draft_overlap']],
    ['at_weekly_hours', ['weekly_hours_exceeded']],
    ['needs_rest', ['short_rest']],
];

/** The shift limit is the only hard constraint that the schedule check does not report. */
const getObstacle = ({ conflicts }) =>
    OBSTACLES.find(([, types]) => conflicts.some(({ type }) => types.includes(type)))?.[0] ?? 'at_shift_limit';

/**
 * Suggests people for a schedule's empty slots, and explains each suggestion and each slot left empty from the
 * resulting week.
 *
 * @param {Parameters<typeof buildProblem>[0]} input
 * @param {object} [options] Those of `suggestAssignments`.
 * @returns {{suggestions: {shiftId: string, employeeId: string, reasons: object[]}[], unfilled: {shiftId: string, reasons: object[]}[]}}
 */
export const suggestWeek = (input, options) => {
    const { candidates, context, history, now } = input;
    const assignments = new Map(
        suggestAssignments(buildProblem(input), options).map(({ slotId, employeeId }) => [slotId, employeeId]),
    );
    const shifts = input.shifts.map((shift) => ({
        ...shift,
        employeeId: assignments.get(shift.id) ?? shift.employeeId,
    }));
    const shiftsByEmployee = groupByEmployee(shifts);

    const explainSuggestion = ({ employeeId, ...shift }) => {
        const weekCount = history.getWeekCounts(shift).get(employeeId);
        const weekMinutes = countWeekMinutes(context, employeeId, shiftsByEmployee.get(employeeId));
        return [
            weekCount ? { type: 'usual_shift', weekCount, historyWeekCount: history.weekCount } : { type: 'available' },
            { type: 'weekly_hours', weekMinutes, weeklyHours: context.employeesById.get(employeeId).weeklyHours },
        ];
    };
    const explainUnfilled = memoize(
        (shift) => {
            const qualified = candidates.filter((employee) => hasRole(employee, shift.role));
            const counts = Object.entries(countBy(rankCandidates(shift, qualified, shifts, context), getObstacle));
            return qualified.length > 0
                ? counts.map(([type, count]) => ({ type, count }))
                : [{ type: 'nobody_has_role' }];
        },
        { getCacheKey: ({ start, end, role }) => `${start} ${end} ${role}` },
    );
    return {
        suggestions: shifts
            .filter(({ id }) => assignments.has(id))
            .map((shift) => ({ shiftId: shift.id, employeeId: shift.employeeId, reasons: explainSuggestion(shift) })),
        unfilled: shifts
            .filter((shift) => isSuggestible(shift, now))
            .map((shift) => ({ shiftId: shift.id, reasons: explainUnfilled(shift) })),
    };
};
