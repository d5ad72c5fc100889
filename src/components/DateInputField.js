import { getServices } from '../context/appServices';
import { useFormatters } from '../hooks/useFormatters';
import { getDeviceDate } from '../utils/deviceDate';
import SheetField from './SheetField';

/** A form field that holds a `YYYY-MM-DD` date, chosen with the platform's picker. */
const DateInputField = (fieldProps) => {
    const { DatePicker } = getServices();
    const { formatDate } = useFormatters();
    return (
        <SheetField
            icon="calendar"
            formatValue={(date) => date && `${formatDate(date, 'weekday')} ${formatDate(date, 'dayMonthYear')}`}
            renderSheet={({ value, ...sheetProps }) => (
                <DatePicker date={value || getDeviceDate(Date.now())} {...sheetProps} />
            )}
            {...fieldProps}
        />
    );
};

export default DateInputField;
