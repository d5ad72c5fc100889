import { readFileSync } from 'node:fs';
import { countBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { generateProblem } from '../../bench/suggestions/generateProblem.js';
import { scoreSolution } from '../../bench/suggestions/scoreSolution.js';
import {
    createCheckContext,
    findAddedConflicts,
    findConflicts,
    hasRole,
} from '../../functions/domain/schedule/conflicts.js';
import { rankCandidates } from '../../functions/domain/schedule/ranking.js';
import { createWeek } from '../../functions/domain/schedule/week.js';
import { summarizeHistory } from '../../functions/domain/suggestions/history.js';
import { suggestAssignments } from '../../functions/domain/suggestions/index.js';
import { suggestWeek } from '../../functions/domain/suggestions/suggestWeek.js';
import { addDaysToDate, toInterval } from '../../functions/domain/time.js';

const week = createWeek('2027-10-25', 'Europe/Belgrade');
const OPTIONS = { seed: 1, maxIterationCount: 300 };

const buildShift = (id, dayIndex, times = '08:00-16:00', fields = {}) => ({
    id,
    role: 'Cook',
    employeeId: null,
    ...toInterval(addDaysToDate(week.weekStart, dayIndex), ...times.split('-'), week.timeZone),
    ...fields,
});
const buildEmployee = (id, fields) => ({
    id,
    active: true,
    roles: [],
    weeklyHours: 40,
    unavailableWeekdays: [],
    ...fields,
});

const runSuggestion = ({ shifts, employees, outsideShifts = [], leaveRequests = [], pastWeeks = [], now = 0 }) => {
    const context = createCheckContext({ week, minRestMinutes: 660, employees, outsideShifts, leaveRequests });
    return {
        context,
        ...suggestWeek(
            { shifts, candidates: employees, context, history: summarizeHistory(pastWeeks, week.timeZone), now },
            OPTIONS,
        ),
    };
};

describe('suggestAssignments', () => {
    test('reaches the proven optimum of a café, reproducibly', () => {
        const problem = JSON.parse(readFileSync('bench/suggestions/instances/cafe.json', 'utf8'));
        const options = { seed: 1, maxIterationCount: 2000 };
        expect(scoreSolution(problem, suggestAssignments(problem, options))).toEqual({
            violationCount: 0,
            unfilledCount: 0,
            penalty: 2800,
        });
        expect(suggestAssignments(problem, options)).toEqual(suggestAssignments(problem, options));
    });

    test('breaks no hard constraint, however few iterations it gets', () => {
        const settingsArbitrary = fc.record({
            kind: fc.constantFrom('continuous', 'continuousMixed', 'retail'),
            employeeCount: fc.integer({ min: 1, max: 12 }),
            utilization: fc.constantFrom(0, 0.5, 1, 1.4),
            seed: fc.nat(),
            maxIterationCount: fc.integer({ min: 1, max: 30 }),
        });
        fc.assert(
            fc.property(settingsArbitrary, (settings) => {
                const problem = generateProblem(settings);
                expect(scoreSolution(problem, suggestAssignments(problem, settings)).violationCount).toBe(0);
            }),
            { numRuns: 40 },
        );
    });
});

describe('suggestWeek', () => {
    test('adds no conflict but pending_suggestion, leaves no fillable slot, and accounts for everyone it passed over', () => {
        const employeeIds = ['ana', 'luka', 'mila'];
        const generateShifts = (prefix, dayRange, fields, maxLength) =>
            fc
                .array(
                    fc.tuple(
                        fc.integer(dayRange),
                        fc.constantFrom('06:00-14:00', '14:00-22:00', '22:00-06:00', '10:15-13:00'),
                        fc.record(fields),
                    ),
                    { maxLength, size: 'max' },
                )
                .map((entries) => entries.map((entry, index) => buildShift(prefix + index, ...entry)));
        const inputArbitrary = fc.record({
            shifts: generateShifts(
                'own',
                { min: 0, max: 6 },
                {
                    role: fc.constantFrom('Cook', 'cook', 'Baker'),
                    employeeId: fc.constantFrom(null, null, null, null, 'ana'),
                    isOpen: fc.constantFrom(false, false, false, true),
                },
                30,
            ),
            outsideShifts: generateShifts(
                'outside',
                { min: -1, max: 7 },
                {
                    employeeId: fc.constantFrom(...employeeIds),
                    isPublished: fc.boolean(),
                    weekStart: fc.constantFrom(week.weekStart, '2027-10-18'),
                },
                5,
            ),
            employees: fc.tuple(
                ...employeeIds.map((id) =>
                    fc
                        .record({
                            roles: fc.subarray(['COOK', 'Baker']),
                            weeklyHours: fc.constantFrom(0, 20, 40, 80),
                            unavailableWeekdays: fc.subarray([2, 7]),
                        })
                        .map((fields) => buildEmployee(id, fields)),
                ),
            ),
            leaveRequests: fc.array(
                fc
                    .tuple(
                        fc.constantFrom(...employeeIds),
                        fc.constantFrom('approved', 'pending'),
                        fc.constantFrom(...week.dates),
                    )
                    .map(([employeeId, status, date]) => ({ employeeId, status, start: date, end: date })),
                { maxLength: 3 },
            ),
            now: fc.constantFrom(0, week.dayStarts[2]),
        });
        fc.assert(
            fc.property(inputArbitrary, (input) => {
                const { context, suggestions, unfilled } = runSuggestion(input);
                const shifts = input.shifts.map((shift) => ({
                    ...shift,
                    ...suggestions.find(({ shiftId }) => shiftId === shift.id),
                }));
                const shiftCounts = countBy(
                    [...shifts, ...input.outsideShifts.filter(({ weekStart }) => weekStart === week.weekStart)],
                    ({ employeeId }) => employeeId,
                );
                const expectedIds = input.shifts
                    .filter(({ employeeId, isOpen, start }) => !employeeId && !isOpen && start > input.now)
                    .map(({ id }) => id);

                expect([...suggestions, ...unfilled].map(({ shiftId }) => shiftId).sort()).toEqual(expectedIds.sort());
                expect(
                    findAddedConflicts(findConflicts(input.shifts, context), findConflicts(shifts, context)),
                ).toEqual([]);
                expect(suggestions.filter(({ employeeId }) => shiftCounts[employeeId] > 6)).toEqual([]);
                for (const { shiftId, reasons } of unfilled) {
                    const shift = shifts.find(({ id }) => id === shiftId);
                    const available = rankCandidates(shift, input.employees, shifts, context).filter(
                        ({ fit }) => fit === 'available',
                    );
                    expect(available.filter(({ employee }) => !(shiftCounts[employee.id] >= 6))).toEqual([]);
                    expect(reasons.reduce((sum, { count = 0 }) => sum + count, 0)).toBe(
                        input.employees.filter((employee) => hasRole(employee, shift.role)).length,
                    );
                }
            }),
            { numRuns: 80 },
        );
    });

    test.each([
        [{ ana: 40, luka: 40, mila: 20 }, 5, { ana: 2, luka: 2, mila: 1 }],
        [{ ana: 40, luka: 40, mila: 8 }, 3, { ana: 1, luka: 1, mila: 1 }],
        [{ ana: 40, luka: 8, mila: 8 }, 4, { ana: 2, luka: 1, mila: 1 }],
    ])(
        'shares scarce work among weekly hours %j, whatever the history',
        (hoursByEmployee, shiftCount, expectedCounts) => {
            const dayIndexes = [...Array(shiftCount).keys()];
            const { suggestions } = runSuggestion({
                shifts: dayIndexes.map((dayIndex) => buildShift(`slot${dayIndex}`, dayIndex)),
                employees: Object.entries(hoursByEmployee).map(([id, weeklyHours]) =>
                    buildEmployee(id, { weeklyHours }),
                ),
                pastWeeks: [
                    dayIndexes.map((dayIndex) => buildShift('past', dayIndex - 7, undefined, { employeeId: 'ana' })),
                ],
            });
            expect(countBy(suggestions, ({ employeeId }) => employeeId)).toEqual(expectedCounts);
        },
    );

    test('explains an empty slot by what stops each qualified person', () => {
        const { unfilled } = runSuggestion({
            shifts: [buildShift('cook', 0), buildShift('pilot', 0, undefined, { role: 'Pilot' })],
            employees: [{ id: 'ana' }, { id: 'luka' }, { id: 'mila', weeklyHours: 4 }].map(({ id, ...fields }) =>
                buildEmployee(id, { roles: ['Cook'], ...fields }),
            ),
            leaveRequests: ['ana', 'luka'].map((employeeId) => ({
                employeeId,
                status: 'approved',
                start: week.weekStart,
                end: week.weekStart,
            })),
        });
        expect(unfilled).toEqual([
            {
                shiftId: 'cook',
                reasons: [
                    { type: 'at_weekly_hours', count: 1 },
                    { type: 'on_leave', count: 2 },
                ],
            },
            { shiftId: 'pilot', reasons: [{ type: 'nobody_has_role' }] },
        ]);
    });
});
