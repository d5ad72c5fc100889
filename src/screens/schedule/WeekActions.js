import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import CountBadge from '../../components/CountBadge';
import CheckSheet from './sheets/CheckSheet';
import { usePublishing } from './usePublishing';

const WeekActions = ({ editor }) => {
    const { t } = useTranslation();
    const { conflicts, isPublished, isEditable, edits, shifts, people } = editor;
    const openCheck = (isPublishBlocked) => {
        people.refreshCheck();
        editor.openSheet(CheckSheet, { isPublishBlocked });
    };
    const publishWeek = usePublishing(editor, () => openCheck(true));
    const blockingCount = conflicts.filter(({ isBlocking }) => isBlocking).length;
    const badgeCount = blockingCount || conflicts.filter(({ type }) => type !== 'unassigned_shift').length;
    return (
        <ButtonRow>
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
