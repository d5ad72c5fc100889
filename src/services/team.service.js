import { MAX_SHIFT_HOURS } from '@smena/functions/domain/limits';
import { shiftSchema } from '@smena/functions/domain/records';
import { HOUR_MS } from '@smena/functions/domain/time';
import { executeDecision } from './decision.service';
import { submitCommand } from './request.service';

/** @type {(employeeId: string, date: string) => import('./listener.service').QuerySpec} Shifts, drafts included, that can end on or after the UTC `date`. */
export const getRemainingShiftsQuery = (employeeId, date) => ({
    collection: 'shifts',
    isScoped: true,
    where: [
        ['employeeId', '==', employeeId],
        ['start', '>=', new Date(Date.parse(date) - MAX_SHIFT_HOURS * HOUR_MS)],
    ],
    schema: shiftSchema,
});

/** @type {(employeeId: string, changes: object) => Promise<void>} */
export const updateEmployee = (employeeId, changes) => submitCommand('updateEmployee', { employeeId, changes });

/** @type {(employeeId: string) => Promise<void>} */
export const openFormerEmployeeShifts = (employeeId) =>
    executeDecision('openFormerEmployeeShifts', { employeeId }, [employeeId]);
