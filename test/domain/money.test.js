import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { LOCALES } from '../../functions/domain/formatting.js';
import {
    findAmountProblem,
    formatAmount,
    formatMoney,
    parseAmount,
    sumByCurrency,
} from '../../functions/domain/money.js';

const centsToAmount = (cents) => String(cents).padStart(3, '0').replace(/\d\d$/, '.$&').replace('.00', '');

test.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    ['1 250,50', '1250.50'],
    ['1.250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['\u00a01\u202f250 ', '1250'],
    ['1’250.5', '1250.50'],
    ['1.250.000', '1250000'],
    [',5', '0.50'],
    ['007', '7'],
    ['12.', '12'],
    ['0,250', '0.25'],
    ['１２', '12'],
])('parseAmount reads %p as %s', (text, amount) => {
    expect(parseAmount(text)).toEqual({ amount });
});

test.each(['1.250', '1,250', '999,999'])('parseAmount finds %p ambiguous', (text) => {
    expect(parseAmount(text)).toEqual({ problem: 'ambiguous' });
});

test.each(['', '.', 'ten', '1e3', '12 50', '1.250.50', '1,25,000', '1.2,3', '5-'])('parseAmount refuses %p', (text) => {
    expect(parseAmount(text)).toEqual({ problem: 'malformed' });
});

test.each([
    ['0', 'EUR', 'notPositive'],
    ['-5', 'EUR', 'notPositive'],
    ['0.001', 'EUR', 'tooPrecise'],
    ['10.5', 'JPY', 'tooPrecise'],
    ['1000000000000', 'RSD', 'tooLarge'],
    ['12.50', 'RSD', null],
    ['0.125', 'KWD', null],
])('%s %s has problem %p', (amount, currency, expectedProblem) => {
    expect(findAmountProblem({ amount, currency })).toBe(expectedProblem);
});

test('a selection has one total per currency', () => {
    const totals = sumByCurrency([
        { amount: '100', currency: 'RSD' },
        { amount: '0.10', currency: 'EUR' },
        { amount: '0.20', currency: 'EUR' },
    ]);
    expect(totals.map((total) => formatMoney(total, 'en'))).toEqual(['0.30\u00a0EUR', '100\u00a0RSD']);
});

test('a total equals the sum in cents', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: 1, max: 1e12 }), { minLength: 1 }), (centCounts) => {
            const items = centCounts.map((cents) => ({ amount: centsToAmount(cents), currency: 'EUR' }));
            expect(sumByCurrency(items)).toEqual([{ amount: centsToAmount(sum(centCounts)), currency: 'EUR' }]);
        }),
    );
});

test('an amount formatted in any language is read back unchanged or reported as ambiguous', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 1e13 }), fc.constantFrom(...LOCALES), (cents, locale) => {
            const amount = centsToAmount(cents);
            expect([{ amount }, { problem: 'ambiguous' }]).toContainEqual(parseAmount(formatAmount(amount, locale)));
        }),
    );
});
