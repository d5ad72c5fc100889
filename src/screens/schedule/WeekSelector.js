import { addDaysToDate } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import AppText from '../../components/AppText';
import PeriodStepper from '../../components/PeriodStepper';
import StatusLabel from '../../components/StatusLabel';
import { hasUnsavedEdits } from '../../stores/scheduleEditor.store';
import WeekPicker from './sheets/WeekPicker';
import { useScheduleText } from './useScheduleText';

const getStatus = ({ isPublished, version, edits }) => {
    if (isPublished && !edits.request) {
        return edits.changes.length > 0 ? ['unpublished', 'warning'] : ['published', 'success'];
    }
    if (!hasUnsavedEdits(edits)) {
        return version > 0 ? ['draftSaved', 'warning'] : ['empty', 'secondary'];
    }
    if (edits.error) {
        return ['retrying', 'danger'];
    }
    return [isPublished ? 'publishing' : 'draftSaving', 'warning'];
};

const WeekSelector = ({ editor }) => {
    const { t } = useTranslation();
    const { formatWeek } = useScheduleText();
    const { week, queries, edits, changeWeek, openSheet } = editor;
    const [statusKey, tone] = getStatus(editor);
    return (
        <PeriodStepper
            previousLabel={t('schedule.previousWeek')}
            nextLabel={t('schedule.nextWeek')}
            onStep={(step) => changeWeek(addDaysToDate(week.weekStart, step * 7))}
        >
            <Pressable
                role="button"
                onPress={() => openSheet(WeekPicker)}
                className="min-h-11 max-w-full items-center justify-center active:opacity-60"
            >
                <AppText variant="button" className="text-center">
                    {formatWeek(week.weekStart)}
                </AppText>
                {queries.every(({ data }) => data !== undefined) ? (
                    <StatusLabel
                        tone={tone}
                        label={t(`schedule.status.${statusKey}`, { count: edits.changes.length })}
                    />
                ) : null}
            </Pressable>
        </PeriodStepper>
    );
};

export default WeekSelector;
