import { mapValues, pick, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import i18n from '../i18n';
import { readStoredEntries, writeStoredValue } from '../services/storage.service';
import { showToast } from '../utils/feedback';
import { useDataLossStore } from './dataLoss.store';
import { hasUnsavedEdits, NO_EDITS, useScheduleEditorStore } from './scheduleEditor.store';
import { ScheduleSaver } from './ScheduleSaver';

const storedShiftSchema = z
    .looseObject({ id: z.string(), start: z.number(), end: z.number(), role: z.string() })
    .nullable();
const changesSchema = z.array(z.object({ shiftId: z.string(), before: storedShiftSchema, after: storedShiftSchema }));
const storedEditsSchema = z.object({
    changes: changesSchema,
    droppedChanges: changesSchema,
    request: z
        .object({ requestId: z.string(), version: z.int(), changes: changesSchema, isPublication: z.boolean() })
        .nullable(),
});

const selectStoredEdits = (editsBySchedule) =>
    mapValues(
        pickBy(editsBySchedule, (edits) => hasUnsavedEdits(edits) || edits.droppedChanges.length > 0),
        (edits) => pick(edits, Object.keys(storedEditsSchema.shape)),
    );

/**
 * Restores a manager's unsent edits, keeps them on the device, and runs a saver for each week that has any.
 *
 * @type {(managerId: string) => () => void} The returned function stops it and empties the store.
 */
export const startScheduleSync = (managerId) => {
    const storageKey = `scheduleEdits/${managerId}`;
    const savers = new Map();
    let pendingWrite = Promise.resolve();
    let isStopped = false;

    const handleChange = ({ editsBySchedule }) => {
        pendingWrite = writeStoredValue(storageKey, selectStoredEdits(editsBySchedule)).catch(
            () =>
                Object.values(editsBySchedule).some(hasUnsavedEdits) &&
                showToast(i18n.t('schedule.storageFull'), 'warning'),
        );
        for (const [scheduleId, edits] of Object.entries(editsBySchedule)) {
            if (hasUnsavedEdits(edits)) {
                savers.set(scheduleId, savers.get(scheduleId) ?? new ScheduleSaver(scheduleId, () => pendingWrite));
                savers.get(scheduleId).requestStep();
            } else {
                savers.get(scheduleId)?.dispose();
                savers.delete(scheduleId);
            }
        }
    };
    const unsubscribe = useScheduleEditorStore.subscribe(handleChange);
    readStoredEntries(storageKey, ({ recordOf }) => recordOf(storedEditsSchema))
        .catch(() => ({ isCorrupt: true }))
        .then(({ value: storedEdits = {}, isCorrupt }) => {
            if (!isStopped && (isCorrupt || Object.keys(storedEdits).length > 0)) {
                useDataLossStore.setState({ scheduleEdits: isCorrupt });
                useScheduleEditorStore.setState({
                    editsBySchedule: mapValues(storedEdits, (edits) => ({ ...NO_EDITS, ...edits })),
                });
            }
        });

    return () => {
        isStopped = true;
        unsubscribe();
        savers.forEach((saver) => saver.dispose());
        useScheduleEditorStore.setState(useScheduleEditorStore.getInitialState());
    };
};
