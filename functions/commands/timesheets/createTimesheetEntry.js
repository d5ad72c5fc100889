import { assertValidTimes, buildAttribution, buildEntryAudit } from '../../attendance/corrections.js';
import { correctionSchema } from '../../domain/attendance/entryRules.js';
import { idSchema, instantSchema } from '../../domain/schemas.js';
import { requireEmployee, requireLocation } from '../../scope/access.js';

export default {
    schema: correctionSchema.extend({
        employeeId: idSchema,
        locationId: idSchema,
        clockIn: instantSchema,
        clockOut: instantSchema,
    }),
    execute: async (context, payload) => {
        const { employeeId, locationId, clockIn, clockOut } = payload;
        await Promise.all([requireEmployee(context, employeeId), requireLocation(context, locationId)]);
        await assertValidTimes(context, payload);
        const id = context.eventId;
        context.writes.create(`timesheetEntries/${id}`, {
            employeeId,
            locationId,
            clockIn: new Date(clockIn),
            clockOut: new Date(clockOut),
            source: 'manual',
            ...buildAttribution(context, payload),
        });
        return { result: { timesheetEntryId: id }, audit: await buildEntryAudit(context, { ...payload, id }, payload) };
    },
};
