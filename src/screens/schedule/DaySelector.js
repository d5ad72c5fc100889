import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';

const DaySelector = ({ week, dayIndex, onChange }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const options = week.dates.slice(0, 7).map((date, index) => ({ value: index, label: formatDate(date, 'weekday') }));
    return <SegmentedControl label={t('schedule.views.day')} options={options} value={dayIndex} onChange={onChange} />;
};

export default DaySelector;
