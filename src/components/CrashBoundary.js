import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import CenteredLayout from './CenteredLayout';
import ErrorState from './ErrorState';

/** Replaces children that throw with a way to try again and, given `onBack`, a way to leave. */
const CrashBoundary = ({ onBack, children }) => {
    const { t } = useTranslation();
    const renderFallback = ({ resetErrorBoundary }) => (
        <CenteredLayout>
            <ErrorState
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                onRetry={resetErrorBoundary}
            >
                {onBack ? <ActionButton variant="secondary" label={t('common.back')} onPress={onBack} /> : null}
            </ErrorState>
        </CenteredLayout>
    );
    return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
};

export default CrashBoundary;
