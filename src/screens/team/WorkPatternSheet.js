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
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import FieldFrame from '../../components/FieldFrame';
import Pill from '../../components/Pill';
import TextInputField from '../../components/TextInputField';
import { useFormatters } from '../../hooks/useFormatters';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updateEmployee } from '../../services/team.service';
import { showToast } from '../../utils/feedback';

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
const WorkPatternSheet = ({ employee, onClose }) => {
    const { t } = useTranslation();
    const { formatDate, formatNumber } = useFormatters();
    const {
        control,
        handleSubmit,
        formState: { isDirty, dirtyFields },
    } = useValidatedForm(createFormSchema(t), {
        roles: employee.roles.join(', '),
        weeklyHours: formatNumber(employee.weeklyHours),
        unavailableWeekdays: employee.unavailableWeekdays,
    });
    const { field: weekdaysField } = useController({ control, name: 'unavailableWeekdays' });
    const submitForm = handleSubmit(async (values) => {
        if (isDirty) {
            await updateEmployee(
                employee.id,
                pickBy(values, (_value, field) => dirtyFields[field]),
            );
            showToast(t('team.saved'));
        }
        onClose();
    });
    return (
        <BottomSheet
            title={t('team.pattern.title')}
            subtitle={getFullName(employee)}
            isDirty={isDirty}
            onClose={onClose}
            footer={<ActionButton requiresConnection label={t('common.save')} onPress={submitForm} />}
        >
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

export default WorkPatternSheet;
