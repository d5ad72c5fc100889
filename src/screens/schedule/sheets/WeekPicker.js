import { useTranslation } from 'react-i18next';
import { getServices } from '../../../context/appServices';

const WeekPicker = ({ editor, onClose }) => {
    const { t } = useTranslation();
    const { DatePicker } = getServices();
    const selectDate = (date) => {
        onClose();
        editor.changeWeek(date);
    };
    return (
        <DatePicker
            title={t('schedule.goToWeek')}
            date={editor.week.weekStart}
            onSelect={selectDate}
            onClose={onClose}
        />
    );
};

export default WeekPicker;
