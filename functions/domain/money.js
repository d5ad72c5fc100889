// An amount is a decimal string with a point.
import Big from 'big.js';
import { z } from 'zod';
import { FRACTION_DIGITS_BY_CURRENCY } from './currencies.js';
import { formatNumber } from './formatting.js';

/** @typedef {{amount: string, currency: string}} Money */

/** Keeps the integer part of the largest selection's total within the exact range of a number. */
const AMOUNT_LIMIT = '1000000000000';

export const amountSchema = z.string().regex(/^-?\d{1,30}(\.\d{1,30})?$/);

/** The company backend may write an amount as a number. */
export const storedAmountSchema = z.union([amountSchema, z.number().transform((value) => new Big(value).toFixed())]);

export const currencySchema = z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => FRACTION_DIGITS_BY_CURRENCY.has(code), { abort: true });

/** @type {(money: Money) => null | 'notPositive' | 'tooLarge' | 'tooPrecise'} */
export const findAmountProblem = ({ amount, currency }) => {
    const value = new Big(amount);
    if (value.lte(0)) {
        return 'notPositive';
    }
    if (value.gte(AMOUNT_LIMIT)) {
        return 'tooLarge';
    }
    return value.round(FRACTION_DIGITS_BY_CURRENCY.get(currency) ?? 2).eq(value) ? null : 'tooPrecise';
};

/** A whole amount has no fraction, and any other has at least two fraction digits. */
const toCanonicalAmount = (value) => value.toFixed().replace(/\.\d$/, '$&0');

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the sign, the integer part, its group separator, the decimal separator and the fraction. */
const TYPED_AMOUNT_PATTERN = /^(-?)(\d*|[1-9]\d{0,2}([ .,])\d{3}(?:\3\d{3})*)(?:([.,])(\d*))?$/;

/**
 * Parses a typed amount with either decimal separator and optional digit groups. `1.250` and `1,250` are ambiguous.
 *
 * @type {(text: string) => {amount: string} | {problem: 'ambiguous' | 'malformed'}}
 */
export const parseAmount = (text) => {
    const normalizedText = text
        .normalize('NFKC')
        .replace(/[\u200b-\u200f]/g, '')
        .replace(/[\s'’]+/g, ' ')
        .replace('−', '-')
        .trim();
    if (AMBIGUOUS_PATTERN.test(normalizedText)) {
        return { problem: 'ambiguous' };
    }
    const [, sign, integerText, groupSeparator, decimalSeparator, fraction] =
        TYPED_AMOUNT_PATTERN.exec(normalizedText) ?? [];
    if (!(integerText || fraction) || (groupSeparator && groupSeparator === decimalSeparator)) {
        return { problem: 'malformed' };
    }
    const value = new Big(`${sign}0${integerText.replace(/\D/g, '')}.${fraction ?? ''}0`);
    return { amount: toCanonicalAmount(value) };
};

/** @type {(items: Money[]) => Money[]} One exact total per currency, ordered by code. */
export const sumByCurrency = (items) => {
    const totals = new Map();
    for (const { amount, currency } of items) {
        totals.set(currency, new Big(amount).plus(totals.get(currency) ?? 0));
    }
    return [...totals.keys()].sort().map((currency) => ({ amount: toCanonicalAmount(totals.get(currency)), currency }));
};

/** @type {(amount: string, locale: string) => string} `6,000` or `0.30` */
export const formatAmount = (amount, locale) => {
    const [integerText, fraction] = toCanonicalAmount(new Big(amount)).split('.');
    const decimalSeparator = formatNumber(1.5, locale)[1];
    return formatNumber(Number(integerText), locale) + (fraction ? decimalSeparator + fraction : '');
};

/** @type {(money: Money, locale: string) => string} */
export const formatMoney = ({ amount, currency }, locale) => `${formatAmount(amount, locale)}\u00a0${currency}`;
