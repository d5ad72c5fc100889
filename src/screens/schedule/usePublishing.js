import { listAffectedEmployeeIds, listEmployeeIds } from '@smena/functions/domain/schedule/changes';
import { findAddedConflicts, findConflicts } from '@smena/functions/domain/schedule/conflicts';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../services/command.service';
import { requestConfirmation } from '../../stores/overlay.store';
import { publishChanges, publishDraft } from '../../stores/schedulePublication';
import { showErrorToast, showToast } from '../../utils/feedback';

/** Returns the handler of Publish and Publish changes. It calls `onBlocked` when conflicts stand in the way. */
export const usePublishing = (editor, onBlocked) => {
    const { t } = useTranslation();
    const { scheduleId, isPublished, shifts, serverShifts, edits, people } = editor;

    const confirmPublication = (conflicts) => {
        const employeeIds = isPublished ? listAffectedEmployeeIds(edits.changes) : listEmployeeIds(shifts);
        const emptyCount = conflicts.filter(({ type }) => type === 'unassigned_shift').length;
        const sentences = [
            employeeIds.length > 0
                ? t('schedule.publish.notified', { count: employeeIds.length })
                : t('schedule.publish.nobodyNotified'),
            emptyCount > 0 && t('schedule.publish.emptySlots', { count: emptyCount }),
            conflicts.length > emptyCount && t('schedule.publish.warnings', { count: conflicts.length - emptyCount }),
        ];
        return requestConfirmation({
            title: t(isPublished ? 'schedule.publish.changesQuestion' : 'schedule.publish.question'),
            message: sentences.filter(Boolean).join('\n'),
            confirmLabel: t('schedule.publish.action'),
        });
    };

    return async () => {
        const existingConflicts = isPublished ? findConflicts(serverShifts, people.checkContext) : [];
        const conflicts = findAddedConflicts(existingConflicts, editor.conflicts);
        if (conflicts.some(({ isBlocking }) => isBlocking)) {
            onBlocked();
            return;
        }
        if (!(await confirmPublication(conflicts))) {
            return;
        }
        try {
            await (isPublished ? publishChanges(scheduleId, edits) : publishDraft(scheduleId, shifts));
            showToast(t(isPublished ? 'schedule.publish.changesDone' : 'schedule.publish.done'));
        } catch (error) {
            if (error.reason === 'blocking_conflicts') {
                await people.refreshCheck();
                onBlocked();
            } else if (isPublished && isTransientError(error)) {
                showToast(t('schedule.publish.retrying'), 'warning');
            } else {
                showErrorToast(error);
            }
        }
    };
};
