import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import LeaveDetail from './LeaveDetail';

/** Route parameters: `leaveRequestId`, and optionally `listedRequest`. */
const LeaveRequestScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const openNext = (request) =>
        request ? navigation.setParams({ leaveRequestId: request.id, listedRequest: request }) : navigation.goBack();
    return (
        <ScreenLayout title={t('leave.request')}>
            <LeaveDetail key={route.params.leaveRequestId} {...route.params} onOpenNext={openNext} />
        </ScreenLayout>
    );
};

export default LeaveRequestScreen;
