import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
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

const HomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const now = useNow();
    const manager = useManager();
    const locations = useLocations();
    const shortcuts = useFeatureEntries('shortcuts');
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
                        <View className="flex-row rounded-lg border border-border bg-surface">
                            {shortcuts.map(({ key, icon, labelKey, route }) => (
                                <Pressable
                                    key={key}
                                    role="button"
                                    onPress={() => navigation.navigate(route)}
                                    className="flex-1 items-center gap-1 py-2.5 active:opacity-60"
                                >
                                    <AppIcon name={icon} size={22} tone="accent" />
                                    <AppText variant="caption">{t(labelKey)}</AppText>
                                </Pressable>
                            ))}
                        </View>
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
