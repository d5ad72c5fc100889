import { RefreshControl, ScrollView, View } from 'react-native';
import ScreenLayout from '../../components/ScreenLayout';
import { useFeatureEntries } from '../../context/FeatureContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocations } from '../../hooks/useOrganization';
import { refreshAttendance } from '../../services/attendance.service';
import { useTheme } from '../../theme/useTheme';
import HomeHeader from './HomeHeader';
import LocationList from './LocationList';
import Shortcuts from './Shortcuts';
import { useAttendanceRefresh } from './useAttendanceRefresh';

const HomeScreen = () => {
    const { colors } = useTheme();
    const isTablet = useIsTablet();
    const hasLocations = useLocations().data?.length !== 0;
    const [refresh, isRefreshing] = useAsyncAction(refreshAttendance);
    useAttendanceRefresh();
    const sections = useFeatureEntries('homeSections').map(({ key, Component }) => <Component key={key} />);
    const refreshControl = (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
        />
    );
    return (
        <ScreenLayout header={<HomeHeader />}>
            {isTablet && hasLocations ? (
                <>
                    <View className="px-4 pt-4">
                        <Shortcuts />
                    </View>
                    <View className="flex-1 flex-row">
                        <View className="flex-1">
                            <ScrollView refreshControl={refreshControl} contentContainerClassName="gap-4 py-4 pl-4">
                                {sections}
                            </ScrollView>
                        </View>
                        <View className="flex-1">
                            <LocationList refreshControl={refreshControl} />
                        </View>
                    </View>
                </>
            ) : (
                <LocationList refreshControl={refreshControl}>
                    <Shortcuts />
                    {sections}
                </LocationList>
            )}
        </ScreenLayout>
    );
};

export default HomeScreen;
