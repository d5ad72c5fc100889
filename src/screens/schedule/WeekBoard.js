import { getIsoWeekday, getLocalDate } from '@smena/functions/domain/time';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import QueryBoundary from '../../components/QueryBoundary';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { BarRegion } from '../../theme/fontScale';
import ConflictSummary from './ConflictSummary';
import DaySelector from './DaySelector';
import EmptyWeek from './EmptyWeek';
import ScheduleGrid from './grid/ScheduleGrid';
import DragPreview from './people/DragPreview';
import PeopleSidebar from './people/PeopleSidebar';
import PeopleTray from './people/PeopleTray';
import { useDragAssignment } from './people/useDragAssignment';
import SlotSheet from './sheets/SlotSheet';
import SuggestionBanner from './suggestions/SuggestionBanner';
import ViewModeSwitch from './ViewModeSwitch';
import WeekAlerts from './WeekAlerts';
import WeekSelector from './WeekSelector';

/** The grid with its toolbar and people. While a person is selected, tapping an empty slot assigns them. */
const WeekBoard = ({ editor, toolbarActions }) => {
    const isTablet = useIsTablet();
    const { week, shifts, isEditable, focus } = editor;
    const today = getLocalDate(useNow(), week.timeZone);
    const [view, setView] = useState({ mode: 'week', dayIndex: getIsoWeekday(today) - 1, focus });
    const [selectedEmployee, setSelectedEmployee] = useState(null);
    const boardRef = useRef(null);
    const gridRef = useRef(null);
    const drag = useDragAssignment(editor, boardRef, gridRef);

    if (view.focus !== focus) {
        setView({ ...view, focus, dayIndex: editor.layout.findShift(focus?.shiftId)?.dayIndex ?? view.dayIndex });
    }
    const dayIndex = !isTablet && view.mode === 'day' ? view.dayIndex : null;
    const selectedEmployeeId = editor.people.staff.find(({ id }) => id === selectedEmployee)?.id;
    const toggleEmployee = useStableCallback((id) => setSelectedEmployee(id === selectedEmployeeId ? null : id));
    const handlePressSlot = useStableCallback((shift) =>
        selectedEmployeeId && isEditable && !shift.employeeId && !shift.isOpen
            ? editor.assignShift(shift, selectedEmployeeId)
            : editor.openSheet(SlotSheet, { shiftId: shift.id }),
    );
    const peopleProps = { editor, drag, selectedEmployeeId, onPressEmployee: toggleEmployee };

    return (
        <View ref={boardRef} collapsable={false} className={`flex-1 ${isTablet ? 'flex-row gap-4 p-4' : ''}`}>
            {isTablet ? <PeopleSidebar {...peopleProps} /> : null}
            <View className="flex-1">
                <BarRegion>
                    <View className={`gap-2 ${isTablet ? 'pb-3' : 'px-3 py-2'}`}>
                        <View className="flex-row flex-wrap items-center justify-between gap-2">
                            <View className={toolbarActions ? 'w-[300px]' : 'grow basis-[200px]'}>
                                <WeekSelector editor={editor} />
                            </View>
                            {isTablet ? (
                                toolbarActions
                            ) : (
                                <ViewModeSwitch mode={view.mode} onChange={(mode) => setView({ ...view, mode })} />
                            )}
                        </View>
                        {dayIndex === null ? null : (
                            <DaySelector
                                week={week}
                                dayIndex={dayIndex}
                                onChange={(index) => setView({ ...view, dayIndex: index })}
                            />
                        )}
                        <WeekAlerts editor={editor} />
                        <SuggestionBanner editor={editor} />
                    </View>
                </BarRegion>
                <QueryBoundary queries={editor.queries}>
                    {shifts.length === 0 ? (
                        <EmptyWeek editor={editor} />
                    ) : (
                        <ScheduleGrid
                            key={`${editor.scheduleId}/${dayIndex}`}
                            ref={gridRef}
                            editor={editor}
                            today={today}
                            onlyDayIndex={dayIndex}
                            dragStore={drag.store}
                            selectedEmployeeId={selectedEmployeeId}
                            onPressSlot={handlePressSlot}
                        />
                    )}
                </QueryBoundary>
                {isTablet ? <ConflictSummary editor={editor} /> : null}
            </View>
            {!isTablet && shifts.length > 0 ? <PeopleTray {...peopleProps} /> : null}
            <DragPreview drag={drag} />
        </View>
    );
};

export default WeekBoard;
