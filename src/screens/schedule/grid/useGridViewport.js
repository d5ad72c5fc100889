import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useFontScale } from '../../../theme/fontScale';

const LINE_HEIGHT = 50;
const LABEL_WIDTH = 72;
const MIN_COLUMN_WIDTH = 96;
const FULL_NAME_COLUMN_WIDTH = 170;
/** The rendered range moves in steps of this many lines, and extends one step beyond the viewport on each side. */
const WINDOW_STEP_LINE_COUNT = 4;

/** The geometry and scroll state of a grid of equal lines, of which only those near the viewport are rendered. */
export const useGridViewport = (lineCount, columnCount) => {
    const textScale = useFontScale();
    const [size, setSize] = useState(null);
    const [windowStep, setWindowStep] = useState(0);
    const verticalRef = useRef(null);
    const horizontalRef = useRef(null);
    const offsetYRef = useRef(0);
    const offsetX = useSharedValue(0);

    const lineHeight = LINE_HEIGHT * textScale;
    const labelWidth = LABEL_WIDTH * textScale;
    const { width = labelWidth, height = 0 } = size ?? {};
    const columnWidth = Math.max(MIN_COLUMN_WIDTH * textScale, (width - labelWidth) / columnCount);

    const scrollTo = (x, y) => {
        horizontalRef.current?.scrollTo({
            x: clamp(x, 0, columnCount * columnWidth - (width - labelWidth)),
            animated: false,
        });
        verticalRef.current?.scrollTo({
            y: clamp(y, 0, Math.max(0, lineCount * lineHeight - height)),
            animated: false,
        });
    };
    return {
        isMeasured: Boolean(size),
        lineHeight,
        labelWidth,
        columnWidth,
        hasWideColumns: columnWidth > FULL_NAME_COLUMN_WIDTH * textScale,
        firstLineIndex: Math.max(0, (windowStep - 1) * WINDOW_STEP_LINE_COUNT),
        endLineIndex: (windowStep + 2) * WINDOW_STEP_LINE_COUNT + Math.ceil(height / lineHeight),
        verticalRef,
        horizontalRef,
        headerStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -offsetX.get() }] })),
        handleLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout),
        handleHorizontalScroll: useAnimatedScrollHandler((event) => offsetX.set(event.contentOffset.x)),
        handleVerticalScroll: ({ nativeEvent }) => {
            offsetYRef.current = nativeEvent.contentOffset.y;
            setWindowStep(Math.max(0, Math.floor(offsetYRef.current / lineHeight / WINDOW_STEP_LINE_COUNT)));
        },
        scrollBy: (deltaX, deltaY) => scrollTo(offsetX.get() + deltaX, offsetYRef.current + deltaY),
        revealCell: (lineIndex, columnIndex) =>
            scrollTo(
                (columnIndex - Math.floor(((width - labelWidth) / columnWidth - 1) / 2)) * columnWidth,
                (lineIndex + 0.5) * lineHeight - height / 2,
            ),
        /** `x` and `y` are relative to the visible slot area. */
        getCellAt: (x, y) => ({
            columnIndex: Math.floor((x + offsetX.get()) / columnWidth),
            lineIndex: Math.floor((y + offsetYRef.current) / lineHeight),
        }),
    };
};
