import { View } from 'react-native';
import IconAction from './IconAction';

/** Previous and next buttons around `children`, which name the period. */
const PeriodStepper = ({ previousLabel, nextLabel, onStep, children }) => (
    <View className="flex-row items-center gap-1">
        <IconAction isOutlined icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
        <View className="flex-1 items-center">{children}</View>
        <IconAction isOutlined icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
);

export default PeriodStepper;
