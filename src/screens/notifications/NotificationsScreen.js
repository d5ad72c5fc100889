import { addDaysToDate } from '@smena/functions/domain/time';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications';
import { getNotificationsQuery, markAllNotificationsRead } from '../../services/notification.service';
import { useManagerId } from '../../stores/session.store';
import { getDeviceDate } from '../../utils/deviceDate';
import NotificationRow from './NotificationRow';

const NotificationsScreen = () => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const managerId = useManagerId();
    const today = getDeviceDate(useNow());
    const notifications = usePagedSubscription(getNotificationsQuery(managerId));
    const hasUnread = useUnreadNotifications().length > 0;
    const relativeTitles = {
        [today]: t('notifications.today'),
        [addDaysToDate(today, -1)]: t('notifications.yesterday'),
    };
    const sections = Object.entries(groupBy(notifications.data ?? [], ({ createdAt }) => getDeviceDate(createdAt))).map(
        ([date, data]) => ({
            key: date,
            title:
                relativeTitles[date] ??
                formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonthLong' : 'dayMonthYearLong'),
            data,
        }),
    );
    return (
        <ScreenLayout
            title={t('notifications.title')}
            footer={
                hasUnread ? (
                    <ActionButton
                        requiresConnection
                        variant="secondary"
                        icon="check"
                        label={t('notifications.markAllRead')}
                        onPress={() => markAllNotificationsRead(managerId)}
                    />
                ) : null
            }
        >
            <QueryBoundary queries={[notifications]}>
                <GroupedList
                    sections={sections}
                    renderItem={(notification) => <NotificationRow isDetailed notification={notification} />}
                    onEndReached={notifications.loadMore}
                    emptyState={
                        <MessageState
                            icon="bell"
                            title={t('notifications.empty.title')}
                            message={t('notifications.empty.message')}
                        />
                    }
                />
            </QueryBoundary>
        </ScreenLayout>
    );
};

export default NotificationsScreen;
