import { View } from 'react-native';
import { TONE_CLASSES } from '../theme/tokens';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** An empty, error or offline state. `children` are the buttons for the next step. */
const MessageState = ({ icon, tone = 'accent', title, message, children }) => (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
        <View className={`mb-1 h-14 w-14 items-center justify-center rounded-full ${TONE_CLASSES[tone].soft}`}>
            <AppIcon name={icon} size={24} tone={tone} />
        </View>
        <AppText variant="title" className="text-center">
            {title}
        </AppText>
        {message ? (
            <AppText tone="secondary" className="max-w-[360px] text-center">
                {message}
            </AppText>
        ) : null}
        {children ? <View className="mt-3 w-full max-w-[280px] gap-2">{children}</View> : null}
    </View>
);

export default MessageState;
