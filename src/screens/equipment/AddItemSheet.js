import { newItemSchema } from '@smena/functions/domain/equipment';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import PickerField from '../../components/PickerField';
import TextInputField from '../../components/TextInputField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useUnits } from '../../hooks/useOrganization';
import { createItem } from '../../services/equipment.service';
import { useSessionStore } from '../../stores/session.store';
import { describeError, showToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import SerialField from './SerialField';

/** With `unknownSerial`, offers to add the item that a scan did not find. `onAdded` receives `{itemId, serial}`. */
const AddItemSheet = ({ unknownSerial, unitId, onAdded, onClose, onRestart }) => {
    const { t } = useTranslation();
    const { records: units } = useUnits();
    const ownUnitId = useSessionStore((state) => state.session?.unitIds[0]);
    const form = useDraftForm(
        newItemSchema,
        { name: '', serial: unknownSerial ?? '', unitId: unitId ?? ownUnitId },
        { command: 'createEquipmentItem', params: { serial: unknownSerial ?? undefined }, onApplied: onClose },
    );
    const { control, handleSubmit, setValue, setError, draft } = form;
    const closeSheet = () => draft.discard().then(onClose);
    const submitForm = handleSubmit(async (item) => {
        try {
            const { itemId } = await draft.submit(() => createItem(item));
            showToast(t('equipment.add.done', { name: item.name }));
            await closeSheet();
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
            isDirty={draft.isDirty}
            onClose={closeSheet}
            footer={<ActionButton requiresConnection label={t('equipment.add.submit')} onPress={submitForm} />}
        >
            <RestoredDraftAlert form={form} onRestart={onRestart} />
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

export default withRestart(AddItemSheet);
