import { getUnreadQuery } from '../services/notification.service';
import { useManagerId } from '../stores/session.store';
import { useSubscription } from './useSubscription';

/** The newest unread notifications; empty while they load. */
export const useUnreadNotifications = () => {
    const managerId = useManagerId();
    return useSubscription(managerId ? getUnreadQuery(managerId) : null).data ?? [];
};
