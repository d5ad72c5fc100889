import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import StatusLabel from '../../components/StatusLabel';
import { joinDetails } from '../../utils/text';

const STATUS_TONES = { available: 'success', issued: 'info', retired: 'secondary' };

const EquipmentListItem = ({ item, hasHolderName = true, ...itemProps }) => {
    const { t } = useTranslation();
    const holderName = hasHolderName && item.status === 'issued' && item.holderName;
    return (
        <ListItem title={item.name} subtitle={item.serial} {...itemProps}>
            <StatusLabel
                tone={STATUS_TONES[item.status]}
                label={joinDetails(t(`equipment.status.${item.status}`), holderName)}
            />
        </ListItem>
    );
};

export default EquipmentListItem;
