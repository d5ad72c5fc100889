// Requests as the company backend writes them, and what Smena sends about them.
import { randomUUID } from 'node:crypto';
import { addDaysToDate, listDates } from '../../functions/domain/time.js';
import { listRecords, readRecord } from './backend.js';
import { createSchedule, getRelativeWeekStart, writeRecords } from './company.js';

const createPendingRecord = async (collection, fields) => {
    const id = randomUUID();
    await writeRecords({ [`${collection}/${id}`]: { status: 'pending', ...fields } });
    return id;
};

export const createBonus = (employee, amount, currency = 'EUR', fields = {}) =>
    createPendingRecord('bonuses', {
        employeeId: employee.id,
        amount,
        currency,
        reason: 'Stocktake',
        requestedBy: 'payroll',
        ...fields,
    });

export const createApplication = (shift, employee) =>
    createPendingRecord('shiftApplications', { shiftId: shift.id, employeeId: employee.id, appliedAt: new Date() });

export const createSwap = (fromShift, toEmployee, toShift) =>
    createPendingRecord('swapRequests', {
        fromShiftId: fromShift.id,
        toEmployeeId: toEmployee.id,
        toShiftId: toShift?.id ?? null,
    });

export const createBalance = (employee, year, entitled, used) =>
    writeRecords({
        [`leaveBalances/${employee.id}_${year}`]: { employeeId: employee.id, year: Number(year), entitled, used },
    });

export const createPublishedSchedule = (location, weekStart, shifts) =>
    createSchedule(location, weekStart, shifts, { isPublished: true });

export const readBalance = (employee, year) => readRecord(`leaveBalances/${employee.id}_${year}`);

export const readShift = ({ id }) => readRecord(`shifts/${id}`);

/** The message keys of the pushes to `employee`, sorted. */
export const listPushKeys = async (employee) =>
    (await listRecords('employeePushes', { employeeId: employee.id })).map(({ messageKey }) => messageKey).sort();

/** Fourteen dates from the Monday of an upcoming week that lies within one year. */
export const listUpcomingDates = () =>
    listDates(
        [1, 2].map(getRelativeWeekStart).find((date) => addDaysToDate(date, 6).startsWith(date.slice(0, 4))),
        14,
    );
