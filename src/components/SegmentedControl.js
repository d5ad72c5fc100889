import { Pressable, View } from 'react-native';
import AppText from './AppText';

/** @param {{label: string, options: {value: *, label: string}[], value: *, onChange: (value: *) => void}} props */
const SegmentedControl = ({ label, options, value, onChange }) => (
    <View role="tablist" aria-label={label} className="flex-row rounded-md bg-divider">
        {options.map((option) => {
            const isSelected = option.value === value;
            return (
                <Pressable
                    key={option.value}
                    role="tab"
                    aria-selected={isSelected}
                    onPress={() => onChange(option.value)}
                    className="min-h-11 flex-auto p-[3px] active:opacity-60"
                >
                    <View
                        className={`grow items-center justify-center rounded-[8px] px-2 ${isSelected ? 'bg-surface' : ''}`}
                    >
                        <AppText
                            variant={isSelected ? 'label' : 'compact'}
                            tone={isSelected ? 'primary' : 'secondary'}
                            className="text-center"
                        >
                            {option.label}
                        </AppText>
                    </View>
                </Pressable>
            );
        })}
    </View>
);

export default SegmentedControl;
