import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { settleConfirmation, useOverlayStore } from '../stores/overlay.store';
import ActionButton from './ActionButton';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import ButtonRow from './ButtonRow';

const cancelConfirmation = () => settleConfirmation(false);

/** Shows the pending `requestConfirmation` call. */
const ConfirmationSheet = () => {
    const { t } = useTranslation();
    const confirmation = useOverlayStore((state) => state.confirmation);
    useEffect(() => cancelConfirmation, []);
    if (!confirmation) {
        return null;
    }
    const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation;
    return (
        <BottomSheet
            title={title}
            onClose={cancelConfirmation}
            footer={
                <ButtonRow>
                    <ActionButton variant="secondary" label={cancelLabel} onPress={cancelConfirmation} />
                    <ActionButton
                        variant={isDestructive ? 'danger' : 'primary'}
                        label={confirmLabel}
                        onPress={() => settleConfirmation(true)}
                    />
                </ButtonRow>
            }
        >
            {message ? <AppText tone="secondary">{message}</AppText> : null}
        </BottomSheet>
    );
};

export default ConfirmationSheet;
