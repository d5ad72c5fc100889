import { expect } from '@playwright/test';
import { listRecords, readRecord } from '../backend.js';
import { buildShift, createSchedule, getRelativeWeekStart } from '../company.js';
import { assignFromList, getSlot, openNextWeek } from '../schedulePage.js';
import { createConfirmStep } from './steps.js';

const createWeekFlow = (getEmployee, options) => ({
    createRecords: ({ locations, employees }) => {
        const weekStart = getRelativeWeekStart(1);
        const shifts = [buildShift(weekStart, '06:00-14:00', getEmployee(employees))];
        return createSchedule(locations.north, weekStart, shifts, options);
    },
    openScreen: openNextWeek,
    openForm: (page) => getSlot(page, 'Mon', '06:00').waitFor(),
    readState: async ({ scheduleId, employees }) => {
        const { status, version } = await readRecord(`schedules/${scheduleId}`);
        return {
            status,
            version,
            assignedCount: (await listRecords('shifts', { scheduleId })).filter(({ employeeId }) => employeeId).length,
            pushCount: (await listRecords('employeePushes', { targetId: scheduleId, employeeId: employees.ana.id }))
                .length,
        };
    },
});

const REMINDER_NAME = /1 change to publish/;

/** @type {Record<string, import('./index.js').Flow>} */
export const SCHEDULE_FLOWS = {
    publishWeek: {
        ...createWeekFlow(({ ana }) => ana),
        command: 'publishSchedule',
        title: 'Schedule publication',
        submitName: 'Publish',
        confirmSubmission: createConfirmStep('Publish'),
        expectedState: { status: 'published', version: 2, pushCount: 1 },
    },
    publishChanges: {
        ...createWeekFlow(() => null, { isPublished: true }),
        command: 'saveSchedule',
        fillForm: (page) => assignFromList(page, getSlot(page, 'Mon', 'Unassigned'), 'Ana'),
        expectFilled: (page) => expect(getSlot(page, 'Mon', 'Ana Jović')).toBeVisible(),
        draftRowName: REMINDER_NAME,
        restoredText: REMINDER_NAME,
        queueRowName: REMINDER_NAME,
        submitName: 'Publish changes',
        confirmSubmission: createConfirmStep('Publish'),
        expectedState: { version: 2, assignedCount: 1, pushCount: 1 },
    },
    suggestShifts: {
        ...createWeekFlow(() => null),
        command: 'saveSchedule',
        queueRowName: REMINDER_NAME,
        submitName: 'AI suggest',
        expectedState: { status: 'draft', version: 2, assignedCount: 1, pushCount: 0 },
    },
};
