import DateTimePicker from '@react-native-community/datetimepicker';
import { getIntlLocale } from '@smena/functions/domain/formatting';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import ActionButton from '../components/ActionButton';
import BottomSheet from '../components/BottomSheet';
import { useStableCallback } from '../hooks/useStableCallback';
import { useLockStore } from '../stores/lock.store';
import { useTheme } from '../theme/useTheme';

/** Android shows its own dialog. On iOS the picker is a view, so it needs a sheet. */
const DatePicker = ({ title, date, onSelect, onClose }) => {
    const { t, i18n } = useTranslation();
    const { scheme, colors } = useTheme();
    const isLocked = useLockStore((state) => state.isLocked);
    const [value, setValue] = useState(() => parseISO(date));
    // The Android dialog reopens, and loses its selection, whenever a handler's identity changes.
    const selectValue = useStableCallback((_event, selected) => onSelect(lightFormat(selected, 'yyyy-MM-dd')));
    const dismissDialog = useStableCallback(onClose);

    if (Platform.OS === 'android') {
        // The dialog is a window of its own, which would stay above the lock screen. Unmounting dismisses it.
        return isLocked ? null : (
            <DateTimePicker
                mode="date"
                value={value}
                firstDayOfWeek={1}
                positiveButton={{ label: t('common.done') }}
                negativeButton={{ label: t('common.cancel') }}
                onValueChange={selectValue}
                onDismiss={dismissDialog}
            />
        );
    }
    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={<ActionButton label={t('common.done')} onPress={() => selectValue(null, value)} />}
        >
            <DateTimePicker
                mode="date"
                display="inline"
                value={value}
                locale={getIntlLocale(i18n.language)}
                themeVariant={scheme}
                accentColor={colors.accent}
                onValueChange={(_event, selected) => setValue(selected)}
            />
        </BottomSheet>
    );
};

export default DatePicker;
