import { useNavigation } from '@react-navigation/native';
import { getFullName } from '@smena/functions/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MenuSheet from '../../components/MenuSheet';
import { useFeatureEntries } from '../../context/FeatureContext';

/** The profile's menu: `menuAction` holds the props of its button, and `menuSheets` is the open sheet, if any. */
export const useProfileMenu = (employee) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isOpen, setIsOpen] = useState(false);
    const items = useFeatureEntries('profileActions').map(({ icon, labelKey, route }) => ({
        icon,
        label: t(labelKey),
        requiresConnection: true,
        onPress: () => navigation.navigate(route, { employeeId: employee.id }),
    }));
    return {
        menuAction: { icon: 'more-horizontal', label: t('common.moreActions'), onPress: () => setIsOpen(true) },
        menuSheets:
            employee && isOpen ? (
                <MenuSheet title={getFullName(employee)} items={items} onClose={() => setIsOpen(false)} />
            ) : null,
    };
};
