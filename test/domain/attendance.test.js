import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { findOverlappingEntry, findTimeViolation } from '../../functions/domain/attendance/entryRules.js';
import { countStaff, evaluateAttendance, separateClockedOut } from '../../functions/domain/attendance/lateness.js';
import { buildTimesheet, formatDuration } from '../../functions/domain/attendance/timesheet.js';
import { DEFAULT_POLICY } from '../../functions/domain/policy.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, toInterval } from '../../functions/domain/time.js';

const TIME_ZONE = 'Europe/Belgrade';

/** `text` is `MM-DD HH:mm` in 2027. */
const parseInstant = (text) => toInstant(...`2027-${text}`.split(' '), TIME_ZONE);
const buildShift = (monthDay, times, fields) => ({
    id: `${monthDay} ${times}`,
    unitPath: ['unit'],
    assignedAt: null,
    ...toInterval(`2027-${monthDay}`, ...times.split('-'), TIME_ZONE),
    ...fields,
});
const buildEntry = (clockIn, clockOut) => ({
    id: clockIn,
    clockIn: parseInstant(clockIn),
    clockOut: clockOut ? parseInstant(clockOut) : null,
});
const buildCandidate = (clockIn, clockOut) => ({ ...buildEntry(clockIn, clockOut), id: undefined });

const evaluateShift = (shift, now, records) => {
    const { status, minutesLate } = evaluateAttendance(
        shift,
        { shifts: [shift], entries: [], leaveRequests: [], ...records },
        { policy: DEFAULT_POLICY, timeZone: TIME_ZONE, now: parseInstant(now) },
    );
    return [status, minutesLate];
};

const buildJanuary = (records, policies = []) =>
    buildTimesheet(
        { shifts: [], entries: [], leaveRequests: [], ...records },
        { monthStart: '2027-01-01', policies, getTimeZone: () => TIME_ZONE, now: parseInstant('01-20 12:00') },
    );

describe('evaluateAttendance', () => {
    const shift = buildShift('01-11', '06:00-14:00');

    test.each([
        ['06:05', 'expected', 0],
        ['06:06', 'late', 6],
        ['06:10', 'late', 10],
        ['08:00', 'late', 120],
        ['08:01', 'absent', 121],
        ['20:00', 'absent', 480],
    ])('with no clock-in at %s the status is %s', (time, ...expected) => {
        expect(evaluateShift(shift, `01-11 ${time}`)).toEqual(expected);
    });

    test('a short shift that ends without a clock-in is an absence', () => {
        expect(evaluateShift(buildShift('01-11', '06:00-07:00'), '01-11 07:00')).toEqual(['absent', 60]);
    });

    test('the first clock-in fixes the minutes, whatever the order of the entries', () => {
        fc.assert(
            fc.property(fc.array(fc.integer({ min: -60, max: 479 }), { minLength: 1 }), (offsets) => {
                const entries = offsets.map((offset) => ({
                    clockIn: shift.start + offset * MINUTE_MS,
                    clockOut: null,
                }));
                const firstOffset = Math.min(...offsets);
                expect(evaluateShift(shift, '01-11 15:00', { entries })).toEqual([
                    'present',
                    firstOffset > 5 ? firstOffset : 0,
                ]);
            }),
        );
    });

    test('an overnight entry counts for its own night only', () => {
        const shifts = [buildShift('01-11', '22:00-06:00'), buildShift('01-12', '22:00-06:00')];
        const records = { shifts, entries: [buildEntry('01-11 21:58', '01-12 06:03')] };
        expect(shifts.map((night) => evaluateShift(night, '01-12 22:10', records))).toEqual([
            ['present', 0],
            ['late', 10],
        ]);
    });

    test.each(['01-08 06:00', '01-10 06:20', '01-10 14:00'])(
        'an entry left open at %s does not count on 01-11',
        (clockIn) => {
            const records = { shifts: [buildShift('01-10', '14:00-22:00'), shift], entries: [buildEntry(clockIn)] };
            expect(evaluateShift(shift, '01-11 06:10', records)).toEqual(['late', 10]);
        },
    );

    test.each([
        ['14:00-22:00', '14:10', 'present', 0],
        ['17:00-22:00', '17:10', 'late', 10],
    ])('with the morning entry still open, the holder of a shift at %s is, at %s, %s', (times, time, ...expected) => {
        const secondShift = buildShift('01-11', times);
        expect(
            evaluateShift(secondShift, `01-11 ${time}`, {
                shifts: [secondShift, shift],
                entries: [buildEntry('01-11 05:58')],
            }),
        ).toEqual(expected);
    });

    test.each([
        ['approved', 'excused', 0],
        ['pending', 'late', 30],
    ])('with %s leave the status is %s', (status, ...expected) => {
        expect(
            evaluateShift(shift, '01-11 06:30', {
                leaveRequests: [{ status, start: '2027-01-11', end: '2027-01-11' }],
            }),
        ).toEqual(expected);
    });

    test('a clock-out just after the next shift starts does not count as working it', () => {
        expect(evaluateShift(shift, '01-11 06:10', { entries: [buildEntry('01-10 21:58', '01-11 06:03')] })).toEqual([
            'late',
            10,
        ]);
    });

    test('someone who takes over a started shift is not late for it', () => {
        const coveredShift = { ...shift, assignedAt: parseInstant('01-11 06:20') };
        expect(evaluateShift(coveredShift, '01-11 09:00')).toEqual(['expected', 0]);
        expect(evaluateShift(coveredShift, '01-11 09:00', { entries: [buildEntry('01-11 07:00')] })).toEqual([
            'present',
            0,
        ]);
    });
});

