import { getFullName } from '@smena/functions/domain/records';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import GroupedList from '../../../components/GroupedList';
import InitialsAvatar from '../../../components/InitialsAvatar';
import ListItem from '../../../components/ListItem';
import MessageState from '../../../components/MessageState';
import NoSearchResults from '../../../components/NoSearchResults';
import SearchInput from '../../../components/SearchInput';
import { useSearch } from '../../../hooks/useSearch';
import { getEmployeeSearchText, joinDetails } from '../../../utils/text';
import { useScheduleText } from '../useScheduleText';
import DraggablePerson from './DraggablePerson';
import { usePersonProps } from './usePersonProps';

const SidebarPerson = memo(({ weekMinutes, ...personProps }) => {
    const { describeHours } = useScheduleText();
    const { employee, isEnabled } = personProps;
    const name = getFullName(employee);
    const hoursText = describeHours(weekMinutes, employee);
    return (
        <DraggablePerson label={`${name}, ${hoursText}`} className="w-full" {...personProps}>
            <ListItem
                leading={<InitialsAvatar isOptional name={name} photoUrl={employee.photoUrl} />}
                title={name}
                subtitle={joinDetails(employee.roles[0], hoursText)}
                trailing={isEnabled ? <AppIcon name="menu" size={16} tone="tertiary" /> : null}
            />
        </DraggablePerson>
    );
});

const PeopleSidebar = (props) => {
    const { t } = useTranslation();
    const getPersonProps = usePersonProps(props);
    const { query, setQuery, results } = useSearch(props.editor.people.staff, getEmployeeSearchText);
    return (
        <View className="w-[256px] gap-3">
            <SearchInput label={t('common.searchPeople')} value={query} onChange={setQuery} />
            <GroupedList
                isPadded={false}
                sections={useMemo(() => [{ key: 'staff', data: results }], [results])}
                renderItem={(employee) => <SidebarPerson {...getPersonProps(employee)} />}
                emptyState={
                    query ? <NoSearchResults /> : <MessageState icon="users" title={t('schedule.people.none')} />
                }
                windowSize={3}
            />
            {props.editor.isEditable ? (
                <AppText variant="caption" className="px-1">
                    {t(props.selectedEmployeeId ? 'schedule.people.selectedHint' : 'schedule.people.dragHint')}
                </AppText>
            ) : null}
        </View>
    );
};

export default PeopleSidebar;
