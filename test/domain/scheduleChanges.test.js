import fc from 'fast-check';
import { applyChanges, composeChanges, invertChanges, rebaseChanges } from '../../functions/domain/schedule/changes.js';
import {
    buildCreation,
    buildDeletion,
    buildUpdate,
    encodeOperations,
    operationsSchema,
    reduceOperations,
} from '../../functions/domain/schedule/operations.js';
import { createWeek } from '../../functions/domain/schedule/week.js';
import { HOUR_MS } from '../../functions/domain/time.js';

const week = createWeek('2027-01-11', 'Europe/Belgrade');
const buildShift = (index) =>
    buildCreation({
        id: `00000000-0000-4000-8000-00000000000${index}`,
        start: week.start,
        end: week.start + 8 * HOUR_MS,
        role: 'Cook',
    }).after;
const serverShifts = [0, 1, 2].map(buildShift);
const [shift] = serverShifts;

const editsArbitrary = fc.array(
    fc.tuple(
        fc.nat(4),
        fc.constantFrom(
            null,
            { role: 'Baker' },
            { end: week.start + HOUR_MS },
            { employeeId: 'ana' },
            { employeeId: 'ana', aiSuggested: true },
            { employeeId: 'luka', aiSuggested: true },
            { aiSuggested: false },
            { employeeId: null },
            { isOpen: true },
        ),
    ),
    { maxLength: 20, size: 'max' },
);

const runEdits = (edits) =>
    edits.reduce(
        ({ shifts, changes }, [index, fields]) => {
            const current = shifts.find(({ id }) => id === buildShift(index).id);
            const edit = fields ? buildUpdate : buildDeletion;
            const step = [current ? edit(current, fields) : buildCreation(buildShift(index))];
            return { shifts: applyChanges(shifts, step), changes: composeChanges(changes, step) };
        },
        { shifts: serverShifts, changes: [] },
    );

test('the operations of composed edits produce on the server the week that the editor shows', () => {
    fc.assert(
        fc.property(editsArbitrary, (edits) => {
            const { shifts, changes } = runEdits(edits);
            const operations = operationsSchema.parse(encodeOperations(changes));
            expect(new Set(applyChanges(serverShifts, reduceOperations(serverShifts, operations, week)))).toEqual(
                new Set(shifts),
            );
        }),
    );
});

test('inverted changes restore the week and cancel the pending ones', () => {
    fc.assert(
        fc.property(editsArbitrary, (edits) => {
            const { shifts, changes } = runEdits(edits);
            expect(new Set(applyChanges(shifts, invertChanges(changes)))).toEqual(new Set(serverShifts));
            expect(composeChanges(changes, invertChanges(changes))).toEqual([]);
            expect(rebaseChanges(shifts, changes)).toEqual({ changes: [], droppedChanges: [] });
        }),
    );
});

test('rebaseChanges merges edits to different fields of one shift', () => {
    const { changes, droppedChanges } = rebaseChanges(
        [{ ...shift, role: 'Baker' }],
        [buildUpdate(shift, { employeeId: 'ana' })],
    );
    expect(changes).toMatchObject([{ after: { role: 'Baker', employeeId: 'ana' } }]);
    expect(droppedChanges).toEqual([]);
});

test.each([
    [
        'an assignment of a slot that someone else filled',
        [{ ...shift, employeeId: 'luka' }],
        buildUpdate(shift, { employeeId: 'ana' }),
    ],
    [
        'an assignment of a slot that became open',
        [{ ...shift, isOpen: true }],
        buildUpdate(shift, { employeeId: 'ana' }),
    ],
    ['an update of a deleted shift', [], buildUpdate(shift, { role: 'Baker' })],
    ['a deletion of a shift that someone else changed', [{ ...shift, employeeId: 'luka' }], buildDeletion(shift)],
])('rebaseChanges drops %s', (_description, currentShifts, change) => {
    expect(rebaseChanges(currentShifts, [change])).toEqual({ changes: [], droppedChanges: [change] });
});
