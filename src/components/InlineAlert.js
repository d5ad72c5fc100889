import { View } from 'react-native';
import { useFontScale } from '../theme/fontScale';
import { TONE_CLASSES } from '../theme/tokens';
import AppIcon from './AppIcon';
import AppText from './AppText';

const MIN_MESSAGE_WIDTH = 128;
/** The actions move under a message that would need more than about three lines beside them. */
const WIDTH_PER_CHARACTER = 3;
const TONE_ICONS = { danger: 'alert-circle', warning: 'alert-triangle', success: 'check-circle' };

/** `children` are trailing actions, such as an ActionButton of the `link` variant. */
const InlineAlert = ({ message, tone = 'danger', icon = TONE_ICONS[tone] ?? 'info', children }) => (
    <View
        className={`min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 rounded-lg px-3 ${TONE_CLASSES[tone].soft}`}
    >
        <View
            role="alert"
            className="shrink grow flex-row items-center gap-2.5 py-2.5"
            style={{ flexBasis: Math.max(MIN_MESSAGE_WIDTH, message.length * WIDTH_PER_CHARACTER) * useFontScale() }}
        >
            <AppIcon name={icon} size={18} tone={tone} />
            <AppText variant="compact" tone={tone} className="flex-1">
                {message}
            </AppText>
        </View>
        {children ? <View className="max-w-full flex-row flex-wrap items-center justify-end">{children}</View> : null}
    </View>
);

export default InlineAlert;
