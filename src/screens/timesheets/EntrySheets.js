import { getExpectedClockOut } from '@smena/functions/domain/attendance/lateness';
import { getLocalTime } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import InlineAlert from '../../components/InlineAlert';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import TimeInputField from '../../components/TimeInputField';
import { useFormatters } from '../../hooks/useFormatters';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { closeTimesheetEntry, deleteTimesheetEntry } from '../../services/timesheet.service';
import { NextDayField, ReasonField } from './EntryFields';
import { createClosingFormSchema, deletionFormSchema, getClockOutValues } from './entryForm';
import { useCorrection } from './useCorrection';
import { useEntryForm } from './useEntryForm';

const CorrectionSheet = ({ employee, form, sendCorrection, buttonProps, onClose, children, ...sheetProps }) => {
    const { submitCorrection, errorMessage } = useCorrection(employee, sendCorrection, onClose);
    return (
        <BottomSheet
            {...sheetProps}
            isDirty={form.formState.isDirty}
            onClose={onClose}
            footer={
                <>
                    {errorMessage ? <InlineAlert message={errorMessage} /> : null}
                    <ActionButton requiresConnection {...buttonProps} onPress={form.handleSubmit(submitCorrection)} />
                </>
            }
        >
            {children}
            <ReasonField control={form.control} />
        </BottomSheet>
    );
};

/** Supplies the forgotten clock-out of a timesheet `row`. */
export const CloseEntrySheet = ({ row, records, ...sheetProps }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const form = useEntryForm(createClosingFormSchema(row, records.entries), records.entries, {
        ...getClockOutValues(row.date, getExpectedClockOut(row.entry, records.shifts), row.timeZone),
        reason: '',
    });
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
};

/** Shows who made the manual entry of a timesheet `row`, and deletes it. */
export const DeleteEntrySheet = ({ row, employee, onClose }) => {
    const { t } = useTranslation();
    const { formatInterval } = useFormatters();
    const form = useValidatedForm(deletionFormSchema, { reason: '' });
    const { reason, enteredByName } = row.entry;
    return (
        <CorrectionSheet
            employee={employee}
            onClose={onClose}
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
};
