import { isSuggestible } from '@smena/functions/domain/suggestions/problem';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import CountBadge from '../../components/CountBadge';
import { useIsTablet } from '../../hooks/useIsTablet';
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
    const isEmpty = shifts.length === 0;
    const canPublish = isPublished ? edits.changes.length > 0 : !isEmpty;
    const variant = useIsTablet() || !canPublish ? 'secondary' : 'stacked';
    const hasLargeText = useWindowDimensions().fontScale > 1;
    return (
        <View className={`max-w-full flex-row gap-1.5 ${hasLargeText ? 'flex-wrap' : ''}`}>
            {isEmpty || shifts.some((shift) => isSuggestible(shift, Date.now())) ? (
                <ActionButton
                    variant={variant}
                    className="grow"
                    icon="zap"
                    iconTone="purple"
                    label={t('suggestions.action')}
                    isDisabled={!isEditable}
                    onPress={suggestShifts}
                />
            ) : null}
            {isEmpty ? null : (
                <ActionButton
                    variant={variant}
                    className="grow"
                    icon="check-circle"
                    label={t('schedule.check.action')}
                    onPress={() => openCheck(false)}
                >
                    {badgeCount > 0 ? (
                        <CountBadge count={badgeCount} tone={blockingCount > 0 ? 'danger' : 'warning'} />
                    ) : null}
                </ActionButton>
            )}
            {canPublish ? (
                <ActionButton
                    className="shrink grow"
                    label={t(isPublished ? 'schedule.publish.changesAction' : 'schedule.publish.action')}
                    isDisabled={!isEditable}
                    onPress={publishWeek}
                />
            ) : null}
        </View>
    );
};

export default WeekActions;
