import { escape } from 'es-toolkit/string';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import i18n from '../i18n';

/** @type {import('../services/push.service').SystemTray} */
export const systemTray = {
    requestPermission: async () =>
        (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    display: async (message) => {
        const channelId = await notifee.createChannel({
            id: 'team',
            name: i18n.t('notifications.title'),
            importance: AndroidImportance.HIGH,
        });
        // Android renders a notification's texts as HTML.
        const encodeText = Platform.OS === 'android' ? escape : String;
        await notifee.displayNotification({
            title: encodeText(message.title),
            body: encodeText(message.body),
            data: { message: JSON.stringify(message) },
            android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        });
    },
    clear: () => notifee.cancelAllNotifications(),
    onPress: (handlePress) => {
        const openNotification = (notification) =>
            notification?.data?.message && handlePress(JSON.parse(notification.data.message));
        const handleEvent = async ({ type, detail }) => {
            if (type === EventType.PRESS) {
                openNotification(detail.notification);
            }
        };
        notifee.onForegroundEvent(handleEvent);
        notifee.onBackgroundEvent(handleEvent);
        // iOS reports the tap that launched the app as a foreground event.
        if (Platform.OS === 'android') {
            notifee.getInitialNotification().then((initial) => openNotification(initial?.notification));
        }
    },
};
