import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../stores/connection.store';
import ActionButton from './ActionButton';
import ListItem from './ListItem';
import ListSection from './ListSection';
import Spinner from './Spinner';

/** A QueryBoundary for one section of a screen: a single row under `title` until it can render `children(data)`. */
const SectionBoundary = ({ title, query, children }) => {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    if (query.data !== undefined) {
        return children?.(query.data);
    }
    const getItemProps = () => {
        if (isOffline) {
            return { icon: 'wifi-off', title: t('common.notCached.title') };
        }
        return query.error
            ? {
                  icon: 'alert-circle',
                  title: t('common.loadFailed.title'),
                  actions: <ActionButton variant="link" label={t('common.retry')} onPress={query.retry} />,
              }
            : { leading: <Spinner />, title: t('common.loading') };
    };
    return (
        <ListSection title={title}>
            <ListItem tone="secondary" {...getItemProps()} />
        </ListSection>
    );
};

export default SectionBoundary;
