import { useTranslation } from 'react-i18next';
import MessageState from './MessageState';

/** For a record that was deleted or has left the manager's scope. */
const UnavailableState = () => {
    const { t } = useTranslation();
    return (
        <MessageState
            icon="slash"
            tone="secondary"
            title={t('common.unavailable.title')}
            message={t('common.unavailable.message')}
        />
    );
};

export default UnavailableState;
