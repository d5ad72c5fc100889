// Decides from a person's shifts, timesheet entries and leave whether they came to work, and how late.
import { isShiftDuringLeave } from '../leave.js';
import { HOUR_MS, isOverlapping, MINUTE_MS } from '../time.js';
import { MAX_ENTRY_MS } from './entryRules.js';

/** A clock-in up to this long before a shift is for that shift. */
const MAX_EARLY_CLOCK_IN_MS = 6 * HOUR_MS;
/** One clock-in covers consecutive shifts that are at most this far apart. */
export const MAX_SHIFT_GAP_MS = HOUR_MS;
/** Earlier work that ends this soon after a shift starts only ran over. */
const MAX_OVERRUN_MS = 30 * MINUTE_MS;

/**
 * @typedef {object} Attendance
 * @property {'excused' | 'expected' | 'late' | 'absent' | 'present'} status
 * @property {number} minutesLate 0 within the grace period.
 * @property {object[]} entries Those that overlap the shift, earliest first.
 */

/** @type {(shift: {start: number, end: number}, now: number) => boolean} */
export const isInProgress = ({ start, end }, now) => start <= now && now < end;

/** @type {(shift: {start: number, end: number}, instant: number) => number} Whole minutes, at most the shift's length. */
export const countMinutesSinceStart = ({ start, end }, instant) =>
    Math.max(0, Math.floor((Math.min(instant, end) - start) / MINUTE_MS));

/**
 * When an open entry should have been closed: the end of the consecutive shifts that it was opened for. A forgotten
 * clock-out therefore never counts for a later shift.
 *
 * @type {(entry: {clockIn: number}, shifts: object[]) => ?number} Null when the entry belongs to no shift.
 */
export const getExpectedClockOut = ({ clockIn }, shifts) => {
    let expectedClockOut = null;
    for (const shift of shifts.filter(({ end }) => end > clockIn).sort((first, second) => first.start - second.start)) {
        const latestStart =
            expectedClockOut === null ? clockIn + MAX_EARLY_CLOCK_IN_MS : expectedClockOut + MAX_SHIFT_GAP_MS;
        if (shift.start > latestStart) {
            break;
        }
        expectedClockOut = Math.min(shift.end, clockIn + MAX_ENTRY_MS);
    }
    return expectedClockOut;
};

const isEntryForShift = (entry, shift, shifts) => {
    const end = entry.clockOut ?? getExpectedClockOut(entry, shifts) ?? entry.clockIn;
    const isOverrun =
        entry.clockIn < shift.start - MAX_SHIFT_GAP_MS && end < Math.min(shift.start + MAX_OVERRUN_MS, shift.end);
    return !isOverrun && isOverlapping(shift, { start: entry.clockIn, end });
};

/** @type {(shift: object, leaveRequests: object[], timeZone: string) => boolean} On any local day of the shift. */
export const hasApprovedLeave = (shift, leaveRequests, timeZone) =>
    leaveRequests.some((request) => request.status === 'approved' && isShiftDuringLeave(shift, request, timeZone));

/**
 * Evaluates one published shift that has started.
 *
 * @param {object} shift
 * @param {{shifts: object[], entries: object[], leaveRequests: object[]}} holderRecords The holder's records around
 *     the shift; `shifts` includes it.
 * @param {{policy: object, timeZone: string, now: number}} context
 * @returns {Attendance}
 */
export const evaluateAttendance = (shift, holderRecords, { policy, timeZone, now }) => {
    const entries = holderRecords.entries
        .filter((entry) => isEntryForShift(entry, shift, holderRecords.shifts))
        .sort((first, second) => first.clockIn - second.clockIn);
    const isOnLeave = hasApprovedLeave(shift, holderRecords.leaveRequests, timeZone);
    const isTakenOver = shift.assignedAt > shift.start;
    const elapsedMinutes = isOnLeave || isTakenOver ? 0 : countMinutesSinceStart(shift, entries[0]?.clockIn ?? now);
    const minutesLate = elapsedMinutes > policy.latenessGraceMinutes ? elapsedMinutes : 0;
    if (entries.length > 0) {
        return { status: 'present', minutesLate, entries };
    }
    if (minutesLate === 0) {
        return { status: isOnLeave ? 'excused' : 'expected', minutesLate, entries };
    }
    const isAbsent = minutesLate > policy.absenceThresholdMinutes || now >= shift.end;
    return { status: isAbsent ? 'absent' : 'late', minutesLate, entries };
};

/** @type {(staff: {status: string}[]) => {scheduled: number, present: number, late: number, absent: number}} */
export const countStaff = (staff) => {
    const countStatus = (status) => staff.filter((person) => person.status === status).length;
    return {
        scheduled: staff.length,
        present: countStatus('present'),
        late: countStatus('late'),
        absent: countStatus('absent'),
    };
};

/**
 * Who is at a location now. The stored `present` counts everyone who clocked in for a shift in progress; here those
 * who have since clocked out get the status `clockedOut` and a count of their own.
 *
 * @type {(locationStatus: {present: number, staff: object[]}) => {present: number, clockedOut: number, staff: object[]}}
 */
export const separateClockedOut = (locationStatus) => {
    const staff = locationStatus.staff.map((person) =>
        person.hasClockedOut ? { ...person, status: 'clockedOut' } : person,
    );
    const clockedOut = staff.filter(({ hasClockedOut }) => hasClockedOut).length;
    return { ...locationStatus, staff, clockedOut, present: locationStatus.present - clockedOut };
};
