// A tour of the sample company's screens and sheets, by taps alone and in any language.
/* eslint-env browser */
import { readFileSync } from 'node:fs';
import { escapeRegExp } from 'es-toolkit/string';

const LOADING_TIMEOUT_MS = 120_000;
const CONTROL_TIMEOUT_MS = 3000;
const RECORD_ROW = /\d.*·|·.*\d/;

const defineStop = (name, taps, children = []) => ({ name, taps: [taps].flat(), children });
const defineTab = (name, key, children) => defineStop(name, { role: 'tab', name: key }, children);
const defineShortcut = (name, children) =>
    defineStop(name, [{ name: 'home.more', isOptional: true }, `${name}.title`], children);
const defineMenuItem = (name, key) => defineStop(name, ['common.moreActions', key]);

/** A tap names a button by a translation key or a pattern. */
const STOPS = [
    defineStop('cover', 'requests.cover.action', [defineStop('cover-confirmation', 'requests.cover.sickLeave')]),
    defineStop('notifications', 'notifications.title'),
    defineStop('settings', 'access.settings', [defineStop('language', 'access.language')]),
    defineStop('map', 'map.title', [defineStop('location', /^Dorćol:/)]),
    defineStop('schedule', 'schedule.title', [
        defineStop('next-week', 'schedule.nextWeek', [
            defineStop('slot', /^\S+ \d+, \d\d:\d\d–/),
            defineStop('shift-form', 'schedule.addShifts'),
            defineStop('check', 'schedule.check.action'),
            defineMenuItem('copy-week', 'schedule.copy.title'),
        ]),
    ]),
    defineStop('team', 'team.title', [
        defineStop('profile', /^Ana Jović/, [
            defineTab('profile-timesheet', 'timesheets.title', [defineStop('manual-entry', 'timesheets.add')]),
            defineTab('profile-contracts', 'documents.contracts.title'),
            ...['documents', 'leave', 'bonuses', 'equipment'].map((name) =>
                defineTab(`profile-${name}`, `${name}.title`),
            ),
            defineMenuItem('work-pattern', 'team.pattern.title'),
            defineMenuItem('change-unit', 'team.homeUnitId.change'),
        ]),
    ]),
    defineStop('leave', 'leave.title', [
        defineStop('leave-request', RECORD_ROW),
        defineStop('leave-form', 'leave.form.title', [defineStop('employee-picker', 'common.employee')]),
        defineTab('absence-calendar', 'leave.tabs.calendar'),
        defineTab('leave-history', 'leave.tabs.history'),
    ]),
    defineShortcut('requests', [
        defineStop('open-shift', RECORD_ROW),
        defineTab('swaps', 'requests.swaps', [defineStop('swap', RECORD_ROW)]),
    ]),
    defineShortcut('bonuses', [
        defineStop('bonus-form', 'bonuses.form.title'),
        defineTab('approved-bonuses', 'requests.status.approved'),
    ]),
    defineShortcut('documents', [
        defineStop('document', RECORD_ROW, [defineStop('file-viewer', 'documents.files.copy')]),
        defineStop('generate-document', 'documents.generate.title'),
        defineStop('scanner', 'documents.scan.title'),
    ]),
    defineShortcut('equipment', [
        defineStop('equipment-item', /^Shop keys/),
        defineStop('add-item', 'equipment.add.title'),
        defineStop('issue', 'equipment.issue.action'),
        defineStop('return', 'equipment.return.action'),
    ]),
    defineShortcut('activity'),
];

const getTextPattern = (key, locale) => {
    const [catalog, ...path] = key.split('.');
    const text = path.reduce(
        (node, name) => node[name],
        JSON.parse(readFileSync(`src/i18n/catalogs/${catalog}.json`, 'utf8'))[locale],
    );
    return new RegExp(
        `^${text
            .split(/{{.*?}}/)
            .map(escapeRegExp)
            .join('.*')}(?![^\\s:,])`,
    );
};

/** Runs in the page: milliseconds from the next tap to the first painted frame that shows no spinner. */
const observeNextOpening = (timeoutMs) => {
    const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    const isLoading = () =>
        [...document.querySelectorAll('[role=progressbar]')].some((element) => element.checkVisibility());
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
 * Opens each stop from Home and calls `onStop` once it has loaded. It skips a stop whose control is absent.
 *
 * @type {(page: object, options: {locale?: string, onStop?: (name: string, openingMs: number) => *}) => Promise<string[]>} The skipped names.
 */
export const runTour = async (page, { locale = 'en', onStop }) => {
    const skippedNames = [];
    const findControls = (tap, options) => {
        const { role = 'button', name = tap } = tap;
        return page.getByRole(role, {
            name: typeof name === 'string' ? getTextPattern(name, locale) : name,
            ...options,
        });
    };
    const exitControls = ['common.close', 'common.back'].map(
        (key) => new RegExp(`${getTextPattern(key, locale).source}$`),
    );
    const countLayers = (name) => findControls(name, { includeHidden: true }).count();

    const openStop = async ({ taps }) => {
        let openingMs;
        for (const tap of taps) {
            const control = findControls(tap, { disabled: false }).first();
            if (!tap.isOptional) {
                await control.waitFor({ timeout: CONTROL_TIMEOUT_MS }).catch(() => {});
            }
            if (await control.isVisible()) {
                await page.evaluate(observeNextOpening, LOADING_TIMEOUT_MS);
                await control.click();
                openingMs = await page.evaluate(() => window.openingDuration);
            } else if (!tap.isOptional) {
                return null;
            }
        }
        return openingMs;
    };
    const visitStops = async (stops) => {
        for (const stop of stops) {
            const layerCounts = await Promise.all(exitControls.map(countLayers));
            const openingMs = await openStop(stop);
            if (openingMs === null) {
                skippedNames.push(stop.name);
            } else {
                await onStop?.(stop.name, openingMs);
                await visitStops(stop.children);
            }
            for (const [index, name] of exitControls.entries()) {
                while ((await countLayers(name)) > layerCounts[index]) {
                    await findControls(name).click();
                }
            }
        }
    };
    await findControls('access.settings').waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden', timeout: LOADING_TIMEOUT_MS });
    await onStop?.('home');
    await visitStops(STOPS);
    return skippedNames;
};
