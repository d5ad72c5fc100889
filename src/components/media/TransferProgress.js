import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

const TransferProgress = ({ label, fraction }) => {
    const { formatNumber } = useFormatters();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="gap-1 py-1"
        >
            <View className="flex-row justify-between gap-2">
                <AppText variant="secondary" className="shrink">
                    {label}
                </AppText>
                <AppText variant="secondary">{formatNumber(fraction, { style: 'percent' })}</AppText>
            </View>
            <View className="h-1.5 overflow-hidden rounded-full bg-divider">
                <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
            </View>
        </View>
    );
};

export default TransferProgress;
