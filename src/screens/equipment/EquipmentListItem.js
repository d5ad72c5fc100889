import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import StatusLabel from '../../components/StatusLabel';
import { useEmployees } from '../../hooks/useOrganization';
import { joinDetails } from '../../utils/text';

const STATUS_TONES = { available: 'success', issued: 'info', retired: 'secondary' };

const EquipmentListItem = ({ item, hasHolderName = true, ...itemProps }) => {
    const { t } = useTranslation();
    const holderName = hasHolderName && item.status === 'issued' && item.holderName;
    const hasHolderLeft = useEmployees().byId.get(item.holderId)?.active === false && item.status === 'issued';
    return (
        <ListItem title={item.name} subtitle={item.serial} {...itemProps}>
            <StatusLabel
                tone={STATUS_TONES[item.status]}
                label={joinDetails(t(`equipment.status.${item.status}`), holderName)}
            />
            {hasHolderLeft ? <StatusLabel tone="warning" label={t('equipment.holderLeft')} /> : null}
        </ListItem>
    );
};

export default EquipmentListItem;
