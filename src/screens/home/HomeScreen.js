import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import GroupedList from '../../components/GroupedList';
import IconAction from '../../components/IconAction';
import ListItem from '../../components/ListItem';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useLocations, useManager } from '../../hooks/useOrganization';
import { getDeviceDate } from '../../utils/deviceDate';
import Shortcuts from './Shortcuts';

const HomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const now = useNow();
    const manager = useManager();
    const locations = useLocations();
    const sections = useFeatureEntries('homeSections');
    return (
        <ScreenLayout
            header={
                <View className="flex-row items-center py-3 pl-4 pr-1.5">
                    <View className="flex-1">
                        <AppText variant="secondary">{formatDate(getDeviceDate(now), 'weekdayDayMonthLong')}</AppText>
                        <AppText variant="display" role="heading">
                            {[t('home.greeting'), manager?.employeeName.split(' ')[0]].filter(Boolean).join(', ')}
                        </AppText>
                    </View>
                    <IconAction
                        icon="settings"
                        label={t('access.settings')}
                        onPress={() => navigation.navigate('Settings')}
                    />
                </View>
            }
        >
            <GroupedList
                header={
                    <>
                        <Shortcuts />
                        {sections.map(({ key, Component }) => (
                            <Component key={key} />
                        ))}
                    </>
                }
                sections={[{ key: 'locations', title: t('home.locations'), data: locations.records }]}
                renderItem={({ id, name, address }) => (
                    <ListItem
                        title={name}
                        subtitle={address}
                        onPress={() => navigation.navigate('Schedule', { locationId: id })}
                    />
                )}
                emptyState={
                    <QueryBoundary queries={[locations]}>
                        <MessageState
                            icon="map-pin"
                            title={t('common.noLocations.title')}
                            message={t('common.noLocations.message')}
                        />
                    </QueryBoundary>
                }
            />
        </ScreenLayout>
    );
};

export default HomeScreen;
