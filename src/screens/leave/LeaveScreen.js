import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RequestBrowser from '../../components/RequestBrowser';
import ScreenLayout from '../../components/ScreenLayout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { confirmDiscard } from '../../utils/feedback';
import AbsenceCalendar from './AbsenceCalendar';
import LeaveDetail from './LeaveDetail';
import LeaveList from './LeaveList';

const TABS = ['pending', 'history', 'calendar'];

const LeaveScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const [tab, setTab] = useState(TABS[0]);
    const [selectedRequest, setSelectedRequest] = useState(null);
    const [hasUnsentComment, setHasUnsentComment] = useState(false);
    const selectedId = selectedRequest?.id;
    const selectRequest = async (request) => {
        if (!isTablet) {
            navigation.navigate('LeaveRequest', { leaveRequestId: request.id, listedRequest: request });
        } else if (request.id !== selectedId && (!hasUnsentComment || (await confirmDiscard()))) {
            setSelectedRequest(request);
        }
    };
    return (
        <ScreenLayout
            title={t('leave.title')}
            actions={[
                {
                    icon: 'plus',
                    tone: 'accent',
                    label: t('leave.form.title'),
                    requiresConnection: true,
                    onPress: () => navigation.navigate('LeaveForm'),
                },
            ]}
        >
            <RequestBrowser
                tabs={{
                    label: t('leave.title'),
                    options: TABS.map((value) => ({ value, label: t(`leave.tabs.${value}`) })),
                    value: tab,
                    onChange: setTab,
                }}
                detail={
                    selectedId ? (
                        <LeaveDetail
                            key={selectedId}
                            leaveRequestId={selectedId}
                            listedRequest={selectedRequest}
                            onDirtyChange={setHasUnsentComment}
                            onOpenNext={setSelectedRequest}
                        />
                    ) : null
                }
            >
                {tab === 'calendar' ? (
                    <AbsenceCalendar selectedId={selectedId} onSelect={selectRequest} />
                ) : (
                    <LeaveList key={tab} tab={tab} selectedId={selectedId} onSelect={selectRequest} />
                )}
            </RequestBrowser>
        </ScreenLayout>
    );
};

export default LeaveScreen;
