import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pill from '../../../components/Pill';
import TextInputField from '../../../components/TextInputField';

const PRESET_KEYS = ['equipment.condition.good', 'equipment.condition.worn', 'equipment.condition.damaged'];

const ConditionField = ({ control, setValue }) => {
    const { t } = useTranslation();
    const condition = useWatch({ control, name: 'condition' });
    return (
        <View className="gap-1">
            <TextInputField multiline control={control} name="condition" label={t('equipment.condition.label')} />
            <View className="flex-row flex-wrap gap-x-2">
                {PRESET_KEYS.map((key) => (
                    <Pill
                        key={key}
                        role="button"
                        label={t(key)}
                        isSelected={condition === t(key)}
                        onPress={() => setValue('condition', t(key), { shouldDirty: true, shouldValidate: true })}
                    />
                ))}
            </View>
        </View>
    );
};

export default ConditionField;
