import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import CenteredLayout from '../../components/CenteredLayout';
import Overlay from '../../components/Overlay';

/** A keypad above the current screen, with a Cancel button. */
const PinOverlay = ({ onCancel, children }) => {
    const { t } = useTranslation();
    return (
        <Overlay onClose={onCancel}>
            <CenteredLayout>
                {children}
                <ActionButton variant="link" className="self-center" label={t('common.cancel')} onPress={onCancel} />
            </CenteredLayout>
        </Overlay>
    );
};

export default PinOverlay;
