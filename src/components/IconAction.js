import { Pressable, View } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOffline } from '../stores/connection.store';
import AppIcon from './AppIcon';
import Spinner from './Spinner';

/** An icon-only ActionButton. `label` is its accessible name. */
const IconAction = ({
    icon,
    label,
    onPress,
    isOutlined = false,
    tone = isOutlined ? 'accent' : 'secondary',
    hasIndicator = false,
    isDisabled = false,
    requiresConnection = false,
}) => {
    const [runAction, isRunning] = useAsyncAction(onPress);
    const isUnavailable = (useIsOffline() && requiresConnection) || isDisabled;
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isUnavailable || isRunning}
            onPress={() => runAction()}
            className={`h-11 w-11 items-center justify-center rounded-md active:opacity-60 ${isOutlined ? 'border border-border bg-surface' : ''} ${isUnavailable ? 'opacity-40' : ''}`}
        >
            {isRunning ? <Spinner /> : <AppIcon name={icon} size={isOutlined ? 18 : 22} tone={tone} />}
            {hasIndicator ? <View className="absolute right-2 top-2 h-2.5 w-2.5 rounded-full bg-danger" /> : null}
        </Pressable>
    );
};

export default IconAction;
