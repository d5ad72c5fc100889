import { View } from 'react-native';
import { useFontScale } from '../theme/fontScale';
import { TONE_CLASSES } from '../theme/tokens';
import AppText from './AppText';

const LINE_HEIGHT = 18;
const DOT_SIZE = 7;

/** The dot stays beside the first line of a label that wraps. */
const StatusLabel = ({ label, tone = 'secondary' }) => {
    const marginTop = (LINE_HEIGHT * useFontScale() - DOT_SIZE) / 2;
    return (
        <View className="max-w-full shrink flex-row gap-1.5">
            <View
                className={`rounded-full ${TONE_CLASSES[tone].fill}`}
                style={{ width: DOT_SIZE, height: DOT_SIZE, marginTop }}
            />
            <AppText variant="compact" tone={tone} className="shrink">
                {label}
            </AppText>
        </View>
    );
};

export default StatusLabel;
