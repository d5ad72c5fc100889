// What a manager can do next, judged by their own view, which may be outdated. An action with no target returns nothing.
import { rebaseChanges } from '../../../functions/domain/schedule/changes.js';
import {
    buildCreation,
    buildDeletion,
    buildUpdate,
    encodeOperations,
} from '../../../functions/domain/schedule/operations.js';
import { listDates, toInterval } from '../../../functions/domain/time.js';
import { waitUntil } from '../backend.js';
import { buildShift, TIME_ZONE } from '../company.js';
import { createApplication, createSwap } from '../requests.js';
import { SHIFT_TIMES } from './company.js';

const DECISIONS = ['approved', 'approved', 'approved', 'rejected'];

const listPending = (records) => records.filter(({ status }) => status === 'pending');
const listHeldShifts = (view) => view.shifts.filter(({ isPublished, employeeId }) => isPublished && employeeId);

/** Saves as the editor does: after `stale_version` it waits for the newer week, and rebases. */
const saveChanges = async (context, { id, locationId, weekStart }, pendingChanges) => {
    const { view, sendCommand } = context;
    const getVersion = () => view.schedules.find((schedule) => schedule.id === id).version;
    const { changes } = rebaseChanges(view.shifts, pendingChanges);
    if (changes.length === 0) {
        return;
    }
    const { refusal } = await sendCommand('saveSchedule', {
        locationId,
        weekStart,
        version: getVersion(),
        operations: encodeOperations(changes),
    });
    if (refusal?.reason === 'stale_version') {
        await waitUntil(() => getVersion() >= refusal.currentVersion);
        await saveChanges(context, { id, locationId, weekStart }, changes);
    }
};

const editSchedule = (context) => {
    const { view, pickRandom, workerIds } = context;
    const schedule = pickRandom(view.schedules);
    const shift = pickRandom(view.shifts.filter(({ scheduleId }) => scheduleId === schedule.id));
    const [date, times, employeeId] = [listDates(schedule.weekStart, 7), SHIFT_TIMES, workerIds].map(pickRandom);
    const change = pickRandom([
        buildCreation(buildShift(date, times, { id: employeeId })),
        ...(shift
            ? [
                  buildUpdate(shift, { employeeId }),
                  buildUpdate(shift, toInterval(date, ...times.split('-'), TIME_ZONE)),
                  buildDeletion(shift),
              ]
            : []),
    ]);
    return saveChanges(context, schedule, [change]);
};

const publishSchedule = ({ view, pickRandom, sendCommand }) => {
    const { locationId, weekStart, version } = pickRandom(view.schedules);
    return sendCommand('publishSchedule', { locationId, weekStart, version });
};

const createLeave = ({ pickRandom, workerIds, dates, sendCommand }) => {
    const start = pickRandom(dates);
    return sendCommand('createLeaveRequest', {
        employeeId: pickRandom(workerIds),
        type: 'annual',
        start,
        end: pickRandom(listDates(start, 3)),
    });
};

const decideLeave = ({ view, pickRandom, sendCommand }) => {
    const request = pickRandom(listPending(view.leaveRequests));
    return (
        request && sendCommand('decideLeaveRequest', { leaveRequestId: request.id, decision: pickRandom(DECISIONS) })
    );
};

const cancelLeave = ({ view, pickRandom, sendCommand }) => {
    const request = pickRandom(view.leaveRequests.filter(({ status }) => status !== 'pending'));
    return request && sendCommand('cancelLeaveRequest', { leaveRequestId: request.id });
};

const createBonus = ({ pickRandom, workerIds, sendCommand }) =>
    sendCommand('createBonus', {
        employeeId: pickRandom(workerIds),
        amount: '50',
        currency: 'EUR',
        reason: 'Stocktake',
    });

const decideBonuses = ({ view, pickRandom, sendCommand }) => {
    const bonusIds = listPending(view.bonuses).map(({ id }) => id);
    return bonusIds.length > 0 && sendCommand('decideBonuses', { bonusIds, decision: pickRandom(DECISIONS) });
};

const decideSwap = ({ view, pickRandom, workerIds, sendCommand }) => {
    const [swap, shift] = [listPending(view.swapRequests), listHeldShifts(view)].map(pickRandom);
    const sendDecision = (swapRequestId) =>
        sendCommand('decideSwapRequest', { swapRequestId, decision: pickRandom(DECISIONS) });
    return swap ? sendDecision(swap.id) : shift && createSwap(shift, { id: pickRandom(workerIds) }).then(sendDecision);
};

const assignOpenShift = ({ view, pickRandom, workerIds, sendCommand }) => {
    const shift = pickRandom(view.shifts.filter(({ isPublished, isOpen }) => isPublished && isOpen));
    return (
        shift &&
        createApplication(shift, { id: pickRandom(workerIds) }).then((applicationId) =>
            sendCommand('assignOpenShift', { applicationId }),
        )
    );
};

const coverShift = ({ view, pickRandom, workerIds, sendCommand }) => {
    const shift = pickRandom(listHeldShifts(view));
    const employeeId = pickRandom([null, ...workerIds].filter((id) => id !== shift?.employeeId));
    return shift && sendCommand('coverShift', { shiftId: shift.id, holderId: shift.employeeId, employeeId });
};

export const ACTIONS = [
    ...Array(6).fill(editSchedule),
    publishSchedule,
    createLeave,
    createLeave,
    decideLeave,
    decideLeave,
    cancelLeave,
    createBonus,
    decideBonuses,
    decideSwap,
    assignOpenShift,
    coverShift,
];
