import { Pressable } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOffline } from '../stores/connection.store';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Spinner from './Spinner';

const VARIANTS = {
    primary: { classes: 'bg-accent-fill px-3', tone: 'inverse', textVariant: 'button' },
    secondary: { classes: 'border border-border bg-surface px-3', tone: 'primary', textVariant: 'button' },
    danger: { classes: 'border border-border bg-surface px-3', tone: 'danger', textVariant: 'button' },
    link: { classes: 'px-2', tone: 'accent', textVariant: 'label' },
};

/**
 * While a promise from `onPress` is pending the button shows a spinner and ignores presses. `requiresConnection`
 * disables it offline. `children` follow the label.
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
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={isRunning}
            disabled={isUnavailable || isRunning}
            onPress={() => runAction()}
            className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-md py-1.5 active:opacity-70 ${VARIANTS[variant].classes} ${isUnavailable ? 'opacity-40' : ''} ${className}`}
        >
            {isRunning ? <Spinner tone={tone} /> : null}
            {icon && !isRunning ? <AppIcon name={icon} size={16} tone={iconTone} /> : null}
            <AppText variant={VARIANTS[variant].textVariant} tone={tone} className="shrink text-center">
                {label}
            </AppText>
            {children}
        </Pressable>
    );
};

export default ActionButton;
