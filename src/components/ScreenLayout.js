import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import OfflineBanner from './OfflineBanner';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of a stack screen: header, offline banner, content and pinned footer, clear of the safe area and the
 * keyboard. `actions` lists the props of up to three IconActions; `header` replaces the standard header.
 */
const ScreenLayout = ({ title, subtitle, onPressTitle, actions = [], header, footer, children }) => {
    const { top, right, bottom, left } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
            {header ?? <ScreenHeader title={title} onPressTitle={onPressTitle} actions={actions} />}
            {subtitle ? (
                <AppText isInBar variant="secondary" className="-mt-1.5 px-4 pb-2 text-center">
                    {subtitle}
                </AppText>
            ) : null}
            <OfflineBanner />
            <KeyboardAvoidingView behavior="padding" className="flex-1">
                <View className="flex-1 bg-background">{children}</View>
                {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
            </KeyboardAvoidingView>
            <View className={footer ? 'bg-surface' : 'bg-background'} style={{ height: bottom }} />
        </View>
    );
};

export default ScreenLayout;
