import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import SwapDetail from './SwapDetail';

/** Route parameters: the request's `id`, and optionally `listedRecord`. */
const SwapRequestScreen = ({ route }) => (
    <ScreenLayout title={useTranslation().t('requests.swap.title')}>
        <SwapDetail key={route.params.id} {...route.params} />
    </ScreenLayout>
);

export default SwapRequestScreen;
