import { findItemBySerial, ITEM_STATUSES } from '@smena/functions/domain/equipment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import FilterPills from '../../components/FilterPills';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import NoSearchResults from '../../components/NoSearchResults';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenLayout from '../../components/ScreenLayout';
import SearchInput from '../../components/SearchInput';
import SplitLayout from '../../components/SplitLayout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSearch } from '../../hooks/useSearch';
import { selectHasQueuedPhotos, usePhotoQueueStore } from '../../stores/photoQueue.store';
import AddItemSheet from './AddItemSheet';
import EquipmentListItem from './EquipmentListItem';
import { HANDOVER_ROUTES } from './handover/routes';
import ItemDetail from './ItemDetail';
import PhotoQueueSection from './queue/PhotoQueueSection';
import SerialScanner from './SerialScanner';
import { useItems } from './useItems';

const getItemSearchText = ({ name, serial, holderName }) => `${name} ${serial} ${holderName ?? ''}`;

const EmptyList = ({ query, status, onAddItem }) => {
    const { t } = useTranslation();
    if (query.trim()) {
        return <NoSearchResults />;
    }
    const textKey = status ? 'equipment.emptyStatus' : 'equipment.empty';
    return (
        <MessageState icon="package" title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
            {status ? null : <ActionButton requiresConnection label={t('equipment.add.title')} onPress={onAddItem} />}
        </MessageState>
    );
};

const EquipmentScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const { items, queries } = useItems();
    const { query, setQuery, results } = useSearch(items, getItemSearchText);
    const hasQueuedPhotos = usePhotoQueueStore(selectHasQueuedPhotos);
    const [status, setStatus] = useState(null);
    const [selectedId, setSelectedId] = useState(null);
    const [isScanning, setIsScanning] = useState(false);
    const [addRequest, setAddRequest] = useState(null);
    const statusOptions = [
        { value: null, label: t('equipment.all') },
        ...ITEM_STATUSES.map((value) => ({ value, label: t(`equipment.status.${value}`) })),
    ];

    const openItem = (itemId) => (isTablet ? setSelectedId(itemId) : navigation.navigate('EquipmentItem', { itemId }));
    const openSerial = (serial) => {
        const item = findItemBySerial(items, serial);
        return item ? openItem(item.id) : setAddRequest({ unknownSerial: serial });
    };
    return (
        <ScreenLayout
            title={t('equipment.title')}
            actions={[
                {
                    icon: 'maximize',
                    label: t('equipment.scan.title'),
                    isDisabled: queries.some(({ data }) => !data),
                    onPress: () => setIsScanning(true),
                },
                {
                    icon: 'plus',
                    tone: 'accent',
                    label: t('equipment.add.title'),
                    requiresConnection: true,
                    onPress: () => setAddRequest({}),
                },
            ]}
        >
            <SplitLayout
                detail={
                    selectedId ? (
                        <ItemDetail key={selectedId} itemId={selectedId} />
                    ) : (
                        <MessageState icon="package" tone="secondary" title={t('equipment.select')} />
                    )
                }
            >
                <View className="px-4 pb-1 pt-3">
                    <SearchInput label={t('equipment.search')} value={query} onChange={setQuery} />
                </View>
                <FilterPills
                    label={t('equipment.statusFilter')}
                    options={statusOptions}
                    value={status}
                    onChange={setStatus}
                />
                <QueryBoundary queries={queries}>
                    <GroupedList
                        sections={[{ key: 'items', data: results.filter((item) => !status || item.status === status) }]}
                        header={hasQueuedPhotos ? <PhotoQueueSection /> : null}
                        renderItem={(item) => (
                            <EquipmentListItem
                                item={item}
                                isSelected={isTablet ? item.id === selectedId : false}
                                onPress={() => openItem(item.id)}
                            />
                        )}
                        emptyState={<EmptyList query={query} status={status} onAddItem={() => setAddRequest({})} />}
                    />
                </QueryBoundary>
                <ScreenFooter>
                    <ButtonRow>
                        <ActionButton
                            variant="secondary"
                            label={t('equipment.return.action')}
                            onPress={() => navigation.navigate(HANDOVER_ROUTES.return)}
                        />
                        <ActionButton
                            label={t('equipment.issue.action')}
                            onPress={() => navigation.navigate(HANDOVER_ROUTES.issue)}
                        />
                    </ButtonRow>
                </ScreenFooter>
            </SplitLayout>
            {isScanning ? <SerialScanner onScan={openSerial} onClose={() => setIsScanning(false)} /> : null}
            {addRequest ? (
                <AddItemSheet
                    {...addRequest}
                    onAdded={({ itemId }) => openItem(itemId)}
                    onClose={() => setAddRequest(null)}
                />
            ) : null}
        </ScreenLayout>
    );
};

export default EquipmentScreen;
