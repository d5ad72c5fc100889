import { isSuggestible } from '@smena/functions/domain/suggestions/problem';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import CountBadge from '../../components/CountBadge';
import CheckSheet from './sheets/CheckSheet';
import { useSuggesting } from './suggestions/useSuggesting';
import { usePublishing } from './usePublishing';
import { isFlaggedConflict } from './useScheduleEditor';

const WeekActions = ({ editor }) => {
    const { t } = useTranslation();
    const { conflicts, isPublished, isEditable, edits, shifts, people } = editor;
    const openCheck = (isPublishBlocked) => {
        people.refreshCheck();
        editor.openSheet(CheckSheet, { isPublishBlocked });
    };
    const publishWeek = usePublishing(editor, () => openCheck(true));
    const suggestShifts = useSuggesting(editor);
    const countedConflicts = conflicts.filter(isFlaggedConflict);
    const blockingCount = countedConflicts.filter(({ isBlocking }) => isBlocking).length;
    const badgeCount = blockingCount || countedConflicts.length;
    return (
        <ButtonRow>
            {shifts.length === 0 || shifts.some((shift) => isSuggestible(shift, Date.now())) ? (
                <ActionButton
                    variant="secondary"
                    icon="zap"
                    iconTone="purple"
                    label={t('suggestions.action')}
                    isDisabled={!isEditable}
                    onPress={suggestShifts}
                />
            ) : null}
            <ActionButton
                variant="secondary"
                label={t('schedule.check.action')}
                isDisabled={shifts.length === 0}
                onPress={() => openCheck(false)}
            >
                {badgeCount > 0 ? (
                    <CountBadge count={badgeCount} tone={blockingCount > 0 ? 'danger' : 'warning'} />
                ) : null}
            </ActionButton>
            {isPublished && edits.changes.length === 0 ? null : (
                <ActionButton
                    label={t(isPublished ? 'schedule.publish.changesAction' : 'schedule.publish.action')}
                    isDisabled={!isEditable || (!isPublished && shifts.length === 0)}
                    onPress={publishWeek}
                />
            )}
        </ButtonRow>
    );
};

export default WeekActions;
