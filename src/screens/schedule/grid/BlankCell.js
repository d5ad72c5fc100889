import { memo } from 'react';
import { Pressable, View } from 'react-native';

/** A grid position with no slot. Tapping it is a shortcut to Add shifts, so screen readers skip it. */
const BlankCell = ({ rowKey, dayIndex, isDisabled, onPress }) => (
    <View className="flex-1 p-[2.5px]">
        <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={isDisabled}
            onPress={() => onPress(rowKey, dayIndex)}
            className="flex-1 rounded-sm active:bg-muted"
        />
    </View>
);

export default memo(BlankCell);
