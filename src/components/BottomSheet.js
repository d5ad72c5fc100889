import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../hooks/useIsTablet';
import { confirmDiscard } from '../utils/feedback';
import AppText from './AppText';
import IconAction from './IconAction';
import OfflineBanner from './OfflineBanner';
import Overlay from './Overlay';
import ScreenFooter from './ScreenFooter';
import ScrollContent from './ScrollContent';

/**
 * A bottom sheet on a phone and a centred dialog on a tablet; it is open while mounted. `isDirty` asks before
 * closing. `hasList` gives it a fixed height and leaves scrolling and padding to `children`.
 */
const BottomSheet = ({ title, subtitle, onClose, footer, isDirty = false, hasList = false, children }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const insets = useSafeAreaInsets();
    const requestClose = () => {
        if (isDirty) {
            confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
        } else {
            onClose();
        }
    };
    return (
        <Overlay onClose={requestClose}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={requestClose}
                className="absolute inset-0 bg-scrim opacity-50"
            />
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                className={`flex-1 ${isTablet ? 'items-center justify-center' : 'justify-end'}`}
            >
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={requestClose}
                    style={[
                        { marginTop: insets.top + 16 },
                        isTablet
                            ? { marginBottom: insets.bottom + 16 }
                            : { paddingLeft: insets.left, paddingRight: insets.right },
                    ]}
                    className={`w-full shrink overflow-hidden border-border bg-background ${isTablet ? 'max-w-[520px] rounded-xl border' : 'rounded-t-xl border-t'} ${hasList ? 'h-[85%]' : ''}`}
                >
                    <View className="flex-row items-start pl-4 pr-1.5 pt-1.5">
                        <View className="flex-1 pt-2.5">
                            <AppText isInBar={hasList} variant="title" role="heading">
                                {title}
                            </AppText>
                            {subtitle ? (
                                <AppText isInBar={hasList} variant="secondary">
                                    {subtitle}
                                </AppText>
                            ) : null}
                        </View>
                        <IconAction icon="x" label={t('common.close')} onPress={requestClose} />
                    </View>
                    <OfflineBanner />
                    {hasList ? <View className="flex-1">{children}</View> : <ScrollContent>{children}</ScrollContent>}
                    {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
                    {isTablet ? null : (
                        <View className={footer ? 'bg-surface' : ''} style={{ height: insets.bottom }} />
                    )}
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
};

export default BottomSheet;
