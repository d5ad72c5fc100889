import { rankCandidates } from '@smena/functions/domain/schedule/ranking';
import { clamp } from 'es-toolkit/math';
import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';
import { useStableCallback } from '../../../hooks/useStableCallback';

const EDGE_WIDTH = 32;
const MAX_SCROLL_PER_FRAME = 14;
/** A drag enters the grid across an edge, so scrolling starts only once the pointer has stayed there. */
const EDGE_DWELL_MS = 250;

const getEdgeVelocity = (position, length) =>
    (clamp(position - (length - EDGE_WIDTH), 0, EDGE_WIDTH) - clamp(EDGE_WIDTH - position, 0, EDGE_WIDTH)) *
    (MAX_SCROLL_PER_FRAME / EDGE_WIDTH);

const createDragController = ({ boardRef, gridRef, assessDrop, assignShift }) => {
    const store = createStore(() => ({ employee: null, target: null, board: null }));
    let slotArea = null;
    let pointer = null;
    let edgeEnteredAt = null;
    let frameId = null;

    const getPointInGrid = () => {
        const point = slotArea && gridRef.current && { x: pointer.x - slotArea.x, y: pointer.y - slotArea.y };
        return point && point.x >= 0 && point.y >= 0 && point.x <= slotArea.width && point.y <= slotArea.height
            ? point
            : null;
    };
    const updateTarget = () => {
        const { employee, target } = store.getState();
        const point = getPointInGrid();
        const shift = point ? gridRef.current.getShiftAt(point.x, point.y) : undefined;
        if (employee && shift !== target?.shift) {
            store.setState({ target: shift ? { shift, ...assessDrop(shift, employee) } : null });
        }
    };
    const runFrame = (timestamp) => {
        const point = getPointInGrid();
        const velocity = point
            ? [getEdgeVelocity(point.x, slotArea.width), getEdgeVelocity(point.y, slotArea.height)]
            : [];
        edgeEnteredAt = velocity.some(Boolean) ? (edgeEnteredAt ?? timestamp) : null;
        if (edgeEnteredAt !== null && timestamp - edgeEnteredAt > EDGE_DWELL_MS) {
            gridRef.current.scrollBy(...velocity);
        }
        updateTarget();
        frameId = requestAnimationFrame(runFrame);
    };

    return {
        store,
        startDrag: (employee, x, y) => {
            [pointer, slotArea] = [{ x, y }, null];
            gridRef.current?.measureSlotArea((area) => (slotArea = area));
            boardRef.current.measureInWindow((left, top, width) => store.setState({ board: { left, top, width } }));
            store.setState({ employee });
            cancelAnimationFrame(frameId);
            frameId = requestAnimationFrame(runFrame);
        },
        moveDrag: (x, y) => {
            pointer = { x, y };
        },
        endDrag: (isCanceled) => {
            cancelAnimationFrame(frameId);
            updateTarget();
            const { employee, target } = store.getState();
            store.setState({ employee: null, target: null });
            if (target && !isCanceled) {
                assignShift(target.shift, employee.id);
            }
        },
    };
};

/** Drag and drop of a person onto a slot: the target under the pointer, its fit, and edge auto-scroll. */
export const useDragAssignment = (editor, boardRef, gridRef) => {
    const pointer = useSharedValue({ x: 0, y: 0 });
    const assessDrop = useStableCallback(
        (shift, employee) => rankCandidates(shift, [employee], editor.shifts, editor.people.checkContext)[0],
    );
    const assignShift = useStableCallback(editor.assignShift);
    const drag = useMemo(
        () => ({ pointer, ...createDragController({ boardRef, gridRef, assessDrop, assignShift }) }),
        [pointer, boardRef, gridRef, assessDrop, assignShift],
    );
    useEffect(() => () => drag.endDrag(true), [drag]);
    return drag;
};
