import { scheduleSchema, shiftSchema } from '@smena/functions/domain/records';
import { encodeOperations } from '@smena/functions/domain/schedule/operations';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { z } from 'zod';
import { readCacheEntry, writeCacheEntry } from './cache.service';
import { callFunction, executeCommand } from './command.service';
import { submitCommand } from './request.service';

const checkInputSchema = z.object({
    minRestMinutes: z.number(),
    employees: z.array(z.looseObject({ id: z.string() })),
    outsideShifts: z.array(z.looseObject({ start: z.number(), end: z.number() })),
    leaveRequests: z.array(z.looseObject({ start: z.string(), end: z.string() })),
});

/**
 * A week is often watched before it exists. A listener on a missing document drops its creation when that arrives
 * behind a later commit, as the emulator can deliver it, so the week is found by a query.
 *
 * @type {(scheduleId: string) => import('./listener.service').QuerySpec}
 */
export const getScheduleQuery = (scheduleId) => ({
    collection: 'schedules',
    id: scheduleId,
    isScoped: true,
    where: Object.entries(parseScheduleId(scheduleId)).map(([field, value]) => [field, '==', value]),
    schema: scheduleSchema,
});

/** @type {(scheduleId: string) => import('./listener.service').QuerySpec} */
export const getScheduleShiftsQuery = (scheduleId) => ({
    collection: 'shifts',
    isScoped: true,
    where: [['scheduleId', '==', scheduleId]],
    schema: shiftSchema,
});

/** @type {(scheduleId: string, request: {requestId: string, version: number, changes: object[]}) => Promise<{version: number}>} One attempt. */
export const sendScheduleChanges = (scheduleId, { requestId, version, changes }) =>
    callFunction('executeCommand', {
        name: 'saveSchedule',
        requestId,
        payload: { ...parseScheduleId(scheduleId), version, operations: encodeOperations(changes) },
    });

/** @type {(scheduleId: string, version: number) => Promise<{version: number}>} */
export const publishSchedule = (scheduleId, version) =>
    submitCommand('publishSchedule', { ...parseScheduleId(scheduleId), version });

/** @type {(scheduleId: string, employeeIds: string[]) => Promise<object>} The outside data of the local conflict check. */
export const fetchCheckInput = async (scheduleId, employeeIds) =>
    checkInputSchema.parse(await executeCommand('checkSchedule', { ...parseScheduleId(scheduleId), employeeIds }));

/** @type {(scheduleId: string, checkInput: object) => Promise<void>} */
export const cacheCheckInput = (scheduleId, checkInput) => writeCacheEntry(`check/${scheduleId}`, checkInput);

/** @type {(scheduleId: string) => Promise<object | undefined>} */
export const readCachedCheckInput = (scheduleId) => readCacheEntry(`check/${scheduleId}`, checkInputSchema);
