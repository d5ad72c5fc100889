import { z } from 'zod';
import { scopedRecordSchema } from './records.js';
import { withDefault } from './schemas.js';

/** The `command` of the event that records a cancellation of approved leave by the company backend. */
export const LEAVE_WITHDRAWAL_EVENT = 'withdrawLeaveRequest';

export const auditEventSchema = scopedRecordSchema.extend({
    command: z.string(),
    createdAt: z.number(),
    managerName: withDefault(z.string()),
    targetType: z.string(),
    targetId: z.string(),
    locationId: withDefault(z.string()),
    employeeId: withDefault(z.string()),
    employeeName: withDefault(z.string()),
    summary: z.record(z.string(), z.unknown()),
});
