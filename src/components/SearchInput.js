import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useHasLargeText } from '../hooks/useIsNarrow';
import { MAX_FONT_SCALE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import AppIcon from './AppIcon';
import IconAction from './IconAction';

const SearchInput = ({ label, value, onChange }) => {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const { colors, scheme } = useTheme();
    return (
        <View className="flex-row items-center gap-2 rounded-md border border-border bg-surface pl-3">
            <AppIcon name="search" size={16} tone="tertiary" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={hasLargeText ? t('common.search') : label}
                placeholderTextColor={colors.tertiary}
                keyboardAppearance={scheme}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-h-11 min-w-0 flex-1 font-regular text-[15px] text-primary"
            />
            {value ? (
                <IconAction icon="x" tone="tertiary" label={t('common.clearSearch')} onPress={() => onChange('')} />
            ) : null}
        </View>
    );
};

export default SearchInput;
