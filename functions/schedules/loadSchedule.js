import { z } from 'zod';
import { CommandError } from '../domain/CommandError.js';
import { locationSchema, parseRecords, shiftSchema } from '../domain/records.js';
import { createWeek, getScheduleId } from '../domain/schedule/week.js';
import { idSchema, weekStartSchema } from '../domain/schemas.js';
import { assertInScope, getLocationUnitPath, requireRecord } from '../scope/access.js';

/** @typedef {{id: string, location: object, week: import('../domain/schedule/week.js').Week, version: number, isPublished: boolean}} LoadedSchedule */

export const scheduleKeySchema = z.object({ locationId: idSchema, weekStart: weekStartSchema });
export const versionedScheduleKeySchema = scheduleKeySchema.extend({ version: z.int().min(0) });

/**
 * Loads a schedule of any location; a week with no record has version 0.
 *
 * @type {(context: object, key: {locationId: string, weekStart: string}) => Promise<LoadedSchedule>}
 */
export const loadSchedule = async ({ reader }, { locationId, weekStart }) => {
    const id = getScheduleId(locationId, weekStart);
    const [location, unitPath, record] = await Promise.all([
        requireRecord(reader, 'locations', locationId, locationSchema),
        getLocationUnitPath(reader, locationId),
        reader.get('schedules', id),
    ]);
    return {
        id,
        location: { ...location, unitPath },
        week: createWeek(weekStart, location.timezone),
        version: record?.version ?? 0,
        isPublished: record?.status === 'published',
    };
};

/**
 * Loads a schedule in the caller's scope. When `version` is given and differs, it refuses with `stale_version`.
 *
 * @type {(context: object, key: {locationId: string, weekStart: string, version?: number}) => Promise<LoadedSchedule>}
 */
export const requireSchedule = async (context, { locationId, weekStart, version }) => {
    const schedule = await loadSchedule(context, { locationId, weekStart });
    assertInScope(context.manager, schedule.location.unitPath, 'locations', locationId);
    if (version !== undefined && version !== schedule.version) {
        throw new CommandError(
            'stale_version',
            `schedule ${schedule.id} is at version ${schedule.version}, not ${version}`,
            {
                currentVersion: schedule.version,
            },
        );
    }
    return schedule;
};

/** @type {(reader: object, shiftId: ?string) => Promise<?object>} Null when the shift does not exist. */
export const loadShift = async (reader, shiftId) =>
    shiftSchema.safeParse(await reader.get('shifts', shiftId)).data ?? null;

/** @type {(context: object, schedule: {id: string}, employeeIds?: string[]) => Promise<object[]>} Everyone's by default. */
export const listScheduleShifts = async ({ db, reader }, schedule, employeeIds) => {
    const query = db.collection('shifts').where('scheduleId', '==', schedule.id);
    return parseRecords(
        shiftSchema,
        await (employeeIds ? reader.listWhereIn(query, 'employeeId', employeeIds) : reader.list(query)),
    );
};
