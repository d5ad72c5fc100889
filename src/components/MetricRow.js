import { Pressable, View } from 'react-native';
import AppText from './AppText';

/** @param {{metrics: {label: string, value: string | number, tone?: string, onPress?: () => void}[]}} props */
const MetricRow = ({ metrics }) => (
    <View className="flex-row py-2.5">
        {metrics.map(({ label, value, tone, onPress }, index) => {
            const Container = onPress ? Pressable : View;
            return (
                <Container
                    key={label}
                    accessible
                    role={onPress ? 'button' : 'group'}
                    aria-label={`${label}: ${value}`}
                    onPress={onPress}
                    className={`min-h-11 min-w-[20%] flex-auto items-center px-1 ${index > 0 ? 'border-l border-divider' : ''} ${onPress ? 'active:opacity-60' : ''}`}
                >
                    <AppText variant="figure" tone={tone}>
                        {value}
                    </AppText>
                    <AppText variant="caption" className="text-center">
                        {label}
                    </AppText>
                </Container>
            );
        })}
    </View>
);

export default MetricRow;
