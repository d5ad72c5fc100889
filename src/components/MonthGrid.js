import { addMonthsToDate, countDaysBetween, getWeekStart, listDates } from '@smena/functions/domain/time';
import { chunk } from 'es-toolkit/array';
import { Pressable, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { useIsNarrow } from '../hooks/useIsNarrow';
import AppText from './AppText';

/** `renderDay(date)` draws a day's markers, and `describeDay(date)` gives their text for screen readers. */
const MonthGrid = ({ monthStart, today, selectedDate, onSelectDate, renderDay, describeDay }) => {
    const { formatDate } = useFormatters();
    // Seven touch targets do not fit inside a small phone's margins.
    const isFullWidth = useIsNarrow();
    const firstDate = getWeekStart(monthStart);
    const nextMonthStart = addMonthsToDate(monthStart, 1);
    const weeks = chunk(listDates(firstDate, Math.ceil(countDaysBetween(firstDate, nextMonthStart) / 7) * 7), 7);
    const renderCell = (date) =>
        date < monthStart || date >= nextMonthStart ? (
            <View key={date} className="flex-1" />
        ) : (
            <View key={date} className="flex-1">
                <Pressable
                    role="radio"
                    aria-checked={date === selectedDate}
                    aria-label={[formatDate(date, 'weekdayDayMonthLong'), describeDay(date)].filter(Boolean).join(', ')}
                    onPress={() => onSelectDate(date)}
                    className={`min-h-[52px] grow items-center gap-0.5 rounded-md border py-1 active:opacity-60 ${date === selectedDate ? 'border-accent' : 'border-transparent'}`}
                >
                    <View
                        className={`min-w-6 items-center rounded-full py-0.5 ${date === today ? 'bg-accent-fill' : ''}`}
                    >
                        <AppText isInBar variant="compact" tone={date === today ? 'inverse' : 'primary'}>
                            {Number(date.slice(-2))}
                        </AppText>
                    </View>
                    {renderDay(date)}
                </Pressable>
            </View>
        );
    return (
        <View
            role="radiogroup"
            aria-label={formatDate(monthStart, 'monthYear')}
            className={`border-border bg-surface ${isFullWidth ? '-mx-4 border-y py-1' : 'rounded-lg border p-1'}`}
        >
            <View aria-hidden className="flex-row py-1.5">
                {weeks[0].map((date) => (
                    <AppText key={date} isInBar variant="caption" className="flex-1 text-center">
                        {formatDate(date, 'weekday')}
                    </AppText>
                ))}
            </View>
            {weeks.map((dates) => (
                <View key={dates[0]} className="flex-row">
                    {dates.map(renderCell)}
                </View>
            ))}
        </View>
    );
};

export default MonthGrid;
