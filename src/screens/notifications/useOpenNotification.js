import { CommonActions, useNavigation } from '@react-navigation/native';
import { idSchema } from '@smena/functions/domain/schemas';
import { useTranslation } from 'react-i18next';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { markNotificationRead } from '../../services/notification.service';
import { useManagerId } from '../../stores/session.store';
import { showToast } from '../../utils/feedback';

/** Returns a function that marks a notification or push message as read and opens its target. */
export const useOpenNotification = (createAction = CommonActions.navigate) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const managerId = useManagerId();
    const targets = useFeatureEntries('targets');
    return useStableCallback(({ id, read, targetType, targetId }) => {
        if (id && !read) {
            markNotificationRead(managerId, id).catch((error) =>
                console.warn('notification was not marked as read', error.code),
            );
        }
        const target = targets.find(({ key }) => key === targetType);
        if (target && idSchema.safeParse(targetId).success) {
            navigation.dispatch(createAction(...target.getRoute(targetId)));
        } else {
            showToast(t('notifications.noTarget'), 'info');
        }
    });
};
