import { useTranslation } from 'react-i18next';
import MessageState from './MessageState';

/** For data that the device does not have while it is offline. */
const NotCachedState = () => {
    const { t } = useTranslation();
    return (
        <MessageState
            icon="wifi-off"
            tone="warning"
            title={t('common.notCached.title')}
            message={t('common.notCached.message')}
        />
    );
};

export default NotCachedState;
