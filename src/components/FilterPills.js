import { ScrollView, View } from 'react-native';
import Pill from './Pill';

/** One horizontally scrolling choice, with its own side padding. It takes the props of SegmentedControl. */
const FilterPills = ({ label, options, value, onChange }) => (
    <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
            <View role="tablist" aria-label={label} className="flex-row gap-2 px-4">
                {options.map((option) => (
                    <Pill
                        key={option.value}
                        label={option.label}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </ScrollView>
    </View>
);

export default FilterPills;
