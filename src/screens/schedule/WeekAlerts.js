import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import InlineAlert from '../../components/InlineAlert';
import { isTransientError } from '../../services/command.service';
import { hasUnsavedEdits, updateEdits } from '../../stores/scheduleEditor.store';
import { describeError } from '../../utils/feedback';
import ShiftReportSheet from './sheets/ShiftReportSheet';
import { useScheduleText } from './useScheduleText';

/** Tells the manager about edits that the server refused or that another manager's change displaced. */
const WeekAlerts = ({ editor }) => {
    const { t } = useTranslation();
    const { getHolderName } = useScheduleText();
    const { scheduleId, edits, isPublished } = editor;
    const droppedTitle = t('schedule.dropped.title', { count: edits.droppedChanges.length });

    const reviewDroppedChanges = () => {
        editor.openSheet(ShiftReportSheet, {
            title: droppedTitle,
            subtitle: t('schedule.dropped.message'),
            entries: edits.droppedChanges.map(({ before, after }) => ({
                shift: after ?? before,
                title: after ? (getHolderName(after) ?? t('schedule.slot.empty')) : t('schedule.slot.delete'),
            })),
        });
        updateEdits(scheduleId, { droppedChanges: [] });
    };
    const isRefused = !isPublished && hasUnsavedEdits(edits) && edits.error && !isTransientError(edits.error);
    return (
        <>
            {isRefused ? <InlineAlert message={describeError(edits.error)} /> : null}
            {edits.droppedChanges.length > 0 ? (
                <InlineAlert tone="warning" message={droppedTitle}>
                    <ActionButton
                        variant="link"
                        tone="warning"
                        label={t('schedule.dropped.review')}
                        onPress={reviewDroppedChanges}
                    />
                </InlineAlert>
            ) : null}
        </>
    );
};

export default WeekAlerts;
