import { scheduleSchema } from '@smena/functions/domain/records';
import { encodeOperations } from '@smena/functions/domain/schedule/operations';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { z } from 'zod';
import { readCacheEntry, writeCacheEntry } from './cache.service';
import { callFunction } from './command.service';
import { getScheduleShiftsQuery } from './schedule.service';
import { readLiveData } from './subscription.service';

const explanationsSchema = z.record(z.string(), z.array(z.looseObject({ type: z.string() })));

/** @type {(scheduleId: string, unsavedChanges: object[]) => Promise<{suggestions: object[], unfilled: object[]}>} */
export const fetchSuggestions = (scheduleId, unsavedChanges) =>
    callFunction('suggestShifts', { ...parseScheduleId(scheduleId), operations: encodeOperations(unsavedChanges) });

/** @type {(scheduleId: string) => Promise<?{weekStart: string, shifts: object[]}>} The latest published week before it. */
export const fetchLastPublishedWeek = async (scheduleId) => {
    const { locationId, weekStart } = parseScheduleId(scheduleId);
    const [schedule] = await readLiveData({
        collection: 'schedules',
        isScoped: true,
        where: [
            ['locationId', '==', locationId],
            ['status', '==', 'published'],
            ['weekStart', '<', weekStart],
        ],
        orderBy: [['weekStart', 'desc']],
        limit: 1,
        schema: scheduleSchema,
    });
    return schedule
        ? { weekStart: schedule.weekStart, shifts: await readLiveData(getScheduleShiftsQuery(schedule.id)) }
        : null;
};

/** @type {(scheduleId: string) => Promise<Record<string, object[]>>} Reasons by the key of the state that they describe. */
export const readExplanations = async (scheduleId) =>
    (await readCacheEntry(`explanations/${scheduleId}`, explanationsSchema)) ?? {};

/** @type {(scheduleId: string, explanations: Record<string, object[]>) => Promise<void>} */
export const addExplanations = async (scheduleId, explanations) =>
    writeCacheEntry(`explanations/${scheduleId}`, { ...(await readExplanations(scheduleId)), ...explanations });
