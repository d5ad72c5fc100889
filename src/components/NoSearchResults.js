import { useTranslation } from 'react-i18next';
import MessageState from './MessageState';

const NoSearchResults = () => {
    const { t } = useTranslation();
    return <MessageState icon="search" title={t('common.noResults.title')} message={t('common.noResults.message')} />;
};

export default NoSearchResults;
