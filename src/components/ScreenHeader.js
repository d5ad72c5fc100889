import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import IconAction from './IconAction';

/** `onPressTitle` turns the title into a picker button. */
const ScreenHeader = ({ title, onPressTitle, actions }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const titleText = (
        <AppText variant="title" role="heading" numberOfLines={2} className="shrink text-center">
            {title}
        </AppText>
    );
    return (
        <View className="min-h-14 flex-row items-center px-1.5">
            <View className="min-w-11 shrink-[100] grow basis-[132px]">
                <IconAction icon="chevron-left" tone="primary" label={t('common.back')} onPress={navigation.goBack} />
            </View>
            {onPressTitle ? (
                <Pressable
                    role="button"
                    onPress={onPressTitle}
                    className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
                >
                    {titleText}
                    <AppIcon name="chevron-down" size={16} tone="primary" />
                </Pressable>
            ) : (
                titleText
            )}
            <View
                className="shrink-[100] grow basis-[132px] flex-row justify-end"
                style={{ minWidth: 44 * Math.max(actions.length, 1) }}
            >
                {actions.map((action) => (
                    <IconAction key={action.icon} {...action} />
                ))}
            </View>
        </View>
    );
};

export default ScreenHeader;
