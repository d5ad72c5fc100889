import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/ScreenLayout';
import LeaveDetail from './LeaveDetail';

/** Route parameters: `leaveRequestId`, and optionally `listedRequest`. */
const LeaveRequestScreen = ({ route }) => {
    const { t } = useTranslation();
    return (
        <ScreenLayout title={t('leave.request')}>
            <LeaveDetail key={route.params.leaveRequestId} {...route.params} />
        </ScreenLayout>
    );
};

export default LeaveRequestScreen;
