import { formatDate, formatDateRange, formatInterval } from '../../functions/domain/formatting.js';
import { addDaysToDate, getWeekStart, HOUR_MS, parseTime, toInstant, toInterval } from '../../functions/domain/time.js';

test('a night shift across the autumn clock change lasts 9 hours', () => {
    const interval = toInterval('2027-10-30', '22:00', '06:00', 'Europe/Belgrade');
    expect((interval.end - interval.start) / HOUR_MS).toBe(9);
    expect(formatInterval(interval, 'Europe/Belgrade', 'en')).toBe('Sat 30 Oct, 22:00–06:00');
});

test('a repeated wall-clock time is its first occurrence, and a skipped one moves forward', () => {
    expect(toInstant('2027-10-31', '02:30', 'Europe/Belgrade')).toBe(Date.parse('2027-10-31T02:30+02:00'));
    expect(toInstant('2027-03-28', '02:30', 'Europe/Belgrade')).toBe(Date.parse('2027-03-28T03:30+02:00'));
});

test('weeks advance across a year with 53 weeks', () => {
    expect([7, 14].map((dayCount) => getWeekStart(addDaysToDate('2026-12-21', dayCount)))).toEqual([
        '2026-12-28',
        '2027-01-04',
    ]);
    expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

test.each([
    ['06:00', ['6', '06', '600', '0600', ' 6:00 ', '6h', '6 Ч', '０６：００']],
    ['14:30', ['1430', '14.30', '14,30', '14 30', '14h30', '14\u00a0:\u00a030']],
    ['14:00', ['14']],
    ['00:00', ['0', '24', '24:00']],
    [null, ['', '25', '24:30', '12:60', '6.5', 'noon', '-6', '12345']],
])('parseTime returns %s', (expectedTime, texts) => {
    expect(texts.map(parseTime)).toEqual(texts.map(() => expectedTime));
});

test.each([
    ['sr', 'Sreda, 13. januar', '11.–17. jan'],
    ['sr-ME', 'Srijeda, 13. januar', '11.–17. jan'],
    ['en', 'Wednesday, 13 January', '11–17 Jan'],
    ['bg', 'Сряда, 13 януари', '11–17 яну'],
    ['ru', 'Среда, 13 января', '11–17 янв.'],
])('dates are formatted in %s', (locale, expectedDate, expectedRange) => {
    expect(formatDate('2027-01-13', 'weekdayDayMonthLong', locale)).toBe(expectedDate);
    expect(formatDateRange('2027-01-11', '2027-01-17', 'dayMonth', locale)).toBe(expectedRange);
});
