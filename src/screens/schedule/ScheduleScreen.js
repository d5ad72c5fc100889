import { getLocalDate, getWeekStart } from '@smena/functions/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoLocations from '../../components/NoLocations';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import UnavailableState from '../../components/UnavailableState';
import { useLocations } from '../../hooks/useOrganization';
import { useScheduleEditorStore } from '../../stores/scheduleEditor.store';
import WeekEditor from './WeekEditor';

/** Route parameters: `locationId` (by default the last one chosen) and `weekStart` (by default this week). */
const ScheduleScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const locations = useLocations();
    const lastLocationId = useScheduleEditorStore((state) => state.lastLocationId);
    const [openedAt] = useState(Date.now);
    const { locationId, weekStart } = route.params ?? {};
    const location = locationId
        ? locations.byId.get(locationId)
        : (locations.byId.get(lastLocationId) ?? locations.records[0]);

    if (!location) {
        return (
            <ScreenLayout title={t('schedule.title')}>
                <QueryBoundary queries={[locations]}>
                    {locationId ? <UnavailableState /> : <NoLocations />}
                </QueryBoundary>
            </ScreenLayout>
        );
    }
    return (
        <WeekEditor
            location={location}
            weekStart={weekStart ?? getWeekStart(getLocalDate(openedAt, location.timezone))}
            onChangeWeek={(date) => navigation.setParams({ weekStart: getWeekStart(date) })}
            onChangeLocation={(id) => {
                useScheduleEditorStore.setState({ lastLocationId: id });
                navigation.setParams({ locationId: id });
            }}
        />
    );
};

export default ScheduleScreen;
