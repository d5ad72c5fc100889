import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import CenteredLayout from './CenteredLayout';
import MessageState from './MessageState';

/** Replaces children that throw with a way to try again and, given `onBack`, a way to leave. */
const CrashBoundary = ({ onBack, children }) => {
    const { t } = useTranslation();
    const renderFallback = ({ resetErrorBoundary }) => (
        <CenteredLayout>
            <MessageState
                icon="alert-octagon"
                tone="danger"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
            >
                <ActionButton label={t('common.retry')} onPress={resetErrorBoundary} />
                {onBack ? <ActionButton variant="secondary" label={t('common.back')} onPress={onBack} /> : null}
            </MessageState>
        </CenteredLayout>
    );
    return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
};

export default CrashBoundary;
