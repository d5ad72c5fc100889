import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import StatusLabel from '../../components/StatusLabel';
import { getNotificationText } from '../../services/notification.service';
import { useOpenNotification } from './useOpenNotification';

const TYPE_ICONS = {
    lateness: 'clock',
    leave: 'sun',
    schedule: 'calendar',
    swap: 'repeat',
    openshift: 'user-plus',
    bonus: 'gift',
    document: 'file-text',
};

/** `isDetailed` adds the time of arrival and the unread mark. */
const NotificationRow = ({ notification, isDetailed = false }) => {
    const { t, i18n } = useTranslation();
    const openNotification = useOpenNotification();
    const { title, body } = getNotificationText(notification, i18n.language);
    return (
        <ListItem
            leading={<AppIcon name={TYPE_ICONS[notification.type] ?? 'bell'} />}
            title={title}
            subtitle={body}
            hasChevron={!isDetailed}
            trailing={
                isDetailed ? (
                    <>
                        <AppText variant="caption">{lightFormat(notification.createdAt, 'HH:mm')}</AppText>
                        {notification.read ? null : <StatusLabel tone="accent" label={t('notifications.new')} />}
                    </>
                ) : null
            }
            onPress={() => openNotification(notification)}
        />
    );
};

export default NotificationRow;
