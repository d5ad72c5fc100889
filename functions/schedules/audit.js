import { pick } from 'es-toolkit/object';
import { listAffectedEmployeeIds } from '../domain/schedule/changes.js';
import { SHIFT_FIELDS } from '../domain/schedule/operations.js';

const MAX_LISTED_CHANGE_COUNT = 20;

const describeShift = (shift) => shift && pick(shift, [...SHIFT_FIELDS, 'employeeName']);

/** @type {(schedule: import('./loadSchedule.js').LoadedSchedule) => object} The target fields of an audit event. */
export const buildScheduleAudit = ({ id, location }) => ({
    targetType: 'schedule',
    targetId: id,
    locationId: location.id,
    scheduleIds: [id],
});

/** @type {(edit: import('./writePath.js').ScheduleEdit) => {employeeIds: string[], summary: object}} */
export const summarizeChanges = ({ schedule, changes }) => ({
    employeeIds: listAffectedEmployeeIds(changes),
    summary: {
        isPublished: schedule.isPublished,
        createdCount: changes.filter(({ before }) => !before).length,
        updatedCount: changes.filter(({ before, after }) => before && after).length,
        deletedCount: changes.filter(({ after }) => !after).length,
        changes: changes.slice(0, MAX_LISTED_CHANGE_COUNT).map(({ shiftId, before, after }) => ({
            shiftId,
            before: describeShift(before),
            after: describeShift(after),
        })),
    },
});
