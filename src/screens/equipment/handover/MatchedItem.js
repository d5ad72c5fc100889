import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import InlineAlert from '../../../components/InlineAlert';
import ListSection from '../../../components/ListSection';
import { describeError } from '../../../utils/feedback';
import EquipmentListItem from '../EquipmentListItem';
import { HANDOVER_ROUTES } from './routes';

/** The item that a serial names, or the `refusal` that blocks its handover. */
const MatchedItem = ({ item, refusal }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { name, serial, holderName } = item;
    if (refusal === 'already_issued' && holderName) {
        return (
            <InlineAlert message={t('equipment.issue.blocked', { name, holderName })}>
                <ActionButton
                    variant="link"
                    tone="danger"
                    label={t('equipment.issue.returnFirst')}
                    onPress={() => navigation.navigate(HANDOVER_ROUTES.return, { serial })}
                />
            </InlineAlert>
        );
    }
    if (refusal) {
        return (
            <InlineAlert
                message={
                    refusal === 'not_current_holder'
                        ? t('equipment.return.blocked', { name })
                        : describeError({ reason: refusal })
                }
            />
        );
    }
    return (
        <ListSection>
            <EquipmentListItem icon="package" item={item} subtitle={null} />
        </ListSection>
    );
};

export default MatchedItem;
