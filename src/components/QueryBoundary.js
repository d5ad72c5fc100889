import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../stores/connection.store';
import ErrorState from './ErrorState';
import NotCachedState from './NotCachedState';
import Spinner from './Spinner';
import UnavailableState from './UnavailableState';

/** Renders `children` (nodes, or a function that returns them) once every entry of `queries` has data. */
const QueryBoundary = ({ queries, children }) => {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const pendingQueries = queries.filter(({ data }) => data === undefined);
    if (pendingQueries.length === 0) {
        return typeof children === 'function' ? children() : children;
    }
    if (pendingQueries.some(({ error }) => error === 'denied')) {
        return <UnavailableState />;
    }
    if (pendingQueries.some(({ error }) => error)) {
        return (
            <ErrorState
                title={t('common.loadFailed.title')}
                message={t('common.loadFailed.message')}
                onRetry={() => pendingQueries.forEach(({ retry }) => retry())}
            />
        );
    }
    if (isOffline) {
        return <NotCachedState />;
    }
    return (
        <View className="grow items-center justify-center p-8">
            <Spinner size="large" />
        </View>
    );
};

export default QueryBoundary;
