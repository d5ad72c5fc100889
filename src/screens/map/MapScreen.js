import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupedList from '../../components/GroupedList';
import InlineAlert from '../../components/InlineAlert';
import ListItem from '../../components/ListItem';
import NoLocations from '../../components/NoLocations';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import SplitLayout from '../../components/SplitLayout';
import StatusLabel from '../../components/StatusLabel';
import { getServices } from '../../context/appServices';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocationStatuses } from '../../hooks/useLocationStatuses';
import { joinDetails } from '../../utils/text';
import LocationMap from './LocationMap';
import LocationSheet from './LocationSheet';

const hasCoordinates = ({ lat, lng }) => lat !== null && lng !== null;

const LocationViews = ({ locations, onSelect }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const [view, setView] = useState('map');
    const hasMapView = Boolean(getServices().MapView);
    const mappedLocations = locations.filter(hasCoordinates);
    const map = <LocationMap locations={mappedLocations} onSelect={onSelect} />;
    const list = (
        <GroupedList
            header={hasMapView ? null : <InlineAlert tone="info" message={t('map.notConfigured')} />}
            sections={[{ key: 'locations', data: locations }]}
            renderItem={(location) => (
                <ListItem
                    title={location.name}
                    subtitle={joinDetails(location.address, !hasCoordinates(location) && t('map.noCoordinates'))}
                    onPress={() => onSelect(location.id)}
                >
                    <StatusLabel tone={location.condition.tone} label={location.condition.label} />
                </ListItem>
            )}
            emptyState={<NoLocations />}
        />
    );
    if (!hasMapView || mappedLocations.length === 0) {
        return list;
    }
    if (isTablet) {
        return <SplitLayout detail={map}>{list}</SplitLayout>;
    }
    return (
        <>
            <View className="px-4 py-3">
                <SegmentedControl
                    label={t('home.locations')}
                    options={[
                        { value: 'map', label: t('map.title') },
                        { value: 'list', label: t('map.list') },
                    ]}
                    value={view}
                    onChange={setView}
                />
            </View>
            {view === 'map' ? map : list}
        </>
    );
};

const MapScreen = () => {
    const { t } = useTranslation();
    const { locations, queries } = useLocationStatuses();
    const [selectedId, setSelectedId] = useState(null);
    const selectedLocation = locations.find(({ id }) => id === selectedId);
    return (
        <ScreenLayout title={t('map.title')}>
            <QueryBoundary queries={queries}>
                <LocationViews locations={locations} onSelect={setSelectedId} />
            </QueryBoundary>
            {selectedLocation ? (
                <LocationSheet location={selectedLocation} onClose={() => setSelectedId(null)} />
            ) : null}
        </ScreenLayout>
    );
};

export default MapScreen;
