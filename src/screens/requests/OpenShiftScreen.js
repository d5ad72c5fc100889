import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import OpenShiftDetail from './OpenShiftDetail';

/** Route parameters: the shift's `id`, and optionally `listedRecord`. */
const OpenShiftScreen = ({ route }) => (
    <ScreenLayout title={useTranslation().t('requests.open.title')}>
        <OpenShiftDetail key={route.params.id} {...route.params} />
    </ScreenLayout>
);

export default OpenShiftScreen;
