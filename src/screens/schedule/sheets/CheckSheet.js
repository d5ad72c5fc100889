import { getConflictKey } from '@smena/functions/domain/schedule/conflicts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../../components/BottomSheet';
import GroupedList from '../../../components/GroupedList';
import InlineAlert from '../../../components/InlineAlert';
import MessageState from '../../../components/MessageState';
import ConflictItem from '../ConflictItem';
import { useScheduleText } from '../useScheduleText';

const SECTION_KEYS = ['blocking', 'warnings', 'unassigned'];

const getSectionKey = ({ type, isBlocking }) => {
    if (type === 'unassigned_shift') {
        return 'unassigned';
    }
    return isBlocking ? 'blocking' : 'warnings';
};

/** Lists the week's conflicts by name and time. Tapping one goes to its slot. */
const CheckSheet = ({ editor, isPublishBlocked, onClose }) => {
    const { t } = useTranslation();
    const { formatWeek } = useScheduleText();
    const { conflicts, shifts, week } = editor;
    const shiftsById = useMemo(() => new Map(shifts.map((shift) => [shift.id, shift])), [shifts]);
    const sections = useMemo(() => {
        const getStart = ({ shiftIds }) => shiftsById.get(shiftIds[0]).start;
        const sortedConflicts = [...conflicts].sort((first, second) => getStart(first) - getStart(second));
        return SECTION_KEYS.map((key) => ({
            key,
            title: t(`schedule.check.${key}`),
            data: sortedConflicts.filter((conflict) => getSectionKey(conflict) === key),
        }));
    }, [conflicts, shiftsById, t]);

    return (
        <BottomSheet
            hasList={conflicts.length > 0}
            title={t('schedule.check.title')}
            subtitle={formatWeek(week.weekStart)}
            onClose={onClose}
        >
            {conflicts.length > 0 ? (
                <GroupedList
                    header={
                        isPublishBlocked && sections[0].data.length > 0 ? (
                            <InlineAlert message={t('schedule.check.publishBlocked')} />
                        ) : null
                    }
                    sections={sections}
                    getItemKey={getConflictKey}
                    renderItem={(conflict) => <ConflictItem editor={editor} conflict={conflict} onPress={onClose} />}
                />
            ) : (
                <MessageState
                    icon="check"
                    tone="success"
                    title={t('schedule.check.clear')}
                    message={t('schedule.check.clearMessage')}
                />
            )}
        </BottomSheet>
    );
};

export default CheckSheet;
