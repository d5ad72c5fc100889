import { Pressable, View } from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Spinner from './Spinner';
import { useButtonAction } from './useButtonAction';

const VARIANTS = {
    primary: { classes: 'bg-accent-fill px-3', tone: 'inverse', textVariant: 'button' },
    secondary: { classes: 'border border-border bg-surface px-3', tone: 'primary', textVariant: 'button' },
    danger: { classes: 'border border-border bg-surface px-3', tone: 'danger', textVariant: 'button' },
    stacked: { classes: 'border border-border bg-surface px-1', tone: 'primary', textVariant: 'caption' },
    link: { classes: 'px-2', tone: 'accent', textVariant: 'label' },
};

/**
 * `children` follow the label, or the icon in the `stacked` variant, whose label is under its icon. Other props go to
 * useButtonAction.
 */
const ActionButton = ({
    label,
    variant = 'primary',
    tone = VARIANTS[variant].tone,
    icon,
    iconTone = tone,
    accessibilityLabel = label,
    className = '',
    children,
    ...action
}) => {
    const { isRunning, stateClasses, pressableProps } = useButtonAction(action);
    const isStacked = variant === 'stacked';
    const iconView = isRunning ? <Spinner tone={tone} /> : icon && <AppIcon name={icon} size={16} tone={iconTone} />;
    return (
        <Pressable
            {...pressableProps}
            aria-label={accessibilityLabel}
            className={`min-h-11 min-w-11 items-center justify-center rounded-md active:opacity-70 ${isStacked ? 'py-0.5' : 'flex-row gap-1.5 py-1.5'} ${VARIANTS[variant].classes} ${stateClasses} ${className}`}
        >
            {isStacked ? (
                <View className="min-h-5 flex-row items-center gap-1">
                    {iconView}
                    {children}
                </View>
            ) : (
                iconView
            )}
            <AppText
                isInBar={isStacked}
                variant={VARIANTS[variant].textVariant}
                tone={tone}
                className="shrink text-center"
            >
                {label}
            </AppText>
            {isStacked ? null : children}
        </Pressable>
    );
};

export default ActionButton;
