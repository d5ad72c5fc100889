// The manager's unsent schedule edits. scheduleSync.js saves them.
import { CommandError } from '@smena/functions/domain/CommandError';
import { applyChanges, composeChanges, invertChanges, rebaseChanges } from '@smena/functions/domain/schedule/changes';
import { create } from 'zustand';

/** @typedef {import('@smena/functions/domain/schedule/operations').ShiftChange} ShiftChange */
/**
 * @typedef {object} WeekEdits
 * @property {ShiftChange[]} changes Not sent yet; they apply on top of `request`.
 * @property {?{requestId: string, version: number, changes: ShiftChange[], isPublication: boolean}} request The save in progress.
 * @property {ShiftChange[]} droppedChanges Edits that no longer fitted, until the manager dismisses them.
 * @property {ShiftChange[][]} undoStack
 * @property {boolean} isPublishRequested The manager has confirmed every entry of `changes`.
 * @property {?Error} error Why the last attempt to save failed.
 */

const MAX_UNDO_DEPTH = 100;

/** @type {WeekEdits} */
export const NO_EDITS = {
    changes: [],
    request: null,
    droppedChanges: [],
    undoStack: [],
    isPublishRequested: false,
    error: null,
};

export const useScheduleEditorStore = create(() => ({ editsBySchedule: {}, lastLocationId: null }));

/** @type {(scheduleId: string) => WeekEdits} */
export const getEdits = (scheduleId) => useScheduleEditorStore.getState().editsBySchedule[scheduleId] ?? NO_EDITS;

/** @type {(scheduleId: string) => WeekEdits} */
export const useEdits = (scheduleId) => useScheduleEditorStore(() => getEdits(scheduleId));

/** @type {(scheduleId: string, fields: Partial<WeekEdits>) => void} */
export const updateEdits = (scheduleId, fields) =>
    useScheduleEditorStore.setState(({ editsBySchedule }) => ({
        editsBySchedule: { ...editsBySchedule, [scheduleId]: { ...getEdits(scheduleId), ...fields } },
    }));

/** @type {(edits: WeekEdits) => boolean} */
export const hasUnsavedEdits = ({ changes, request }) => changes.length > 0 || Boolean(request);

/** @type {(serverShifts: object[], edits: Pick<WeekEdits, 'request' | 'changes'>) => object[]} The week as the manager sees it. */
export const applyEdits = (serverShifts, { request, changes }) =>
    applyChanges(serverShifts, [...(request?.changes ?? []), ...changes]);

/** @type {(scheduleId: string) => CommandError} */
export const createUnconfirmedError = (scheduleId) =>
    new CommandError('unconfirmed_changes', `schedule ${scheduleId} was edited after its publication was confirmed`);

// An edit withdraws a confirmation that has not been sent yet, which would otherwise publish the edit too.
const recordEdit = (scheduleId, fields) =>
    updateEdits(scheduleId, {
        ...fields,
        ...(getEdits(scheduleId).isPublishRequested && {
            isPublishRequested: false,
            error: createUnconfirmedError(scheduleId),
        }),
    });

/** @type {(scheduleId: string, newChanges: ShiftChange[]) => void} Records one step of the undo history. */
export const editSchedule = (scheduleId, newChanges) => {
    const { changes, undoStack } = getEdits(scheduleId);
    const step = composeChanges([], newChanges);
    if (step.length > 0) {
        recordEdit(scheduleId, {
            changes: composeChanges(changes, step),
            undoStack: [...undoStack, step].slice(-MAX_UNDO_DEPTH),
        });
    }
};

/** @type {(scheduleId: string, shownShifts: object[]) => void} Leaves alone what someone else has changed since. */
export const undoEdit = (scheduleId, shownShifts) => {
    const { changes, undoStack, droppedChanges } = getEdits(scheduleId);
    const inverse = rebaseChanges(shownShifts, invertChanges(undoStack.at(-1) ?? []));
    recordEdit(scheduleId, {
        changes: composeChanges(changes, inverse.changes),
        droppedChanges: [...droppedChanges, ...inverse.droppedChanges],
        undoStack: undoStack.slice(0, -1),
    });
};

/** @type {(scheduleId: string) => void} Reverts the unsent changes, as a step that can be undone. */
export const discardEdits = (scheduleId) => editSchedule(scheduleId, invertChanges(getEdits(scheduleId).changes));

const waitForEdits = (scheduleId, isSettled) =>
    new Promise((resolve, reject) => {
        const checkEdits = () => {
            const edits = getEdits(scheduleId);
            if (edits.error || isSettled(edits)) {
                unsubscribe();
                (edits.error ? reject : resolve)(edits.error);
            }
        };
        updateEdits(scheduleId, { error: null });
        const unsubscribe = useScheduleEditorStore.subscribe(checkEdits);
        checkEdits();
    });

/** @type {(scheduleId: string, isPublished: boolean) => Promise<void>} Waits until nothing is left to save automatically. */
export const waitForAutosave = (scheduleId, isPublished) =>
    waitForEdits(scheduleId, (edits) => (isPublished ? !edits.request : !hasUnsavedEdits(edits)));

/** @type {(scheduleId: string) => Promise<void>} Sends the pending edits, also of a published week, and waits for the result. */
export const flushEdits = (scheduleId) => {
    updateEdits(scheduleId, { isPublishRequested: getEdits(scheduleId).changes.length > 0 });
    return waitForEdits(scheduleId, ({ isPublishRequested, request }) => !isPublishRequested && !request);
};
