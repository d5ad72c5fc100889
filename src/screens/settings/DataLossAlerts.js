import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import InlineAlert from '../../components/InlineAlert';
import { useDataLossStore } from '../../stores/dataLoss.store';

const DataLossAlerts = () => {
    const { t } = useTranslation();
    return Object.entries(useDataLossStore())
        .filter(([, isLost]) => isLost)
        .map(([kind]) => (
            <InlineAlert key={kind} message={t(`access.dataLoss.${kind}`)}>
                <ActionButton
                    variant="link"
                    tone="danger"
                    label={t('common.close')}
                    onPress={() => useDataLossStore.setState({ [kind]: false })}
                />
            </InlineAlert>
        ));
};

export default DataLossAlerts;
