import { getFullName } from '@smena/functions/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ContactActions from '../../components/ContactActions';
import FilterPills from '../../components/FilterPills';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import StatusLabel from '../../components/StatusLabel';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useUnits } from '../../hooks/useOrganization';
import { BarRegion } from '../../theme/fontScale';
import { describePosition } from '../../utils/text';
import OffboardingAlerts from './OffboardingAlerts';
import { useManagers } from './useManagers';

/** An employee's summary above every feature's `profileTabs`. */
const EmployeeProfile = ({ employee, initialTabKey, initialDate }) => {
    const { t } = useTranslation();
    const { byId: unitsById } = useUnits();
    const tabs = useFeatureEntries('profileTabs');
    const [tabKey, setTabKey] = useState(initialTabKey);
    const tab = tabs.find(({ key }) => key === tabKey) ?? tabs[0];
    const manager = useManagers().find(({ id }) => id === employee.managerId);
    const name = getFullName(employee);
    return (
        <>
            <View className="w-full max-w-[720px] gap-2 self-center pt-3">
                <View className="gap-2 px-4">
                    <BarRegion>
                        <ListSection>
                            <ListItem
                                leading={<InitialsAvatar isOptional name={name} photoUrl={employee.photoUrl} />}
                                title={describePosition(employee, unitsById)}
                                subtitle={manager ? t('team.reportsTo', { name: manager.employeeName }) : null}
                                actions={<ContactActions hasMessageButton name={name} phone={employee.phone} />}
                            >
                                {employee.active ? null : <StatusLabel label={t('team.former')} />}
                            </ListItem>
                        </ListSection>
                        {employee.active ? null : <OffboardingAlerts employee={employee} onOpenTab={setTabKey} />}
                    </BarRegion>
                </View>
                <FilterPills
                    label={t('team.profileSections')}
                    options={tabs.map(({ key, labelKey }) => ({ value: key, label: t(labelKey) }))}
                    value={tab.key}
                    onChange={setTabKey}
                />
            </View>
            <View className="flex-1">
                <tab.Component key={`${employee.id}/${tab.key}`} employee={employee} initialDate={initialDate} />
            </View>
        </>
    );
};

export default EmployeeProfile;