describe('manual entry rules', () => {
    test.each([
        ['01-11 14:00', '01-11 06:00', { field: 'clockOut', rule: 'not_after_clock_in' }],
        ['01-11 06:00', '01-11 06:00', { field: 'clockOut', rule: 'not_after_clock_in' }],
        ['01-11 06:00', '01-12 06:00', null],
        ['01-11 06:00', '01-12 06:01', { field: 'clockOut', rule: 'too_long' }],
        ['03-27 06:00', '03-28 07:00', null],
        ['10-30 06:00', '10-31 06:00', { field: 'clockOut', rule: 'too_long' }],
        ['12-01 06:00', '12-01 12:01', { field: 'clockOut', rule: 'in_future' }],
        ['12-01 13:00', '12-01 14:00', { field: 'clockIn', rule: 'in_future' }],
    ])('%s to %s gives %j', (clockIn, clockOut, expected) => {
        expect(findTimeViolation(buildEntry(clockIn, clockOut), parseInstant('12-01 12:00'))).toEqual(expected);
    });

    test('an open entry blocks its own day only, and adjacent entries do not overlap', () => {
        const entries = [buildEntry('01-08 06:00'), buildEntry('01-10 14:00', '01-10 22:00')];
        expect(findOverlappingEntry(buildCandidate('01-10 06:00', '01-10 14:00'), entries)).toBeUndefined();
        expect(findOverlappingEntry(buildCandidate('01-10 06:00', '01-10 14:01'), entries)).toBe(entries[1]);
        expect(findOverlappingEntry(buildCandidate('01-08 10:00', '01-08 12:00'), entries)).toBe(entries[0]);
    });

    test('the later of two open entries can be closed, and the earlier cannot be closed over it', () => {
        const entries = [buildEntry('01-08 14:00'), buildEntry('01-09 06:00')];
        expect(findOverlappingEntry(buildEntry('01-09 06:00', '01-09 14:00'), entries)).toBeUndefined();
        expect(findOverlappingEntry(buildEntry('01-08 14:00', '01-09 07:00'), entries)).toBe(entries[1]);
    });
});

describe('buildTimesheet', () => {
    const buildDailyEntries = (durationsMs) =>
        durationsMs.map((durationMs, index) => {
            const clockIn = parseInstant('01-02 06:00') + index * DAY_MS;
            return { id: `entry-${index}`, clockIn, clockOut: clockIn + durationMs };
        });

    test('three entries of 7 h 20 min 40 s total 22:00', () => {
        const { rows, workedMinutes } = buildJanuary({
            entries: buildDailyEntries(Array(3).fill(7 * HOUR_MS + 20 * MINUTE_MS + 40_000)),
        });
        expect(rows.map((row) => formatDuration(row.workedMinutes))).toEqual(['7:20', '7:20', '7:20']);
        expect(formatDuration(workedMinutes)).toBe('22:00');
    });

    test('the total is the sum of the whole minutes of each entry', () => {
        fc.assert(
            fc.property(fc.array(fc.nat(DAY_MS), { maxLength: 15 }), (durationsMs) => {
                expect(buildJanuary({ entries: buildDailyEntries(durationsMs) }).workedMinutes).toBe(
                    sumBy(durationsMs, (durationMs) => Math.floor(durationMs / MINUTE_MS)),
                );
            }),
        );
    });

    test('rows mark late, unclosed and missing entries, within the month and under the policy', () => {
        const records = {
            shifts: ['01-04', '01-05', '01-06', '01-07', '01-20', '01-21'].map((monthDay) =>
                buildShift(monthDay, '06:00-14:00'),
            ),
            entries: [
                buildEntry('01-04 06:12', '01-04 14:01'),
                buildEntry('01-05 05:58'),
                buildEntry('01-20 06:00'),
                buildEntry('02-01 00:30', '02-01 08:00'),
            ],
            leaveRequests: [{ status: 'approved', start: '2027-01-07', end: '2027-01-07' }],
        };
        const { rows, ...totals } = buildJanuary(records);
        expect(
            rows.map(({ date, entry, minutesLate, isUnclosed }) => [date, Boolean(entry), minutesLate, isUnclosed]),
        ).toEqual([
            ['2027-01-20', true, 0, false],
            ['2027-01-06', false, 0, false],
            ['2027-01-05', true, 0, true],
            ['2027-01-04', true, 12, false],
        ]);
        expect(totals).toEqual({ scheduledMinutes: 32 * 60, workedMinutes: 469, lateCount: 1 });
        expect(buildJanuary(records, [{ id: 'unit', latenessGraceMinutes: 15 }]).lateCount).toBe(0);
    });
});

test('someone who clocked out during their shift is not shown as present', () => {
    const staff = [
        { status: 'present', hasClockedOut: true },
        { status: 'present', hasClockedOut: false },
        { status: 'late', hasClockedOut: false },
    ];
    expect(separateClockedOut({ ...countStaff(staff), staff })).toMatchObject({
        scheduled: 3,
        present: 1,
        clockedOut: 1,
        late: 1,
        staff: [{ status: 'clockedOut' }, { status: 'present' }, { status: 'late' }],
    });
});
