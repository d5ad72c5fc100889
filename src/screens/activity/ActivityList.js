import { useNavigation } from '@react-navigation/native';
import { getLocalDate } from '@smena/functions/domain/time';
import { lightFormat } from 'date-fns/lightFormat';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import GroupedList from '../../components/GroupedList';
import ListItem from '../../components/ListItem';
import MessageState from '../../components/MessageState';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useOrganization';
import { getDeviceDate } from '../../utils/deviceDate';
import { joinDetails } from '../../utils/text';
import { describeEvent } from './describeEvent';

const TARGET_ICONS = {
    schedule: 'calendar',
    employee: 'user',
    leaveRequest: 'sun',
    swapRequest: 'repeat',
    shift: 'users',
    bonus: 'gift',
    document: 'file-text',
    equipmentItem: 'package',
    timesheetEntry: 'clock',
};

/** A timesheet entry has no screen of its own, so it opens its month in the profile. */
const getEventRoute = ({ targetType, targetId, employeeId, summary }, targets) =>
    targetType === 'timesheetEntry'
        ? [
              'EmployeeProfile',
              { employeeId, tabKey: 'timesheet', date: getLocalDate(summary.clockIn, summary.timeZone) },
          ]
        : targets.find(({ key }) => key === targetType)?.getRoute(targetId);

/** Audit events, newest first, grouped by day. Other props go to the GroupedList. */
const ActivityList = ({ events, ...listProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { locale, formatDate } = useFormatters();
    const { byId: locationsById } = useLocations();
    const targets = useFeatureEntries('targets');
    const renderEvent = (event) => {
        const { title, details } = describeEvent(event, { t, locale, location: locationsById.get(event.locationId) });
        const route = getEventRoute(event, targets);
        return (
            <ListItem
                icon={TARGET_ICONS[event.targetType] ?? 'activity'}
                title={title}
                subtitle={details.join('\n')}
                onPress={route ? () => navigation.navigate(...route) : undefined}
            >
                <AppText variant="caption" tone="tertiary">
                    {joinDetails(
                        event.managerName ?? t('activity.companySystem'),
                        lightFormat(event.createdAt, 'HH:mm'),
                    )}
                </AppText>
            </ListItem>
        );
    };
    return (
        <GroupedList
            sections={Object.entries(groupBy(events, ({ createdAt }) => getDeviceDate(createdAt))).map(
                ([date, data]) => ({ key: date, title: formatDate(date, 'dayMonthYearLong'), data }),
            )}
            renderItem={renderEvent}
            emptyState={
                <MessageState icon="activity" title={t('activity.empty')} message={t('activity.emptyMessage')} />
            }
            {...listProps}
        />
    );
};

export default ActivityList;
