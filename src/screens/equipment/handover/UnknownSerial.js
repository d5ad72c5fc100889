import { getSerialKey } from '@smena/functions/domain/equipment';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import InlineAlert from '../../../components/InlineAlert';
import ListSection from '../../../components/ListSection';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import EquipmentListItem from '../EquipmentListItem';

const MAX_SUGGESTION_COUNT = 3;
const TYPING_DELAY_MS = 500;

/** For a serial that names no item: suggests the `candidates` whose serial contains it, and offers to add it. */
const UnknownSerial = ({ serial, candidates, onSelect, onAdd }) => {
    const { t } = useTranslation();
    const isTyping = useDebouncedValue(serial, TYPING_DELAY_MS) !== serial;
    const serialKey = getSerialKey(serial);
    if (!serialKey) {
        return null;
    }
    const suggestions = candidates
        .filter((item) => getSerialKey(item.serial).includes(serialKey))
        .slice(0, MAX_SUGGESTION_COUNT);
    return (
        <>
            {suggestions.length > 0 ? (
                <ListSection>
                    {suggestions.map((item) => (
                        <EquipmentListItem
                            key={item.id}
                            item={item}
                            hasChevron={false}
                            onPress={() => onSelect(item.serial)}
                        />
                    ))}
                </ListSection>
            ) : null}
            {isTyping && suggestions.length > 0 ? null : (
                <InlineAlert tone="warning" message={t('equipment.add.unknownSerial')}>
                    <ActionButton
                        requiresConnection
                        variant="link"
                        tone="warning"
                        label={t('equipment.add.offer')}
                        onPress={onAdd}
                    />
                </InlineAlert>
            )}
        </>
    );
};

export default UnknownSerial;
