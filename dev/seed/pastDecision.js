import { buildDecision } from '../../functions/domain/decisions.js';
import { getFullName } from '../../functions/domain/records.js';

/**
 * Adds the audit event of a decision by the regional manager, and returns the fields of the decided record.
 *
 * @type {(records: Record<string, object>, command: string, audit: object, decidedAt: number) => object}
 */
export const addPastDecision = (records, command, audit, decidedAt) => {
    const manager = { id: 'jelena', employeeName: getFullName(records['employees/jelena-employee']) };
    records[`auditEvents/${audit.targetId}`] = {
        ...audit,
        command,
        managerId: manager.id,
        managerName: manager.employeeName,
        createdAt: new Date(decidedAt),
    };
    return buildDecision({ manager, now: decidedAt }, audit.summary.decision);
};
