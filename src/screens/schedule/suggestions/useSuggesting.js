import { copyWeek } from '@smena/functions/domain/schedule/copyWeek';
import { minBy } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { addExplanations, fetchLastPublishedWeek, fetchSuggestions } from '../../../services/suggestion.service';
import { requestConfirmation } from '../../../stores/overlay.store';
import { getEdits, waitForAutosave } from '../../../stores/scheduleEditor.store';
import { showToast } from '../../../utils/feedback';
import { useScheduleText } from '../useScheduleText';
import { buildExplanations, buildSuggestionChanges } from './suggestionChanges';

const SUGGESTION_TIMEOUT_MS = 10_000;
/** For loading the week to copy, and for saving the draft. Either can outlast the suggestions in a large week. */
const PREPARATION_TIMEOUT_MS = 60_000;

/** Returns the handler of AI suggest. A reply is ignored after the timeout, or once the manager has left the week. */
export const useSuggesting = (editor) => {
    const { t } = useTranslation();
    const { formatWeek } = useScheduleText();
    const { scheduleId } = editor;
    const editorRef = useRef(null);
    useEffect(() => {
        editorRef.current = editor;
        return () => {
            editorRef.current = null;
        };
    });
    const getCurrentEditor = () => (editorRef.current?.scheduleId === scheduleId ? editorRef.current : null);

    const offerLastPublishedWeek = async () => {
        const source = await withTimeout(() => fetchLastPublishedWeek(scheduleId), PREPARATION_TIMEOUT_MS);
        if (!source?.shifts.length) {
            showToast(t('suggestions.needsShifts'), 'info');
            return false;
        }
        const isConfirmed = await requestConfirmation({
            title: t('suggestions.start.title'),
            message: t('suggestions.start.message', {
                week: formatWeek(source.weekStart),
                number: source.shifts.length,
            }),
            confirmLabel: t('suggestions.start.confirm'),
        });
        if (isConfirmed && getCurrentEditor()?.shifts.length === 0) {
            const copy = copyWeek({
                sourceShifts: source.shifts,
                sourceWeekStart: source.weekStart,
                context: editor.people.checkContext,
                includesPeople: false,
                createId: createUuid,
            });
            editor.applyChanges(copy.changes);
        }
        return isConfirmed;
    };

    const requestSuggestions = async () => {
        await withTimeout(() => waitForAutosave(scheduleId, editor.isPublished), PREPARATION_TIMEOUT_MS);
        const { shifts } = getCurrentEditor() ?? editor;
        const result = await withTimeout(
            () => fetchSuggestions(scheduleId, getEdits(scheduleId).changes),
            SUGGESTION_TIMEOUT_MS,
        );
        await addExplanations(scheduleId, buildExplanations(result, shifts));
        return result;
    };

    const applySuggestions = ({ shifts, people, applyChanges, focusShift }, { suggestions, unfilled }) => {
        const changes = buildSuggestionChanges(suggestions, shifts, people.checkContext);
        applyChanges(changes);
        people.refreshCheck();
        if (changes.length > 0) {
            focusShift(minBy(changes, ({ after }) => after.start).shiftId);
        }
        if (unfilled.length > 0) {
            showToast(t('suggestions.unfilled', { count: unfilled.length }), 'warning');
        } else if (changes.length === 0) {
            showToast(t('suggestions.nothingToFill'), 'info');
        }
    };

    return async () => {
        try {
            if (editor.shifts.length > 0 || (await offerLastPublishedWeek())) {
                const result = await requestSuggestions();
                if (getCurrentEditor()) {
                    applySuggestions(getCurrentEditor(), result);
                }
            }
        } catch (error) {
            console.warn('suggestShifts failed', error.message);
            showToast(t('suggestions.unavailable'), 'warning');
        }
    };
};
