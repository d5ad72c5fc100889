import NotificationsScreen from './NotificationsScreen';
import PushListener from './PushListener';
import UnreadSection from './UnreadSection';

export default {
    screens: { Notifications: NotificationsScreen },
    homeSections: [{ key: 'unread', order: 40, Component: UnreadSection }],
    sessionTasks: [{ key: 'push', order: 10, Component: PushListener }],
};
