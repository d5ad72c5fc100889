import { uniq, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { getRoleKey } from './schedule/conflicts.js';
import { roleSchema } from './schedule/operations.js';
import { idSchema } from './schemas.js';

export const MAX_ROLE_COUNT = 20;
export const MAX_WEEKLY_HOURS = 168;

export const rolesSchema = z
    .array(roleSchema)
    .max(MAX_ROLE_COUNT)
    .transform((roles) => uniqBy(roles, (role) => getRoleKey(role)));

export const weeklyHoursSchema = z.number().min(0).max(MAX_WEEKLY_HOURS);

export const weekdaysSchema = z
    .array(z.int().min(1).max(7))
    .max(7)
    .transform((weekdays) => uniq(weekdays).sort());

/** The fields that a manager may change. Null clears a field. */
export const employeeChangesSchema = z
    .strictObject({
        managerId: idSchema.nullable(),
        homeUnitId: idSchema,
        roles: rolesSchema.nullable(),
        weeklyHours: weeklyHoursSchema.nullable(),
        unavailableWeekdays: weekdaysSchema.nullable(),
    })
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'must contain at least one field');
