import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@smena/functions/domain/formatting';
import { MESSAGE_CATALOGS, renderMessage } from '@smena/functions/domain/messages/index';
import { flattenObject, mapValues } from 'es-toolkit/object';
import i18n, { CATALOGS } from '../../src/i18n';
import { matchLocale } from '../../src/i18n/languages';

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
