import { Children } from 'react';
import { View } from 'react-native';

/** Buttons side by side. They share the width, and wrap when their labels do not fit. */
const ButtonRow = ({ children }) => {
    const buttons = Children.toArray(children);
    return (
        <View className="flex-row flex-wrap gap-2">
            {buttons.map((button) => (
                <View key={button.key} className={`max-w-full grow ${buttons.length === 2 ? 'min-w-[45%]' : ''}`}>
                    {button}
                </View>
            ))}
        </View>
    );
};

export default ButtonRow;
