// react-native-web has no system text size, so the preview emulates it. The stylesheet multiplies by `--font-scale`.
import { Dimensions } from 'react-native';

/** react-native-web drops the props that limit scaling, so they are read from the element's Text component. */
const getMaxFontScale = (element) => {
    const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let owner = fiber.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
            return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
    }
    return Infinity;
};

/** @type {(fontScale: number) => void} Call it before the app renders. */
export const emulateFontScale = (fontScale) => {
    const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
    updateDimensions();
    Dimensions.addEventListener('change', updateDimensions);
    const scaleElement = (element) =>
        element.style.setProperty('--font-scale', Math.min(fontScale, getMaxFontScale(element)));
    new MutationObserver(() => document.querySelectorAll('#root [dir]').forEach(scaleElement)).observe(document.body, {
        childList: true,
        subtree: true,
        attributeFilter: ['class'],
    });
};
