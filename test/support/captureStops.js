// The tour with the sheets and states that only the screenshots visit. They leave the server's data as it was.
import { enterPin, restartApp, setOffline, waitUntilCached } from './browser.js';
import {
    addFormerEmployeeShift,
    addLateArrivals,
    allowDownloads,
    blockDownloads,
    blockScheduleSaves,
    cancelDrag,
    corruptOutbox,
    deleteTemporaryRecords,
    exitByDiscarding,
    fillField,
    openEntry,
    refuseHandoverPhotos,
    restartWithoutMapToken,
    runOnPage,
    scrollTo,
    searchFor,
    selectOption,
    selectTab,
    startDrag,
    TAKE_PHOTO,
    waitForAlertToClose,
    waitForControl,
    waitForToast,
} from './captureSteps.js';
import { denyCamera } from './filesPage.js';
import { defineMenuItem, defineStop, RECORD_ROW, SLOT, TOUR_STOPS } from './tourStops.js';

/** These follow the children that the parent has in the tour. A stop that leaves edits on the device comes last. */
const STOPS_BY_PARENT = {
    cover: [defineStop('cover-assign', 'requests.assignTo'), defineStop('cover-make-open', 'requests.cover.makeOpen')],
    settings: [
        defineStop('sign-out', 'access.signOut'),
        defineStop('pin-prompt', 'access.changePin', [defineStop('pin-change', runOnPage(enterPin))], {
            exitSteps: ['common.cancel'],
        }),
    ],
    map: [defineStop('location-list', selectTab('map.list'), [], { isPhoneOnly: true })],
    slot: [defineStop('edit-shift', 'schedule.slot.edit')],
    'shift-form': [
        defineStop(
            'shift-form-errors',
            [fillField('schedule.form.start', '99'), ({ page }) => page.getByRole('button').last().click()],
            [defineStop('discard-changes', 'common.close')],
            exitByDiscarding('common.close'),
        ),
    ],
    'next-week': [
        defineStop('week-menu', 'common.moreActions'),
        defineMenuItem('clear-week', 'schedule.clearWeek'),
        defineMenuItem('week-activity', 'activity.title'),
        defineStop('location-picker', /^Dorćol$/),
        defineStop('week-picker', /^\d+\D.*–|^\d+–/),
        defineStop('edit-row', 'schedule.editRow'),
        defineStop('publish', 'schedule.publish.action'),
        defineStop('drag', startDrag, [], { exitSteps: [cancelDrag] }),
        defineStop('selected-person', { role: 'checkbox', name: /^Ana Jović/ }),
        defineStop(
            'day-view',
            [
                { name: 'schedule.view', isOptional: true },
                { ...selectTab('schedule.views.day'), isOptional: true },
            ],
            [],
            { isPhoneOnly: true },
        ),
        defineStop('empty-week', 'schedule.nextWeek', [defineStop('suggest-empty-week', 'suggestions.action')]),
    ],
    'manual-entry': [defineStop('manual-entry-errors', 'common.save')],
    'employee-profile': [
        defineStop('profile-menu', 'common.moreActions'),
        defineMenuItem('change-manager', 'team.managerId.change', [
            defineStop('confirm-manager', selectOption(/^Jelena/)),
        ]),
    ],
    team: [
        defineStop('unit-filter', 'team.unit'),
        defineStop('no-results', searchFor('zzz')),
        defineStop(
            'timesheet-gaps',
            [searchFor('Luka'), /^Luka Petrović/, selectTab('timesheets.title')],
            [defineStop('close-entry', openEntry(/–\W?…/)), defineStop('delete-entry', openEntry(/Forgot phone/))],
        ),
        defineStop(
            'empty-documents',
            [searchFor('Marko Ilić'), /^Marko Ilić/, selectTab('documents.title')],
            [defineStop('empty-equipment', selectTab('equipment.title'))],
        ),
        defineStop(
            'former-employee',
            [searchFor(''), { role: 'checkbox', name: 'team.formerEmployees' }, /^Pavle Antić/],
            [
                defineStop('empty-timesheet', selectTab('timesheets.title')),
                defineStop('empty-contracts', selectTab('documents.contracts.title')),
                defineStop('empty-leave', selectTab('leave.title')),
                defineStop('empty-bonuses', selectTab('bonuses.title')),
                defineStop(
                    'offboarding',
                    [addFormerEmployeeShift, waitForControl('team.offboarding.open')],
                    [defineStop('open-remaining-shifts', 'team.offboarding.open')],
                    { exitSteps: [deleteTemporaryRecords] },
                ),
            ],
        ),
    ],
    'leave-request': [defineStop('leave-comment', scrollTo({ role: 'textbox', name: 'leave.comment' }))],
    'leave-form': [
        defineStop('leave-type', 'leave.form.type'),
        defineStop('date-picker', 'leave.form.start'),
        defineStop('leave-form-errors', 'requests.submit'),
    ],
    'absence-calendar': [defineStop('absence-unit', 'team.allUnits')],
    'leave-history': [defineStop('approved-leave', /^Vuk Ristić/, [defineStop('cancel-leave', 'leave.cancel.action')])],
    leave: [
        defineStop(
            'over-balance',
            [selectTab('leave.tabs.pending'), /^Ana Jović/],
            [defineStop('confirm-over-balance', 'requests.approve')],
        ),
    ],
    'open-shift': [
        defineStop('assign-applicant', 'requests.assignTo'),
        defineStop('close-applications', 'requests.open.close'),
    ],
    'bonus-form': [
        defineStop('currency-picker', 'bonuses.form.currency'),
        defineStop('bonus-form-errors', 'requests.submit'),
    ],
    'approved-bonuses': [defineStop('approved-bonus', /^Luka Petrović/)],
    bonuses: [
        defineStop('bonus', [selectTab('requests.status.pending'), 'bonuses.details']),
        defineStop(
            'bonus-selection',
            [selectTab('requests.status.pending'), 'bonuses.selectAll'],
            [defineStop('reject-bonuses', 'requests.reject')],
        ),
    ],
    document: [defineStop('document-status', 'documents.changeStatus')],
    'generate-document': [
        defineStop('template-picker', 'documents.generate.template'),
        defineStop(
            'template-fields',
            ['common.employee', selectOption(/^Ana Jović/), 'documents.generate.template', selectOption(/^Confirm/)],
            [],
            exitByDiscarding('common.back'),
        ),
    ],
    documents: [
        defineStop('signed-document', /^Uniform receipt Luka/, [
            defineStop('file-error', [blockDownloads, 'documents.files.original'], [], { exitSteps: [allowDownloads] }),
            defineStop('signed-original', 'documents.original.replace', [
                defineStop('camera', 'media.takePhoto'),
                defineStop(
                    'original-pages',
                    TAKE_PHOTO,
                    [
                        defineStop('remove-page', 'media.remove'),
                        defineStop('replace-original', 'documents.original.upload'),
                    ],
                    exitByDiscarding('common.back'),
                ),
            ]),
        ]),
    ],
    'equipment-item': [defineStop('photo-viewer', 'equipment.photos.photo')],
    'issue-equipment': [
        defineStop(
            'already-issued',
            fillField('equipment.serial', 'POS-77310'),
            [defineStop('unknown-serial', fillField('equipment.serial', 'XY-1'))],
            exitByDiscarding('common.back'),
        ),
    ],
    equipment: [
        defineStop('serial-scanner', 'equipment.scan.title'),
        defineStop('available-item', /^Card terminal POS-77342/, [
            defineStop('retire-item', 'equipment.retire.action'),
            defineStop(
                'handover-photos',
                ['equipment.issue.thisItem', 'common.employee', selectOption(/^Ana Jović/), ...TAKE_PHOTO],
                [
                    defineStop('cancel-handover', 'common.cancel'),
                    defineStop(
                        'toast',
                        [refuseHandoverPhotos, 'equipment.issue.confirm', waitForToast],
                        [
                            defineStop(
                                'photo-queue',
                                [
                                    'common.back',
                                    { name: 'common.back', isOptional: true },
                                    waitForAlertToClose,
                                    'equipment.photos.notUploaded_one',
                                ],
                                [defineStop('delete-photo', 'common.delete')],
                                { exitSteps: ['common.back'] },
                            ),
                        ],
                    ),
                ],
            ),
        ]),
    ],
    home: [
        defineStop('more', 'home.more', [], { isPhoneOnly: true }),
        defineStop('late-arrivals', [addLateArrivals, 'home.seeAllLate'], [], { exitSteps: [deleteTemporaryRecords] }),
        defineStop('home-locations', scrollTo(/^Dorćol/)),
        defineStop('camera-denied', [
            runOnPage(denyCamera),
            { name: 'home.more', isOptional: true },
            'documents.title',
            'documents.scan.title',
        ]),
        defineStop(
            'unpublished-changes',
            ['schedule.title', SLOT, 'schedule.slot.delete'],
            [defineStop('publish-changes', 'schedule.publish.changesAction')],
        ),
        defineStop(
            'suggestions',
            [blockScheduleSaves, 'schedule.title', 'schedule.nextWeek', 'suggestions.action'],
            [defineStop('suggestion-reasons', ({ page }) => page.locator('button.border-purple').first().click())],
        ),
        defineStop('copy-report', [
            blockScheduleSaves,
            'schedule.title',
            'schedule.nextWeek',
            'schedule.nextWeek',
            'schedule.copy.title',
            'schedule.previousWeek',
            'schedule.copy.action',
        ]),
        defineStop(
            'offline',
            [runOnPage(setOffline, true), scrollTo('schedule.title')],
            [
                defineStop('offline-leave-request', ['leave.title', RECORD_ROW]),
                defineStop('not-cached', ['schedule.title', ...Array(6).fill('schedule.previousWeek')]),
            ],
            { exitSteps: [runOnPage(setOffline, false), waitForAlertToClose] },
        ),
        defineStop(
            'interrupted-work',
            [
                'leave.title',
                'leave.form.title',
                fillField('leave.comment', 'Moving house'),
                runOnPage(waitUntilCached, 'Moving house'),
                runOnPage(restartApp),
                waitForControl('outbox.remove'),
                scrollTo('outbox.remove'),
            ],
            [defineStop('restored-draft', 'outbox.commands.createLeaveRequest', [], exitByDiscarding('common.back'))],
        ),
        defineStop('data-loss', [corruptOutbox, runOnPage(restartApp), waitForControl('common.close')], [], {
            exitSteps: ['common.close'],
        }),
        defineStop('map-without-token', [restartWithoutMapToken, waitForControl('map.title'), 'map.title']),
    ],
};

const extendStop = (stop) => ({
    ...stop,
    children: [...stop.children.map(extendStop), ...(STOPS_BY_PARENT[stop.name] ?? [])],
});

export const CAPTURE_STOPS = extendStop({ name: 'home', children: TOUR_STOPS }).children;
