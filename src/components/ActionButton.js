import { Pressable, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOffline } from '../stores/connection.store';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Spinner from './Spinner';

const VARIANTS = {
    primary: { classes: 'bg-accent-fill px-3', tone: 'inverse', textVariant: 'button' },
    secondary: { classes: 'border border-border bg-surface px-3', tone: 'primary', textVariant: 'button' },
    danger: { classes: 'border border-border bg-surface px-3', tone: 'danger', textVariant: 'button' },
    stacked: { classes: 'border border-border bg-surface px-1', tone: 'primary', textVariant: 'caption' },
    link: { classes: 'px-2', tone: 'accent', textVariant: 'label' },
};

/**
 * While a promise from `onPress` is pending the button shows a spinner and ignores presses. `requiresConnection`
 * disables it offline. `children` follow the label, or the icon in the `stacked` variant, whose label is under its icon.
 */
const ActionButton = ({
    label,
    onPress,
    variant = 'primary',
    tone = VARIANTS[variant].tone,
    icon,
    iconTone = tone,
    isDisabled = false,
    requiresConnection = false,
    accessibilityLabel = label,
    className = '',
    children,
}) => {
    const [runAction, isRunning] = useAsyncAction(onPress);
    const isUnavailable = (useIsOffline() && requiresConnection) || isDisabled;
    const isStacked = variant === 'stacked';
    const iconView = isRunning ? <Spinner tone={tone} /> : icon && <AppIcon name={icon} size={16} tone={iconTone} />;
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={isRunning}
            disabled={isUnavailable || isRunning}
            onPress={() => runAction()}
            className={`min-h-11 items-center justify-center rounded-md active:opacity-70 ${isStacked ? 'py-0.5' : 'flex-row gap-1.5 py-1.5'} ${VARIANTS[variant].classes} ${isUnavailable ? 'opacity-40' : ''} ${className}`}
        >
            {isStacked ? (
                <View className="min-h-5 flex-row items-center gap-1">
                    {iconView}
                    {children}
                </View>
            ) : (
                iconView
            )}
            <AppText variant={VARIANTS[variant].textVariant} tone={tone} className="shrink text-center">
                {label}
            </AppText>
            {isStacked ? null : children}
        </Pressable>
    );
};

export default ActionButton;
