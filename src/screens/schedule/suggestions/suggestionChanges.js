import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { findEmployeeConflicts, groupByEmployee } from '@smena/functions/domain/schedule/conflicts';
import { buildUpdate } from '@smena/functions/domain/schedule/operations';
import { isSuggestible } from '@smena/functions/domain/suggestions/problem';
import { memoize } from 'es-toolkit/function';

export const buildAcceptance = (shift) => buildUpdate(shift, { aiSuggested: false });

export const buildDiscard = (shift) => buildUpdate(shift, { employeeId: null });

/** Builds the changes of the suggestions that still fit `shifts`, which may have been edited since the request. */
export const buildSuggestionChanges = (suggestions, shifts, checkContext) => {
    const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
    const shiftsByEmployee = groupByEmployee(shifts);
    return suggestions.flatMap(({ shiftId, employeeId }) => {
        const shift = shiftsById.get(shiftId);
        if (!shift || !isSuggestible(shift, Date.now())) {
            return [];
        }
        const ownShifts = [...(shiftsByEmployee.get(employeeId) ?? []), shift];
        if (
            findEmployeeConflicts(checkContext, employeeId, ownShifts).some(({ shiftIds }) =>
                shiftIds.includes(shiftId),
            )
        ) {
            return [];
        }
        shiftsByEmployee.set(employeeId, ownShifts);
        return buildUpdate(shift, { employeeId, aiSuggested: true });
    });
};

const describeShift = ({ id, employeeId, start, end, role }) => [id, employeeId, start, end, role].join('/');

const hashWeek = memoize((shifts) => bytesToHex(sha256(shifts.map(describeShift).sort().join())).slice(0, 16), {
    cache: new WeakMap(),
});

/** Identifies the state that a slot's reasons are true of: the slot itself, or for an empty one the whole week. */
export const getExplanationKey = (shift, weekShifts) =>
    shift.employeeId ? describeShift(shift) : `${shift.id}/${hashWeek(weekShifts)}`;

/** Keys the reasons of a `suggestShifts` result for the `requestShifts` that it answers. */
export const buildExplanations = ({ suggestions, unfilled }, requestShifts) => {
    const entriesByShift = new Map([...suggestions, ...unfilled].map((entry) => [entry.shiftId, entry]));
    const resultShifts = requestShifts.map((shift) => ({
        ...shift,
        employeeId: entriesByShift.get(shift.id)?.employeeId ?? shift.employeeId,
    }));
    return Object.fromEntries(
        resultShifts
            .filter(({ id }) => entriesByShift.has(id))
            .map((shift) => [getExplanationKey(shift, resultShifts), entriesByShift.get(shift.id).reasons]),
    );
};
