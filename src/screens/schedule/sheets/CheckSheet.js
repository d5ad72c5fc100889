import { formatTimeRange } from '@smena/functions/domain/formatting';
import { getConflictKey } from '@smena/functions/domain/schedule/conflicts';
import { getLocalDate } from '@smena/functions/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../../components/AppIcon';
import BottomSheet from '../../../components/BottomSheet';
import GroupedList from '../../../components/GroupedList';
import InlineAlert from '../../../components/InlineAlert';
import ListItem from '../../../components/ListItem';
import MessageState from '../../../components/MessageState';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocations } from '../../../hooks/useOrganization';
import { getConflictIcon } from '../conflictIcons';
import ConflictLabels from '../ConflictLabels';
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
    const { formatInterval } = useFormatters();
    const { getHolderName, formatWeek } = useScheduleText();
    const { byId: locationsById } = useLocations();
    const { conflicts, shifts, week, location, people } = editor;
    const { timeZone } = week;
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

    const describeTimes = ({ type, employeeId, shiftIds: [shiftId, otherId] }) => {
        if (type === 'weekly_hours_exceeded') {
            return formatWeek(week.weekStart);
        }
        const shift = shiftsById.get(shiftId);
        const first = formatInterval(shift, timeZone);
        if (!otherId) {
            return first;
        }
        const other =
            shiftsById.get(otherId) ??
            people.checkContext.outsideShiftsByEmployee.get(employeeId).find(({ id }) => id === otherId);
        const isSameDay = getLocalDate(shift.start, timeZone) === getLocalDate(other.start, timeZone);
        const times = t('schedule.check.pair', {
            first,
            second: isSameDay ? formatTimeRange(other, timeZone) : formatInterval(other, timeZone),
        });
        const isElsewhere = other.isOutside && other.locationId !== location.id;
        return isElsewhere
            ? `${times} (${locationsById.get(other.locationId)?.name ?? t('schedule.check.otherLocation')})`
            : times;
    };
    const renderConflict = (conflict) => {
        const shift = shiftsById.get(conflict.shiftIds[0]);
        return (
            <ListItem
                leading={
                    <AppIcon name={getConflictIcon(conflict.type)} tone={conflict.isBlocking ? 'danger' : 'warning'} />
                }
                title={getHolderName(shift) ?? shift.role}
                subtitle={describeTimes(conflict)}
                onPress={() => {
                    onClose();
                    editor.focusShift(shift.id);
                }}
            >
                {conflict.type === 'unassigned_shift' ? null : <ConflictLabels conflicts={[conflict]} />}
            </ListItem>
        );
    };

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
                    renderItem={renderConflict}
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
