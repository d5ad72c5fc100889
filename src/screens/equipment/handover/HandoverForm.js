import { useNavigation } from '@react-navigation/native';
import {
    findHandoverRefusal,
    findItemBySerial,
    getSerialKey,
    MAX_HANDOVER_PHOTO_COUNT,
} from '@smena/functions/domain/equipment';
import { getFullName } from '@smena/functions/domain/records';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import ButtonRow from '../../../components/ButtonRow';
import EmployeePickerField from '../../../components/EmployeePickerField';
import InlineAlert from '../../../components/InlineAlert';
import AttachmentField from '../../../components/media/AttachmentField';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useEmployees } from '../../../hooks/useOrganization';
import { useIsOffline } from '../../../stores/connection.store';
import { requestConfirmation } from '../../../stores/overlay.store';
import { showToast } from '../../../utils/feedback';
import { joinDetails } from '../../../utils/text';
import RestoredDraftAlert from '../../outbox/RestoredDraftAlert';
import AddItemSheet from '../AddItemSheet';
import SerialField from '../SerialField';
import { useItems } from '../useItems';
import ConditionField from './ConditionField';
import MatchedItem from './MatchedItem';
import UnknownSerial from './UnknownSerial';
import { useHandoverDraft } from './useHandoverDraft';

const HandoverForm = ({ kind, initialValues, onRestart }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const { items, queries } = useItems();
    const draft = useHandoverDraft(kind, initialValues);
    const { values, photos } = draft;
    const { control, setValue, handleSubmit, formState } = draft.form;
    const { isSubmitted, isSubmitting } = formState;
    const [isAddingItem, setIsAddingItem] = useState(false);
    const closeScreen = useCloseScreen();

    const isIssue = kind === 'issue';
    const recipient = useEmployees().byId.get(values.employeeId);
    const isRecipientInactive = isIssue && recipient?.active === false;
    const item = useMemo(() => findItemBySerial(items, values.serial), [items, values.serial]);
    const employeeId = isIssue ? values.employeeId : (item?.holderId ?? '');
    // The item's new status arrives before the response to this form's own command.
    const refusal = item && !isSubmitting ? findHandoverRefusal(kind, item, employeeId) : null;
    const isBlocked = Boolean(refusal) || isRecipientInactive || (!item && getSerialKey(values.serial) !== '');

    const setSerial = (serial) => setValue('serial', serial, { shouldDirty: true, shouldValidate: true });
    const discardPhotos = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('equipment.handover.cancel.title'),
            message: t('equipment.handover.cancel.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await draft.discard();
            closeScreen();
        }
    };
    const submitForm = handleSubmit(async (fields) => {
        if (photos.length > 0) {
            const title = joinDetails(item.name, isIssue ? getFullName(recipient ?? {}) : item.holderName);
            await draft.submit({ ...fields, serial: item.serial, employeeId }, title);
            showToast(t(`equipment.${kind}.done`));
            closeScreen();
        }
    });
    return (
        <>
            <ScrollContent>
                {isOffline ? <InlineAlert tone="info" message={t('equipment.handover.offline')} /> : null}
                <RestoredDraftAlert form={draft.form} onRestart={onRestart} />
                {isIssue ? <EmployeePickerField control={control} name="employeeId" /> : null}
                {isRecipientInactive ? <InlineAlert message={t('equipment.issue.inactive')} /> : null}
                <SerialField control={control} setValue={setValue} />
                <QueryBoundary queries={values.serial ? queries : []}>
                    {item ? (
                        <MatchedItem item={item} refusal={refusal} />
                    ) : (
                        <UnknownSerial
                            serial={values.serial}
                            candidates={items.filter((other) => !findHandoverRefusal(kind, other, other.holderId))}
                            onSelect={setSerial}
                            onAdd={() => setIsAddingItem(true)}
                        />
                    )}
                </QueryBoundary>
                {isIssue ? null : <ConditionField control={control} setValue={setValue} />}
                <AttachmentField
                    label={t('equipment.photos.label')}
                    hint={t('equipment.photos.hint')}
                    error={isSubmitted && !isSubmitting && photos.length === 0 ? t('equipment.photos.required') : null}
                    files={photos}
                    maxCount={MAX_HANDOVER_PHOTO_COUNT}
                    getFileLabel={(number) => t('equipment.photos.photo', { number })}
                    isDisabled={isSubmitting}
                    onAdd={draft.addPhoto}
                    onRemove={draft.removePhoto}
                />
            </ScrollContent>
            <ScreenFooter>
                <ButtonRow>
                    <ActionButton
                        variant="secondary"
                        label={t('common.cancel')}
                        isDisabled={isSubmitting}
                        onPress={photos.length > 0 ? discardPhotos : navigation.goBack}
                    />
                    <ActionButton
                        requiresConnection
                        label={t(`equipment.${kind}.confirm`)}
                        isDisabled={isBlocked}
                        onPress={submitForm}
                    />
                </ButtonRow>
            </ScreenFooter>
            {isAddingItem ? (
                <AddItemSheet
                    unknownSerial={values.serial.trim()}
                    unitId={recipient?.homeUnitId}
                    onAdded={({ serial }) => setSerial(serial)}
                    onClose={() => setIsAddingItem(false)}
                />
            ) : null}
        </>
    );
};

export default HandoverForm;
