import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Pill from './Pill';

/**
 * One horizontally scrolling choice, with its own side padding. It keeps the selection in view, and takes the
 * props of SegmentedControl.
 */
const FilterPills = ({ label, options, value, onChange }) => {
    const scrollRef = useRef(null);
    const [width, setWidth] = useState(0);
    const [centersByValue, setCentersByValue] = useState({});
    const selectedCenter = centersByValue[value];
    useEffect(() => {
        if (width > 0 && selectedCenter !== undefined) {
            scrollRef.current.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
        }
    }, [selectedCenter, width]);
    return (
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <ScrollView
                ref={scrollRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
            >
                <View role="tablist" aria-label={label} className="flex-row gap-2 px-4">
                    {options.map((option) => (
                        <Pill
                            key={option.value}
                            label={option.label}
                            isSelected={option.value === value}
                            onPress={() => onChange(option.value)}
                            onLayout={({ nativeEvent: { layout } }) =>
                                setCentersByValue((centers) => ({
                                    ...centers,
                                    [option.value]: layout.x + layout.width / 2,
                                }))
                            }
                        />
                    ))}
                </View>
            </ScrollView>
        </View>
    );
};

export default FilterPills;
