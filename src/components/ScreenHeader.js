import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import IconAction from './IconAction';

const BUTTON_WIDTH = 44;
const TOTAL_PADDING = 12;

/** The title is centred while there is room. `onPressTitle` turns it into a picker button. */
const ScreenHeader = ({ title, onPressTitle, actions }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const actionsWidth = BUTTON_WIDTH * Math.max(actions.length, 1);
    const maxTitleWidth = useWindowDimensions().width - BUTTON_WIDTH - actionsWidth - TOTAL_PADDING;
    const titleText = (
        <AppText isInBar variant="title" role="heading" numberOfLines={2} className="shrink text-center">
            {title}
        </AppText>
    );
    return (
        <View className="min-h-14 flex-row items-center px-1.5">
            <View className="min-w-11 flex-1">
                <IconAction icon="chevron-left" tone="primary" label={t('common.back')} onPress={navigation.goBack} />
            </View>
            <View style={{ maxWidth: maxTitleWidth }}>
                {onPressTitle ? (
                    <Pressable
                        role="button"
                        onPress={onPressTitle}
                        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
                    >
                        {titleText}
                        <AppIcon name="chevron-down" size={16} tone="primary" />
                    </Pressable>
                ) : (
                    titleText
                )}
            </View>
            <View className="flex-1 flex-row justify-end" style={{ minWidth: actionsWidth }}>
                {actions.map((action) => (
                    <IconAction key={action.icon} {...action} />
                ))}
            </View>
        </View>
    );
};

export default ScreenHeader;
