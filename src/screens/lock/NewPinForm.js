import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../services/pin.service';
import PinPad from './PinPad';

const INITIAL_ENTRY = { pin: '', firstPin: null, hasMismatch: false };

/** Takes a new PIN twice and passes it to `onSubmit`. */
const NewPinForm = ({ title, onSubmit, children }) => {
    const { t } = useTranslation();
    const [{ pin, firstPin, hasMismatch }, setEntry] = useState(INITIAL_ENTRY);
    const [submitPin] = useAsyncAction(onSubmit);

    const handleChange = (nextPin) => {
        if (nextPin.length === firstPin?.length && nextPin !== firstPin) {
            setEntry({ ...INITIAL_ENTRY, hasMismatch: true });
            return;
        }
        setEntry({ pin: nextPin.slice(0, firstPin?.length ?? MAX_PIN_LENGTH), firstPin, hasMismatch: false });
        if (nextPin === firstPin) {
            submitPin(nextPin);
        }
    };
    return (
        <>
            <PinPad
                title={firstPin ? t('access.repeatPin') : title}
                message={t(firstPin ? 'access.repeatPinHint' : 'access.newPinHint')}
                error={hasMismatch ? t('access.pinMismatch') : null}
                pin={pin}
                dotCount={firstPin?.length ?? Math.max(MIN_PIN_LENGTH, pin.length)}
                onChange={handleChange}
            />
            {children}
            {firstPin ? (
                <ActionButton
                    variant="secondary"
                    label={t('access.startOver')}
                    onPress={() => setEntry(INITIAL_ENTRY)}
                />
            ) : (
                <ActionButton
                    label={t('common.continue')}
                    isDisabled={pin.length < MIN_PIN_LENGTH}
                    onPress={() => setEntry({ ...INITIAL_ENTRY, firstPin: pin })}
                />
            )}
        </>
    );
};

export default NewPinForm;
