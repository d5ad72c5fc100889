import { useNavigation } from '@react-navigation/native';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import StatusLabel from '../../components/StatusLabel';
import { useLocations } from '../../hooks/useOrganization';
import { useScheduleEditorStore } from '../../stores/scheduleEditor.store';
import { joinDetails } from '../../utils/text';
import { useScheduleText } from './useScheduleText';

const countUnsentChanges = ({ changes, request, error }) =>
    changes.length + (error && request ? request.changes.length : 0);

/** Lists on Home the weeks whose edits employees do not see yet. */
const PendingEditsReminder = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatWeek } = useScheduleText();
    const { byId: locationsById } = useLocations();
    const weeks = Object.entries(useScheduleEditorStore((state) => state.editsBySchedule))
        .map(([scheduleId, edits]) => ({ scheduleId, edits, ...parseScheduleId(scheduleId) }))
        .filter(
            ({ edits, locationId }) =>
                locationsById.has(locationId) && countUnsentChanges(edits) + edits.droppedChanges.length > 0,
        );
    if (weeks.length === 0) {
        return null;
    }
    return (
        <ListSection title={t('schedule.reminderTitle')}>
            {weeks.map(({ scheduleId, edits, locationId, weekStart }) => (
                <ListItem
                    key={scheduleId}
                    icon="calendar"
                    title={joinDetails(locationsById.get(locationId).name, formatWeek(weekStart))}
                    onPress={() => navigation.navigate('Schedule', { locationId, weekStart })}
                >
                    <StatusLabel
                        tone="warning"
                        label={
                            countUnsentChanges(edits) > 0
                                ? t('schedule.status.unpublished', { count: countUnsentChanges(edits) })
                                : t('schedule.dropped.title', { count: edits.droppedChanges.length })
                        }
                    />
                </ListItem>
            ))}
        </ListSection>
    );
};

export default PendingEditsReminder;
