import { getFullName } from '@smena/functions/domain/records';
import { getMonthStart } from '@smena/functions/domain/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import DateInputField from '../../components/DateInputField';
import InitialsAvatar from '../../components/InitialsAvatar';
import InlineAlert from '../../components/InlineAlert';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import PickerField from '../../components/PickerField';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import TimeInputField from '../../components/TimeInputField';
import UnavailableState from '../../components/UnavailableState';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftScreenForm, useInitialDraft } from '../../hooks/useDraftForm';
import { useEmployeeMonth, useEmployeeTime } from '../../hooks/useEmployeeMonth';
import { useEmployees, useLocations } from '../../hooks/useOrganization';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createTimesheetEntry } from '../../services/timesheet.service';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import { NextDayField, ReasonField } from './EntryFields';
import { createEntryFormSchema, getShiftValues } from './entryForm';
import { useCorrection } from './useCorrection';
import { useEntryRevalidation } from './useEntryRevalidation';

const ENTRY_COMMAND = 'createTimesheetEntry';

const ManualEntryForm = ({ employee, initialDate, onRestart }) => {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();
    const { records: locations } = useLocations();
    const { today, homeLocation, getTimeZone } = useEmployeeTime(employee);
    const params = { employeeId: employee.id, date: initialDate };
    const [date, setDate] = useState(useInitialDraft(ENTRY_COMMAND, params).values?.date ?? initialDate ?? today);
    const { records } = useEmployeeMonth(employee.id, getMonthStart(date));
    const {
        locationId = homeLocation?.id ?? '',
        clockIn,
        clockOut,
        endsNextDay,
    } = getShiftValues(records, date, getTimeZone);
    const form = useDraftScreenForm(
        createEntryFormSchema(records.entries, getTimeZone),
        { date, locationId, clockIn, clockOut, endsNextDay, reason: '' },
        { command: ENTRY_COMMAND, params },
    );
    const { control, handleSubmit, resetField, draft } = form;
    const { dirtyFields, touchedFields } = form.formState;
    useEntryRevalidation(form, records.entries);

    // The day's shift fills a group of fields until the manager edits one of them. It never fills a restored form.
    const prefillFields = useStableCallback((values) => {
        if (!draft.isRestored && !Object.keys(values).some((name) => dirtyFields[name] || touchedFields[name])) {
            Object.entries(values).forEach(([name, defaultValue]) => resetField(name, { defaultValue }));
        }
    });
    useEffect(() => prefillFields({ clockIn, clockOut, endsNextDay }), [prefillFields, clockIn, clockOut, endsNextDay]);
    useEffect(() => prefillFields({ locationId }), [prefillFields, locationId]);

    const { submitCorrection, errorMessage } = useCorrection(
        employee,
        (values) => draft.submit(() => createTimesheetEntry(employee.id, values)),
        closeScreen,
    );
    return (
        <ScreenLayout
            title={t('timesheets.manualEntry')}
            footer={
                <>
                    {errorMessage ? <InlineAlert message={errorMessage} /> : null}
                    <ActionButton
                        requiresConnection
                        label={t('common.save')}
                        onPress={handleSubmit(submitCorrection)}
                    />
                </>
            }
        >
            <ScrollContent>
                <RestoredDraftAlert form={form} onRestart={onRestart} />
                <ListSection>
                    <ListItem
                        leading={<InitialsAvatar name={getFullName(employee)} photoUrl={employee.photoUrl} />}
                        title={getFullName(employee)}
                        subtitle={
                            clockIn
                                ? t('timesheets.scheduledShift', { start: clockIn, end: clockOut })
                                : t('timesheets.noShift')
                        }
                    />
                </ListSection>
                <DateInputField control={control} name="date" label={t('timesheets.date')} onChange={setDate} />
                <View className="flex-row gap-3">
                    {['clockIn', 'clockOut'].map((name) => (
                        <View key={name} className="flex-1">
                            <TimeInputField
                                control={control}
                                name={name}
                                label={t(`timesheets.${name}`)}
                                placeholder="--:--"
                            />
                        </View>
                    ))}
                </View>
                <NextDayField control={control} />
                <PickerField
                    control={control}
                    name="locationId"
                    label={t('common.location')}
                    hint={t('timesheets.localTimeHint')}
                    options={locations.map(({ id, name, address }) => ({
                        value: id,
                        label: name,
                        description: address,
                    }))}
                />
                <ReasonField control={control} />
            </ScrollContent>
        </ScreenLayout>
    );
};

/** Route parameters: `employeeId` and `date` (by default today). */
const ManualEntryScreen = ({ route, onRestart }) => {
    const { t } = useTranslation();
    const employees = useEmployees();
    const locations = useLocations();
    const employee = employees.byId.get(route.params.employeeId);
    return employee && locations.data ? (
        <ManualEntryForm employee={employee} initialDate={route.params.date} onRestart={onRestart} />
    ) : (
        <ScreenLayout title={t('timesheets.manualEntry')}>
            <QueryBoundary queries={[employees, locations]}>
                <UnavailableState />
            </QueryBoundary>
        </ScreenLayout>
    );
};

export default withRestart(ManualEntryScreen);
