import { useNavigation } from '@react-navigation/native';
import { buildTimesheet, formatDuration } from '@smena/functions/domain/attendance/timesheet';
import { getMonthStart } from '@smena/functions/domain/time';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import ListSection from '../../components/ListSection';
import MessageState from '../../components/MessageState';
import MetricRow from '../../components/MetricRow';
import MonthStepper from '../../components/MonthStepper';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import { useEmployeeMonth, useEmployeeTime } from '../../hooks/useEmployeeMonth';
import { CloseEntrySheet, DeleteEntrySheet } from './EntrySheets';
import TimesheetRow from './TimesheetRow';

/** A month of one person's entries against their published shifts. */
const TimesheetTab = ({ employee, initialDate }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { now, today, getTimeZone } = useEmployeeTime(employee);
    const [monthStart, setMonthStart] = useState(getMonthStart(initialDate ?? today));
    const [sheet, setSheet] = useState(null);
    const { records, policies, queries } = useEmployeeMonth(employee.id, monthStart);
    const isLoaded = queries.every(({ data }) => data !== undefined);
    const timesheet = useMemo(
        () => (isLoaded ? buildTimesheet(records, { monthStart, policies, getTimeZone, now }) : null),
        [isLoaded, records, monthStart, policies, getTimeZone, now],
    );

    const addEntry = (date) => navigation.navigate('ManualEntry', { employeeId: employee.id, date });
    const getRowAction = (row) => {
        if (!row.entry) {
            return () => addEntry(row.date);
        }
        if (row.end === null) {
            return () => setSheet({ Component: CloseEntrySheet, row });
        }
        return row.entry.source === 'manual' ? () => setSheet({ Component: DeleteEntrySheet, row }) : undefined;
    };
    return (
        <>
            <GroupedList
                header={
                    <>
                        <MonthStepper monthStart={monthStart} onChange={setMonthStart} />
                        {timesheet ? (
                            <ListSection>
                                <MetricRow
                                    metrics={[
                                        {
                                            label: t('timesheets.scheduled'),
                                            value: formatDuration(timesheet.scheduledMinutes),
                                        },
                                        {
                                            label: t('timesheets.worked'),
                                            value: formatDuration(timesheet.workedMinutes),
                                        },
                                        {
                                            label: t('timesheets.lateCount'),
                                            value: timesheet.lateCount,
                                            tone: timesheet.lateCount > 0 ? 'warning' : 'primary',
                                        },
                                    ]}
                                />
                            </ListSection>
                        ) : null}
                    </>
                }
                sections={[{ key: 'entries', title: t('timesheets.entries'), data: timesheet?.rows ?? [] }]}
                renderItem={(row) => <TimesheetRow row={row} onPress={getRowAction(row)} />}
                emptyState={
                    <QueryBoundary queries={queries}>
                        <MessageState
                            icon="clock"
                            title={t('timesheets.empty.title')}
                            message={t('timesheets.empty.message')}
                        />
                    </QueryBoundary>
                }
            />
            <ScreenFooter>
                <ActionButton
                    requiresConnection
                    label={t('timesheets.add')}
                    onPress={() => addEntry(monthStart < getMonthStart(today) ? monthStart : today)}
                />
            </ScreenFooter>
            {sheet ? (
                <sheet.Component employee={employee} row={sheet.row} records={records} onClose={() => setSheet(null)} />
            ) : null}
        </>
    );
};

export default TimesheetTab;
