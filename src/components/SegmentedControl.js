import { Pressable, View } from 'react-native';
import AppText from './AppText';

const MAX_PADDED_OPTION_COUNT = 2;

/** @param {{label: string, options: {value: *, label: string}[], value: *, onChange: (value: *) => void}} props */
const SegmentedControl = ({ label, options, value, onChange }) => (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap rounded-md bg-divider">
        {options.map((option) => {
            const isSelected = option.value === value;
            return (
                <Pressable
                    key={option.value}
                    role="tab"
                    aria-selected={isSelected}
                    onPress={() => onChange(option.value)}
                    className="min-h-11 min-w-11 flex-auto p-[3px] active:opacity-60"
                >
                    <View
                        className={`grow items-center justify-center rounded-[8px] ${options.length > MAX_PADDED_OPTION_COUNT ? '' : 'px-2'} ${isSelected ? 'bg-surface' : ''}`}
                    >
                        <AppText
                            isInBar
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
