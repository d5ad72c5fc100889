import { createPushService } from '../../src/services/push.service';
import { getDeviceState } from './deviceState';
import { listTrayMessages, setTrayMessages, takePressedMessage, TEST_PUSH_CHANNEL } from './trayState';

const hasPermission = () => getDeviceState('notificationPermission') === 'granted';

const tray = {
    requestPermission: async () => hasPermission(),
    display: async (message) => hasPermission() && setTrayMessages([message, ...listTrayMessages()]),
    clear: async () => setTrayMessages([]),
    onPress: (handlePress) => {
        const reportPress = () => {
            const message = takePressedMessage();
            return message && handlePress(message);
        };
        window.addEventListener('storage', reportPress);
        reportPress();
    },
};

const watchTestMessages = (managerId, onMessage) => {
    const channel = new BroadcastChannel(TEST_PUSH_CHANNEL);
    channel.addEventListener('message', ({ data }) => onMessage({ ...data, managerId }));
    return () => channel.close();
};

/** The fake PushService. Its tray is on the simulator page, which can also emit test messages. */
export const pushService = createPushService(tray, [watchTestMessages]);
