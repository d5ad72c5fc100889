import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import { useSubscription } from '../../hooks/useSubscription';
import { getEmployeeHandoversQuery, getHeldItemsQuery } from '../../services/equipment.service';
import { HANDOVER_ROUTES } from './handover/routes';
import HandoverList from './HandoverList';

const EquipmentTab = ({ employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useSubscription(getHeldItemsQuery(employee.id));
    const heldItems = query.data?.map((item) => (
        <ListItem
            key={item.id}
            title={item.name}
            subtitle={item.serial}
            onPress={() => navigation.navigate('EquipmentItem', { itemId: item.id })}
            actions={
                <ActionButton
                    variant="secondary"
                    label={t('equipment.return.action')}
                    accessibilityLabel={t('equipment.return.item', { name: item.name })}
                    onPress={() => navigation.navigate(HANDOVER_ROUTES.return, { serial: item.serial })}
                />
            }
        />
    ));
    return (
        <>
            <QueryBoundary queries={[query]}>
                <HandoverList
                    spec={getEmployeeHandoversQuery(employee.id)}
                    header={
                        heldItems?.length > 0 ? (
                            <ListSection title={t('equipment.handover.held')}>{heldItems}</ListSection>
                        ) : null
                    }
                    getTitle={({ itemName }) => itemName || t('equipment.title')}
                />
            </QueryBoundary>
            {employee.active ? (
                <ScreenFooter>
                    <ActionButton
                        label={t('equipment.issue.open')}
                        onPress={() => navigation.navigate(HANDOVER_ROUTES.issue, { employeeId: employee.id })}
                    />
                </ScreenFooter>
            ) : null}
        </>
    );
};

export default EquipmentTab;
