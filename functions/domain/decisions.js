// Rules and fields that every kind of request shares.
import { z } from 'zod';
import { CommandError } from './CommandError.js';

export const decisionFields = {
    decidedBy: z.string().nullable().catch(null),
    decidedByName: z.string().nullable().catch(null),
    decidedAt: z.number().nullable().catch(null),
};

/** @type {(context: {manager: object, now: number}, status: string) => object} The stored fields of a decision. */
export const buildDecision = ({ manager, now }, status) => ({
    status,
    decidedBy: manager.id,
    decidedByName: manager.employeeName,
    decidedAt: new Date(now),
});

/** @type {(request: object) => ?string} Who gave `request` its status; null if that happened outside Smena. */
export const getDeciderName = (request) =>
    (request.status === 'cancelled' ? request.cancelledByName : request.decidedByName) || null;

/** @type {(request: {employeeId: ?string}, manager?: {employeeId: ?string}) => boolean} */
export const isOwnRequest = ({ employeeId }, manager) => Boolean(employeeId) && employeeId === manager?.employeeId;

/** @type {(request: {id: string, status: string}, statuses?: string[]) => void} Refuses with `already_decided`. */
export const assertUndecided = (request, statuses = ['pending']) => {
    if (!statuses.includes(request.status)) {
        throw new CommandError('already_decided', `request ${request.id} has status ${request.status}`, {
            currentStatus: request.status,
            deciderName: getDeciderName(request),
        });
    }
};

/** @type {(request: {employeeId: string}, manager: object) => void} Refuses with `self_approval`. */
export const assertNotOwnRequest = (request, manager) => {
    if (isOwnRequest(request, manager)) {
        throw new CommandError('self_approval', `employee ${request.employeeId} is manager ${manager.id}`);
    }
};
