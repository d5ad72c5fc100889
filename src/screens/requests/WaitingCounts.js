import { useNavigation } from '@react-navigation/native';
import { isOwnRequest } from '@smena/functions/domain/decisions';
import { useTranslation } from 'react-i18next';
import ListSection from '../../components/ListSection';
import MetricRow from '../../components/MetricRow';
import { useManager } from '../../hooks/useOrganization';
import { useSubscription } from '../../hooks/useSubscription';
import { PENDING_BONUSES_QUERY } from '../../services/bonus.service';
import { PENDING_LEAVE_QUERY } from '../../services/leave.service';
import { PENDING_APPLICATIONS_QUERY, PENDING_SWAPS_QUERY } from '../../services/shiftRequest.service';

/** Counts on Home what the manager can decide. It shares the lists' queries, which keeps those ready and cached. */
const WaitingCounts = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const manager = useManager();
    const leaveRequests = useSubscription(PENDING_LEAVE_QUERY).data;
    const swaps = useSubscription(PENDING_SWAPS_QUERY).data;
    const applications = useSubscription(PENDING_APPLICATIONS_QUERY).data;
    const bonuses = useSubscription(PENDING_BONUSES_QUERY).data;
    const countDecidable = (requests) => requests?.filter((request) => !isOwnRequest(request, manager)).length;
    const entries = [
        { labelKey: 'leave.title', count: countDecidable(leaveRequests), route: ['Leave'] },
        { labelKey: 'requests.swaps', count: swaps?.length, route: ['Requests', { tab: 'swaps' }] },
        {
            labelKey: 'requests.waitingShifts',
            count: applications && new Set(applications.map(({ shiftId }) => shiftId)).size,
            route: ['Requests'],
        },
        { labelKey: 'bonuses.title', count: countDecidable(bonuses), route: ['Bonuses'] },
    ];
    if (!entries.some(({ count }) => count > 0)) {
        return null;
    }
    return (
        <ListSection title={t('requests.waiting')}>
            <MetricRow
                metrics={entries.map(({ labelKey, count, route }) => ({
                    label: t(labelKey),
                    value: count ?? '–',
                    tone: count > 0 ? 'accent' : 'tertiary',
                    onPress: () => navigation.navigate(...route),
                }))}
            />
        </ListSection>
    );
};

export default WaitingCounts;
