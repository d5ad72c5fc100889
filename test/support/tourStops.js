// The sample company's screens. These stops only tap and change no data, so benchmarks can repeat them.

/**
 * A text names a button by its translation key, and a pattern by its label. A function receives the tour's driver.
 *
 * @typedef {string | RegExp | {role?: string, name: string | RegExp, isOptional?: boolean} | Function} Step
 */

export const RECORD_ROW = /\d.*·|·.*\d/;
export const SLOT = /^\S+ \d+, \d\d:\d\d–/;

/**
 * `steps` lead from the parent stop to this one. A route's stop is named after it. The option `exitSteps` undoes what
 * Close and Back do not, and `isPhoneOnly` marks a stop that a tablet lacks.
 *
 * @type {(name: string, steps: Step | Step[], children?: object[], options?: object) => object}
 */
export const defineStop = (name, steps, children = [], options) => ({
    name,
    steps: [steps].flat(),
    children,
    ...options,
});

const defineTab = (name, key, children) => defineStop(name, { role: 'tab', name: key }, children);

const defineShortcut = (name, children) =>
    defineStop(name, [{ name: 'home.more', isOptional: true }, `${name}.title`], children);

export const defineMenuItem = (name, key, children) => defineStop(name, ['common.moreActions', key], children);

export const TOUR_STOPS = [
    defineStop('cover', 'requests.cover.action', [defineStop('cover-sick-leave', 'requests.cover.sickLeave')]),
    defineStop('notifications', 'notifications.title'),
    defineStop('settings', 'access.settings', [defineStop('language', 'access.language')]),
    defineStop('map', 'map.title', [defineStop('location', /^Dorćol:/)]),
    defineStop('schedule', 'schedule.title', [
        defineStop('next-week', 'schedule.nextWeek', [
            defineStop('slot', SLOT),
            defineStop('shift-form', 'schedule.addShifts'),
            defineStop('check', 'schedule.check.action'),
            defineMenuItem('copy-week', 'schedule.copy.title'),
        ]),
    ]),
    defineStop('team', 'team.title', [
        defineStop('employee-profile', /^Ana Jović/, [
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
        defineTab('swaps', 'requests.swaps', [defineStop('swap-request', RECORD_ROW)]),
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
        defineStop('issue-equipment', 'equipment.issue.action'),
        defineStop('return-equipment', 'equipment.return.action'),
    ]),
    defineShortcut('activity'),
];
