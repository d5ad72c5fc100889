import { getFullName } from '@smena/functions/domain/records';
import { hasRole } from '@smena/functions/domain/schedule/conflicts';
import { rankCandidates } from '@smena/functions/domain/schedule/ranking';
import { union } from 'es-toolkit/array';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import MessageState from '../../components/MessageState';
import NoSearchResults from '../../components/NoSearchResults';
import SearchInput from '../../components/SearchInput';
import { useUnits } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import { getEmployeeSearchText, joinDetails } from '../../utils/text';
import ConflictLabels from './ConflictLabels';
import { useScheduleText } from './useScheduleText';

const OTHER_PEOPLE_PAGE_SIZE = 50;
/** `unchecked` holds people who seem available, but whose leave and other shifts have not loaded. */
const SECTION_KEYS = ['available', 'unchecked', 'warning', 'blocked'];

/**
 * Ranks who could take `shift`, with each person's hours and conflicts. `people` comes from `useWeekStaff`, and
 * `getItemProps(candidate)` returns the ListItem props that act on a person.
 */
const CandidateList = ({ shift, weekShifts, people, header, getItemProps }) => {
    const { t } = useTranslation();
    const { describeHours } = useScheduleText();
    const { byId: unitsById } = useUnits();
    const { staff, otherEmployees, neighbors, checkContext, checkedIds, includeEmployees } = people;
    const [otherCount, setOtherCount] = useState(0);
    // When nobody on the staff fits, neighbors who have the role are listed without being asked for.
    const firstPage = useMemo(() => {
        const colleagues = staff.filter(({ id }) => id !== shift.employeeId);
        const [best] = rankCandidates(shift, colleagues, weekShifts, checkContext);
        const qualified =
            best?.fit === 'available' ? [] : neighbors.filter((employee) => hasRole(employee, shift.role));
        return [...staff, ...qualified.slice(0, OTHER_PEOPLE_PAGE_SIZE)];
    }, [staff, neighbors, shift, weekShifts, checkContext]);
    const everyone = useMemo(() => union(firstPage, otherEmployees), [firstPage, otherEmployees]);
    const { query, setQuery, results } = useSearch(everyone, getEmployeeSearchText);
    const shownCount = firstPage.length + otherCount + (query ? OTHER_PEOPLE_PAGE_SIZE : 0);
    const employees = useMemo(
        () => results.slice(0, shownCount).filter(({ id }) => id !== shift.employeeId),
        [results, shownCount, shift.employeeId],
    );
    useEffect(() => includeEmployees(employees.map(({ id }) => id)), [employees, includeEmployees]);

    const sections = useMemo(() => {
        const candidates = rankCandidates(shift, employees, weekShifts, checkContext);
        const getSectionKey = ({ fit, employee }) =>
            fit === 'available' && !checkedIds.has(employee.id) ? 'unchecked' : fit;
        return SECTION_KEYS.map((key) => ({
            key,
            title: t(`schedule.fit.${key}`),
            data: candidates.filter((candidate) => getSectionKey(candidate) === key),
        }));
    }, [shift, employees, weekShifts, checkContext, checkedIds, t]);

    const renderCandidate = (candidate) => {
        const { employee, weekMinutes, conflicts } = candidate;
        const isChecked = checkedIds.has(employee.id);
        const unitName = !staff.includes(employee) && unitsById.get(employee.homeUnitId)?.name;
        return (
            <ListItem
                leading={<InitialsAvatar isOptional name={getFullName(employee)} photoUrl={employee.photoUrl} />}
                title={getFullName(employee)}
                subtitle={joinDetails(
                    employee.roles.join(', '),
                    unitName,
                    isChecked && describeHours(weekMinutes, employee),
                )}
                hasChevron={false}
                {...getItemProps({ ...candidate, isChecked })}
            >
                <ConflictLabels conflicts={conflicts} />
            </ListItem>
        );
    };
    return (
        <GroupedList
            header={
                <>
                    {header}
                    <SearchInput label={t('common.searchPeople')} value={query} onChange={setQuery} />
                </>
            }
            sections={sections}
            getItemKey={({ employee }) => employee.id}
            renderItem={renderCandidate}
            emptyState={query ? <NoSearchResults /> : <MessageState icon="users" title={t('schedule.people.none')} />}
            footer={
                results.length > shownCount ? (
                    <ActionButton
                        variant="secondary"
                        label={t('schedule.people.showOthers')}
                        onPress={() => setOtherCount(otherCount + OTHER_PEOPLE_PAGE_SIZE)}
                    />
                ) : null
            }
        />
    );
};

export default CandidateList;
