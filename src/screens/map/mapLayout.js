import { orderBy } from 'es-toolkit/array';

/** A single location is shown with about a kilometre around it. */
const MIN_SPAN_DEGREES = 0.02;
const PIN_SIZE = 44;
const LABELLED_PIN_WIDTH = 104;
const MAX_LABELLED_PIN_COUNT = 12;
const MAX_PIN_OFFSET = 2 * PIN_SIZE;
const PADDING = { paddingTop: 130, paddingRight: 64, paddingBottom: 40, paddingLeft: 64 };

const getRange = (values) => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
    return [min - margin, max + margin];
};

/** @type {(points: {lat: number, lng: number}[]) => [west: number, east: number, south: number, north: number]} */
export const getExtent = (points) => [
    ...getRange(points.map(({ lng }) => lng)),
    ...getRange(points.map(({ lat }) => lat)),
];

/** @type {(extent: ReturnType<typeof getExtent>) => {bounds: {ne: number[], sw: number[]}, padding: typeof PADDING}} */
export const createViewport = ([west, east, south, north]) => ({
    bounds: { ne: [east, north], sw: [west, south] },
    padding: PADDING,
});

/**
 * Adds `hasLabel` and `offset`, the distance by which a pin is raised to clear its neighbours in the fitted view.
 *
 * @type {<T>(points: T[], size: {width: number, height: number}) => T[]} In drawing order.
 */
export const layOutPins = (points, { width, height }) => {
    const [west, east, south, north] = getExtent(points);
    const longitudeRatio = Math.cos(((south + north) * Math.PI) / 360);
    const scale = Math.min(
        (width - PADDING.paddingLeft - PADDING.paddingRight) / ((east - west) * longitudeRatio),
        (height - PADDING.paddingTop - PADDING.paddingBottom) / (north - south),
    );
    const hasLabel = points.length <= MAX_LABELLED_PIN_COUNT;
    const pinWidth = hasLabel ? LABELLED_PIN_WIDTH : PIN_SIZE;
    const pins = [];
    for (const point of orderBy(points, ['lat', 'id'], ['asc'])) {
        const offset = pins
            .filter(({ lng }) => Math.abs(lng - point.lng) * longitudeRatio * scale < pinWidth)
            .map((pin) => (pin.lat - point.lat) * scale + pin.offset)
            .sort((first, second) => first - second)
            .reduce(
                (candidate, occupied) => (Math.abs(occupied - candidate) < PIN_SIZE ? occupied + PIN_SIZE : candidate),
                0,
            );
        pins.push({ ...point, hasLabel, offset: Math.min(Math.ceil(offset), MAX_PIN_OFFSET) });
    }
    return pins.reverse();
};
