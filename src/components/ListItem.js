import { Pressable, View } from 'react-native';
import { useHasLargeText } from '../hooks/useIsNarrow';
import AppIcon from './AppIcon';
import AppText from './AppText';

/**
 * `children` go under the subtitle, and `trailing` beside it unless the text is large. `actions` are buttons outside
 * the pressable area. Other props, such as `role` and `aria-checked`, go to the Pressable.
 */
const ListItem = ({
    title,
    subtitle,
    icon,
    tone,
    leading,
    trailing,
    actions,
    onPress,
    hasChevron = Boolean(onPress) && !actions,
    hasCheckmark = false,
    isSelected = false,
    isDisabled = false,
    children,
    ...pressableProps
}) => {
    const hasLargeText = useHasLargeText();
    const contentClasses = 'min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-2';
    const content = (
        <>
            {icon ? <AppIcon name={icon} tone={tone} /> : leading}
            <View className="flex-1">
                <AppText variant="strong" tone={tone}>
                    {title}
                </AppText>
                {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                {children}
                {trailing && hasLargeText ? (
                    <View className="flex-row flex-wrap items-center gap-x-3">{trailing}</View>
                ) : null}
            </View>
            {hasCheckmark ? <AppIcon name="check" tone="accent" /> : null}
            {trailing && !hasLargeText ? <View className="max-w-[45%] items-end">{trailing}</View> : null}
            {hasChevron ? <AppIcon name="chevron-right" size={18} tone="tertiary" /> : null}
        </>
    );
    return (
        <View className={`flex-row items-center ${isSelected ? 'bg-accent-soft' : ''}`}>
            {onPress ? (
                <Pressable
                    role="button"
                    disabled={isDisabled}
                    onPress={() => onPress()}
                    className={`${contentClasses} active:bg-muted ${isDisabled ? 'opacity-40' : ''}`}
                    {...pressableProps}
                >
                    {content}
                </Pressable>
            ) : (
                <View className={contentClasses}>{content}</View>
            )}
            {actions ? <View className="flex-row items-center gap-2 py-1 pr-3">{actions}</View> : null}
        </View>
    );
};

export default ListItem;
