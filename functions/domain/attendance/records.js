import { z } from 'zod';
import { scopedRecordSchema } from '../records.js';
import { idSchema, withDefault } from '../schemas.js';

export const timesheetEntrySchema = z.object({
    id: z.string(),
    employeeId: idSchema,
    locationId: z.string().nullable().catch(null),
    clockIn: z.number(),
    clockOut: withDefault(z.number()),
    source: z.enum(['device', 'manual']).catch('device'),
    reason: z.string().nullable().catch(null),
    enteredByName: z.string().nullable().catch(null),
    /** When a manager supplied a forgotten clock-out. */
    closedAt: z.number().nullable().catch(null),
});

/** The document id is the shift's id. */
export const latenessSchema = scopedRecordSchema.extend({
    employeeId: z.string(),
    employeeName: withDefault(z.string(), ''),
    shiftId: z.string(),
    scheduleId: z.string(),
    locationId: z.string(),
    shiftStart: z.number(),
    shiftEnd: z.number(),
    status: z.enum(['late', 'absent', 'present']),
    minutesLate: z.number(),
});

export const locationStatusSchema = scopedRecordSchema.extend({
    scheduled: z.number(),
    present: z.number(),
    late: z.number(),
    absent: z.number(),
    /** One element for each shift in progress. */
    staff: withDefault(
        z.array(
            z.object({
                shiftId: z.string(),
                employeeId: z.string(),
                employeeName: withDefault(z.string(), ''),
                role: z.string(),
                status: z.enum(['expected', 'late', 'absent', 'present']),
                hasClockedOut: z.boolean(),
            }),
        ),
        [],
    ),
});
