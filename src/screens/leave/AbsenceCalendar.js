import { ABSENCE_STATUSES } from '@smena/functions/domain/leave';
import { addDaysToDate, addMonthsToDate, getMonthStart } from '@smena/functions/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import MonthGrid from '../../components/MonthGrid';
import MonthStepper from '../../components/MonthStepper';
import OptionSheet from '../../components/OptionSheet';
import QueryBoundary from '../../components/QueryBoundary';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { getOverlappingLeaveQuery } from '../../services/leave.service';
import { getDeviceDate } from '../../utils/deviceDate';
import { useUnitOptions } from '../team/useUnitOptions';
import AbsenceMarker from './AbsenceMarker';
import LeaveRow from './LeaveRow';

const AbsenceCalendar = ({ selectedId, onSelect }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = getDeviceDate(useNow());
    const [selectedDate, setSelectedDate] = useState(today);
    const [unitId, setUnitId] = useState(null);
    const [isChoosingUnit, setIsChoosingUnit] = useState(false);
    const unitOptions = [{ value: null, label: t('team.allUnits') }, ...useUnitOptions()];
    const monthStart = getMonthStart(selectedDate);
    const query = useSubscription(
        getOverlappingLeaveQuery({ start: monthStart, end: addDaysToDate(addMonthsToDate(monthStart, 1), -1) }),
    );

    const absences = (query.data ?? []).filter(
        ({ status, unitPath }) => ABSENCE_STATUSES.includes(status) && (!unitId || unitPath.includes(unitId)),
    );
    const listAbsences = (date) => absences.filter(({ start, end }) => start <= date && date <= end);
    const countAbsences = (date) =>
        ABSENCE_STATUSES.map((status) => ({
            status,
            count: listAbsences(date).filter((absence) => absence.status === status).length,
        })).filter(({ count }) => count > 0);
    const selectedAbsences = listAbsences(selectedDate);

    const header = (
        <View className="gap-2">
            <MonthStepper
                monthStart={monthStart}
                onChange={(date) => setSelectedDate(date === getMonthStart(today) ? today : date)}
            />
            <View className="flex-row flex-wrap items-center justify-between">
                <ActionButton
                    variant="link"
                    icon="filter"
                    label={(unitOptions.find(({ value }) => value === unitId) ?? unitOptions[0]).label}
                    onPress={() => setIsChoosingUnit(true)}
                />
                <View className="flex-row gap-2">
                    {ABSENCE_STATUSES.map((status) => (
                        <AbsenceMarker key={status} status={status} label={t(`requests.status.${status}`)} />
                    ))}
                </View>
            </View>
            <MonthGrid
                monthStart={monthStart}
                today={today}
                selectedDate={selectedDate}
                onSelectDate={setSelectedDate}
                renderDay={(date) =>
                    countAbsences(date).map(({ status, count }) => (
                        <AbsenceMarker key={status} status={status} label={count} />
                    ))
                }
                describeDay={(date) =>
                    countAbsences(date)
                        .map(({ status, count }) => `${t(`requests.status.${status}`)}: ${count}`)
                        .join(', ')
                }
            />
        </View>
    );
    return (
        <>
            <GroupedList
                header={header}
                sections={unitOptions.map(({ value, label }) => ({
                    key: value,
                    title: label,
                    data: selectedAbsences.filter(({ unitPath }) => unitPath[0] === value),
                }))}
                renderItem={(request) => (
                    <LeaveRow
                        request={request}
                        isSelected={request.id === selectedId}
                        onPress={() => onSelect(request)}
                    />
                )}
                emptyState={
                    <QueryBoundary queries={[query]}>
                        <ListSection title={formatDate(selectedDate, 'weekdayDayMonthLong')}>
                            <ListItem tone="secondary" title={t('leave.calendar.nobody')} />
                        </ListSection>
                    </QueryBoundary>
                }
            />
            {isChoosingUnit ? (
                <OptionSheet
                    title={t('leave.calendar.unit')}
                    options={unitOptions}
                    value={unitId}
                    onSelect={setUnitId}
                    onClose={() => setIsChoosingUnit(false)}
                />
            ) : null}
        </>
    );
};

export default AbsenceCalendar;
