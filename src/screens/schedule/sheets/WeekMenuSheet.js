import { useNavigation } from '@react-navigation/native';
import { buildDeletion } from '@smena/functions/domain/schedule/operations';
import { getLocalDate } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import MenuSheet from '../../../components/MenuSheet';
import { useFeatureEntries } from '../../../context/FeatureContext';
import { requestConfirmation } from '../../../stores/overlay.store';
import { discardEdits } from '../../../stores/scheduleEditor.store';
import { useScheduleText } from '../useScheduleText';
import CopyWeekSheet from './CopyWeekSheet';

const WeekMenuSheet = ({ editor, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatWeek } = useScheduleText();
    const featureActions = useFeatureEntries('scheduleActions');
    const { scheduleId, week, shifts, edits, isPublished, isEditable } = editor;

    const clearWeek = async () => {
        const title = t('schedule.clearWeekQuestion', { count: shifts.length });
        if (await requestConfirmation({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
            editor.applyChanges(shifts.map(buildDeletion));
        }
    };
    const items = [
        {
            icon: 'copy',
            label: t('schedule.copy.title'),
            isDisabled: !isEditable,
            onPress: () => editor.openSheet(CopyWeekSheet),
        },
        {
            icon: 'calendar',
            label: t('schedule.goToThisWeek'),
            onPress: () => editor.changeWeek(getLocalDate(Date.now(), week.timeZone)),
        },
        ...featureActions.map(({ icon, labelKey, route }) => ({
            icon,
            label: t(labelKey),
            onPress: () => navigation.navigate(route, { scheduleId }),
        })),
        isPublished &&
            edits.changes.length > 0 && {
                icon: 'x-circle',
                tone: 'danger',
                label: t('schedule.discardChanges'),
                isDisabled: !isEditable,
                onPress: () => discardEdits(scheduleId),
            },
        shifts.length > 0 && {
            icon: 'trash-2',
            tone: 'danger',
            label: t('schedule.clearWeek'),
            isDisabled: !isEditable,
            onPress: clearWeek,
        },
    ];
    return (
        <MenuSheet
            title={editor.location.name}
            subtitle={formatWeek(week.weekStart)}
            items={items.filter(Boolean)}
            onClose={onClose}
        />
    );
};

export default WeekMenuSheet;
