import { getFullName } from '../records.js';
import { countWeekMinutes, findEmployeeConflicts, groupByEmployee } from './conflicts.js';

/**
 * @typedef {object} Candidate
 * @property {object} employee
 * @property {'available' | 'warning' | 'blocked'} fit
 * @property {import('./conflicts.js').Conflict[]} conflicts What taking the shift would cause, blocking ones first.
 * @property {number} weekMinutes Scheduled time in the week without this shift.
 */

const FIT_ORDER = ['available', 'warning', 'blocked'];

/** @type {(conflicts: {isBlocking: boolean}[]) => Candidate['fit']} */
const getFit = (conflicts) => {
    if (conflicts.length === 0) {
        return 'available';
    }
    return conflicts.some((conflict) => conflict.isBlocking) ? 'blocked' : 'warning';
};

const getLoad = ({ employee, weekMinutes }) => weekMinutes / Math.max(employee.weeklyHours ?? 0, 1);

const hasRoleMismatch = ({ conflicts }) => conflicts.some((conflict) => conflict.type === 'role_mismatch');

/**
 * Ranks who could take `shift`: by fit, then role, then the share of their weekly hours already scheduled.
 *
 * @param {import('./operations.js').Shift} shift
 * @param {object[]} employees
 * @param {import('./operations.js').Shift[]} weekShifts The shifts of the schedule that `shift` belongs to.
 * @param {import('./conflicts.js').CheckContext} context
 * @returns {Candidate[]}
 */
export const rankCandidates = (shift, employees, weekShifts, context) => {
    const shiftsByEmployee = groupByEmployee(weekShifts.filter(({ id }) => id !== shift.id));
    return employees
        .map((employee) => {
            const ownShifts = shiftsByEmployee.get(employee.id) ?? [];
            const conflicts = findEmployeeConflicts(context, employee.id, [...ownShifts, shift])
                .filter((conflict) => conflict.shiftIds.includes(shift.id))
                .sort((first, second) => second.isBlocking - first.isBlocking);
            const weekMinutes = countWeekMinutes(context, employee.id, ownShifts);
            return { employee, fit: getFit(conflicts), conflicts, weekMinutes };
        })
        .sort(
            (first, second) =>
                FIT_ORDER.indexOf(first.fit) - FIT_ORDER.indexOf(second.fit) ||
                hasRoleMismatch(first) - hasRoleMismatch(second) ||
                first.conflicts.length - second.conflicts.length ||
                getLoad(first) - getLoad(second) ||
                (getFullName(first.employee) < getFullName(second.employee) ? -1 : 1),
        );
};
