import { getFullName } from '@smena/functions/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconAction from '../../components/IconAction';
import MessageState from '../../components/MessageState';
import ScreenLayout from '../../components/ScreenLayout';
import SplitLayout from '../../components/SplitLayout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useEmployees } from '../../hooks/useOrganization';
import { useStableCallback } from '../../hooks/useStableCallback';
import EmployeeProfile from './EmployeeProfile';
import TeamList from './TeamList';
import { useProfileMenu } from './useProfileMenu';

const ProfilePane = ({ employee }) => {
    const { menuAction, menuSheet } = useProfileMenu(employee);
    return (
        <>
            <View className="w-full max-w-[720px] flex-row items-center self-center pl-5 pr-3 pt-3">
                <AppText variant="title" role="heading" className="flex-1">
                    {getFullName(employee)}
                </AppText>
                <IconAction {...menuAction} />
            </View>
            <EmployeeProfile employee={employee} />
            {menuSheet}
        </>
    );
};

const TeamScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const [selectedId, setSelectedId] = useState(null);
    const employee = useEmployees().byId.get(selectedId);
    const openProfile = useStableCallback((employeeId) =>
        isTablet ? setSelectedId(employeeId) : navigation.navigate('EmployeeProfile', { employeeId }),
    );
    return (
        <ScreenLayout title={t('team.title')}>
            <SplitLayout
                detail={
                    employee ? (
                        <ProfilePane employee={employee} />
                    ) : (
                        <MessageState
                            icon="user"
                            tone="secondary"
                            title={t('team.noSelection.title')}
                            message={t('team.noSelection.message')}
                        />
                    )
                }
            >
                <TeamList selectedId={isTablet ? selectedId : null} onOpen={openProfile} />
            </SplitLayout>
        </ScreenLayout>
    );
};

export default TeamScreen;
