// Walks a tree of stops in any language.
/* eslint-env browser */
import { readFileSync } from 'node:fs';
import { escapeRegExp } from 'es-toolkit/string';
import { TOUR_STOPS } from './tourStops.js';

const LOADING_TIMEOUT_MS = 120_000;
const CONTROL_TIMEOUT_MS = 3000;

const getTextPattern = (key, locale) => {
    const [catalog, ...path] = key.split('.');
    const text = path.reduce(
        (node, name) => node[name],
        JSON.parse(readFileSync(`src/i18n/catalogs/${catalog}.json`, 'utf8'))[locale],
    );
    return new RegExp(
        `^${text
            .split(/{{.*?}} ?/)
            .map(escapeRegExp)
            .join('.*')}(?![^\\s:,])`,
    );
};

/** Runs in the page: milliseconds from the next tap to the first painted frame that shows no spinner. */
const observeNextOpening = (timeoutMs) => {
    const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    // A button that is covered by its confirmation keeps its spinner.
    const isLoading = () =>
        [...document.querySelectorAll('[role=progressbar]:not([aria-hidden=true] *)')].some((element) =>
            element.checkVisibility(),
        );
    window.openingDuration = new Promise((resolve) =>
        window.addEventListener('pointerup', resolve, { once: true, capture: true }),
    ).then(async ({ timeStamp }) => {
        do {
            await waitForPaint();
        } while (isLoading() && performance.now() - timeStamp < timeoutMs);
        return performance.now() - timeStamp;
    });
};

/**
 * `runSteps` returns the milliseconds that its last tap took to load, or null if a control is absent.
 *
 * @type {(page: object, locale: string) => {page: object, findControls: Function, runSteps: Function}}
 */
export const createDriver = (page, locale) => {
    const findControls = (step, options) => {
        const { role = 'button', name = step } = step;
        return page.getByRole(role, {
            name: typeof name === 'string' ? getTextPattern(name, locale) : name,
            ...options,
        });
    };
    const runSteps = async (steps) => {
        let openingMs;
        for (const step of steps) {
            if (typeof step === 'function') {
                await step({ page, findControls });
                continue;
            }
            const control = findControls(step, { disabled: false }).first();
            if (!step.isOptional) {
                // A control that is present can stay disabled while its data loads.
                await findControls(step)
                    .first()
                    .waitFor({ timeout: CONTROL_TIMEOUT_MS })
                    .then(() => control.waitFor())
                    .catch(() => {});
            }
            if (await control.isVisible()) {
                await page.evaluate(observeNextOpening, LOADING_TIMEOUT_MS);
                await control.click();
                openingMs = await page.evaluate(() => window.openingDuration);
            } else if (!step.isOptional) {
                return null;
            }
        }
        return openingMs;
    };
    return { page, findControls, runSteps };
};

/**
 * Opens each stop from Home and calls `onStop` once it has loaded. It skips a stop whose control is absent.
 *
 * @type {(page: object, options: {locale?: string, stops?: object[], onStop?: (name: string, openingMs: number) => *}) => Promise<string[]>} The skipped names.
 */
export const runTour = async (page, { locale = 'en', stops = TOUR_STOPS, onStop }) => {
    const skippedNames = [];
    const { findControls, runSteps } = createDriver(page, locale);
    const exitLabels = ['common.close', 'common.back'].map(
        (key) => new RegExp(`${getTextPattern(key, locale).source}$`),
    );
    const countLayers = (label) => page.getByLabel(label).count();

    const visitStop = async ({ name, steps, children, exitSteps = [] }) => {
        const layerCounts = await Promise.all(exitLabels.map(countLayers));
        const openingMs = await runSteps(steps);
        if (openingMs === null) {
            skippedNames.push(name);
        } else {
            await onStop?.(name, openingMs);
            for (const child of children) {
                await visitStop(child);
            }
            await runSteps(exitSteps);
        }
        for (const [index, label] of exitLabels.entries()) {
            while ((await countLayers(label)) > layerCounts[index]) {
                await findControls(label).click();
            }
        }
    };
    await findControls('access.settings').waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden', timeout: LOADING_TIMEOUT_MS });
    await visitStop({ name: 'home', steps: [], children: stops });
    return skippedNames;
};
