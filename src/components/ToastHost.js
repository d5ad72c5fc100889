import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import InlineAlert from './InlineAlert';

/** Clears a footer with two rows of buttons. */
const FOOTER_CLEARANCE = 132;

const TOAST_RENDERERS = {
    message: ({ isVisible, text1, props }) =>
        isVisible ? (
            <View className="w-[92%] max-w-[480px] overflow-hidden rounded-lg border border-border">
                <InlineAlert tone={props.tone} message={text1} />
            </View>
        ) : null,
};

const ToastHost = () => (
    <Toast
        config={TOAST_RENDERERS}
        type="message"
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + FOOTER_CLEARANCE}
    />
);

export default ToastHost;
