import { formatTimeRange } from '@smena/functions/domain/formatting';
import { getLocalDate } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import ListItem from '../../components/ListItem';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useOrganization';
import { getConflictIcon } from './conflictIcons';
import ConflictLabels from './ConflictLabels';
import { useScheduleText } from './useScheduleText';

/** A conflict by name and time. Tapping it goes to its slot. */
const ConflictItem = ({ editor, conflict, onPress }) => {
    const { t } = useTranslation();
    const { formatInterval } = useFormatters();
    const { getHolderName, formatWeek } = useScheduleText();
    const { byId: locationsById } = useLocations();
    const { shifts, week, location, people } = editor;
    const { timeZone } = week;
    const outsideShifts = people.checkContext.outsideShiftsByEmployee.get(conflict.employeeId) ?? [];
    const [shift, other] = conflict.shiftIds
        .slice(0, 2)
        .map((shiftId) => outsideShifts.concat(shifts).find(({ id }) => id === shiftId));

    const describeTimes = () => {
        if (conflict.type === 'weekly_hours_exceeded') {
            return formatWeek(week.weekStart);
        }
        const first = formatInterval(shift, timeZone);
        if (!other) {
            return first;
        }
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
    return (
        <ListItem
            leading={
                <AppIcon name={getConflictIcon(conflict.type)} tone={conflict.isBlocking ? 'danger' : 'warning'} />
            }
            title={getHolderName(shift) ?? shift.role}
            subtitle={describeTimes()}
            onPress={() => {
                onPress?.();
                editor.focusShift(shift.id);
            }}
        >
            {conflict.type === 'unassigned_shift' ? null : <ConflictLabels conflicts={[conflict]} />}
        </ListItem>
    );
};

export default ConflictItem;
