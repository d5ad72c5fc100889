import { shiftSchema } from '@smena/functions/domain/records';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { shiftApplicationSchema, swapRequestSchema } from '@smena/functions/domain/shiftRequests';
import { compact } from 'es-toolkit/array';
import { executeDecision } from './decision.service';

/** @typedef {import('./listener.service').QuerySpec} QuerySpec */
/** @typedef {import('../hooks/useCommandQuery').CommandSpec} CommandSpec */

const APPLICATIONS = { collection: 'shiftApplications', isScoped: true, schema: shiftApplicationSchema };
const SWAPS = { collection: 'swapRequests', isScoped: true, schema: swapRequestSchema };
const SHIFTS = { collection: 'shifts', isScoped: true, schema: shiftSchema };

export const PENDING_APPLICATIONS_QUERY = { ...APPLICATIONS, where: [['status', '==', 'pending']] };
export const PENDING_SWAPS_QUERY = { ...SWAPS, where: [['status', '==', 'pending']] };
export const DECIDED_SWAPS_QUERY = { ...SWAPS, orderBy: [['decidedAt', 'desc']] };
/** Latest first, so that upcoming shifts are a prefix and the cache key holds no time. */
export const OPEN_SHIFTS_QUERY = { ...SHIFTS, where: [['isOpen', '==', true]], orderBy: [['end', 'desc']] };

/** @type {(id: string) => QuerySpec} */
export const getShiftQuery = (id) => ({ ...SHIFTS, id });

/** @type {(shiftId: string) => QuerySpec} */
export const getApplicationsQuery = (shiftId) => ({ ...APPLICATIONS, where: [['shiftId', '==', shiftId]] });

/** @type {(id: string) => QuerySpec} */
export const getSwapQuery = (id) => ({ ...SWAPS, id });

/** @type {(shiftId: string) => CommandSpec} */
export const getApplicantRankingQuery = (shiftId) => ({ name: 'rankApplicants', payload: { shiftId } });

/** @type {(shiftId: string) => CommandSpec} */
export const getFrequentHoldersQuery = (shiftId) => ({ name: 'listFrequentHolders', payload: { shiftId } });

/** @type {(swapRequestId: string) => CommandSpec} */
export const getSwapPreviewQuery = (swapRequestId) => ({ name: 'previewSwap', payload: { swapRequestId } });

/** @type {(application: {id: string, shiftId: string, employeeId: string}) => Promise<object>} */
export const assignOpenShift = ({ id, shiftId, employeeId }) =>
    executeDecision('assignOpenShift', { applicationId: id }, [shiftId], { params: { shiftId, employeeId } });

/** @type {(shiftId: string) => Promise<object>} */
export const closeApplications = (shiftId) => executeDecision('closeApplications', { shiftId }, [shiftId]);

/** @type {(swapRequestId: string, decision: string) => Promise<object>} */
export const decideSwapRequest = (swapRequestId, decision) =>
    executeDecision('decideSwapRequest', { swapRequestId, decision }, [swapRequestId]);

/** @type {(shift: object, change: {employeeId?: string, sickLeaveEnd?: string}) => Promise<object>} */
export const coverShift = (shift, change) =>
    executeDecision(
        'coverShift',
        { shiftId: shift.id, holderId: shift.employeeId, ...change },
        compact([shift.id, shift.employeeId]),
        { params: parseScheduleId(shift.scheduleId) },
    );
