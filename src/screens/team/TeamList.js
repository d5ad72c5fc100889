import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import NoSearchResults from '../../components/NoSearchResults';
import OptionSheet from '../../components/OptionSheet';
import Pill from '../../components/Pill';
import QueryBoundary from '../../components/QueryBoundary';
import SearchInput from '../../components/SearchInput';
import { useEmployees, useUnits } from '../../hooks/useOrganization';
import { useSearch } from '../../hooks/useSearch';
import { getEmployeeSearchText } from '../../utils/text';
import EmployeeRow from './EmployeeRow';
import { useUnitOptions } from './useUnitOptions';

const ALL_UNITS = '';

/** The searchable list of people. `onOpen` must have a constant identity. */
const TeamList = ({ selectedId, onOpen }) => {
    const { t } = useTranslation();
    const employees = useEmployees();
    const { byId: unitsById } = useUnits();
    const unitOptions = useUnitOptions();
    const [unitId, setUnitId] = useState(ALL_UNITS);
    const [showsFormer, setShowsFormer] = useState(false);
    const [isChoosingUnit, setIsChoosingUnit] = useState(false);
    const { query, setQuery, results } = useSearch(employees.records, getEmployeeSearchText);
    const unit = unitsById.get(unitId);
    const unitLabel = unit?.name ?? t('team.allUnits');
    const sections = useMemo(() => {
        const data = results.filter(
            ({ active, unitPath }) => active !== showsFormer && (!unit || unitPath.includes(unit.id)),
        );
        return [{ key: 'people', title: t('team.peopleCount', { count: data.length }), data }];
    }, [results, showsFormer, unit, t]);
    const emptyKey = showsFormer ? 'noFormer' : 'noPeople';
    return (
        <>
            <View className="gap-1 px-4 pt-4">
                <SearchInput label={t('common.searchPeople')} value={query} onChange={setQuery} />
                <View className="flex-row flex-wrap gap-x-2">
                    <Pill
                        role="button"
                        label={unitLabel}
                        accessibilityLabel={`${t('team.unit')}: ${unitLabel}`}
                        isSelected={Boolean(unit)}
                        onPress={() => setIsChoosingUnit(true)}
                    />
                    <Pill
                        role="checkbox"
                        label={t('team.formerEmployees')}
                        isSelected={showsFormer}
                        onPress={() => setShowsFormer(!showsFormer)}
                    />
                </View>
            </View>
            <QueryBoundary queries={[employees]}>
                <GroupedList
                    sections={sections}
                    renderItem={(employee) => (
                        <EmployeeRow
                            employee={employee}
                            unitsById={unitsById}
                            isSelected={employee.id === selectedId}
                            onOpen={onOpen}
                        />
                    )}
                    emptyState={
                        query.trim() ? (
                            <NoSearchResults />
                        ) : (
                            <MessageState
                                icon="users"
                                title={t(`team.${emptyKey}.title`)}
                                message={t(`team.${emptyKey}.message`)}
                            />
                        )
                    }
                />
            </QueryBoundary>
            {isChoosingUnit ? (
                <OptionSheet
                    title={t('team.unit')}
                    options={[{ value: ALL_UNITS, label: t('team.allUnits') }, ...unitOptions]}
                    value={unitId}
                    onSelect={setUnitId}
                    onClose={() => setIsChoosingUnit(false)}
                />
            ) : null}
        </>
    );
};

export default TeamList;
