import { timesheetEntrySchema } from '@smena/functions/domain/attendance/records';
import { leaveRequestSchema } from '@smena/functions/domain/leave';
import { shiftSchema } from '@smena/functions/domain/records';
import { addDaysToDate, addMonthsToDate } from '@smena/functions/domain/time';
import { submitCommand } from './request.service';

/** Covers any time zone's offset, and an entry or shift that crosses the month's edge. */
const MARGIN_DAY_COUNT = 2;

const toIsoString = (instant) => new Date(instant).toISOString();

/** @type {(employeeId: string, monthStart: string) => Record<'shifts' | 'entries' | 'leaveRequests', import('./listener.service').QuerySpec>} */
export const getEmployeeMonthQueries = (employeeId, monthStart) => {
    const firstDate = addDaysToDate(monthStart, -MARGIN_DAY_COUNT);
    const lastDate = addDaysToDate(addMonthsToDate(monthStart, 1), MARGIN_DAY_COUNT);
    const employeeFilter = ['employeeId', '==', employeeId];
    const getRangeFilters = (field) => [
        employeeFilter,
        [field, '>=', new Date(firstDate)],
        [field, '<', new Date(lastDate)],
    ];
    return {
        shifts: {
            collection: 'shifts',
            isScoped: true,
            where: getRangeFilters('start'),
            schema: shiftSchema,
        },
        entries: { collection: 'timesheetEntries', where: getRangeFilters('clockIn'), schema: timesheetEntrySchema },
        leaveRequests: {
            collection: 'leaveRequests',
            where: [employeeFilter, ['end', '>=', firstDate]],
            schema: leaveRequestSchema,
        },
    };
};

/** @type {(employeeId: string, entry: {locationId: string, clockIn: number, clockOut: number, reason: string, verifiedBy: string}) => Promise<object>} */
export const createTimesheetEntry = (employeeId, { locationId, clockIn, clockOut, reason, verifiedBy }) =>
    submitCommand('createTimesheetEntry', {
        employeeId,
        locationId,
        clockIn: toIsoString(clockIn),
        clockOut: toIsoString(clockOut),
        reason,
        verifiedBy,
    });

/** @type {(timesheetEntryId: string, correction: {clockOut: number, reason: string, verifiedBy: string}) => Promise<void>} */
export const closeTimesheetEntry = (timesheetEntryId, { clockOut, reason, verifiedBy }) =>
    submitCommand('closeTimesheetEntry', { timesheetEntryId, clockOut: toIsoString(clockOut), reason, verifiedBy });

/** @type {(timesheetEntryId: string, correction: {reason: string, verifiedBy: string}) => Promise<void>} */
export const deleteTimesheetEntry = (timesheetEntryId, correction) =>
    submitCommand('deleteTimesheetEntry', { timesheetEntryId, ...correction });
