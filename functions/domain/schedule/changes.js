// Algebra of ShiftChange lists: apply, compose, invert and rebase.
import { isSameShift } from './operations.js';

/** @typedef {import('./operations.js').Shift} Shift */
/** @typedef {import('./operations.js').ShiftChange} ShiftChange */

/** The fields of a group are only meaningful together, so a rebase takes or drops a whole group. */
const FIELD_GROUPS = [['start', 'end'], ['role'], ['employeeId', 'isOpen', 'aiSuggested']];

const indexShifts = (shifts) => new Map(shifts.map((shift) => [shift.id, shift]));

const isEffective = ({ before, after }) => !isSameShift(before, after);

/** @type {(shifts: Shift[], changes: ShiftChange[]) => Shift[]} */
export const applyChanges = (shifts, changes) => {
    if (changes.length === 0) {
        return shifts;
    }
    const shiftsById = indexShifts(shifts);
    for (const { shiftId, after } of changes) {
        if (after) {
            shiftsById.set(shiftId, after);
        } else {
            shiftsById.delete(shiftId);
        }
    }
    return [...shiftsById.values()];
};

/** @type {(earlierChanges: ShiftChange[], laterChanges: ShiftChange[]) => ShiftChange[]} */
export const composeChanges = (earlierChanges, laterChanges) => {
    const changesById = new Map(earlierChanges.map((change) => [change.shiftId, change]));
    for (const change of laterChanges) {
        changesById.set(change.shiftId, { ...(changesById.get(change.shiftId) ?? change), after: change.after });
    }
    return [...changesById.values()].filter(isEffective);
};

/** @type {(changes: ShiftChange[]) => ShiftChange[]} */
export const invertChanges = (changes) =>
    changes.map(({ shiftId, before, after }) => ({ shiftId, before: after, after: before }));

const rebaseChange = ({ shiftId, before, after }, current) => {
    if (isSameShift(current, before) || isSameShift(current, after)) {
        return { shiftId, before: current, after };
    }
    if (!current || !before || !after) {
        return null;
    }
    const editedGroups = FIELD_GROUPS.filter((fields) => !isSameShift(before, after, fields));
    if (editedGroups.some((fields) => !isSameShift(current, before, fields) && !isSameShift(current, after, fields))) {
        return null;
    }
    const editedFields = Object.fromEntries(editedGroups.flat().map((field) => [field, after[field]]));
    return { shiftId, before: current, after: { ...current, ...editedFields } };
};

/**
 * Merges `changes` onto the current `shifts`. A change is dropped when its shift is gone or someone else edited
 * the same fields.
 *
 * @type {(shifts: Shift[], changes: ShiftChange[]) => {changes: ShiftChange[], droppedChanges: ShiftChange[]}}
 */
export const rebaseChanges = (shifts, changes) => {
    const shiftsById = indexShifts(changes.length > 0 ? shifts : []);
    const results = changes.map((change) => rebaseChange(change, shiftsById.get(change.shiftId) ?? null));
    return {
        changes: results.filter((result) => result && isEffective(result)),
        droppedChanges: changes.filter((_, index) => !results[index]),
    };
};

/** @type {(shifts: Array<?Shift>) => string[]} The distinct holders of `shifts`. */
export const listEmployeeIds = (shifts) => [...new Set(shifts.map((shift) => shift?.employeeId))].filter(Boolean);

/** @type {(changes: ShiftChange[]) => string[]} Everyone who gains, loses or has a changed shift. */
export const listAffectedEmployeeIds = (changes) =>
    listEmployeeIds(changes.flatMap(({ before, after }) => [before, after]));
