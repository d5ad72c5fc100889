import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListSection from '../../components/ListSection';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications';
import NotificationRow from './NotificationRow';

const MAX_ROW_COUNT = 3;

const UnreadSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const notifications = useUnreadNotifications();
    if (notifications.length === 0) {
        return null;
    }
    return (
        <ListSection
            title={t('notifications.unread')}
            action={{ label: t('notifications.seeAll'), onPress: () => navigation.navigate('Notifications') }}
        >
            {notifications.slice(0, MAX_ROW_COUNT).map((notification) => (
                <NotificationRow key={notification.id} notification={notification} />
            ))}
        </ListSection>
    );
};

export default UnreadSection;
