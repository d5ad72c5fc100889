import { View } from 'react-native';
import AppIcon from './AppIcon';

const AppLogo = () => (
    <View className="h-[60px] w-[60px] items-center justify-center rounded-xl bg-accent-fill">
        <AppIcon name="calendar" size={28} tone="inverse" />
    </View>
);

export default AppLogo;
