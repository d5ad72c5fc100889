import Big from 'big.js';
import { sum } from 'es-toolkit/math';
import { z } from 'zod';
import { MAX_LEAVE_DAY_COUNT } from './limits.js';
import { decisionFields } from './decisions.js';
import { scopedRecordSchema } from './records.js';
import { commentSchema, dateSchema, idSchema, withDefault } from './schemas.js';
import { countDaysBetween, getIsoWeekday, getLocalDate, listDates } from './time.js';

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid', 'other'];
/** The statuses of leave that is, or may become, an absence. */
export const ABSENCE_STATUSES = ['approved', 'pending'];
export const HALF_DAY = 0.5;

/** @typedef {{start: string, end: string}} DateRange Inclusive. */
/** @typedef {Record<string, number>} DaysByYear */

export const leaveInputSchema = z.object({
    employeeId: idSchema,
    type: z.enum(LEAVE_TYPES),
    start: dateSchema,
    end: dateSchema,
    comment: withDefault(commentSchema),
});

export const leaveRequestSchema = scopedRecordSchema.extend({
    ...leaveInputSchema.shape,
    ...decisionFields,
    employeeName: withDefault(z.string(), ''),
    status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
    days: z.number().nullable().catch(null),
    daysByYear: z.record(z.string().regex(/^\d{4}$/), z.number()).catch({}),
    comment: z.string().nullable().catch(null),
    submittedByName: withDefault(z.string()),
    decisionComment: withDefault(z.string()),
    cancelledByName: withDefault(z.string()),
    refundedAt: withDefault(z.number()),
});

export const leaveBalanceSchema = z.object({
    year: z.coerce.number(),
    entitled: z.number().catch(0),
    used: z.number().catch(0),
});

/** @type {(range: DateRange) => null | 'reversed' | 'tooLong'} */
export const findRangeProblem = ({ start, end }) => {
    if (end < start) {
        return 'reversed';
    }
    return countDaysBetween(start, end) >= MAX_LEAVE_DAY_COUNT ? 'tooLong' : null;
};

/**
 * Counts the working days of a request. Its own `days` matters only as half of a single working day.
 * `holidayDates` are the weekdays that were left out. An invalid range has no days.
 *
 * @type {(request: DateRange & {days?: ?number}, policy: {holidayDates: string[], workingWeekendDates: string[]}) => {days: number, daysByYear: DaysByYear, holidayDates: string[]}}
 */
export const countLeaveDays = (request, { holidayDates, workingWeekendDates }) => {
    const dateCount = findRangeProblem(request) ? 0 : countDaysBetween(request.start, request.end) + 1;
    const regularDates = listDates(request.start, dateCount).filter(
        (date) => getIsoWeekday(date) <= 5 || workingWeekendDates.includes(date),
    );
    const workingDates = regularDates.filter((date) => !holidayDates.includes(date));
    const dayWeight = workingDates.length === 1 && request.days === HALF_DAY ? HALF_DAY : 1;
    const daysByYear = {};
    for (const year of workingDates.map((date) => date.slice(0, 4))) {
        daysByYear[year] = (daysByYear[year] ?? 0) + dayWeight;
    }
    return {
        days: sum(Object.values(daysByYear)),
        daysByYear,
        holidayDates: regularDates.filter((date) => holidayDates.includes(date)),
    };
};

/** @type {(request: DateRange & {type: string}, policy: object) => DaysByYear} Only annual leave uses the balance. */
export const calculateCharge = (request, policy) =>
    request.type === 'annual' ? countLeaveDays(request, policy).daysByYear : {};

/** @type {(first: number, second: number) => number} Exact for pro-rated entitlements such as 16.67. */
export const addDayCounts = (first, second) => new Big(first).plus(second).toNumber();

/** @type {(balance: {entitled: number, used: number}) => number} */
export const getRemainingDays = ({ entitled, used }) => addDayCounts(entitled, -used);

/**
 * Returns the balance of each year in `charge`, before and after it. A year with no balance has no entitlement.
 *
 * @type {(balances: object[], charge: DaysByYear) => {year: number, entitled: number, used: number, remaining: number, remainingAfter: number, isMissing: boolean}[]}
 */
export const projectBalances = (balances, charge) =>
    Object.entries(charge).map(([yearText, dayCount]) => {
        const year = Number(yearText);
        const balance = balances.find((candidate) => candidate.year === year);
        const { entitled = 0, used = 0 } = balance ?? {};
        const remaining = getRemainingDays({ entitled, used });
        return {
            year,
            entitled,
            used,
            remaining,
            remainingAfter: addDayCounts(remaining, -dayCount),
            isMissing: !balance,
        };
    });

/** @type {(projection: {remainingAfter: number}) => boolean} */
export const isOverBalance = ({ remainingAfter }) => remainingAfter < 0;

/** @type {(first: DateRange, second: DateRange) => boolean} */
const isRangeOverlapping = (first, second) => first.start <= second.end && second.start <= first.end;

/** @type {(range: DateRange, requests: object[]) => object | undefined} `requests` are those of one person. */
export const findApprovedOverlap = (range, requests) =>
    requests.find((request) => request.status === 'approved' && isRangeOverlapping(range, request));

/** @type {(shift: {start: number, end: number}, range: DateRange, timeZone: string) => boolean} */
export const isShiftDuringLeave = ({ start, end }, range, timeZone) =>
    isRangeOverlapping(range, { start: getLocalDate(start, timeZone), end: getLocalDate(end - 1, timeZone) });
