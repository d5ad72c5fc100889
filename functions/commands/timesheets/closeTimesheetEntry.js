import { assertValidTimes, buildAttribution, buildEntryAudit, requireEntry } from '../../attendance/corrections.js';
import { correctionSchema } from '../../domain/attendance/entryRules.js';
import { CommandError } from '../../domain/CommandError.js';
import { idSchema, instantSchema } from '../../domain/schemas.js';

export default {
    schema: correctionSchema.extend({ timesheetEntryId: idSchema, clockOut: instantSchema }),
    execute: async (context, payload) => {
        const entry = await requireEntry(context, payload.timesheetEntryId);
        if (entry.clockOut !== null) {
            throw new CommandError('invalid_input', `timesheet entry ${entry.id} already has a clockOut`, {
                field: 'timesheetEntryId',
                rule: 'already_closed',
            });
        }
        const closedEntry = { ...entry, clockOut: payload.clockOut };
        await assertValidTimes(context, closedEntry);
        context.writes.update(`timesheetEntries/${entry.id}`, {
            clockOut: new Date(payload.clockOut),
            closedAt: new Date(context.now),
            ...buildAttribution(context, payload),
        });
        return { audit: await buildEntryAudit(context, closedEntry, payload) };
    },
};
