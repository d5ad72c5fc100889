import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import SwapDetail from './SwapDetail';

/** Route parameters: the request's `id`, and optionally `listedRecord`. */
const SwapRequestScreen = ({ navigation, route }) => (
    <ScreenLayout title={useTranslation().t('requests.swap.title')}>
        <SwapDetail
            key={route.params.id}
            {...route.params}
            onOpenNext={(swap) =>
                swap ? navigation.setParams({ id: swap.id, listedRecord: swap }) : navigation.goBack()
            }
        />
    </ScreenLayout>
);

export default SwapRequestScreen;
