// Field schemas shared by command payloads, forms and stored records.
import { z } from 'zod';
import { MAX_COMMENT_LENGTH } from './limits.js';
import { getIsoWeekday } from './time.js';

/** A Firestore document id: one path segment that is not reserved. */
export const idSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,256}$/);

export const dateSchema = z.iso
    .date({ abort: true })
    .refine((date) => date >= '1970' && date < '2200', { abort: true });

export const weekStartSchema = dateSchema.refine((date) => getIsoWeekday(date) === 1, 'must be a Monday');

/** Parses ISO 8601 with `Z` or an offset to epoch milliseconds. */
export const instantSchema = z.iso
    .datetime({ offset: true })
    .transform(Date.parse)
    .refine((instant) => instant >= 0 && instant < Date.UTC(2200, 0), 'must be between the years 1970 and 2199');

/** A name on one line. Pasted text can hold line breaks, no-break spaces and control characters. */
export const lineSchema = z
    .string()
    .overwrite((text) =>
        text
            .normalize('NFC')
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim(),
    )
    .min(1);

export const commentSchema = z.string().trim().max(MAX_COMMENT_LENGTH);

export const decisionSchema = z.enum(['approved', 'rejected']);

/** @type {(schema: z.ZodType, defaultValue?: *) => z.ZodType} Reads a missing or null field as `defaultValue`. */
export const withDefault = (schema, defaultValue = null) =>
    schema.nullish().transform((value) => value ?? defaultValue);
