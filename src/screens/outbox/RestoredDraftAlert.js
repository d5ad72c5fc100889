import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import InlineAlert from '../../components/InlineAlert';
import { confirmDiscard } from '../../utils/feedback';

/** Marks a `useDraftForm` form that opened with stored values, and offers an empty one. */
const RestoredDraftAlert = ({ form: { draft, formState }, onRestart }) => {
    const { t } = useTranslation();
    const restartForm = async () => {
        if (await confirmDiscard()) {
            await draft.discard();
            onRestart();
        }
    };
    return draft.isRestored ? (
        <InlineAlert tone="info" icon="rotate-ccw" message={t('outbox.restored')}>
            <ActionButton
                variant="link"
                tone="info"
                label={t('outbox.startOver')}
                isDisabled={formState.isSubmitting}
                onPress={restartForm}
            />
        </InlineAlert>
    ) : null;
};

export default RestoredDraftAlert;
