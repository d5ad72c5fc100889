import fc from 'fast-check';
import { getContractState } from '../../functions/domain/documents/records.js';
import { buildSearchTerms, listQueryTerms } from '../../functions/domain/documents/searchTerms.js';
import {
    fillTemplate,
    getFieldLabel,
    isPrintableText,
    listTemplateFields,
} from '../../functions/domain/documents/templates.js';
import { findItemBySerial, getSerialKey } from '../../functions/domain/equipment.js';
import { MAX_FILE_BYTES } from '../../functions/domain/limits.js';
import {
    buildFileName,
    countChunks,
    detectContentType,
    getChunkRange,
    getMediaPath,
} from '../../functions/domain/media.js';

test('chunks are non-empty and cover a file exactly', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: MAX_FILE_BYTES }), (byteCount) => {
            const ranges = Array.from({ length: countChunks(byteCount) }, (_, index) =>
                getChunkRange(byteCount, index),
            );
            expect([...ranges.map(({ start }) => start), byteCount]).toEqual([0, ...ranges.map(({ end }) => end)]);
            expect(ranges.every(({ start, end }) => start < end)).toBe(true);
        }),
    );
});

test.each([
    ['%PDF-1.4', 'application/pdf'],
    ['\xef\xbb\xbf\r\n%PDF-1.4', 'application/pdf'],
    ['\xff\xd8\xff\xe1', 'image/jpeg'],
    ['\x89PNG\r\n\x1a\n', 'image/png'],
])('content that starts with %j is %s', (header, expectedType) => {
    expect(detectContentType(btoa(header))).toBe(expectedType);
});

test.each(['GIF89a', '\0\0\0\x18ftypheic', '<html>%PDF-', '\xff'])(
    'content that starts with %j is refused',
    (header) => {
        expect(() => detectContentType(btoa(header))).toThrow('not a PDF, JPEG or PNG');
    },
);

test.each(['media://documents/a/../b', 'media://managers/a/b', 'media://documents/a', 'https://documents/a/b'])(
    '%s is not a media URL',
    (url) => {
        expect(getMediaPath(url)).toBeNull();
    },
);

test('a file name is one path segment of at most 255 bytes, whatever the title', () => {
    expect(buildFileName('../Анекс 1/27 · Đorđe', 'application/pdf')).toBe('Анекс 1 27 Đorđe.pdf');
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (title) => {
            const fileName = buildFileName(title, 'application/pdf');
            expect(fileName).toMatch(/^[^/\\.:?#%]+\.pdf$/);
            expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        }),
    );
});

test('a field value is inserted as typed', () => {
    const valueArbitrary = fc
        .array(fc.oneof(fc.string(), fc.constantFrom('{{a}}', '{{b}}', '$&', '$1')))
        .map((parts) => parts.join(''));
    fc.assert(
        fc.property(valueArbitrary, valueArbitrary, (a, b) => {
            const { body } = fillTemplate(
                { fields: [], body: '{{a}}|{{ b }}|{{a}}' },
                new Map(Object.entries({ a, b })),
                'en',
            );
            expect(body).toBe(`${a}|${b}|${a}`);
        }),
    );
});

test('a template asks for its declared fields and its placeholders, under readable labels', () => {
    const fields = listTemplateFields({
        fields: ['startDate', 'Full name'],
        body: '{{startDate}} {{JMBG}} {{broj_računa}}',
    });
    expect(fields.map((field) => getFieldLabel(field, 'ru'))).toEqual([
        'Start date',
        'Имя и фамилия',
        'JMBG',
        'Broj računa',
    ]);
});

test.each([' Broj računa ', 'BROJ_RAČUNA', 'brojRacuna', 'Broj\u00a0 rac\u030cuna', 'Број рачуна'])(
    'the placeholder %j uses its declared field',
    (placeholder) => {
        const template = { fields: ['Broj računa'], body: `{{${placeholder}}}` };
        expect(listTemplateFields(template)).toEqual(['Broj računa']);
        expect(fillTemplate(template, new Map([['Broj računa', '160-1']]), 'sr')).toEqual({ body: '160-1', rows: [] });
    },
);

test('declared fields with similar names keep their own values', () => {
    const template = { fields: ['Suma', 'Šuma'], body: '{{Šuma}} {{Suma}}' };
    expect(fillTemplate(template, new Map(Object.entries({ Suma: '1', Šuma: '2' })), 'sr').body).toBe('2 1');
});

test.each([
    ['Ђорђе „Śekloća“ — № 5, 1\u00a0250,50 €\r\n© ½ Ω c\u030c', true],
    ['Thanks 👍', false],
    ['王伟', false],
])('the field value %j is printable: %s', (value, isPrintable) => {
    expect(isPrintableText(value)).toBe(isPrintable);
});

test('a serial key ignores letter case and surrounding spaces, and keeps different serials apart', () => {
    const serialArbitrary = fc.stringMatching(/^[A-Z0-9][A-Z0-9/-]{0,12}$/);
    fc.assert(
        fc.property(serialArbitrary, fc.constantFrom('', ' ', '\u00a0', '\r\n', '\u200b '), (serial, padding) => {
            expect(getSerialKey(`${padding}${serial.toLowerCase()}${padding}`)).toBe(serial);
        }),
    );
    const items = [{ serial: 'tb-1' }, { serial: 'TB-1' }];
    expect(findItemBySerial(items, ' TB-1')).toBe(items[1]);
    expect(findItemBySerial(items, 'тв–1')).toBe(items[0]);
    expect(findItemBySerial(items, 'TB1')).toBeUndefined();
});

test.each([
    ['2026-01-01', null, 'active'],
    ['2026-01-01', '2027-02-07', 'active'],
    ['2026-01-01', '2027-02-06', 'ending'],
    ['2026-01-01', '2027-01-07', 'ending'],
    ['2026-01-01', '2027-01-06', 'ended'],
    ['2027-01-08', '2028-01-07', 'upcoming'],
])('on 2027-01-07 a contract from %s to %s is %s', (start, end, expectedState) => {
    expect(getContractState({ start, end }, '2027-01-07')).toBe(expectedState);
});

test.each([
    ['djordje', true],
    ['ђорђе анекс', true],
    [' MARKOVIC Đ', true],
    ['12/27', true],
    ['poverljivosti', true],
    ['markovic ugovor', false],
])('the query %j matches the stored search terms: %s', (query, isMatchExpected) => {
    const searchTerms = buildSearchTerms({ title: 'Aneks 12/27 o poverljivosti', employeeName: 'Đorđe Marković' });
    expect(listQueryTerms(query).every((term) => searchTerms[term])).toBe(isMatchExpected);
});
