import { auditEventSchema } from '@smena/functions/domain/auditEvents';
import { z } from 'zod';
import { executeCommand } from './command.service';

/** @typedef {{employeeId?: string, scheduleId?: string}} ActivityFilter */

const pageSchema = z.object({ events: z.array(auditEventSchema), nextCursor: z.looseObject({}).nullable() });

const AUDIT_EVENTS = { collection: 'auditEvents', isScoped: true, schema: auditEventSchema };

export const ACTIVITY_QUERY = { ...AUDIT_EVENTS, orderBy: [['createdAt', 'desc']] };

/** @type {(requestId: string) => import('./listener.service').QuerySpec} Empty unless the request was applied. */
export const getRequestEventsQuery = (requestId) => ({ ...AUDIT_EVENTS, where: [['requestId', '==', requestId]] });

/** @type {(filter: ActivityFilter) => import('../hooks/useCommandQuery').CommandSpec} The first page. */
export const getFilteredActivityQuery = (filter) => ({
    name: 'listAuditEvents',
    payload: filter,
    cacheSchema: pageSchema,
});

/** @type {(filter: ActivityFilter, cursor: object) => Promise<{events: object[], nextCursor: ?object}>} */
export const fetchActivityPage = (filter, cursor) => executeCommand('listAuditEvents', { ...filter, cursor });
