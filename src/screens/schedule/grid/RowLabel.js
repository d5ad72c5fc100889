import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import AppText from '../../../components/AppText';

const RowLabel = ({ rowKey, startTime, endTime, roleName, isDisabled, onPress }) => {
    const { t } = useTranslation();
    const isOnTheHour = startTime.endsWith(':00') && endTime.endsWith(':00');
    return (
        <Pressable
            role="button"
            aria-label={t('schedule.editRow', { row: `${startTime}–${endTime} ${roleName}` })}
            disabled={isDisabled}
            onPress={() => onPress(rowKey)}
            className="flex-1 justify-center pl-2 active:bg-muted"
        >
            <AppText variant={isOnTheHour ? 'label' : 'caption'} tone="primary">
                {isOnTheHour ? `${startTime.slice(0, 2)}–${endTime.slice(0, 2)}` : `${startTime}–\n${endTime}`}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
                {roleName}
            </AppText>
        </Pressable>
    );
};

export default memo(RowLabel);
