// Translates a schedule into the optimiser's problem, whose times are whole minutes from the start of the week.
import { getRoleKey, groupByEmployee, hasRole } from '../schedule/conflicts.js';
import { MINUTE_MS } from '../time.js';
import { assignTargets } from './targets.js';

const MAX_SUGGESTED_SHIFT_COUNT = 6;

/** @type {(shift: object, now: number) => boolean} An empty slot that is not open and has not started. */
export const isSuggestible = ({ employeeId, isOpen, start, end }, now) =>
    !employeeId && !isOpen && start > now && end > start;

const listFixedShifts = ({ week, outsideShiftsByEmployee }, employeeId, ownShifts = []) =>
    [...ownShifts, ...(outsideShiftsByEmployee.get(employeeId) ?? [])]
        .filter(({ start, end }) => end > start)
        .map((shift) => ({ ...shift, countsTowardWeek: !shift.isOutside || shift.weekStart === week.weekStart }));

/**
 * @param {object} input
 * @param {object[]} input.shifts The whole schedule.
 * @param {object[]} input.candidates Active employees.
 * @param {import('../schedule/conflicts.js').CheckContext} input.context
 * @param {import('./history.js').History} input.history
 * @param {number} input.now
 * @returns {object} The argument of `suggestAssignments`.
 */
export const buildProblem = ({ shifts, candidates, context, history, now }) => {
    const { week } = context;
    const toMinutes = ({ start, end }) => ({
        start: Math.floor((start - week.start) / MINUTE_MS),
        end: Math.ceil((end - week.start) / MINUTE_MS),
    });
    const days = week.dayStarts.map((start, dayIndex) =>
        toMinutes({ start, end: week.dayStarts[dayIndex + 1] ?? Infinity }),
    );
    const emptyShifts = shifts.filter((shift) => isSuggestible(shift, now));
    const roles = [...new Set(emptyShifts.map(({ role }) => role))];
    const shiftsByEmployee = groupByEmployee(shifts);

    const slots = emptyShifts.map((shift) => ({ id: shift.id, role: getRoleKey(shift.role), ...toMinutes(shift) }));
    const employees = candidates.map((employee) => {
        const leaveRequests = context.leaveByEmployee.get(employee.id) ?? [];
        const isOnLeave = (date) => leaveRequests.some(({ start, end }) => start <= date && date <= end);
        return {
            id: employee.id,
            roles: [...new Set(roles.filter((role) => hasRole(employee, role)).map((role) => getRoleKey(role)))],
            maxMinutes: Math.floor(employee.weeklyHours * 60),
            maxShiftCount: MAX_SUGGESTED_SHIFT_COUNT,
            unavailable: days.filter((_, dayIndex) => isOnLeave(week.dates[dayIndex])),
            unavailableStarts: days.filter((_, dayIndex) => employee.unavailableWeekdays.includes(dayIndex + 1)),
            fixedShifts: listFixedShifts(context, employee.id, shiftsByEmployee.get(employee.id)).map((shift) => ({
                ...toMinutes(shift),
                countsTowardWeek: shift.countsTowardWeek,
            })),
        };
    });
    const affinities = emptyShifts.flatMap((shift) =>
        Array.from(history.getWeekCounts(shift), ([employeeId, weekCount]) => ({
            employeeId,
            slotId: shift.id,
            weight: Math.round((10 * weekCount) / history.weekCount),
        })),
    );
    return assignTargets({ minRestMinutes: context.minRestMinutes, slots, employees, affinities });
};
