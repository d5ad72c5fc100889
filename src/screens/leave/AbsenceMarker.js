import { View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import { TONE_CLASSES } from '../../theme/tokens';
import { STATUS_TONES } from '../../utils/decisionText';

/** Marks approved or pending leave by icon as well as by colour. */
const AbsenceMarker = ({ status, label }) => {
    const tone = STATUS_TONES[status];
    return (
        <View className={`flex-row items-center gap-0.5 rounded-sm px-1 ${TONE_CLASSES[tone].soft}`}>
            <AppIcon name={status === 'approved' ? 'check' : 'clock'} size={11} tone={tone} />
            <AppText isInBar variant="caption" tone={tone}>
                {label}
            </AppText>
        </View>
    );
};

export default AbsenceMarker;
