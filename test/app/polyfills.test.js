import '../support/app/hermesGlobals';
import '../../src/adapters/polyfills';
import { locationSchema } from '@smena/functions/domain/records';
import { getLocalDate, getLocalTime, toInstant } from '@smena/functions/domain/time';
import { v4 as createUuid } from 'uuid';

test.each([
    ['Europe/Belgrade', '2027-03-28T00:59:59Z', '2027-03-28 01:59'],
    ['Europe/Belgrade', '2027-03-28T01:00:00Z', '2027-03-28 03:00'],
    ['Europe/Belgrade', '2040-07-01T22:00:00Z', '2040-07-02 00:00'],
    ['Europe/Podgorica', '2027-10-31T00:59:59Z', '2027-10-31 02:59'],
    ['Europe/Podgorica', '2027-10-31T01:00:00Z', '2027-10-31 02:00'],
    ['Europe/Sofia', '2027-03-28T00:59:59Z', '2027-03-28 02:59'],
    ['Europe/Sofia', '2027-03-28T01:00:00Z', '2027-03-28 04:00'],
    ['Europe/Sofia', '2027-10-31T01:00:00Z', '2027-10-31 03:00'],
    ['Europe/Moscow', '2027-03-28T01:00:00Z', '2027-03-28 04:00'],
    ['Europe/Moscow', '2027-12-31T21:00:00Z', '2028-01-01 00:00'],
    ['America/St_Johns', '2027-01-01T12:00:00Z', '2027-01-01 08:30'],
    ['UTC', '2027-01-01T12:00:00Z', '2027-01-01 12:00'],
])('in %s, %s is %s', (timeZone, isoText, expected) => {
    const instant = Date.parse(isoText);
    expect(Intl.DateTimeFormat.polyfilled).toBe(true);
    expect(`${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`).toBe(expected);
});

test('a skipped time moves forward, and a repeated time is its first occurrence', () => {
    expect(toInstant('2027-03-28', '02:30', 'Europe/Belgrade')).toBe(Date.parse('2027-03-28T01:30:00Z'));
    expect(toInstant('2027-10-31', '03:30', 'Europe/Sofia')).toBe(Date.parse('2027-10-31T00:30:00Z'));
});

test.each([
    ['Europe/Podgorica', true],
    ['Europe/Saratov', true],
    ['Europe/Novi_Sad', false],
])('the validity of the zone %s is %s', (timeZone, expected) => {
    expect(locationSchema.shape.timezone.safeParse(timeZone).success).toBe(expected);
});

test.each([
    ['sr', ['one', 'few', 'other', 'one']],
    ['sr-ME', ['one', 'few', 'other', 'one']],
    ['ru', ['one', 'few', 'many', 'one']],
    ['bg', ['one', 'other', 'other', 'other']],
])('%s has its plural forms', (locale, expected) => {
    expect([1, 3, 11, 21].map((count) => new Intl.PluralRules(locale).select(count))).toEqual(expected);
});

test('ids come from the native random generator', () => {
    expect(createUuid()).not.toBe(createUuid());
});
