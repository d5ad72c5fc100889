import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../stores/connection.store';
import AppIcon from './AppIcon';
import AppText from './AppText';

const OfflineBanner = () => {
    const { t } = useTranslation();
    if (!useIsOffline()) {
        return null;
    }
    return (
        <View role="alert" className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-2">
            <AppIcon name="wifi-off" size={16} tone="warning" />
            <AppText isInBar variant="secondary" tone="warning" className="shrink">
                <AppText isInBar variant="label" tone="warning">
                    {t('common.offline.title')}
                </AppText>
                {` · ${t('common.offline.message')}`}
            </AppText>
        </View>
    );
};

export default OfflineBanner;
