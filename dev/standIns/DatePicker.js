import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../src/components/ActionButton';
import BottomSheet from '../../src/components/BottomSheet';
import { useTheme } from '../../src/theme/useTheme';

const DatePicker = ({ title, date, onSelect, onClose }) => {
    const { t } = useTranslation();
    const { scheme } = useTheme();
    const [value, setValue] = useState(date);
    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={<ActionButton label={t('common.done')} isDisabled={!value} onPress={() => onSelect(value)} />}
        >
            <input
                type="date"
                aria-label={title}
                className="h-12 rounded-md border border-border bg-surface px-3 font-regular text-base text-primary"
                style={{ colorScheme: scheme }}
                defaultValue={date}
                onChange={(event) => setValue(event.target.value)}
            />
        </BottomSheet>
    );
};

export default DatePicker;
