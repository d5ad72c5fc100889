import { Pressable, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import { TONE_CLASSES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const STEM_HEIGHT = 10;

const LocationPin = ({ pin: { name, condition, hasLabel, offset }, onPress }) => {
    const { tone, icon, label } = condition;
    const { fill, soft } = TONE_CLASSES[tone];
    const { colors } = useTheme();
    return (
        <View pointerEvents="box-none" collapsable={false} className="items-center">
            <Pressable
                role="button"
                aria-label={`${name}: ${label}`}
                onPress={onPress}
                className="min-h-11 min-w-11 items-center justify-end active:opacity-70"
            >
                <View
                    className={`min-h-8 flex-row items-center gap-1 rounded-full border px-2 ${soft}`}
                    style={{ borderColor: colors[tone] }}
                >
                    <AppIcon name={icon} size={14} tone={tone} />
                    {hasLabel ? (
                        <AppText variant="label" tone={tone} numberOfLines={1} isInBar className="max-w-20">
                            {name}
                        </AppText>
                    ) : null}
                </View>
            </Pressable>
            <View className={`w-0.5 ${fill}`} style={{ height: STEM_HEIGHT + offset }} />
            <View className={`h-1.5 w-1.5 rounded-full ${fill}`} />
        </View>
    );
};

export default LocationPin;
