/* eslint-env browser */

/**
 * Runs in the page. Lists the top layer's text that is truncated, overflows, breaks inside a word or is untranslated,
 * and its controls that are smaller than a touch target.
 *
 * @type {(catalogNames: string[]) => string[]}
 */
export const findLayoutProblems = (catalogNames) => {
    const MIN_TARGET_SIZE = 44;
    const TOLERANCE = 1;
    const WORD_PATTERN = /[^ \n/@-]{2,}/g;
    const RAW_TEXT_PATTERN = new RegExp(`\\b(${catalogNames.join('|')})\\.[a-z]|{{|undefined|NaN|\\[object`);

    const coveredLayers = [...document.querySelectorAll('[aria-hidden=true]')].filter(
        ({ offsetHeight }) => offsetHeight === innerHeight,
    );
    const isReachable = (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !coveredLayers.some((layer) => layer.contains(element));
    const listLineBoxes = (node, start, end) => {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
    };
    // Content may leave a parent that scrolls, by itself or through a transform, or by a negative margin.
    const isOutside = (box, element, axis) => {
        const [overflowProperty, startEdge, endEdge] = axis;
        const style = element && getComputedStyle(element);
        if (!style || /auto|scroll/.test(style[overflowProperty]) || element.parentElement?.style.transform) {
            return false;
        }
        const bounds = style.display === 'contents' ? box : element.getBoundingClientRect();
        return (
            box[startEdge] < bounds[startEdge] - TOLERANCE ||
            box[endEdge] > bounds[endEdge] + TOLERANCE ||
            (parseFloat(style[`margin-${startEdge}`]) >= 0 && isOutside(box, element.parentElement, axis))
        );
    };

    const findTextProblem = (node) => {
        const element = node.parentElement;
        const words = [...node.data.matchAll(WORD_PATTERN)].map(({ 0: word, index }) =>
            listLineBoxes(node, index, index + word.length),
        );
        const overflows = (box) =>
            isOutside(box, element, ['overflowX', 'left', 'right']) ||
            isOutside(box, element, ['overflowY', 'top', 'bottom']);
        if (RAW_TEXT_PATTERN.test(node.data)) {
            return 'untranslated text';
        }
        if (words.flat().some(overflows)) {
            return 'clipped or overflowing text';
        }
        return words.some((boxes) => boxes.at(-1)?.top > boxes[0]?.top + TOLERANCE) ? 'line break in a word' : null;
    };

    const measureText = (text, element) =>
        Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font: getComputedStyle(element).font }).measureText(
            text,
        ).width;
    const findControlProblem = (element) => {
        if (RAW_TEXT_PATTERN.test(element.ariaLabel ?? '')) {
            return 'untranslated label';
        }
        if (element.placeholder && measureText(element.placeholder, element) > element.clientWidth) {
            return 'clipped placeholder';
        }
        const { offsetWidth, offsetHeight } = element;
        return Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE
            ? `target of ${offsetWidth}×${offsetHeight}`
            : null;
    };

    const listElements = (selector) => [...document.querySelectorAll(selector)].filter(isReachable);
    const textNodes = listElements('#root [dir]').flatMap(({ childNodes }) =>
        [...childNodes].filter((node) => node instanceof Text),
    );
    // A switch has the platform's size, and its whole row toggles it.
    const controls = listElements('button, textarea, [role=tab], [role=radio], [role=checkbox], input[dir]');
    return [
        ...textNodes.map((node) => [findTextProblem(node), node.data]),
        ...controls.map((element) => [findControlProblem(element), element.ariaLabel ?? element.textContent]),
    ].flatMap(([problem, text]) => (problem ? [`${problem}: ${JSON.stringify(text)}`] : []));
};
