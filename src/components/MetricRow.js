import { Pressable, View } from 'react-native';
import { useHasLargeText, useIsNarrow } from '../hooks/useIsNarrow';
import AppText from './AppText';

const COLUMNS = { frame: 'flex-row py-2.5', metric: 'flex-1 px-1', divider: 'border-l', label: 'text-center' };
const UNEVEN_COLUMNS = { ...COLUMNS, metric: 'min-w-[20%] flex-auto px-1' };
const ROWS = { frame: 'px-3.5', metric: 'flex-row-reverse gap-2', divider: 'border-t', label: 'flex-1' };

/**
 * Figures in columns or, with large text, in rows.
 *
 * @param {{metrics: {label: string, value: string | number, tone?: string, onPress?: () => void}[]}} props
 */
const MetricRow = ({ metrics }) => {
    const columnClasses = useIsNarrow() ? UNEVEN_COLUMNS : COLUMNS;
    const classes = useHasLargeText() ? ROWS : columnClasses;
    return (
        <View className={classes.frame}>
            {metrics.map(({ label, value, tone, onPress }, index) => {
                const Container = onPress ? Pressable : View;
                return (
                    <Container
                        key={label}
                        accessible
                        role={onPress ? 'button' : 'group'}
                        aria-label={`${label}: ${value}`}
                        onPress={onPress}
                        className={`min-h-11 items-center border-divider ${classes.metric} ${index > 0 ? classes.divider : ''} ${onPress ? 'active:opacity-60' : ''}`}
                    >
                        <AppText variant="figure" tone={tone}>
                            {value}
                        </AppText>
                        <AppText variant="caption" className={classes.label}>
                            {label}
                        </AppText>
                    </Container>
                );
            })}
        </View>
    );
};

export default MetricRow;
