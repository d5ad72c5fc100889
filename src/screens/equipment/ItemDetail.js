import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import UnavailableState from '../../components/UnavailableState';
import { useUnits } from '../../hooks/useOrganization';
import { useSubscription } from '../../hooks/useSubscription';
import { getItemHandoversQuery, getItemQuery, retireItem } from '../../services/equipment.service';
import { requestConfirmation } from '../../stores/overlay.store';
import { showToast } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';
import EquipmentListItem from './EquipmentListItem';
import { HANDOVER_ROUTES } from './handover/routes';
import HandoverList from './HandoverList';
import { useItems } from './useItems';

const ItemSummary = ({ item }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { byId: unitsById } = useUnits();
    const stockName = item.unitId ? unitsById.get(item.unitId)?.name : t('equipment.sharedStock');
    return (
        <ListSection>
            <EquipmentListItem item={item} hasHolderName={false} subtitle={joinDetails(item.serial, stockName)} />
            {item.status === 'issued' && item.holderId ? (
                <ListItem
                    leading={<InitialsAvatar name={item.holderName} />}
                    title={item.holderName}
                    subtitle={t('equipment.holder')}
                    onPress={() => navigation.navigate('EmployeeProfile', { employeeId: item.holderId })}
                />
            ) : null}
        </ListSection>
    );
};

const ItemActions = ({ item: { id, name, serial, status } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const kind = status === 'issued' ? 'return' : 'issue';
    const confirmRetirement = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('equipment.retire.title', { name }),
            message: t('equipment.retire.message'),
            confirmLabel: t('equipment.retire.action'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await retireItem(id);
            showToast(t('equipment.retire.done', { name }));
        }
    };
    return (
        <ScreenFooter>
            <ButtonRow>
                {status === 'available' ? (
                    <ActionButton
                        requiresConnection
                        variant="danger"
                        label={t('equipment.retire.action')}
                        onPress={confirmRetirement}
                    />
                ) : null}
                <ActionButton
                    label={t(`equipment.${kind}.thisItem`)}
                    onPress={() => navigation.navigate(HANDOVER_ROUTES[kind], { serial })}
                />
            </ButtonRow>
        </ScreenFooter>
    );
};

const ItemDetail = ({ itemId }) => {
    const query = useSubscription(getItemQuery(itemId));
    // The list's copy shows an item that was never opened on this device, also offline.
    const listedItem = useItems().items.find(({ id }) => id === itemId);
    const item = listedItem ?? query.data;
    if (!item) {
        return (
            <QueryBoundary queries={[query]}>
                <UnavailableState />
            </QueryBoundary>
        );
    }
    return (
        <>
            <HandoverList
                spec={getItemHandoversQuery(itemId)}
                header={<ItemSummary item={item} />}
                getTitle={({ employeeName }) => employeeName}
            />
            {item.status === 'retired' ? null : <ItemActions item={item} />}
        </>
    );
};

export default ItemDetail;
