import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import TextInputField from '../../components/TextInputField';
import SerialScanner from './SerialScanner';

/** The `serial` field of a form, typed or scanned. */
const SerialField = ({ control, setValue }) => {
    const { t } = useTranslation();
    const [isScanning, setIsScanning] = useState(false);
    return (
        <>
            <TextInputField
                control={control}
                name="serial"
                label={t('equipment.serial')}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                trailing={
                    <ActionButton
                        variant="secondary"
                        icon="maximize"
                        iconTone="accent"
                        label={t('equipment.scan.action')}
                        className="self-stretch"
                        onPress={() => setIsScanning(true)}
                    />
                }
            />
            {isScanning ? (
                <SerialScanner
                    onScan={(serial) => setValue('serial', serial, { shouldDirty: true, shouldValidate: true })}
                    onClose={() => setIsScanning(false)}
                />
            ) : null}
        </>
    );
};

export default SerialField;
