import { newItemSchema } from '@smena/functions/domain/equipment';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import PickerField from '../../components/PickerField';
import TextInputField from '../../components/TextInputField';
import { useUnits } from '../../hooks/useOrganization';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createItem } from '../../services/equipment.service';
import { useSessionStore } from '../../stores/session.store';
import { describeError, showToast } from '../../utils/feedback';
import SerialField from './SerialField';

/** With `unknownSerial`, offers to add the item that a scan did not find. `onAdded` receives `{itemId, serial}`. */
const AddItemSheet = ({ unknownSerial, unitId, onAdded, onClose }) => {
    const { t } = useTranslation();
    const { records: units } = useUnits();
    const ownUnitId = useSessionStore((state) => state.session?.unitIds[0]);
    const { control, handleSubmit, setValue, setError, formState } = useValidatedForm(newItemSchema, {
        name: '',
        serial: unknownSerial ?? '',
        unitId: unitId ?? ownUnitId,
    });
    const submitForm = handleSubmit(async (item) => {
        try {
            const { itemId } = await createItem(item);
            showToast(t('equipment.add.done', { name: item.name }));
            onClose();
            onAdded({ itemId, serial: item.serial });
        } catch (error) {
            if (error.reason !== 'duplicate_serial') {
                throw error;
            }
            setError('serial', { message: describeError(error) });
        }
    });
    return (
        <BottomSheet
            title={t('equipment.add.title')}
            subtitle={unknownSerial ? t('equipment.add.unknownSerial') : null}
            isDirty={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton requiresConnection label={t('equipment.add.submit')} onPress={submitForm} />}
        >
            <TextInputField control={control} name="name" label={t('equipment.add.name')} />
            <SerialField control={control} setValue={setValue} />
            <PickerField
                control={control}
                name="unitId"
                label={t('equipment.add.unit')}
                options={units.map(({ id, name }) => ({ value: id, label: name }))}
            />
        </BottomSheet>
    );
};

export default AddItemSheet;
