// Publishes what the manager confirmed and nothing else: a week can change while the confirmation is open.
import { isSameShift } from '@smena/functions/domain/schedule/operations';
import { getScheduleQuery, getScheduleShiftsQuery, publishSchedule } from '../services/schedule.service';
import { getSubscription } from '../services/subscription.service';
import { createUnconfirmedError, flushEdits, getEdits } from './scheduleEditor.store';

const isSameWeek = (shifts, otherShifts) => {
    const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
    return (
        shifts.length === otherShifts.length &&
        otherShifts.every((shift) => isSameShift(shift, shiftsById.get(shift.id)))
    );
};

/** @type {(scheduleId: string, confirmedShifts: object[]) => Promise<void>} Saves the pending edits first. */
export const publishDraft = async (scheduleId, confirmedShifts) => {
    await flushEdits(scheduleId);
    const [schedule, shifts] = [getScheduleQuery, getScheduleShiftsQuery].map(
        (getQuery) => getSubscription(getQuery(scheduleId)).getState().data,
    );
    if (!isSameWeek(confirmedShifts, shifts)) {
        throw createUnconfirmedError(scheduleId);
    }
    await publishSchedule(scheduleId, schedule.version);
};

/** @type {(scheduleId: string, confirmedEdits: import('./scheduleEditor.store').WeekEdits) => Promise<void>} */
export const publishChanges = async (scheduleId, confirmedEdits) => {
    // A rebase replaces `changes`, so `undoStack` is what shows a new edit.
    const { undoStack, droppedChanges } = getEdits(scheduleId);
    if (undoStack !== confirmedEdits.undoStack || droppedChanges.length > confirmedEdits.droppedChanges.length) {
        throw createUnconfirmedError(scheduleId);
    }
    await flushEdits(scheduleId);
};
