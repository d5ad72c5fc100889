import fc from 'fast-check';
import {
    calculateCharge,
    countLeaveDays,
    findRangeProblem,
    isShiftDuringLeave,
    projectBalances,
} from '../../functions/domain/leave.js';
import { DEFAULT_POLICY } from '../../functions/domain/policy.js';
import { addDaysToDate, toInterval } from '../../functions/domain/time.js';

const POLICY = { holidayDates: ['2027-02-14', '2027-02-15', '2027-02-16'], workingWeekendDates: ['2027-02-20'] };

test.each([
    ['2027-12-29', '2028-01-04', null, { 2027: 3, 2028: 2 }],
    ['2027-02-12', '2027-02-17', null, { 2027: 2 }],
    ['2027-02-06', '2027-02-07', 2, {}],
    ['2027-02-20', '2027-02-21', null, { 2027: 1 }],
    ['2027-02-01', '2027-02-01', 0.5, { 2027: 0.5 }],
    ['2027-02-01', '2027-02-01', 0.25, { 2027: 1 }],
    ['2027-02-01', '2027-02-02', 0.5, { 2027: 2 }],
    ['2027-02-15', '2027-02-15', 0.5, {}],
])('annual leave from %s to %s with days %p charges %j', (start, end, days, expectedCharge) => {
    expect(calculateCharge({ type: 'annual', start, end, days }, POLICY)).toEqual(expectedCharge);
});

test.each(['sick', 'unpaid', 'other'])('%s leave charges nothing', (type) => {
    expect(calculateCharge({ type, start: '2027-02-01', end: '2027-02-05' }, POLICY)).toEqual({});
});

test('countLeaveDays names only the holidays that fall on working days', () => {
    expect(countLeaveDays({ start: '2027-02-12', end: '2027-02-17' }, POLICY).holidayDates).toEqual([
        '2027-02-15',
        '2027-02-16',
    ]);
});

test('whole weeks have five working days each, and splitting a range keeps its count', () => {
    const countDays = (offset, dateCount, policy) =>
        countLeaveDays(
            { start: addDaysToDate('2026-10-01', offset), end: addDaysToDate('2026-10-01', offset + dateCount - 1) },
            policy,
        ).days;
    fc.assert(
        fc.property(
            fc.nat(500),
            fc.integer({ min: 1, max: 52 }),
            fc.integer({ min: 1, max: 300 }),
            (offset, firstCount, secondCount) => {
                expect(countDays(offset, firstCount * 7, DEFAULT_POLICY)).toBe(firstCount * 5);
                expect(
                    countDays(offset, firstCount, POLICY) + countDays(offset + firstCount, secondCount, POLICY),
                ).toBe(countDays(offset, firstCount + secondCount, POLICY));
            },
        ),
        { numRuns: 40 },
    );
});

test.each([
    ['2026-12-31', 'reversed'],
    ['2027-01-01', null],
    ['2028-01-01', null],
    ['2028-01-02', 'tooLong'],
])('a range from 2027-01-01 to %s has problem %p', (end, expectedProblem) => {
    expect(findRangeProblem({ start: '2027-01-01', end })).toBe(expectedProblem);
});

test('projectBalances is exact, and gives a missing year no entitlement', () => {
    expect(projectBalances([{ year: 2027, entitled: 16.67, used: 10.1 }], { 2027: 3, 2028: 2 })).toMatchObject([
        { year: 2027, remaining: 6.57, remainingAfter: 3.57, isMissing: false },
        { year: 2028, entitled: 0, remaining: 0, remainingAfter: -2, isMissing: true },
    ]);
});

test.each([
    ['22:00', '06:00', true],
    ['16:00', '00:00', false],
])('a Monday shift from %s to %s overlaps leave on Tuesday: %p', (startTime, endTime, isExpected) => {
    const shift = toInterval('2027-01-11', startTime, endTime, 'Europe/Belgrade');
    expect(isShiftDuringLeave(shift, { start: '2027-01-12', end: '2027-01-12' }, 'Europe/Belgrade')).toBe(isExpected);
});
