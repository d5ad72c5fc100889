import { useIsOffline } from '../stores/connection.store';
import BottomSheet from './BottomSheet';
import ListItem from './ListItem';
import ListSection from './ListSection';

/** @param {{items: {icon: string, label: string, onPress: () => void, tone?: string, isDisabled?: boolean, requiresConnection?: boolean}[]}} props */
const MenuSheet = ({ title, subtitle, items, onClose }) => {
    const isOffline = useIsOffline();
    return (
        <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
            <ListSection>
                {items.map(({ icon, label, tone, onPress, isDisabled, requiresConnection }) => (
                    <ListItem
                        key={label}
                        icon={icon}
                        title={label}
                        tone={tone}
                        hasChevron={false}
                        isDisabled={Boolean(isDisabled || (requiresConnection && isOffline))}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </ListSection>
        </BottomSheet>
    );
};

export default MenuSheet;
