import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import IconAction from '../../components/IconAction';
import SegmentedControl from '../../components/SegmentedControl';

const MODE_ICONS = { week: 'columns', day: 'list' };
const MIN_SEGMENTED_WIDTH = 380;

/** Chooses the week or the day view. On a narrow phone it is one button, which leaves its row to the week's name. */
const ViewModeSwitch = ({ mode, onChange }) => {
    const { t } = useTranslation();
    const options = Object.keys(MODE_ICONS).map((value) => ({ value, label: t(`schedule.views.${value}`) }));
    const other = options.find(({ value }) => value !== mode);
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_SEGMENTED_WIDTH ? (
        <IconAction
            isOutlined
            icon={MODE_ICONS[other.value]}
            label={`${t('schedule.view')}: ${other.label}`}
            onPress={() => onChange(other.value)}
        />
    ) : (
        <SegmentedControl label={t('schedule.view')} options={options} value={mode} onChange={onChange} />
    );
};

export default ViewModeSwitch;
