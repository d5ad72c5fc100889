import { View } from 'react-native';
import ActionButton from './ActionButton';
import AppText from './AppText';

/** `action` holds the props of a link button: `{label, onPress}`. */
const SectionHeader = ({ title, action }) => (
    <View className="flex-row items-center justify-between pb-2 pl-1">
        <AppText variant="label" role="heading" className="shrink">
            {title}
        </AppText>
        {action ? <ActionButton variant="link" className="-my-3" {...action} /> : null}
    </View>
);

export default SectionHeader;
