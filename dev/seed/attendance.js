import { maxBy } from 'es-toolkit/array';
import { buildLatenessMessage } from '../../functions/attendance/synchronize.js';
import { deriveId } from '../../functions/database/unitOfWork.js';
import { hasApprovedLeave } from '../../functions/domain/attendance/lateness.js';
import { renderMessage } from '../../functions/domain/messages/index.js';
import { DEFAULT_POLICY } from '../../functions/domain/policy.js';
import { getFullName } from '../../functions/domain/records.js';
import { getScheduleId } from '../../functions/domain/schedule/week.js';
import { DAY_MS, getLocalDate, getWeekStart, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { STAFF_PROFILES } from './company.js';
import { getStaffId } from './organization.js';

/** Extra shifts that have just started, so that someone is late at any hour. */
const LATE_SHIFTS = [
    { id: 'late-dorcol', locationId: 'dorcol', minutesLate: 20 },
    { id: 'late-novi-sad', locationId: 'novi-sad', minutesLate: 10 },
];
const LATE_SHIFT_MS = 4 * HOUR_MS;
const LATE_SHIFT_ARRIVAL_MINUTES = 110;
const START_STEP_MS = 5 * MINUTE_MS;
const NOTIFICATION_HISTORY_MS = 14 * DAY_MS;

/** @type {(shift: {id: string, start: number, end: number}) => {clockIn: number, clockOut: number}} One shift in 16 starts late. */
export const planClockTimes = ({ id, start, end }) => {
    const [latenessByte, arrivalByte, departureByte] = Buffer.from(deriveId(id), 'hex');
    const usualOffsetMinutes = latenessByte < 16 ? 7 + (arrivalByte % 25) : 1 - (arrivalByte % 10);
    const offsetMinutes = LATE_SHIFTS.some((shift) => shift.id === id)
        ? LATE_SHIFT_ARRIVAL_MINUTES
        : usualOffsetMinutes;
    return { clockIn: start + offsetMinutes * MINUTE_MS, clockOut: end + (departureByte % 8) * MINUTE_MS };
};

const listCollection = (records, collection) =>
    Object.entries(records)
        .filter(([path]) => path.startsWith(`${collection}/`))
        .map(([path, record]) => ({ ...record, id: path.split('/')[1] }));

const listAssignedShifts = (records) =>
    listCollection(records, 'shifts')
        .filter(({ employeeId }) => employeeId)
        .map((shift) => ({ ...shift, start: shift.start.getTime(), end: shift.end.getTime() }));

const createLeaveCheck = (records) => {
    const leaveRequests = listCollection(records, 'leaveRequests');
    return (shift) =>
        hasApprovedLeave(
            shift,
            leaveRequests.filter(({ employeeId }) => employeeId === shift.employeeId),
            records[`locations/${shift.locationId}`].timezone,
        );
};

const addLateShift = (records, { id, locationId, minutesLate }, now) => {
    const start = Math.floor(now / START_STEP_MS) * START_STEP_MS - minutesLate * MINUTE_MS;
    const end = start + LATE_SHIFT_MS;
    const shifts = listAssignedShifts(records);
    const isOnLeave = createLeaveCheck(records);
    const getRestMs = ({ employeeId }) =>
        Math.min(
            ...shifts
                .filter((shift) => shift.employeeId === employeeId)
                .map((shift) => Math.max(shift.start - end, start - shift.end)),
        );
    const candidates = STAFF_PROFILES.map(({ roles }, index) => ({
        employeeId: getStaffId(locationId, index),
        role: roles[0],
        locationId,
        start,
        end,
    }));
    records[`shifts/${id}`] = {
        ...maxBy(
            candidates.filter((candidate) => !isOnLeave(candidate)),
            getRestMs,
        ),
        scheduleId: getScheduleId(
            locationId,
            getWeekStart(getLocalDate(start, records[`locations/${locationId}`].timezone)),
        ),
        start: new Date(start),
        end: new Date(end),
        isPublished: true,
        isOpen: false,
        aiSuggested: false,
    };
};

const addLatenessNotification = (records, shift, createdAt) => {
    const employee = records[`employees/${shift.employeeId}`];
    const message = buildLatenessMessage(records[`locations/${shift.locationId}`], {
        ...shift,
        employeeName: getFullName(employee),
    });
    records[`managers/${employee.managerId}/notifications/${shift.id}`] = {
        ...message,
        ...renderMessage(message.messageKey, message.params, 'en'),
        read: true,
        createdAt: new Date(createdAt),
    };
};

/** Gives one person a forgotten clock-out, a manual entry and a forgotten clock-in. */
const addTimesheetGaps = (records, shifts, now) => {
    const [unclosedPath, manualPath, missingPath] = shifts
        .filter(({ employeeId, end }) => employeeId === getStaffId('dorcol', 1) && end < now - DAY_MS)
        .sort((first, second) => second.start - first.start)
        .map(({ id }) => `timesheetEntries/${id}`);
    records[unclosedPath].clockOut = null;
    Object.assign(records[manualPath], {
        source: 'manual',
        reason: 'Forgot phone',
        enteredBy: 'marko',
        enteredByName: 'Marko Ilić',
        verifiedBy: 'pin',
    });
    delete records[missingPath];
};

/** @type {(records: Record<string, object>, now: number) => void} The per-minute job derives lateness from these. */
export const addAttendance = (records, now) => {
    LATE_SHIFTS.forEach((lateShift) => addLateShift(records, lateShift, now));
    const isOnLeave = createLeaveCheck(records);
    const shifts = listAssignedShifts(records).filter(
        (shift) => shift.isPublished && !isOnLeave(shift) && planClockTimes(shift).clockIn <= now,
    );
    for (const shift of shifts) {
        const { clockIn, clockOut } = planClockTimes(shift);
        records[`timesheetEntries/${shift.id}`] = {
            employeeId: shift.employeeId,
            locationId: shift.locationId,
            clockIn: new Date(clockIn),
            clockOut: clockOut <= now ? new Date(clockOut) : null,
            source: 'device',
        };
        const detectedAt = shift.start + (DEFAULT_POLICY.latenessGraceMinutes + 1) * MINUTE_MS;
        if (clockIn > detectedAt && detectedAt > now - NOTIFICATION_HISTORY_MS) {
            addLatenessNotification(records, shift, detectedAt);
        }
    }
    addTimesheetGaps(records, shifts, now);
};
