import { inRange } from 'es-toolkit/math';
import { z } from 'zod';
import { scopedRecordSchema } from './records.js';
import { commentSchema, idSchema, lineSchema, withDefault } from './schemas.js';

export const ITEM_STATUSES = ['available', 'issued', 'retired'];
export const MAX_HANDOVER_PHOTO_COUNT = 5;

const MAX_SERIAL_LENGTH = 200;
const MAX_ITEM_NAME_LENGTH = 120;

const CYRILLIC_HOMOGLYPHS = 'АВЕЈКМНОРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEJKMHOPCTYX';

/**
 * The identity of a serial. It ignores letter case, surrounding spaces, invisible characters, the kind of dash, and
 * the script of letters that look the same in Latin and Cyrillic.
 *
 * @type {(serial: string) => string}
 */
export const getSerialKey = (serial) =>
    serial
        .normalize('NFKC')
        .replace(/[\u200b-\u200f\ufeff]/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .trim()
        .toUpperCase()
        .replace(/[\u0400-\u04ff]/g, (letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter);

const serialSchema = z
    .string()
    .trim()
    .max(MAX_SERIAL_LENGTH)
    .refine((serial) => inRange(getSerialKey(serial).length, 1, MAX_SERIAL_LENGTH + 1));

const conditionSchema = commentSchema.min(1);

export const photoIdSchema = z.guid().toLowerCase();

export const photoIdsSchema = z
    .array(photoIdSchema)
    .refine(
        (ids) => ids.length >= 1 && ids.length <= MAX_HANDOVER_PHOTO_COUNT && new Set(ids).size === ids.length,
        `must have 1 to ${MAX_HANDOVER_PHOTO_COUNT} distinct ids`,
    );

export const newItemSchema = z.object({
    name: lineSchema.max(MAX_ITEM_NAME_LENGTH),
    serial: serialSchema,
    unitId: idSchema,
});

const issueSchema = z.object({ serial: serialSchema, employeeId: idSchema });

/** The typed fields of a handover, by its kind. */
export const HANDOVER_FIELD_SCHEMAS = {
    issue: issueSchema,
    return: issueSchema.extend({ condition: conditionSchema }),
};

export const itemSchema = scopedRecordSchema.extend({
    name: z.string(),
    serial: z.string(),
    status: z.enum(ITEM_STATUSES),
    holderId: withDefault(z.string()),
    holderName: withDefault(z.string()),
    unitId: withDefault(z.string()),
});

export const handoverSchema = scopedRecordSchema.extend({
    itemId: idSchema,
    itemName: withDefault(z.string(), ''),
    employeeId: idSchema,
    employeeName: withDefault(z.string(), ''),
    kind: z.enum(Object.keys(HANDOVER_FIELD_SCHEMAS)),
    at: z.number(),
    photoIds: withDefault(z.array(z.string()), []),
    photoUrls: withDefault(z.array(z.string()), []),
    condition: withDefault(z.string()),
    recordedBy: withDefault(z.string()),
});

/** @type {(handoverId: string, photoId: string) => string} */
export const getPhotoPath = (handoverId, photoId) => `handovers/${handoverId}/${photoId}`;

/**
 * Finds the item with `serial`. The company backend can write serials with equal keys, so an exact match wins.
 *
 * @type {(items: object[], serial: string) => object | undefined}
 */
export const findItemBySerial = (items, serial) => {
    const serialKey = getSerialKey(serial);
    return (
        items.find((item) => item.serial === serial.trim()) ??
        items.find((item) => getSerialKey(item.serial) === serialKey)
    );
};

/** @type {(kind: 'issue' | 'return', item: object, employeeId: string) => ?string} The refusal reason, if any. */
export const findHandoverRefusal = (kind, { status, holderId }, employeeId) => {
    if (kind === 'return') {
        return status === 'issued' && holderId === employeeId ? null : 'not_current_holder';
    }
    return { issued: 'already_issued', retired: 'item_retired' }[status] ?? null;
};
