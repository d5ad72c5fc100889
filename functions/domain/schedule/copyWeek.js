import { addDaysToDate, countDaysBetween, getLocalDate, getLocalTime, toInstant } from '../time.js';
import { memoize } from 'es-toolkit/function';
import { findEmployeeConflicts } from './conflicts.js';
import { buildCreation } from './operations.js';

const getVacancyReason = (shift, employeeId, context, assignableIds) =>
    assignableIds.has(employeeId)
        ? findEmployeeConflicts(context, employeeId, [shift]).find(
              ({ type }) => type === 'inactive_employee' || type === 'approved_leave',
          )?.type
        : 'out_of_scope';

/**
 * Copies shifts to `context.week` at the same wall-clock times. The slot of someone who has left, is on approved
 * leave or is not in `assignableIds` arrives empty and is listed in `vacancies`.
 *
 * @param {object} input
 * @param {import('./operations.js').Shift[]} input.sourceShifts
 * @param {string} input.sourceWeekStart
 * @param {import('./conflicts.js').CheckContext} input.context
 * @param {boolean} input.includesPeople
 * @param {Set<string>} input.assignableIds
 * @param {() => string} input.createId
 * @returns {{changes: import('./operations.js').ShiftChange[], vacancies: {shift: object, employeeId: string, employeeName: string, reason: string}[]}}
 */
export const copyWeek = ({ sourceShifts, sourceWeekStart, context, includesPeople, assignableIds, createId }) => {
    const { weekStart, timeZone } = context.week;
    const dayOffset = countDaysBetween(sourceWeekStart, weekStart);
    const moveInstant = memoize((instant) =>
        toInstant(addDaysToDate(getLocalDate(instant, timeZone), dayOffset), getLocalTime(instant, timeZone), timeZone),
    );
    const vacancies = [];
    const changes = sourceShifts.map(({ start, end, role, employeeId, employeeName, aiSuggested }) => {
        const shift = { id: createId(), start: moveInstant(start), end: moveInstant(end), role };
        if (!includesPeople || !employeeId || aiSuggested) {
            return buildCreation(shift);
        }
        const reason = getVacancyReason(shift, employeeId, context, assignableIds);
        if (reason) {
            vacancies.push({ shift, employeeId, employeeName, reason });
        }
        return buildCreation(reason ? shift : { ...shift, employeeId });
    });
    return { changes, vacancies };
};
