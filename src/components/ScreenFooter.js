import { View } from 'react-native';

/** The bar of a screen's or pane's main actions. */
const ScreenFooter = ({ children }) => (
    <View className="border-t border-border bg-surface">
        <View className="w-full max-w-[720px] gap-2 self-center px-4 py-3">{children}</View>
    </View>
);

export default ScreenFooter;
