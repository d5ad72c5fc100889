import { useTranslation } from 'react-i18next';
import MessageState from './MessageState';

const NoLocations = () => {
    const { t } = useTranslation();
    return (
        <MessageState icon="map-pin" title={t('common.noLocations.title')} message={t('common.noLocations.message')} />
    );
};

export default NoLocations;
