import { randomUUID } from 'node:crypto';
import { getScheduleId } from '../../functions/domain/schedule/week.js';
import { addDaysToDate, getLocalDate, getWeekStart, listDates, toInterval } from '../../functions/domain/time.js';
import { SHIFT_PATTERNS, SITES, STAFF_PROFILES } from './company.js';
import { getStaffId } from './organization.js';

const PUBLISHED_WEEK_COUNT = 8;
const DRAFT_ASSIGNED_DAY_COUNT = 3;

/**
 * Builds the records of one schedule and its shifts.
 *
 * @type {(schedule: {locationId: string, weekStart: string, isPublished?: boolean, shifts: {start: number, end: number, role: string}[]}) => Record<string, object>}
 */
export const buildScheduleRecords = ({ locationId, weekStart, isPublished = false, shifts }) => {
    const scheduleId = getScheduleId(locationId, weekStart);
    const publication = { status: 'published', publishedAt: new Date(`${addDaysToDate(weekStart, -4)}T12:00Z`) };
    const defaults = { scheduleId, locationId, isPublished, employeeId: null, isOpen: false, aiSuggested: false };
    return Object.fromEntries([
        [
            `schedules/${scheduleId}`,
            { locationId, weekStart, version: 1, status: 'draft', ...(isPublished && publication) },
        ],
        ...shifts.map(({ id = randomUUID(), start, end, ...fields }) => [
            `shifts/${id}`,
            { ...defaults, ...fields, start: new Date(start), end: new Date(end) },
        ]),
    ]);
};

const buildPatternShifts = (site, weekStart, weekOffset, { role, startTime, endTime, headcounts, staffIndexes }) => {
    // The rota repeats, except that it is reversed every fourth week.
    const queue = weekOffset % 4 === -3 ? [...staffIndexes].reverse() : [...staffIndexes];
    return listDates(weekStart, 7).flatMap((date, dayIndex) =>
        Array.from({ length: headcounts[dayIndex] }, () => {
            const queueIndex = queue.findIndex(
                (index) => !STAFF_PROFILES[index].unavailableWeekdays?.includes(dayIndex + 1),
            );
            queue.push(...queue.splice(queueIndex, 1));
            const isAssigned = weekOffset <= 0 || dayIndex < DRAFT_ASSIGNED_DAY_COUNT;
            return {
                ...toInterval(date, startTime, endTime, site.timezone),
                role,
                employeeId: isAssigned ? getStaffId(site.id, queue.at(-1)) : null,
            };
        }),
    );
};

/** @type {(records: Record<string, object>, now: number) => void} Adds published weeks up to this one, and a draft. */
export const addSchedules = (records, now) => {
    for (const site of SITES) {
        for (let weekOffset = 1 - PUBLISHED_WEEK_COUNT; weekOffset <= 1; weekOffset += 1) {
            const weekStart = addDaysToDate(getWeekStart(getLocalDate(now, site.timezone)), weekOffset * 7);
            const shifts = SHIFT_PATTERNS.flatMap((pattern) =>
                buildPatternShifts(site, weekStart, weekOffset, pattern),
            );
            Object.assign(
                records,
                buildScheduleRecords({ locationId: site.id, weekStart, isPublished: weekOffset <= 0, shifts }),
            );
        }
    }
};
