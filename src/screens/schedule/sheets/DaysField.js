import { xor } from 'es-toolkit/array';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldFrame from '../../../components/FieldFrame';
import Pill from '../../../components/Pill';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFieldError } from '../../../hooks/useValidatedForm';

/** The form's `dayIndexes`: any days of the week, or exactly one with `isSingle`. */
const DaysField = ({ control, week, isSingle }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { field, fieldState } = useController({ control, name: 'dayIndexes' });
    const dates = week.dates.slice(0, 7);
    const hasEveryDay = field.value.length === dates.length;
    return (
        <FieldFrame label={t(isSingle ? 'schedule.views.day' : 'schedule.form.days')} error={useFieldError(fieldState)}>
            <View className="flex-row flex-wrap gap-x-2">
                {dates.map((date, dayIndex) => (
                    <Pill
                        key={date}
                        role="checkbox"
                        label={formatDate(date, 'weekdayDay')}
                        isSelected={field.value.includes(dayIndex)}
                        onPress={() => field.onChange(isSingle ? [dayIndex] : xor(field.value, [dayIndex]))}
                    />
                ))}
                {isSingle ? null : (
                    <Pill
                        role="checkbox"
                        label={t('schedule.form.everyDay')}
                        isSelected={hasEveryDay}
                        onPress={() => field.onChange(hasEveryDay ? [] : [...dates.keys()])}
                    />
                )}
            </View>
        </FieldFrame>
    );
};

export default DaysField;
