import { useNavigation } from '@react-navigation/native';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import ListItem from '../../components/ListItem';
import { joinDetails } from '../../utils/text';
import { useShiftText } from './useShiftText';

/** A shift's time, role and location, after an optional `label`. By default a press opens its schedule. */
const ShiftItem = ({ shift, label, ...itemProps }) => {
    const navigation = useNavigation();
    const { formatShiftTime, formatShiftPosition } = useShiftText();
    return (
        <ListItem
            title={formatShiftTime(shift)}
            subtitle={joinDetails(label, formatShiftPosition(shift))}
            onPress={() => navigation.navigate('Schedule', parseScheduleId(shift.scheduleId))}
            {...itemProps}
        />
    );
};

export default ShiftItem;
