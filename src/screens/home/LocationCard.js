import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import StaffCounts from '../../components/StaffCounts';
import StatusLabel from '../../components/StatusLabel';

const LocationCard = ({ location: { id, name, status, condition } }) => {
    const navigation = useNavigation();
    return (
        <Pressable
            role="button"
            onPress={() => navigation.navigate('Schedule', { locationId: id })}
            className="mb-3 rounded-lg border border-border bg-surface active:bg-muted"
        >
            <View className="flex-row items-center gap-2 px-3.5 pb-1 pt-3">
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                    <AppText variant="strong" className="shrink">
                        {name}
                    </AppText>
                    <StatusLabel tone={condition.tone} label={condition.label} />
                </View>
                <AppIcon name="chevron-right" size={18} tone="tertiary" />
            </View>
            <StaffCounts status={status} />
        </Pressable>
    );
};

export default LocationCard;
