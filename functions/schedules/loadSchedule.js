import { z } from 'zod';
import { CommandError } from '../domain/CommandError.js';
import { parseRecords, shiftSchema } from '../domain/records.js';
import { createWeek, getScheduleId } from '../domain/schedule/week.js';
import { idSchema, weekStartSchema } from '../domain/schemas.js';
import { requireLocation } from '../scope/access.js';

/** @typedef {{id: string, location: object, week: import('../domain/schedule/week.js').Week, version: number, isPublished: boolean}} LoadedSchedule */

export const scheduleKeySchema = z.object({ locationId: idSchema, weekStart: weekStartSchema });
export const versionedScheduleKeySchema = scheduleKeySchema.extend({ version: z.int().min(0) });

/**
 * Loads a schedule in the caller's scope; a week with no record has version 0. When `version` is given and differs,
 * it refuses with `stale_version`.
 *
 * @type {(context: object, key: {locationId: string, weekStart: string, version?: number}) => Promise<LoadedSchedule>}
 */
export const requireSchedule = async (context, { locationId, weekStart, version }) => {
    const id = getScheduleId(locationId, weekStart);
    const [location, record] = await Promise.all([
        requireLocation(context, locationId),
        context.reader.get('schedules', id),
    ]);
    const currentVersion = record?.version ?? 0;
    if (version !== undefined && version !== currentVersion) {
        throw new CommandError('stale_version', `schedule ${id} is at version ${currentVersion}, not ${version}`, {
            currentVersion,
        });
    }
    return {
        id,
        location,
        week: createWeek(weekStart, location.timezone),
        version: currentVersion,
        isPublished: record?.status === 'published',
    };
};

/** @type {(context: object, schedule: {id: string}, employeeIds?: string[]) => Promise<object[]>} Everyone's by default. */
export const listScheduleShifts = async ({ db, reader }, schedule, employeeIds) => {
    const query = db.collection('shifts').where('scheduleId', '==', schedule.id);
    return parseRecords(
        shiftSchema,
        await (employeeIds ? reader.listWhereIn(query, 'employeeId', employeeIds) : reader.list(query)),
    );
};
