import {
    countLeaveDays,
    findRangeProblem,
    HALF_DAY,
    LEAVE_TYPES,
    leaveInputSchema,
} from '@smena/functions/domain/leave';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ActionButton from '../../components/ActionButton';
import DateInputField from '../../components/DateInputField';
import EmployeePickerField from '../../components/EmployeePickerField';
import ListSection from '../../components/ListSection';
import PickerField from '../../components/PickerField';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import SwitchItem from '../../components/SwitchItem';
import TextInputField from '../../components/TextInputField';
import { useDraftScreenForm } from '../../hooks/useDraftForm';
import { useEmployees, usePolicy } from '../../hooks/useOrganization';
import { createLeaveRequest } from '../../services/leave.service';
import { getDeviceDate } from '../../utils/deviceDate';
import { describeError, showToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import LeaveBalances from './LeaveBalances';
import LeaveDatesItem from './LeaveDatesItem';
import { validateLeaveRange } from './validateLeaveRange';

const formSchema = leaveInputSchema.extend({ days: z.number().nullable() }).superRefine(validateLeaveRange);

/** Submits leave on behalf of an employee. Route parameter: optionally `employeeId`. */
const LeaveFormScreen = ({ navigation, route, onRestart }) => {
    const { t } = useTranslation();
    const today = getDeviceDate(Date.now());
    const employeeId = route.params?.employeeId;
    const form = useDraftScreenForm(
        formSchema,
        { employeeId: employeeId ?? '', type: 'annual', start: today, end: today, days: null, comment: '' },
        { command: 'createLeaveRequest', params: { employeeId } },
    );
    const { control, handleSubmit, setValue, setError, trigger, draft } = form;
    const values = useWatch({ control });
    const employee = useEmployees().byId.get(values.employeeId);
    const { policy } = usePolicy(employee?.unitPath);
    const request = { ...values, status: 'pending', unitPath: employee?.unitPath };
    const hasValidRange = !findRangeProblem(values);
    const allowsHalfDay = countLeaveDays({ ...values, days: HALF_DAY }, policy).days === HALF_DAY;

    const submitForm = handleSubmit(async (input) => {
        try {
            const { leaveRequestId } = await draft.submit(() => createLeaveRequest(input));
            showToast(t('requests.submitted'));
            navigation.replace('LeaveRequest', { leaveRequestId });
        } catch (error) {
            if (error.reason !== 'leave_overlap') {
                throw error;
            }
            setError('end', { message: describeError(error) });
        }
    });
    return (
        <ScreenLayout
            title={t('leave.form.title')}
            footer={<ActionButton requiresConnection label={t('requests.submit')} onPress={submitForm} />}
        >
            <ScrollContent>
                <RestoredDraftAlert form={form} onRestart={onRestart} />
                <EmployeePickerField control={control} name="employeeId" />
                <PickerField
                    control={control}
                    name="type"
                    label={t('leave.form.type')}
                    options={LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }))}
                />
                <DateInputField
                    control={control}
                    name="start"
                    label={t('leave.form.start')}
                    onChange={(start) =>
                        setValue('end', start > values.end ? start : values.end, { shouldValidate: true })
                    }
                />
                <DateInputField
                    control={control}
                    name="end"
                    label={t('leave.form.end')}
                    onChange={() => trigger('end')}
                />
                {hasValidRange ? (
                    <ListSection>
                        <LeaveDatesItem request={request} />
                        {allowsHalfDay ? (
                            <SwitchItem
                                title={t('leave.form.halfDay')}
                                value={values.days === HALF_DAY}
                                onChange={(isHalfDay) =>
                                    setValue('days', isHalfDay ? HALF_DAY : null, { shouldDirty: true })
                                }
                            />
                        ) : null}
                    </ListSection>
                ) : null}
                {hasValidRange && employee && values.type === 'annual' ? <LeaveBalances request={request} /> : null}
                <TextInputField multiline control={control} name="comment" label={t('leave.comment')} />
            </ScrollContent>
        </ScreenLayout>
    );
};

export default withRestart(LeaveFormScreen);
