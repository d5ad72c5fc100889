import { View } from 'react-native';
import { useIsTablet } from '../hooks/useIsTablet';

/** On a tablet, `children` (a list) beside `detail`. On a phone, `children` alone. */
const SplitLayout = ({ detail, children }) => {
    const isTablet = useIsTablet();
    return (
        <View className="flex-1 flex-row">
            <View className={isTablet ? 'w-[46%] max-w-[440px] border-r border-border' : 'flex-1'}>{children}</View>
            {isTablet ? <View className="flex-1">{detail}</View> : null}
        </View>
    );
};

export default SplitLayout;
