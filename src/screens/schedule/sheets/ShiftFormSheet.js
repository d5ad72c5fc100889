import { getRoleKey } from '@smena/functions/domain/schedule/conflicts';
import { buildDeletion } from '@smena/functions/domain/schedule/operations';
import { parseTime } from '@smena/functions/domain/time';
import { uniqBy } from 'es-toolkit/array';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import ButtonRow from '../../../components/ButtonRow';
import InlineAlert from '../../../components/InlineAlert';
import Pill from '../../../components/Pill';
import TextInputField from '../../../components/TextInputField';
import TimeInputField from '../../../components/TimeInputField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import DaysField from './DaysField';
import { buildFormChanges, getDefaultValues, shiftFormSchema } from './shiftForm';

const MAX_ROLE_SUGGESTION_COUNT = 12;

/** Edits the shifts in `shiftIds`, or adds shifts, prefilled from `template`, when there are none. */
const ShiftFormSheet = ({ editor, shiftIds = [], template, onClose }) => {
    const { t } = useTranslation();
    const { week, shifts, layout, people, isEditable } = editor;
    const isEditing = shiftIds.length > 0;
    const editedShifts = shifts.filter(({ id }) => shiftIds.includes(id));
    const isGone = isEditing && editedShifts.length === 0;
    const { control, handleSubmit, setValue, formState } = useValidatedForm(
        shiftFormSchema,
        getDefaultValues(week, editedShifts[0], template),
    );
    const values = useWatch({ control });
    const [startTime, endTime] = [values.startTime, values.endTime].map(parseTime);
    const newShiftCount =
        values.dayIndexes.length * (shiftFormSchema.shape.headcount.safeParse(values.headcount).data ?? 0);
    const knownRoles = uniqBy(
        [...layout.rows.map(({ role }) => role), ...people.staff.flatMap(({ roles }) => roles)],
        getRoleKey,
    );

    const applyChanges = (changes) => {
        editor.applyChanges(changes);
        onClose();
    };
    const submitForm = handleSubmit((parsedValues) =>
        applyChanges(buildFormChanges(editor, editedShifts, parsedValues)),
    );
    const addLabel = newShiftCount > 0 ? t('schedule.form.add', { count: newShiftCount }) : t('schedule.addShifts');
    return (
        <BottomSheet
            title={t(isEditing ? 'schedule.slot.edit' : 'schedule.addShifts')}
            subtitle={shiftIds.length > 1 ? t('schedule.form.wholeRow', { count: editedShifts.length }) : null}
            isDirty={formState.isDirty}
            onClose={onClose}
            footer={
                <ButtonRow>
                    {isEditing ? (
                        <ActionButton
                            variant="danger"
                            label={t('common.delete')}
                            isDisabled={!isEditable || isGone}
                            onPress={() => applyChanges(editedShifts.map(buildDeletion))}
                        />
                    ) : null}
                    <ActionButton
                        label={isEditing ? t('common.save') : addLabel}
                        isDisabled={!isEditable || isGone}
                        onPress={submitForm}
                    />
                </ButtonRow>
            }
        >
            {isGone ? <InlineAlert message={t('common.refusals.not_found')} /> : null}
            <View className="flex-row gap-3">
                <View className="flex-1">
                    <TimeInputField
                        control={control}
                        name="startTime"
                        label={t('schedule.form.start')}
                        placeholder="08:00"
                    />
                </View>
                <View className="flex-1">
                    <TimeInputField
                        control={control}
                        name="endTime"
                        label={t('schedule.form.end')}
                        placeholder="16:00"
                    />
                </View>
            </View>
            {startTime && endTime && endTime <= startTime ? (
                <InlineAlert tone="info" icon="moon" message={t('schedule.form.endsNextDay', { time: endTime })} />
            ) : null}
            <View className="gap-1">
                <TextInputField control={control} name="role" label={t('schedule.form.role')} />
                <View className="flex-row flex-wrap gap-x-2">
                    {knownRoles.slice(0, MAX_ROLE_SUGGESTION_COUNT).map((role) => (
                        <Pill
                            key={role}
                            role="button"
                            label={role}
                            isSelected={role === values.role}
                            onPress={() => setValue('role', role, { shouldDirty: true, shouldValidate: true })}
                        />
                    ))}
                </View>
            </View>
            {shiftIds.length > 1 ? null : <DaysField control={control} week={week} isSingle={isEditing} />}
            {isEditing ? null : (
                <TextInputField
                    control={control}
                    name="headcount"
                    label={t('schedule.form.headcount')}
                    inputMode="numeric"
                    selectTextOnFocus
                />
            )}
        </BottomSheet>
    );
};

export default ShiftFormSheet;
