import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { auditEventSchema } from '../../domain/auditEvents.js';
import { isInScope, parseRecords } from '../../domain/records.js';
import { parseScheduleId } from '../../domain/schedule/week.js';
import { idSchema, instantSchema } from '../../domain/schemas.js';
import { requireEmployee, requireLocation } from '../../scope/access.js';

const PAGE_SIZE = 30;

// The app cannot run this query: Firestore allows one array filter, and the security rules need it for `unitPath`.
export default {
    isRecorded: false,
    schema: z
        .object({
            employeeId: idSchema.nullish(),
            scheduleId: idSchema.nullish(),
            cursor: z.object({ createdAt: instantSchema, id: idSchema }).nullish(),
        })
        .refine(
            ({ employeeId, scheduleId }) => !employeeId !== !scheduleId,
            'must have either employeeId or scheduleId',
        ),
    execute: async (context, { employeeId, scheduleId, cursor }) => {
        const { db, reader, manager } = context;
        await (employeeId
            ? requireEmployee(context, employeeId)
            : requireLocation(context, parseScheduleId(scheduleId).locationId));
        const query = db
            .collection('auditEvents')
            .where(employeeId ? 'employeeIds' : 'scheduleIds', 'array-contains', employeeId ?? scheduleId)
            .orderBy('createdAt', 'desc')
            .orderBy(FieldPath.documentId(), 'desc')
            .limit(PAGE_SIZE);
        const records = await reader.list(cursor ? query.startAfter(new Date(cursor.createdAt), cursor.id) : query);
        const lastRecord = records[PAGE_SIZE - 1];
        return {
            result: {
                events: parseRecords(auditEventSchema, records).filter(({ unitPath }) =>
                    isInScope(unitPath, manager.unitIds),
                ),
                nextCursor: lastRecord
                    ? { createdAt: new Date(lastRecord.createdAt).toISOString(), id: lastRecord.id }
                    : null,
            },
        };
    },
};
