import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import MessageState from './MessageState';

/** A failure with a Retry button. `children` are further buttons. */
const ErrorState = ({ title, message, onRetry, children }) => {
    const { t } = useTranslation();
    return (
        <MessageState icon="alert-circle" tone="danger" title={title} message={message}>
            <ActionButton label={t('common.retry')} onPress={onRetry} />
            {children}
        </MessageState>
    );
};

export default ErrorState;
