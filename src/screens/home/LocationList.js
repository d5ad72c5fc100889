import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import NoLocations from '../../components/NoLocations';
import NoSearchResults from '../../components/NoSearchResults';
import QueryBoundary from '../../components/QueryBoundary';
import SearchInput from '../../components/SearchInput';
import SectionHeader from '../../components/SectionHeader';
import { useLocationStatuses } from '../../hooks/useLocationStatuses';
import { useSearch } from '../../hooks/useSearch';
import { refreshAttendance } from '../../services/attendance.service';
import LocationCard from './LocationCard';

const MAX_UNSEARCHABLE_LOCATION_COUNT = 8;

const getLocationText = ({ name, address }) => `${name} ${address}`;
const renderCard = ({ item }) => <LocationCard location={item} />;

/** The virtualised location cards. `children` scroll above them. */
const LocationList = ({ refreshControl, children }) => {
    const { t } = useTranslation();
    const { locations, queries } = useLocationStatuses();
    const { query, setQuery, results } = useSearch(locations, getLocationText);
    return (
        <FlatList
            data={results}
            renderItem={renderCard}
            ListHeaderComponent={
                <>
                    {children ? <View className="gap-4 pb-4">{children}</View> : null}
                    {locations.length > 0 ? (
                        <SectionHeader
                            title={t('home.locations')}
                            action={{ label: t('home.refresh'), requiresConnection: true, onPress: refreshAttendance }}
                        />
                    ) : null}
                    {locations.length > MAX_UNSEARCHABLE_LOCATION_COUNT || query ? (
                        <View className="pb-3 pt-1">
                            <SearchInput label={t('home.searchLocations')} value={query} onChange={setQuery} />
                        </View>
                    ) : null}
                </>
            }
            ListEmptyComponent={
                <QueryBoundary queries={queries}>{query ? <NoSearchResults /> : <NoLocations />}</QueryBoundary>
            }
            refreshControl={refreshControl}
            contentContainerClassName="grow p-4"
            keyboardShouldPersistTaps="handled"
            initialNumToRender={8}
            windowSize={5}
        />
    );
};

export default LocationList;
