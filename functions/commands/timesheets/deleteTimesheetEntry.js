import { buildEntryAudit, requireEntry } from '../../attendance/corrections.js';
import { correctionSchema } from '../../domain/attendance/entryRules.js';
import { CommandError } from '../../domain/CommandError.js';
import { idSchema } from '../../domain/schemas.js';

export default {
    schema: correctionSchema.extend({ timesheetEntryId: idSchema }),
    execute: async (context, payload) => {
        const entry = await requireEntry(context, payload.timesheetEntryId);
        if (entry.source !== 'manual') {
            throw new CommandError(
                'invalid_input',
                `timesheet entry ${entry.id} has source ${entry.source}, not manual`,
                { field: 'timesheetEntryId' },
            );
        }
        context.writes.delete(`timesheetEntries/${entry.id}`);
        return { audit: await buildEntryAudit(context, entry, payload) };
    },
};
