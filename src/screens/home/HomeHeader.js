import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import IconAction from '../../components/IconAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useManager } from '../../hooks/useOrganization';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications';
import { getDeviceDate } from '../../utils/deviceDate';

const MIN_LARGE_GREETING_WIDTH = 385;

const getDayPeriod = (hour) => {
    if (hour < 4 || hour >= 18) {
        return 'evening';
    }
    return hour < 12 ? 'morning' : 'afternoon';
};

const HomeHeader = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { width, fontScale } = useWindowDimensions();
    const now = useNow();
    const firstName = useManager()?.employeeName.split(' ')[0];
    const hasUnread = useUnreadNotifications().length > 0;
    return (
        <View className="flex-row items-center py-3 pl-4 pr-1.5">
            <View className="flex-1">
                <AppText isInBar variant="secondary">
                    {formatDate(getDeviceDate(now), 'weekdayDayMonthLong')}
                </AppText>
                <AppText
                    isInBar
                    variant={width / fontScale < MIN_LARGE_GREETING_WIDTH ? 'title' : 'display'}
                    role="heading"
                >
                    {[t(`home.greetings.${getDayPeriod(new Date(now).getHours())}`), firstName]
                        .filter(Boolean)
                        .join(', ')}
                </AppText>
            </View>
            <IconAction
                icon="bell"
                label={t('notifications.title')}
                hasIndicator={hasUnread}
                onPress={() => navigation.navigate('Notifications')}
            />
            <IconAction icon="settings" label={t('access.settings')} onPress={() => navigation.navigate('Settings')} />
        </View>
    );
};

export default HomeHeader;
