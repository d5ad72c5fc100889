import { Pressable, View } from 'react-native';
import AppIcon from './AppIcon';
import Spinner from './Spinner';
import { useButtonAction } from './useButtonAction';

/** An icon-only ActionButton. `label` is its accessible name. */
const IconAction = ({
    icon,
    label,
    isOutlined = false,
    tone = isOutlined ? 'accent' : 'secondary',
    hasIndicator = false,
    ...action
}) => {
    const { isRunning, stateClasses, pressableProps } = useButtonAction(action);
    return (
        <Pressable
            {...pressableProps}
            aria-label={label}
            className={`h-11 w-11 items-center justify-center rounded-md active:opacity-60 ${isOutlined ? 'border border-border bg-surface' : ''} ${stateClasses}`}
        >
            {isRunning ? <Spinner /> : <AppIcon name={icon} size={isOutlined ? 18 : 22} tone={tone} />}
            {hasIndicator ? <View className="absolute right-2 top-2 h-2.5 w-2.5 rounded-full bg-danger" /> : null}
        </Pressable>
    );
};

export default IconAction;
