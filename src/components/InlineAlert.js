import { View } from 'react-native';
import { TONE_CLASSES } from '../theme/tokens';
import AppIcon from './AppIcon';
import AppText from './AppText';

const TONE_ICONS = { danger: 'alert-circle', warning: 'alert-triangle', success: 'check-circle' };

/** `children` are trailing actions, such as an ActionButton of the `link` variant. */
const InlineAlert = ({ message, tone = 'danger', icon = TONE_ICONS[tone] ?? 'info', children }) => (
    <View
        className={`min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 rounded-lg px-3 ${TONE_CLASSES[tone].soft}`}
    >
        <View role="alert" className="shrink grow basis-32 flex-row items-center gap-2.5 py-2.5">
            <AppIcon name={icon} size={18} tone={tone} />
            <AppText variant="compact" tone={tone} className="flex-1">
                {message}
            </AppText>
        </View>
        {children ? <View className="flex-row items-center">{children}</View> : null}
    </View>
);

export default InlineAlert;
