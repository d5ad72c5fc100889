import { View } from 'react-native';
import { TONE_CLASSES } from '../theme/tokens';
import AppText from './AppText';

const CountBadge = ({ count, tone = 'accent' }) => (
    <View className={`min-w-6 items-center rounded-full px-1.5 py-0.5 ${TONE_CLASSES[tone].soft}`}>
        <AppText isInBar variant="label" tone={tone}>
            {count > 99 ? '99+' : count}
        </AppText>
    </View>
);

export default CountBadge;
