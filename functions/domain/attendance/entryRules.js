// The rules of a manual timesheet entry. Every limit is elapsed time, whatever the clocks did in between.
import { z } from 'zod';
import { commentSchema } from '../schemas.js';
import { HOUR_MS, isOverlapping, MINUTE_MS } from '../time.js';

export const MAX_ENTRY_MS = 24 * HOUR_MS;

export const reasonSchema = commentSchema.min(1);

/** The fields that every manual change of a timesheet carries. */
export const correctionSchema = z.object({ reason: reasonSchema, verifiedBy: z.enum(['pin', 'biometric']) });

/** @type {(entry: {clockIn: number, clockOut: ?number}) => {start: number, end: number}} An open entry takes the maximum length. */
export const getEntryInterval = ({ clockIn, clockOut }) => ({
    start: clockIn,
    end: clockOut ?? clockIn + MAX_ENTRY_MS,
});

/** @type {(start: number, end: number) => number} The difference between two times as displayed, without seconds. */
export const countClockMinutes = (start, end) =>
    Math.max(0, Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS));

/** @type {(entry: {clockIn: number, clockOut: number}, now: number) => ?{field: string, rule: string}} The first rule that the times break. */
export const findTimeViolation = ({ clockIn, clockOut }, now) => {
    if (clockOut <= clockIn) {
        return { field: 'clockOut', rule: 'not_after_clock_in' };
    }
    if (clockOut - clockIn > MAX_ENTRY_MS) {
        return { field: 'clockOut', rule: 'too_long' };
    }
    return clockOut > now ? { field: clockIn > now ? 'clockIn' : 'clockOut', rule: 'in_future' } : null;
};

/**
 * Finds a stored entry that `candidate` overlaps. A candidate with an `id` is an open entry being closed; earlier
 * open entries do not block it, so several can be closed in any order.
 *
 * @type {(candidate: {id?: string, clockIn: number, clockOut: number}, entries: object[]) => object | undefined}
 */
export const findOverlappingEntry = (candidate, entries) =>
    entries.find(
        (entry) =>
            !(candidate.id && entry.clockOut === null && entry.clockIn <= candidate.clockIn) &&
            isOverlapping(getEntryInterval(candidate), getEntryInterval(entry)),
    );
