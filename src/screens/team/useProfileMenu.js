import { useNavigation } from '@react-navigation/native';
import { getFullName } from '@smena/functions/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MenuSheet from '../../components/MenuSheet';
import { useFeatureEntries } from '../../context/FeatureContext';
import { HomeUnitPicker, ManagerPicker } from './ReassignmentSheets';
import WorkPatternSheet from './WorkPatternSheet';

const SHEET_ACTIONS = [
    { icon: 'user-check', labelKey: 'team.managerId.change', Sheet: ManagerPicker },
    { icon: 'home', labelKey: 'team.homeUnitId.change', Sheet: HomeUnitPicker },
    { icon: 'sliders', labelKey: 'team.pattern.title', Sheet: WorkPatternSheet },
];

const ProfileMenu = ({ employee, openSheet, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const items = [...useFeatureEntries('profileActions'), ...SHEET_ACTIONS].map(
        ({ icon, labelKey, route, Sheet, requiresConnection = true }) => ({
            icon,
            label: t(labelKey),
            requiresConnection,
            onPress: () => (Sheet ? openSheet(Sheet) : navigation.navigate(route, { employeeId: employee.id })),
        }),
    );
    return <MenuSheet title={getFullName(employee)} subtitle={employee.email} items={items} onClose={onClose} />;
};

/** The profile's menu: `menuAction` holds the props of its button, and `menuSheet` is the open sheet, if any. */
export const useProfileMenu = (employee) => {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState(null);
    const openSheet = (Component, props) => setSheet({ Component, props });
    return {
        menuAction: { icon: 'more-horizontal', label: t('common.moreActions'), onPress: () => openSheet(ProfileMenu) },
        menuSheet:
            employee && sheet ? (
                <sheet.Component
                    {...sheet.props}
                    employee={employee}
                    openSheet={openSheet}
                    onClose={() => setSheet(null)}
                />
            ) : null,
    };
};
