import { range } from 'es-toolkit/math';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useSubscription } from '../../../hooks/useSubscription';
import { PENDING_APPLICATIONS_QUERY } from '../../../services/shiftRequest.service';
import ShiftFormSheet from '../sheets/ShiftFormSheet';
import { useScheduleText } from '../useScheduleText';
import BlankCell from './BlankCell';
import { listGridLines } from './gridLayout';
import RowLabel from './RowLabel';
import SlotCell from './SlotCell';
import { useGridViewport } from './useGridViewport';

/** A row that is taller than the screen repeats its label at this interval. */
const LABEL_REPEAT_LINE_COUNT = 6;

/** Days across and shifts down, with both headers fixed. `ref` gives drag and drop access to the geometry. */
const ScheduleGrid = ({ ref, editor, today, onlyDayIndex, dragStore, selectedEmployeeId, onPressSlot }) => {
    const { week, layout, conflictsByShift, focus, edits, isPublished, isEditable, openSheet } = editor;
    const isTablet = useIsTablet();
    const { formatDate } = useFormatters();
    const { getHolderName, describeConflict } = useScheduleText();
    const { data: applications = [] } = useSubscription(isPublished ? PENDING_APPLICATIONS_QUERY : null);
    const bodyRef = useRef(null);
    const dayIndexes = useMemo(() => (onlyDayIndex === null ? range(7) : [onlyDayIndex]), [onlyDayIndex]);
    const dayLabels = useMemo(() => week.dates.map((date) => formatDate(date, 'weekdayDay')), [week, formatDate]);
    const lines = useMemo(() => listGridLines(layout.rows, dayIndexes), [layout, dayIndexes]);
    const unpublishedIds = new Set(isPublished ? edits.changes.map(({ shiftId }) => shiftId) : []);
    const viewport = useGridViewport(lines.length, dayIndexes.length);
    const { lineHeight, labelWidth, columnWidth, firstLineIndex, isMeasured } = viewport;

    const getShift = (line, dayIndex) => line?.row.shiftsByDay[dayIndex]?.[line.slotIndex];
    useImperativeHandle(ref, () => ({
        measureSlotArea: (callback) =>
            bodyRef.current.measureInWindow((x, y, width, height) =>
                callback({ x: x + labelWidth, y, width: width - labelWidth, height }),
            ),
        getShiftAt: (x, y) => {
            const { lineIndex, columnIndex } = viewport.getCellAt(x, y);
            return getShift(lines[lineIndex], dayIndexes[columnIndex]);
        },
        scrollBy: viewport.scrollBy,
    }));

    const revealToday = useStableCallback(() => viewport.revealCell(0, dayIndexes.indexOf(week.dates.indexOf(today))));
    const revealShift = useStableCallback((shiftId) => {
        const dayIndex = layout.findShift(shiftId)?.dayIndex;
        viewport.revealCell(
            lines.findIndex((line) => getShift(line, dayIndex)?.id === shiftId),
            dayIndexes.indexOf(dayIndex),
        );
    });
    useEffect(() => (isMeasured ? revealToday() : undefined), [isMeasured, revealToday]);
    useEffect(() => (isMeasured && focus ? revealShift(focus.shiftId) : undefined), [isMeasured, focus, revealShift]);

    const editRow = useStableCallback((rowKey) => {
        const row = layout.rows.find(({ key }) => key === rowKey);
        openSheet(ShiftFormSheet, {
            shiftIds: dayIndexes.flatMap((dayIndex) => row.shiftsByDay[dayIndex]).map(({ id }) => id),
            template: { ...row, dayIndexes },
        });
    });
    const addToCell = useStableCallback((rowKey, dayIndex) =>
        openSheet(ShiftFormSheet, {
            template: { ...layout.rows.find(({ key }) => key === rowKey), dayIndexes: [dayIndex] },
        }),
    );

    const renderCell = (line, dayIndex) => {
        const { key, startTime, endTime, role } = line.row;
        const shift = getShift(line, dayIndex);
        if (!shift) {
            return (
                <BlankCell
                    key={dayIndex}
                    rowKey={key}
                    dayIndex={dayIndex}
                    isDisabled={!isEditable}
                    onPress={addToCell}
                />
            );
        }
        const [conflict] = conflictsByShift.get(shift.id) ?? [];
        return (
            <SlotCell
                key={dayIndex}
                shift={shift}
                position={`${dayLabels[dayIndex]}, ${startTime}–${endTime}, ${role}`}
                holderName={getHolderName(shift)}
                applicantCount={shift.isOpen ? applications.filter(({ shiftId }) => shiftId === shift.id).length : 0}
                conflictType={conflict?.type}
                conflictText={conflict ? describeConflict(conflict) : null}
                isBlocked={conflict?.isBlocking}
                isHighlighted={shift.id === focus?.shiftId || shift.employeeId === selectedEmployeeId}
                isUnpublished={unpublishedIds.has(shift.id)}
                hasFullName={viewport.hasWideColumns}
                dragStore={dragStore}
                onPress={onPressSlot}
            />
        );
    };
    const renderLines = (width, renderContent) => (
        <View style={{ width, height: lines.length * lineHeight, paddingTop: firstLineIndex * lineHeight }}>
            {lines.slice(firstLineIndex, isMeasured ? viewport.endLineIndex : 0).map((line, index) => (
                <View
                    key={`${line.row.key}/${line.slotIndex}`}
                    style={{ height: lineHeight }}
                    className={`flex-row border-b ${lines[firstLineIndex + index + 1]?.slotIndex ? 'border-transparent' : 'border-divider'}`}
                >
                    {renderContent(line)}
                </View>
            ))}
        </View>
    );

    return (
        <View
            className={`flex-1 overflow-hidden border-border bg-surface ${isTablet ? 'rounded-lg border' : 'border-t'}`}
        >
            <View aria-hidden className="border-b border-border" style={{ paddingLeft: labelWidth }}>
                <View className="overflow-hidden">
                    <Animated.View style={viewport.headerStyle}>
                        <View className="flex-row">
                            {dayIndexes.map((dayIndex) => (
                                <View key={dayIndex} style={{ width: columnWidth }} className="items-center py-1.5">
                                    <AppText
                                        variant="label"
                                        tone={week.dates[dayIndex] === today ? 'accent' : 'primary'}
                                    >
                                        {dayLabels[dayIndex]}
                                    </AppText>
                                </View>
                            ))}
                        </View>
                    </Animated.View>
                </View>
            </View>
            <View ref={bodyRef} collapsable={false} className="flex-1" onLayout={viewport.handleLayout}>
                <ScrollView
                    ref={viewport.verticalRef}
                    onScroll={viewport.handleVerticalScroll}
                    scrollEventThrottle={16}
                    contentContainerClassName="flex-row"
                >
                    {renderLines(labelWidth, ({ row, slotIndex }) =>
                        slotIndex % LABEL_REPEAT_LINE_COUNT === 0 ? (
                            <RowLabel
                                rowKey={row.key}
                                startTime={row.startTime}
                                endTime={row.endTime}
                                roleName={row.role}
                                isDisabled={!isEditable}
                                onPress={editRow}
                            />
                        ) : null,
                    )}
                    <Animated.ScrollView
                        ref={viewport.horizontalRef}
                        horizontal
                        bounces={false}
                        onScroll={viewport.handleHorizontalScroll}
                    >
                        {renderLines(columnWidth * dayIndexes.length, (line) =>
                            dayIndexes.map((dayIndex) => renderCell(line, dayIndex)),
                        )}
                    </Animated.ScrollView>
                </ScrollView>
            </View>
        </View>
    );
};

export default ScheduleGrid;
