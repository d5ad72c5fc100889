import { formatDuration } from '@smena/functions/domain/attendance/timesheet';
import { formatTimeRange } from '@smena/functions/domain/formatting';
import { getLocalTime } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import StatusLabel from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useOrganization';
import { joinDetails } from '../../utils/text';

const MARKS = [
    { labelKey: 'timesheets.marks.missing', tone: 'danger', appliesTo: ({ entry }) => !entry },
    { labelKey: 'timesheets.marks.unclosed', tone: 'danger', appliesTo: ({ isUnclosed }) => isUnclosed },
    {
        labelKey: 'timesheets.marks.open',
        tone: 'success',
        appliesTo: ({ end, isUnclosed }) => end === null && !isUnclosed,
    },
    { labelKey: 'home.lateness.late', tone: 'warning', appliesTo: ({ minutesLate }) => minutesLate > 0 },
    { labelKey: 'timesheets.marks.manual', tone: 'info', appliesTo: ({ entry }) => entry?.source === 'manual' },
    { labelKey: 'timesheets.marks.closed', tone: 'info', appliesTo: ({ entry }) => Boolean(entry?.closedAt) },
];

const TimesheetRow = ({ row, onPress }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const location = useLocations().byId.get(row.locationId);
    const times = row.end === null ? `${getLocalTime(row.start, row.timeZone)}–…` : formatTimeRange(row, row.timeZone);
    return (
        <ListItem
            title={formatDate(row.date, 'weekdayDayMonth')}
            subtitle={joinDetails(times, location?.name ?? t('timesheets.otherLocation'), row.entry?.reason)}
            trailing={row.workedMinutes === null ? null : <AppText>{formatDuration(row.workedMinutes)}</AppText>}
            onPress={onPress}
        >
            <View className="flex-row flex-wrap gap-x-3">
                {MARKS.filter(({ appliesTo }) => appliesTo(row)).map(({ labelKey, tone }) => (
                    <StatusLabel key={labelKey} tone={tone} label={t(labelKey, { minutes: row.minutesLate })} />
                ))}
            </View>
        </ListItem>
    );
};

export default TimesheetRow;
