import {
    MAX_ROLE_COUNT,
    MAX_WEEKLY_HOURS,
    rolesSchema,
    weekdaysSchema,
    weeklyHoursSchema,
} from '@smena/functions/domain/employeeChanges';
import { MAX_ROLE_LENGTH } from '@smena/functions/domain/limits';
import { getFullName } from '@smena/functions/domain/records';
import { getIsoWeekday, getWeekStart, listDates } from '@smena/functions/domain/time';
import { xor } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import FieldFrame from '../../components/FieldFrame';
import Pill from '../../components/Pill';
import TextInputField from '../../components/TextInputField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatters } from '../../hooks/useFormatters';
import { updateEmployee } from '../../services/team.service';
import { showToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';

/** Any week serves to name the weekdays. */
const WEEK_DATES = listDates(getWeekStart('2024-01-01'), 7);

const parseRoles = (text) => rolesSchema.safeParse(text.split(/[,;\n]/).filter((role) => role.trim())).data;

const parseHours = (text) => {
    const [, number] = /^(\d{1,3}(?:[.,]\d{0,2})?)\s*[hч]?$/i.exec(text.normalize('NFKC').trim()) ?? [];
    return weeklyHoursSchema.safeParse(Number(number?.replace(',', '.'))).data;
};

const createFormSchema = (t) =>
    z.object({
        roles: z
            .string()
            .transform(parseRoles)
            .pipe(
                z.array(
                    z.string(),
                    t('team.pattern.rolesInvalid', { maxCount: MAX_ROLE_COUNT, maxLength: MAX_ROLE_LENGTH }),
                ),
            ),
        weeklyHours: z
            .string()
            .transform(parseHours)
            .pipe(z.number(t('team.pattern.hoursInvalid', { max: MAX_WEEKLY_HOURS }))),
        unavailableWeekdays: weekdaysSchema,
    });

/** Edits what scheduling knows of an employee: roles, weekly hours and unavailable weekdays. */
const WorkPatternSheet = ({ employee, onClose, onRestart }) => {
    const { t } = useTranslation();
    const { formatDate, formatNumber } = useFormatters();
    const savedValues = {
        roles: employee.roles.join(', '),
        weeklyHours: formatNumber(employee.weeklyHours),
        unavailableWeekdays: employee.unavailableWeekdays,
    };
    // `initialValues` is restored too, so a field that was not edited never overwrites a later change to it.
    const form = useDraftForm(
        createFormSchema(t),
        { ...savedValues, initialValues: savedValues },
        { command: 'updateEmployee', params: { employeeId: employee.id }, onApplied: onClose },
    );
    const { control, handleSubmit, getValues, draft } = form;
    const { field: weekdaysField } = useController({ control, name: 'unavailableWeekdays' });
    const closeSheet = () => draft.discard().then(onClose);
    const submitForm = handleSubmit(async (values) => {
        const changes = pickBy(
            values,
            (_value, field) => !isEqual(getValues(field), getValues(`initialValues.${field}`)),
        );
        if (Object.keys(changes).length > 0) {
            await draft.submit(() => updateEmployee(employee.id, changes));
            showToast(t('team.saved'));
        }
        await closeSheet();
    });
    return (
        <BottomSheet
            title={t('team.pattern.title')}
            subtitle={getFullName(employee)}
            isDirty={draft.isDirty}
            onClose={closeSheet}
            footer={<ActionButton requiresConnection label={t('common.save')} onPress={submitForm} />}
        >
            <RestoredDraftAlert form={form} onRestart={onRestart} />
            <TextInputField
                control={control}
                name="roles"
                label={t('team.pattern.roles')}
                hint={t('team.pattern.rolesHint')}
            />
            <TextInputField
                control={control}
                name="weeklyHours"
                label={t('team.pattern.hours')}
                inputMode="decimal"
                selectTextOnFocus
            />
            <FieldFrame label={t('team.pattern.unavailable')}>
                <View className="flex-row flex-wrap gap-x-2">
                    {WEEK_DATES.map((date) => (
                        <Pill
                            key={date}
                            role="checkbox"
                            label={formatDate(date, 'weekday')}
                            accessibilityLabel={formatDate(date, 'weekdayLong')}
                            isSelected={weekdaysField.value.includes(getIsoWeekday(date))}
                            onPress={() =>
                                weekdaysField.onChange(xor(weekdaysField.value, [getIsoWeekday(date)]).sort())
                            }
                        />
                    ))}
                </View>
            </FieldFrame>
        </BottomSheet>
    );
};

export default withRestart(WorkPatternSheet);
