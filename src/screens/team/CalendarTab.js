import { useNavigation } from '@react-navigation/native';
import { formatTimeRange } from '@smena/functions/domain/formatting';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { getLocalDate, getLocalTime, getMonthStart } from '@smena/functions/domain/time';
import { groupBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import MonthGrid from '../../components/MonthGrid';
import MonthStepper from '../../components/MonthStepper';
import QueryBoundary from '../../components/QueryBoundary';
import ScrollContent from '../../components/ScrollContent';
import StatusLabel from '../../components/StatusLabel';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useEmployeeMonth, useEmployeeTime } from '../../hooks/useEmployeeMonth';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useOrganization';
import { joinDetails } from '../../utils/text';
import { useShiftActions } from './useShiftActions';

const LEAVE_MARKERS = { approved: { name: 'sun', tone: 'success' }, pending: { name: 'help-circle', tone: 'warning' } };

/** A month of one person's published shifts and their approved and pending leave. */
const CalendarTab = ({ employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatDateRange } = useFormatters();
    const locations = useLocations();
    const leaveTarget = useFeatureEntries('targets').find(({ key }) => key === 'leaveRequest');
    const { now, today, getTimeZone } = useEmployeeTime(employee);
    const { renderActions, actionSheet } = useShiftActions();
    const [selectedDate, setSelectedDate] = useState(today);
    const monthStart = getMonthStart(selectedDate);
    const { records, queries } = useEmployeeMonth(employee.id, monthStart);

    const shiftsByDate = groupBy(records.shifts, ({ start, locationId }) =>
        getLocalDate(start, getTimeZone(locationId)),
    );
    const listShifts = (date) => shiftsByDate[date] ?? [];
    const listLeave = (date) =>
        records.leaveRequests.filter(({ status, start, end }) => LEAVE_MARKERS[status] && start <= date && date <= end);
    const formatShift = (shift) => formatTimeRange(shift, getTimeZone(shift.locationId));
    const describeLeave = ({ status }) => t(`team.calendar.${status}Leave`);
    const renderDay = (date) => [
        ...listShifts(date).map(({ id, start, locationId }) => (
            <AppText key={id} variant="caption" tone="accent" allowFontScaling={false}>
                {getLocalTime(start, getTimeZone(locationId))}
            </AppText>
        )),
        ...listLeave(date).map(({ id, status }) => <AppIcon key={id} size={14} {...LEAVE_MARKERS[status]} />),
    ];
    const dayRows = [
        ...listShifts(selectedDate).map((shift) => (
            <ListItem
                key={shift.id}
                icon="clock"
                title={formatShift(shift)}
                subtitle={joinDetails(shift.role, locations.byId.get(shift.locationId)?.name)}
                actions={shift.end > now ? renderActions(shift) : null}
                onPress={() => navigation.navigate('Schedule', parseScheduleId(shift.scheduleId))}
            />
        )),
        ...listLeave(selectedDate).map((leave) => (
            <ListItem
                key={leave.id}
                icon="sun"
                title={t(`leave.types.${leave.type}`)}
                subtitle={formatDateRange(leave.start, leave.end)}
                onPress={() => navigation.navigate(...leaveTarget.getRoute(leave.id))}
            >
                <StatusLabel tone={LEAVE_MARKERS[leave.status].tone} label={describeLeave(leave)} />
            </ListItem>
        )),
    ];
    return (
        <ScrollContent>
            <MonthStepper
                monthStart={monthStart}
                onChange={(date) => setSelectedDate(date === getMonthStart(today) ? today : date)}
            />
            <QueryBoundary queries={queries}>
                <MonthGrid
                    monthStart={monthStart}
                    today={today}
                    selectedDate={selectedDate}
                    onSelectDate={setSelectedDate}
                    renderDay={renderDay}
                    describeDay={(date) =>
                        [...listShifts(date).map(formatShift), ...listLeave(date).map(describeLeave)].join(', ')
                    }
                />
                <ListSection title={formatDate(selectedDate, 'weekdayDayMonthLong')}>
                    {dayRows.length > 0 ? dayRows : <ListItem tone="secondary" title={t('team.calendar.emptyDay')} />}
                </ListSection>
            </QueryBoundary>
            {actionSheet}
        </ScrollContent>
    );
};

export default CalendarTab;
