import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SegmentedControl from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';

const DaySelector = ({ week, dayIndex, onChange }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const options = week.dates.slice(0, 7).map((date, index) => ({ value: index, label: formatDate(date, 'weekday') }));
    // The margin makes room for seven touch targets at 320 dp.
    return (
        <View className="-mx-1.5">
            <SegmentedControl label={t('schedule.views.day')} options={options} value={dayIndex} onChange={onChange} />
        </View>
    );
};

export default DaySelector;
