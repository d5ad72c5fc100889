// Schemas of the stored records that every feature reads. Timestamps are already epoch milliseconds.
import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { dateSchema, idSchema, withDefault } from './schemas.js';

const DEFAULT_WEEKLY_HOURS = 40;

/** The base of every record that carries its unit and that unit's ancestors, nearest first. */
export const scopedRecordSchema = z.object({ id: z.string(), unitPath: withDefault(z.array(z.string()), []) });

export const orgUnitSchema = scopedRecordSchema.extend({ name: z.string(), parentId: withDefault(z.string()) });

export const locationSchema = scopedRecordSchema.extend({
    name: z.string(),
    address: z.string().catch(''),
    lat: z.number().min(-90).max(90).nullable().catch(null),
    lng: z.number().min(-180).max(180).nullable().catch(null),
    unitId: idSchema,
    timezone: z.string().refine((timeZone) => !Number.isNaN(tzOffset(timeZone, new Date(0)))),
});

export const employeeSchema = scopedRecordSchema.extend({
    firstName: z.string(),
    lastName: withDefault(z.string(), ''),
    phone: z.string().nullable().catch(null),
    email: z.string().nullable().catch(null),
    photoUrl: z.string().nullable().catch(null),
    managerId: idSchema.nullable().catch(null),
    homeUnitId: idSchema,
    active: withDefault(z.boolean(), true),
    roles: z.array(z.string()).catch([]),
    weeklyHours: z.number().min(0).catch(DEFAULT_WEEKLY_HOURS),
    unavailableWeekdays: z.array(z.number()).catch([]),
});

export const managerSchema = scopedRecordSchema.extend({
    employeeId: withDefault(z.string()),
    employeeName: withDefault(z.string(), ''),
    loginEmail: withDefault(z.string(), ''),
    sessionsRevokedAt: withDefault(z.number(), 0),
    unitIds: z.array(z.string()),
    active: withDefault(z.boolean(), true),
    locale: z.string().nullable().catch(null),
    theme: z.string().nullable().catch(null),
});

export const scheduleSchema = scopedRecordSchema.extend({
    locationId: z.string(),
    weekStart: dateSchema,
    status: z.enum(['draft', 'published']),
    version: z.number(),
    publishedAt: withDefault(z.number()),
});

export const shiftSchema = scopedRecordSchema.extend({
    scheduleId: z.string(),
    locationId: z.string(),
    start: z.number(),
    end: z.number(),
    role: z.string(),
    employeeId: withDefault(z.string()),
    employeeName: withDefault(z.string()),
    isOpen: withDefault(z.boolean(), false),
    aiSuggested: withDefault(z.boolean(), false),
    isPublished: withDefault(z.boolean(), false),
    /** When the holder took over the shift, if its week was already published. */
    assignedAt: withDefault(z.number()),
});

/** @type {(employee: {firstName?: string, lastName?: string}) => string} */
export const getFullName = ({ firstName, lastName }) => [firstName, lastName].filter(Boolean).join(' ');

/** @type {(unitPath: string[] | null, unitIds: string[]) => boolean} */
export const isInScope = (unitPath, unitIds) => unitIds.some((unitId) => unitPath?.includes(unitId));

const decodeValue = (value) => {
    if (typeof value?.toMillis === 'function') {
        return Math.floor(value.toMillis());
    }
    if (Array.isArray(value)) {
        return value.map(decodeValue);
    }
    return value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).map(([key, fieldValue]) => [key, decodeValue(fieldValue)]))
        : value;
};

/** @type {(snapshot: {id: string, data: Function}) => object | null} Decodes a snapshot of either Firestore SDK. */
export const decodeSnapshot = (snapshot) => {
    const data = snapshot.data();
    return data ? { ...decodeValue(data), id: snapshot.id } : null;
};

/** @type {(schema: z.ZodType, records: object[]) => object[]} Leaves out the records that do not match `schema`. */
export const parseRecords = (schema, records) => records.flatMap((record) => schema.safeParse(record).data ?? []);
