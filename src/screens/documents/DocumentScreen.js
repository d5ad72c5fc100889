import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import DocumentDetail from './DocumentDetail';

const DocumentScreen = ({ route }) => {
    const { t } = useTranslation();
    return (
        <ScreenLayout title={t('documents.document')}>
            <DocumentDetail {...route.params} />
        </ScreenLayout>
    );
};

export default DocumentScreen;
