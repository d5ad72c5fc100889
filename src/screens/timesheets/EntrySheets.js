import { getExpectedClockOut } from '@smena/functions/domain/attendance/lateness';
import { getLocalTime } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import InlineAlert from '../../components/InlineAlert';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import TimeInputField from '../../components/TimeInputField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatters } from '../../hooks/useFormatters';
import { closeTimesheetEntry, deleteTimesheetEntry } from '../../services/timesheet.service';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import { NextDayField, ReasonField } from './EntryFields';
import { createClosingFormSchema, deletionFormSchema, getClockOutValues } from './entryForm';
import { useCorrection } from './useCorrection';
import { useEntryRevalidation } from './useEntryRevalidation';

const useCorrectionForm = (command, schema, defaultValues, { row, employee, onClose }) =>
    useDraftForm(schema, defaultValues, {
        command,
        params: { timesheetEntryId: row.id, employeeId: employee.id, date: row.date },
        onApplied: onClose,
    });

const CorrectionSheet = ({
    employee,
    form,
    sendCorrection,
    buttonProps,
    onClose,
    onRestart,
    children,
    ...sheetProps
}) => {
    const closeSheet = () => form.draft.discard().then(onClose);
    const { submitCorrection, errorMessage } = useCorrection(
        employee,
        (values) => form.draft.submit(() => sendCorrection(values)),
        closeSheet,
    );
    return (
        <BottomSheet
            {...sheetProps}
            isDirty={form.draft.isDirty}
            onClose={closeSheet}
            footer={
                <>
                    {errorMessage ? <InlineAlert message={errorMessage} /> : null}
                    <ActionButton requiresConnection {...buttonProps} onPress={form.handleSubmit(submitCorrection)} />
                </>
            }
        >
            <RestoredDraftAlert form={form} onRestart={onRestart} />
            {children}
            <ReasonField control={form.control} />
        </BottomSheet>
    );
};

/** Supplies the forgotten clock-out of a timesheet `row`. */
export const CloseEntrySheet = withRestart(({ row, records, ...sheetProps }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const form = useCorrectionForm(
        'closeTimesheetEntry',
        createClosingFormSchema(row, records.entries),
        { ...getClockOutValues(row.date, getExpectedClockOut(row.entry, records.shifts), row.timeZone), reason: '' },
        { row, ...sheetProps },
    );
    useEntryRevalidation(form, records.entries);
    return (
        <CorrectionSheet
            {...sheetProps}
            title={t('timesheets.close')}
            subtitle={t('timesheets.clockedInAt', {
                date: formatDate(row.date, 'weekdayDayMonth'),
                time: getLocalTime(row.start, row.timeZone),
            })}
            form={form}
            buttonProps={{ label: t('common.save') }}
            sendCorrection={(values) => closeTimesheetEntry(row.id, values)}
        >
            <TimeInputField
                control={form.control}
                name="clockOut"
                label={t('timesheets.clockOut')}
                placeholder="--:--"
            />
            <NextDayField control={form.control} />
        </CorrectionSheet>
    );
});

/** Shows who made the manual entry of a timesheet `row`, and deletes it. */
export const DeleteEntrySheet = withRestart(({ row, employee, onClose, onRestart }) => {
    const { t } = useTranslation();
    const { formatInterval } = useFormatters();
    const form = useCorrectionForm(
        'deleteTimesheetEntry',
        deletionFormSchema,
        { reason: '' },
        { row, employee, onClose },
    );
    const { reason, enteredByName } = row.entry;
    return (
        <CorrectionSheet
            employee={employee}
            onClose={onClose}
            onRestart={onRestart}
            title={t('timesheets.deleteTitle')}
            subtitle={formatInterval(row, row.timeZone)}
            form={form}
            buttonProps={{ variant: 'danger', label: t('common.delete') }}
            sendCorrection={(values) => deleteTimesheetEntry(row.id, values)}
        >
            <ListSection>
                <ListItem icon="edit-3" title={reason ?? t('timesheets.manualEntry')} subtitle={enteredByName} />
            </ListSection>
        </CorrectionSheet>
    );
});
