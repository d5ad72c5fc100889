import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import ItemDetail from './ItemDetail';

const ItemScreen = ({ route }) => {
    const { t } = useTranslation();
    return (
        <ScreenLayout title={t('equipment.title')}>
            <ItemDetail itemId={route.params.itemId} />
        </ScreenLayout>
    );
};

export default ItemScreen;
