import { getFullName } from '@smena/functions/domain/records';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { useTranslation } from 'react-i18next';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useEmployees, useLocations } from '../../hooks/useOrganization';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { ACTIVITY_QUERY } from '../../services/activity.service';
import { joinDetails } from '../../utils/text';
import { useScheduleText } from '../schedule/useScheduleText';
import ActivityList from './ActivityList';
import FilteredActivity from './FilteredActivity';

/** Route parameters: optionally `employeeId` or `scheduleId`. */
const ActivityScreen = ({ route }) => {
    const { t } = useTranslation();
    const { formatWeek } = useScheduleText();
    const { employeeId, scheduleId } = route.params ?? {};
    const filterId = employeeId ?? scheduleId;
    const { locationId, weekStart } = scheduleId ? parseScheduleId(scheduleId) : {};
    const employee = useEmployees().byId.get(employeeId);
    const location = useLocations().byId.get(locationId);
    const query = usePagedSubscription(filterId ? null : ACTIVITY_QUERY);
    return (
        <ScreenLayout
            title={t('activity.title')}
            subtitle={joinDetails(
                employee && getFullName(employee),
                location?.name,
                weekStart && formatWeek(weekStart),
            )}
        >
            {filterId ? (
                <FilteredActivity key={filterId} filter={{ employeeId, scheduleId }} />
            ) : (
                <QueryBoundary queries={[query]}>
                    {() => <ActivityList events={query.data} onEndReached={query.loadMore} />}
                </QueryBoundary>
            )}
        </ScreenLayout>
    );
};

export default ActivityScreen;
