import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@smena/functions/domain/formatting';
import { MESSAGE_CATALOGS, renderMessage } from '@smena/functions/domain/messages/index';
import { flattenObject, mapValues } from 'es-toolkit/object';
import i18n, { CATALOGS } from '../../src/i18n';
import { matchLocale } from '../../src/i18n/languages';
import { preventLineBreaks } from '../../src/utils/text';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenCatalogs = (catalogs, locale) =>
    Object.fromEntries(
        Object.entries(flattenObject(mapValues(catalogs, (catalog) => catalog[locale]))).filter(
            ([, text]) => typeof text === 'string',
        ),
    );

const listPlaceholders = (text) => [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();

const listSourceMatches = (directory, pattern) =>
    readdirSync(directory, { recursive: true })
        .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
        .flatMap((path) =>
            [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)].map((match) => match[1]),
        );

describe.each([
    ['app', CATALOGS],
    ['notification', MESSAGE_CATALOGS],
])('%s texts', (_name, catalogs) => {
    const englishTexts = flattenCatalogs(catalogs, 'en');

    test.each(LOCALES)('%s has every key, plural form and placeholder', (locale) => {
        const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
        const expectedEntries = Object.entries(englishTexts).flatMap(([key, text]) => {
            const keys = PLURAL_SUFFIX.test(key)
                ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
                : [key];
            return keys.map((localKey) => [localKey, listPlaceholders(text)]);
        });
        const texts = flattenCatalogs(catalogs, locale);
        expect(mapValues(texts, listPlaceholders)).toEqual(Object.fromEntries(expectedEntries));
        expect(Object.values(texts)).not.toContain('');
    });
});

test.each([
    [
        'sr',
        /mjen|mijen|htjev|vrijem|sljed|ovdje|\bprije\b|poslije|mjesec|sedmic|vještenj|djel|dijel|nijes[tu]|uspje|provjer/i,
    ],
    [
        'sr-ME',
        /[sz]men|zamen|promen|htev|\bvreme\b|sled|ovde|\bpre\b|\bposle|mesec|nedelj|veštenj|dodel|\bnis[tu]|uspe|prover/i,
    ],
])('%s has no word of the other Serbian variant', (locale, pattern) => {
    const texts = [CATALOGS, MESSAGE_CATALOGS].flatMap((catalogs) => Object.values(flattenCatalogs(catalogs, locale)));
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});

test.each([
    ['Fri 8 Jan, 00:15–04:15 · Barista', 'Fri 8\u00a0Jan, 00:15–\u206004:15\u00a0· Barista'],
    ['32 od 40 h · 8. jan 2027.', '32\u00a0od\u00a040\u00a0h\u00a0· 8.\u00a0jan\u00a02027.'],
    ['Отдых всего 8 ч 30 мин', 'Отдых всего 8\u00a0ч 30\u00a0мин'],
    ['11–17 Jan · 5 working days', '11–\u206017\u00a0Jan\u00a0· 5\u00a0working\u00a0days'],
    ['22 shifts have nobody', '22 shifts have nobody'],
])('%s keeps its ranges and units on one line', (text, expectedText) => {
    expect(preventLineBreaks(text)).toBe(expectedText);
});

test('every key that the app names exists', () => {
    const keys = listSourceMatches(
        'src',
        new RegExp(`['"]((?:${Object.keys(CATALOGS).join('|')})\\.[\\w.]+)['"]`, 'g'),
    );
    expect(keys).toContain('schedule.title');
    expect(keys.filter((key) => !i18n.exists(key, { count: 1 }))).toEqual([]);
});

test('every refusal reason has a text', () => {
    const reasons = ['functions', 'src'].flatMap((directory) =>
        listSourceMatches(directory, /new CommandError\(\s*'(\w+)'/g),
    );
    expect(reasons).toContain('stale_version');
    expect(
        reasons.filter((reason) => !Object.keys(CATALOGS).some((name) => i18n.exists(`${name}.refusals.${reason}`))),
    ).toEqual([]);
});

test('a value that looks like markup or a placeholder is rendered as typed', () => {
    const locationName = '{{weekStart, date}} $t(schedule.changed.title) <b>& $&';
    expect(renderMessage('schedule.published', { locationName, weekStart: '2027-01-11' }, 'en').body).toBe(
        `${locationName}, week of 11 Jan`,
    );
});

test.each([
    [['sr-Cyrl-RS'], 'sr'],
    [['sr-Latn-ME'], 'sr-ME'],
    [['cnr'], 'sr-ME'],
    [['de-DE', 'bg-BG'], 'bg'],
    [['ja'], 'en'],
])('device languages %j select %s', (languageTags, expectedLocale) => {
    expect(matchLocale(languageTags)).toBe(expectedLocale);
});
