import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import MenuSheet from '../../components/MenuSheet';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useIsTablet } from '../../hooks/useIsTablet';

const PHONE_SHORTCUT_COUNT = 4;

const ShortcutButton = ({ icon, label, onPress }) => (
    <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="min-w-11 flex-auto items-center gap-1 px-0.5 py-2.5 active:opacity-60"
    >
        <AppIcon name={icon} size={22} tone="accent" />
        <AppText isInBar variant="caption" className="text-center">
            {label}
        </AppText>
    </Pressable>
);

/** Every feature's `shortcuts`. A phone shows the first few, and the rest under "More". */
const Shortcuts = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const items = useFeatureEntries('shortcuts').map(({ icon, labelKey, route }) => ({
        icon,
        label: t(labelKey),
        onPress: () => navigation.navigate(route),
    }));
    const visibleCount = useIsTablet() ? items.length : PHONE_SHORTCUT_COUNT;
    return (
        <View className="flex-row flex-wrap rounded-lg border border-border bg-surface px-0.5">
            {items.slice(0, visibleCount).map((item) => (
                <ShortcutButton key={item.label} {...item} />
            ))}
            {items.length > visibleCount ? (
                <ShortcutButton icon="grid" label={t('home.more')} onPress={() => setIsMenuOpen(true)} />
            ) : null}
            {isMenuOpen ? (
                <MenuSheet
                    title={t('home.more')}
                    items={items.slice(visibleCount)}
                    onClose={() => setIsMenuOpen(false)}
                />
            ) : null}
        </View>
    );
};

export default Shortcuts;
