import { View } from 'react-native';
import { TONE_CLASSES } from '../theme/tokens';
import AppText from './AppText';

const StatusLabel = ({ label, tone = 'secondary' }) => (
    <View className="max-w-full shrink flex-row items-center gap-1.5">
        <View className={`h-[7px] w-[7px] rounded-full ${TONE_CLASSES[tone].fill}`} />
        <AppText variant="compact" tone={tone} className="shrink">
            {label}
        </AppText>
    </View>
);

export default StatusLabel;
