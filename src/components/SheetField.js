import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useFieldError } from '../hooks/useValidatedForm';
import AppIcon from './AppIcon';
import AppText from './AppText';
import FieldFrame from './FieldFrame';

/** A form field whose value is chosen in a sheet. `renderSheet` receives `{title, value, onSelect, onClose}`. */
const SheetField = ({ control, name, label, hint, icon, formatValue, renderSheet, onChange }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const error = useFieldError(fieldState);
    const [isOpen, setIsOpen] = useState(false);
    const valueText = formatValue(field.value);
    const onClose = () => setIsOpen(false);
    const onSelect = (value) => {
        onClose();
        field.onChange(value);
        onChange?.(value);
    };
    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <Pressable
                role="button"
                aria-label={`${label}: ${valueText || t('common.choose')}`}
                onPress={() => setIsOpen(true)}
                className={`min-h-12 flex-row items-center gap-2 rounded-md border bg-surface px-3.5 py-2 active:opacity-70 ${error ? 'border-danger' : 'border-border'}`}
            >
                <AppText tone={valueText ? 'primary' : 'tertiary'} className="flex-1">
                    {valueText || t('common.choose')}
                </AppText>
                <AppIcon name={icon} size={18} tone="tertiary" />
            </Pressable>
            {isOpen ? renderSheet({ title: label, value: field.value, onSelect, onClose }) : null}
        </FieldFrame>
    );
};

export default SheetField;
