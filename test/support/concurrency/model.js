// A sequential model of the commands, written without the server's rules. It asserts that each one was allowed.
import assert from 'node:assert';
import { eachDayOfInterval, isWeekend, parseISO } from 'date-fns';
import { mapValues } from 'es-toolkit/object';
import { getLocalDate } from '../../../functions/domain/time.js';
import { TIME_ZONE } from '../company.js';

const listPublishedShifts = (state) => Object.values(state.shifts).filter(({ isPublished }) => isPublished);

const isDuringLeave = (shift, leave) => {
    const date = getLocalDate(shift.start, TIME_ZONE);
    return shift.employeeId === leave.employeeId && leave.start <= date && date <= leave.end;
};

const changeStatus = (record, allowedStatuses, status) => {
    assert(allowedStatuses.includes(record.status), `a ${record.status} request became ${status}`);
    record.status = status;
};

const assignShifts = (state, shifts, employeeId) => {
    shifts.forEach((shift) => Object.assign(shift, { employeeId, isOpen: !employeeId }));
    new Set(shifts.map(({ scheduleId }) => scheduleId)).forEach((id) => (state.schedules[id].version += 1));
};

const chargeLeave = (state, { employeeId, start, end }, sign) => {
    for (const day of eachDayOfInterval({ start: parseISO(start), end: parseISO(end) })) {
        const balance = state.leaveBalances[`${employeeId}_${day.getFullYear()}`];
        balance.used += isWeekend(day) ? 0 : sign;
        balance.remaining = balance.entitled - balance.used;
    }
};

const requireSchedule = (state, { locationId, weekStart, version }) => {
    const schedule = state.schedules[`${locationId}_${weekStart}`];
    assert.equal(version, schedule.version, `version ${version} was accepted at version ${schedule.version}`);
    return schedule;
};

const decodeFields = (fields) =>
    mapValues(fields, (value, field) => (['start', 'end'].includes(field) ? Date.parse(value) : value));

const REDUCERS = {
    saveSchedule: (state, payload) => {
        const schedule = requireSchedule(state, payload);
        schedule.version += 1;
        for (const { type, shift, shiftId, changes } of payload.operations) {
            if (type === 'create') {
                state.shifts[shift.id] = {
                    ...decodeFields(shift),
                    scheduleId: schedule.id,
                    isPublished: schedule.status === 'published',
                };
            } else if (type === 'update') {
                Object.assign(state.shifts[shiftId], decodeFields(changes));
            } else {
                delete state.shifts[shiftId];
            }
        }
    },
    publishSchedule: (state, payload) => {
        const schedule = requireSchedule(state, payload);
        Object.assign(schedule, {
            status: 'published',
            version: schedule.version + Number(schedule.status === 'draft'),
        });
        Object.values(state.shifts).forEach((shift) => (shift.isPublished ||= shift.scheduleId === schedule.id));
    },
    createLeaveRequest: (state, payload, { leaveRequestId }) => {
        state.leaveRequests[leaveRequestId] = { ...payload, status: 'pending' };
    },
    decideLeaveRequest: (state, { leaveRequestId, decision }) => {
        const leave = state.leaveRequests[leaveRequestId];
        changeStatus(leave, ['pending'], decision);
        if (decision === 'approved') {
            chargeLeave(state, leave, 1);
            assignShifts(
                state,
                listPublishedShifts(state).filter((shift) => isDuringLeave(shift, leave)),
                null,
            );
        }
    },
    cancelLeaveRequest: (state, { leaveRequestId }) => {
        const leave = state.leaveRequests[leaveRequestId];
        chargeLeave(state, leave, leave.status === 'approved' ? -1 : 0);
        changeStatus(leave, ['pending', 'approved'], 'cancelled');
    },
    createBonus: (state, payload, { bonusId }) => {
        state.bonuses[bonusId] = { ...payload, status: 'pending' };
    },
    decideBonuses: (state, { bonusIds, decision }) =>
        bonusIds.forEach((id) => changeStatus(state.bonuses[id], ['pending'], decision)),
    decideSwapRequest: (state, { swapRequestId, decision }) => {
        const swap = state.swapRequests[swapRequestId];
        changeStatus(swap, ['pending'], decision);
        if (decision === 'approved') {
            assignShifts(state, [state.shifts[swap.fromShiftId]], swap.toEmployeeId);
        }
    },
    assignOpenShift: (state, { applicationId }) => {
        const { shiftId, employeeId } = state.shiftApplications[applicationId];
        assert(state.shifts[shiftId].isOpen, `shift ${shiftId} was assigned twice`);
        assignShifts(state, [state.shifts[shiftId]], employeeId);
    },
    coverShift: (state, { shiftId, holderId, employeeId }) => {
        assert.equal(state.shifts[shiftId].employeeId, holderId, `shift ${shiftId} was taken from another holder`);
        assignShifts(state, [state.shifts[shiftId]], employeeId);
    },
};

const assertNoPublishedConflict = (state) => {
    const shifts = listPublishedShifts(state).filter(({ employeeId }) => employeeId);
    const approvedLeave = Object.values(state.leaveRequests).filter(({ status }) => status === 'approved');
    for (const shift of shifts) {
        const isOverlapping = (other) =>
            other !== shift &&
            other.employeeId === shift.employeeId &&
            other.start < shift.end &&
            shift.start < other.end;
        assert(!shifts.some(isOverlapping), `published shift ${shift.id} overlaps another`);
        assert(
            !approvedLeave.some((leave) => isDuringLeave(shift, leave)),
            `published shift ${shift.id} is during approved leave`,
        );
    }
};

/** @type {(state: Record<string, Record<string, object>>, command: {name: string, payload: object, result: object}) => void} Changes `state`. */
export const applyCommand = (state, { name, payload, result }) => {
    REDUCERS[name](state, payload, result);
    assertNoPublishedConflict(state);
};
