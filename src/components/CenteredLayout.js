import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The frame of the headerless screens: sign-in, PIN entry and crash recovery. */
const CenteredLayout = ({ children }) => {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <View className="absolute inset-0 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
            <ScrollView contentContainerClassName="w-full max-w-[400px] grow justify-center gap-4 self-center px-5 py-4">
                {children}
            </ScrollView>
        </View>
    );
};

export default CenteredLayout;
