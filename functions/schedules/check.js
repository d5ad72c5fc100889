import { pick } from 'es-toolkit/object';
import { CommandError } from '../domain/CommandError.js';
import { ABSENCE_STATUSES } from '../domain/leave.js';
import { MAX_SHIFT_HOURS } from '../domain/limits.js';
import { employeeSchema, isInScope, parseRecords, shiftSchema } from '../domain/records.js';
import { applyChanges, listEmployeeIds } from '../domain/schedule/changes.js';
import { createCheckContext, findAddedConflicts, findConflicts } from '../domain/schedule/conflicts.js';
import { parseScheduleId } from '../domain/schedule/week.js';
import { HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { getEmployeeUnitPath, getLocationUnitPath, getPolicy } from '../scope/access.js';
import { listScheduleShifts } from './loadSchedule.js';

const MAX_REPORTED_CONFLICT_COUNT = 1000;
const MIN_UNFILTERED_EMPLOYEE_COUNT = 60;
const MAX_UNFILTERED_SHIFTS_PER_EMPLOYEE = 20;

const loadEmployee = async ({ reader, manager }, id) => {
    const employee = employeeSchema.safeParse(await reader.get('employees', id)).data;
    return employee && isInScope(await getEmployeeUnitPath(reader, id), manager.unitIds)
        ? pick(employee, ['id', 'active', 'roles', 'weeklyHours', 'unavailableWeekdays'])
        : { id, active: employee?.active ?? false };
};

const loadLeaveRequests = async ({ db, reader }, { dates }, employeeIds) => {
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    const query = db.collection('leaveRequests').where('end', '>=', firstDate);
    return (await reader.listWhereIn(query, 'employeeId', employeeIds))
        .filter(({ status, start }) => ABSENCE_STATUSES.includes(status) && start <= lastDate)
        .map(({ employeeId, status, start, end }) => ({
            employeeId,
            status,
            start: start < firstDate ? firstDate : start,
            end: end > lastDate ? lastDate : end,
        }));
};

/** For a site that has much of the company's work, one unfiltered query costs less than one per batch of people. */
const listShiftsOf = async (reader, rangeQuery, employeeIds) => {
    const maxShiftCount = employeeIds.length * MAX_UNFILTERED_SHIFTS_PER_EMPLOYEE;
    const countShifts = async () => (await rangeQuery.limit(maxShiftCount).count().get()).data().count;
    if (employeeIds.length < MIN_UNFILTERED_EMPLOYEE_COUNT || (await countShifts()) >= maxShiftCount) {
        return reader.listWhereIn(rangeQuery, 'employeeId', employeeIds);
    }
    const includedIds = new Set(employeeIds);
    return (await reader.list(rangeQuery)).filter(({ employeeId }) => includedIds.has(employeeId));
};

const loadOutsideShifts = async ({ db, reader, manager }, { id, week }, employeeIds, minRestMinutes) => {
    const marginMs = MAX_SHIFT_HOURS * HOUR_MS + minRestMinutes * MINUTE_MS;
    const query = db
        .collection('shifts')
        .where('start', '>=', new Date(week.start - marginMs))
        .where('start', '<', new Date(week.end + marginMs));
    const records = (await listShiftsOf(reader, query, employeeIds)).filter((record) => record.scheduleId !== id);
    return Promise.all(
        parseRecords(shiftSchema, records).map(async (shift) => ({
            ...pick(shift, ['id', 'employeeId', 'start', 'end', 'isPublished']),
            weekStart: parseScheduleId(shift.scheduleId).weekStart,
            ...(isInScope(await getLocationUnitPath(reader, shift.locationId), manager.unitIds) && {
                locationId: shift.locationId,
            }),
        })),
    );
};

/**
 * Loads the argument of `createCheckContext` for `employeeIds`. Outside the caller's scope it holds times only.
 *
 * @type {(context: object, schedule: import('./loadSchedule.js').LoadedSchedule, employeeIds: string[]) => Promise<object>}
 */
export const loadCheckInput = async (context, schedule, employeeIds) => {
    const { minRestMinutes } = await getPolicy(context.reader, schedule.location.unitPath);
    const [employees, leaveRequests, outsideShifts] = await Promise.all([
        Promise.all(employeeIds.map((id) => loadEmployee(context, id))),
        loadLeaveRequests(context, schedule.week, employeeIds),
        loadOutsideShifts(context, schedule, employeeIds, minRestMinutes),
    ]);
    return { week: schedule.week, minRestMinutes, employees, leaveRequests, outsideShifts };
};

const toOutsideChanges = ({ schedule, changes }) =>
    changes.map((change) => ({
        ...change,
        after: change.after && {
            ...change.after,
            isPublished: schedule.isPublished,
            weekStart: schedule.week.weekStart,
        },
    }));

/**
 * Finds the conflicts that `edit` would add to its schedule once every entry of `allEdits` is applied.
 *
 * @type {(context: object, edit: import('./writePath.js').ScheduleEdit, allEdits?: object[]) => Promise<object[]>}
 */
export const findEditConflicts = async (context, edit, allEdits = []) => {
    const employeeIds = listEmployeeIds(edit.changes.map(({ after }) => after));
    const [shifts, input] = await Promise.all([
        listScheduleShifts(context, edit.schedule, employeeIds),
        loadCheckInput(context, edit.schedule, employeeIds),
    ]);
    const outsideChanges = allEdits.filter((otherEdit) => otherEdit !== edit).flatMap(toOutsideChanges);
    const outsideShifts = applyChanges(input.outsideShifts, outsideChanges);
    return findAddedConflicts(
        findConflicts(shifts, createCheckContext(input)),
        findConflicts(applyChanges(shifts, edit.changes), createCheckContext({ ...input, outsideShifts })),
    );
};

/** @type {(schedule: {id: string}, conflicts: object[]) => void} Refuses with `blocking_conflicts`. */
export const assertNoBlockingConflicts = (schedule, conflicts) => {
    const blockingConflicts = conflicts.filter((conflict) => conflict.isBlocking);
    if (blockingConflicts.length > 0) {
        throw new CommandError(
            'blocking_conflicts',
            `schedule ${schedule.id} has ${blockingConflicts.length} blocking conflicts`,
            { conflicts: blockingConflicts.slice(0, MAX_REPORTED_CONFLICT_COUNT) },
        );
    }
};
