import { z } from 'zod';
import { CommandError } from '../CommandError.js';
import { MAX_OPERATION_COUNT, MAX_ROLE_LENGTH, MAX_SHIFT_HOURS, MAX_WEEK_SHIFT_COUNT } from '../limits.js';
import { idSchema, instantSchema, lineSchema } from '../schemas.js';
import { HOUR_MS } from '../time.js';

/** @typedef {{id: string, start: number, end: number, role: string, employeeId: ?string, isOpen: boolean, aiSuggested: boolean}} Shift */
/** @typedef {{shiftId: string, before: ?Shift, after: ?Shift}} ShiftChange The net change of one shift. */

export const SHIFT_FIELDS = ['start', 'end', 'role', 'employeeId', 'isOpen', 'aiSuggested'];

export const roleSchema = lineSchema.max(MAX_ROLE_LENGTH);

const shiftFieldsSchema = z.strictObject({
    start: instantSchema,
    end: instantSchema,
    role: roleSchema,
    employeeId: idSchema.nullish(),
    isOpen: z.boolean().nullish(),
    aiSuggested: z.boolean().nullish(),
});

const operationSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('create'), shift: shiftFieldsSchema.extend({ id: z.guid() }) }),
    z.object({ type: z.literal('update'), shiftId: idSchema, changes: shiftFieldsSchema.partial() }),
    z.object({ type: z.literal('delete'), shiftId: idSchema }),
]);

/** The length is checked before any element is parsed. */
export const operationsSchema = z.array(z.unknown()).max(MAX_OPERATION_COUNT).pipe(z.array(operationSchema));

/** @type {(shiftCount: number) => void} Refuses with `limit_exceeded` when a week cannot hold `shiftCount` shifts. */
export const assertWeekShiftCount = (shiftCount) => {
    if (shiftCount > MAX_WEEK_SHIFT_COUNT) {
        throw new CommandError('limit_exceeded', `shiftCount ${shiftCount} exceeds ${MAX_WEEK_SHIFT_COUNT}`, {
            field: 'operations',
            limit: MAX_WEEK_SHIFT_COUNT,
        });
    }
};

/** @type {(operation: object) => string} */
export const getOperationShiftId = (operation) => operation.shiftId ?? operation.shift.id;

/** @type {(first: ?Shift, second: ?Shift, fields?: string[]) => boolean} */
export const isSameShift = (first, second, fields = SHIFT_FIELDS) =>
    first && second ? fields.every((field) => first[field] === second[field]) : !first && !second;

/**
 * Applies `changes` so that a shift is assigned, open or empty, and only an assignment can be a suggestion.
 *
 * @type {(shift: Partial<Shift>, changes: Partial<Shift>) => Shift}
 */
const updateShift = (shift, changes) => {
    const merged = { ...shift, ...changes };
    const employeeId = changes.isOpen && !changes.employeeId ? null : (merged.employeeId ?? null);
    const isSuggested = employeeId === shift.employeeId ? merged.aiSuggested : changes.aiSuggested;
    return {
        ...merged,
        employeeId,
        isOpen: Boolean(merged.isOpen && !employeeId),
        aiSuggested: Boolean(isSuggested && employeeId),
    };
};

/** @type {(shift: Partial<Shift>) => ShiftChange} */
export const buildCreation = (shift) => ({ shiftId: shift.id, before: null, after: updateShift({}, shift) });

/** @type {(shift: Shift, changes: Partial<Shift>) => ShiftChange} */
export const buildUpdate = (shift, changes) => ({
    shiftId: shift.id,
    before: shift,
    after: updateShift(shift, changes),
});

/** @type {(shift: Shift) => ShiftChange} */
export const buildDeletion = (shift) => ({ shiftId: shift.id, before: shift, after: null });

const applyOperation = (shift, operation, operationIndex, week) => {
    const shiftId = getOperationShiftId(operation);
    const createRefusal = (reason, field, problem) =>
        new CommandError(reason, `operation ${operationIndex}: shift ${shiftId} ${problem}`, {
            field: `operations.${operationIndex}.${field}`,
            shiftId,
        });
    if (operation.type === 'create' && shift) {
        throw createRefusal('invalid_input', 'shift.id', 'already exists');
    }
    if (operation.type !== 'create' && !shift) {
        throw createRefusal('not_found', 'shiftId', 'does not exist');
    }
    if (operation.type === 'delete') {
        return null;
    }
    const fieldsKey = operation.type === 'create' ? 'shift' : 'changes';
    const result = updateShift(shift ?? {}, operation[fieldsKey]);
    if (result.start < week.start || result.start >= week.end) {
        throw createRefusal('invalid_input', `${fieldsKey}.start`, `starts outside week ${week.weekStart}`);
    }
    if (result.end - result.start > MAX_SHIFT_HOURS * HOUR_MS) {
        throw createRefusal('invalid_input', `${fieldsKey}.end`, `is longer than ${MAX_SHIFT_HOURS} hours`);
    }
    return result;
};

/**
 * Validates parsed `operations` in order and reduces them to one net change per shift.
 *
 * @param {Shift[]} shifts At least the stored shifts that `operations` name.
 * @param {object[]} operations
 * @param {import('./week.js').Week} week
 * @returns {ShiftChange[]}
 */
export const reduceOperations = (shifts, operations, week) => {
    const storedShifts = new Map(shifts.map((shift) => [shift.id, shift]));
    const changes = new Map();
    operations.forEach((operation, operationIndex) => {
        const shiftId = getOperationShiftId(operation);
        const before = storedShifts.get(shiftId) ?? null;
        const current = changes.has(shiftId) ? changes.get(shiftId).after : before;
        changes.set(shiftId, { shiftId, before, after: applyOperation(current, operation, operationIndex, week) });
    });
    return [...changes.values()].filter(({ before, after }) => !isSameShift(before, after));
};

const encodeFields = (shift, fields) =>
    Object.fromEntries(
        fields.map((field) => [
            field,
            field === 'start' || field === 'end' ? new Date(shift[field]).toISOString() : shift[field],
        ]),
    );

/** @type {(changes: ShiftChange[]) => object[]} The `operations` of a `saveSchedule` payload. */
export const encodeOperations = (changes) =>
    changes.map(({ shiftId, before, after }) => {
        if (!after) {
            return { type: 'delete', shiftId };
        }
        if (!before) {
            return { type: 'create', shift: { id: shiftId, ...encodeFields(after, SHIFT_FIELDS) } };
        }
        const changedFields = SHIFT_FIELDS.filter(
            (field) => before[field] !== after[field] || (field === 'aiSuggested' && after.aiSuggested),
        );
        return { type: 'update', shiftId, changes: encodeFields(after, changedFields) };
    });
