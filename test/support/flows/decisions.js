import { expect } from '@playwright/test';
import { listRecords, readRecord, runCommand } from '../backend.js';
import { getButton, openShortcut, pressButton } from '../browser.js';
import { buildShift, createLeave, getRelativeWeekStart, writeRecords } from '../company.js';
import { chooseOption } from '../filesPage.js';
import {
    createApplication,
    createBalance,
    createBonus,
    createPublishedSchedule,
    createSwap,
    listPushKeys,
    listUpcomingDates,
    readBalance,
    readShift,
} from '../requests.js';
import { getSlot, openNextWeek } from '../schedulePage.js';
import { createConfirmStep, createOpenStep, createPressStep, expectAnaSelected } from './steps.js';

const [LEAVE_DATE] = listUpcomingDates();
const LEAVE_YEAR = LEAVE_DATE.slice(0, 4);

const createPublishedShift = async ({ locations }, weekStart, employee, fields) => {
    const shift = buildShift(weekStart, '06:00-14:00', employee, fields);
    await createPublishedSchedule(locations.north, weekStart, [shift]);
    return shift;
};

const LEAVE_DECISION = {
    command: 'decideLeaveRequest',
    title: 'Leave decision',
    createRecords: async (company) => {
        const { ana } = company.employees;
        await createBalance(ana, LEAVE_YEAR, 20, 5);
        await writeRecords({ [`policies/${company.orgUnits.region.id}`]: { holidayDates: [] } });
        return {
            shift: await createPublishedShift(company, LEAVE_DATE, ana),
            leaveRequestId: await createLeave(ana, LEAVE_DATE, LEAVE_DATE, { status: 'pending' }),
        };
    },
    openScreen: createOpenStep('Leave', /^Ana Jović/),
    readState: async ({ employees: { ana }, shift, leaveRequestId }) => {
        const { status, decisionComment } = await readRecord(`leaveRequests/${leaveRequestId}`);
        const { used } = await readBalance(ana, LEAVE_YEAR);
        return { status, decisionComment, used, isShiftOpen: Boolean((await readShift(shift)).isOpen) };
    },
};

const BONUS_DECISION = {
    command: 'decideBonuses',
    title: 'Bonus decision',
    createRecords: async ({ employees: { ana, luka } }) => ({
        bonusIds: await Promise.all([createBonus(ana, '100'), createBonus(luka, '50')]),
    }),
    openScreen: createPressStep('Bonuses: 2'),
    readState: ({ bonusIds }) => Promise.all(bonusIds.map(async (id) => (await readRecord(`bonuses/${id}`)).status)),
};

const OPEN_SHIFT = {
    createRecords: async (company) => {
        const { ana, luka } = company.employees;
        const shift = await createPublishedShift(company, getRelativeWeekStart(1), null, { isOpen: true });
        return { shift, ids: await Promise.all([ana, luka].map((employee) => createApplication(shift, employee))) };
    },
    openScreen: async (page) => {
        await pressButton(page, 'Open shifts: 1');
        await pressButton(page, /2 applicants/);
    },
    readState: async ({ shift, ids }) => ({
        holderName: (await readShift(shift)).employeeName ?? null,
        statuses: await Promise.all(ids.map(async (id) => (await readRecord(`shiftApplications/${id}`)).status)),
    }),
};

/** @type {Record<string, import('./index.js').Flow>} */
export const DECISION_FLOWS = {
    approveLeave: {
        ...LEAVE_DECISION,
        submitName: 'Approve',
        expectedState: { status: 'approved', used: 6, isShiftOpen: true },
    },
    rejectLeave: {
        ...LEAVE_DECISION,
        texts: { 'Comment (optional)': 'Stocktake week' },
        submitName: 'Reject',
        expectedState: { status: 'rejected', decisionComment: 'Stocktake week', used: 5, isShiftOpen: false },
    },
    cancelLeave: {
        ...LEAVE_DECISION,
        command: 'cancelLeaveRequest',
        title: 'Leave cancellation',
        createRecords: async (company) => {
            const { shift, leaveRequestId } = await LEAVE_DECISION.createRecords(company);
            await runCommand(company.managers.local, 'decideLeaveRequest', { leaveRequestId, decision: 'approved' });
            return { shift, leaveRequestId };
        },
        openScreen: async (page) => {
            await openShortcut(page, 'Leave');
            await page.getByRole('tab', { name: 'Decided' }).click();
            await pressButton(page, /^Ana Jović/);
        },
        submitName: 'Cancel leave',
        confirmSubmission: createConfirmStep('Cancel leave'),
        expectedState: { status: 'cancelled', used: 5 },
    },
    requestLeave: {
        command: 'createLeaveRequest',
        title: 'Leave request',
        openScreen: createOpenStep('Leave', 'Request leave'),
        texts: { 'Comment (optional)': 'Moving house' },
        fillForm: async (page) => {
            await chooseOption(page, 'Employee', 'Ana');
            await chooseOption(page, 'Type', 'Unpaid leave');
        },
        expectFilled: expectAnaSelected,
        submitName: 'Submit request',
        readState: ({ employees }) => listRecords('leaveRequests', { employeeId: employees.ana.id }),
        expectedState: [{ type: 'unpaid', status: 'pending', comment: 'Moving house' }],
    },
    rejectBonus: {
        ...BONUS_DECISION,
        openForm: createPressStep('Bonus details: Ana Jović'),
        submitName: 'Reject',
        expectedState: ['rejected', 'pending'],
    },
    approveBonuses: {
        ...BONUS_DECISION,
        openForm: createPressStep('Select all'),
        submitName: 'Approve 2',
        expectedState: ['approved', 'approved'],
        expectedEventCount: 2,
    },
    requestBonus: {
        command: 'createBonus',
        title: 'Bonus request',
        createRecords: ({ orgUnits }) => writeRecords({ [`policies/${orgUnits.region.id}`]: { currency: 'RSD' } }),
        openScreen: createOpenStep('Bonuses', 'Request bonus'),
        texts: { Amount: '2500', Reason: 'Night shift' },
        fillForm: async (page) => {
            await chooseOption(page, 'Employee', 'Ana');
            await expect(getButton(page, 'Currency: RSD')).toBeVisible();
        },
        expectFilled: expectAnaSelected,
        submitName: 'Submit request',
        readState: ({ employees }) => listRecords('bonuses', { employeeId: employees.ana.id }),
        expectedState: [{ amount: expect.stringMatching(/^2500(\.00)?$/), currency: 'RSD', reason: 'Night shift' }],
    },
    approveSwap: {
        command: 'decideSwapRequest',
        title: 'Swap decision',
        createRecords: async (company) => {
            const shift = await createPublishedShift(company, getRelativeWeekStart(1), company.employees.ana);
            return { shift, swapId: await createSwap(shift, company.employees.luka) };
        },
        openScreen: async (page) => {
            await pressButton(page, 'Swaps: 1');
            await pressButton(page, /^Ana Jović → Luka/);
        },
        submitName: 'Approve',
        readState: async ({ employees, shift, swapId }) => ({
            status: (await readRecord(`swapRequests/${swapId}`)).status,
            isShiftSwapped: (await readShift(shift)).employeeId === employees.luka.id,
            pushCount: (await listPushKeys(employees.luka)).length,
        }),
        expectedState: { status: 'approved', isShiftSwapped: true, pushCount: 1 },
    },
    assignApplicant: {
        ...OPEN_SHIFT,
        command: 'assignOpenShift',
        title: 'Open shift assignment',
        submitName: 'Assign to Ana Jović',
        confirmSubmission: createConfirmStep('Assign'),
        expectedState: { holderName: 'Ana Jović', statuses: ['accepted', 'rejected'] },
    },
    closeApplications: {
        ...OPEN_SHIFT,
        command: 'closeApplications',
        title: 'Closing of applications',
        submitName: 'Close applications',
        confirmSubmission: createConfirmStep('Close applications'),
        expectedState: { holderName: null, statuses: ['rejected', 'rejected'] },
    },
    coverSickCall: {
        command: 'coverShift',
        title: 'Shift cover',
        createRecords: async (company) => ({
            shift: await createPublishedShift(company, getRelativeWeekStart(1), company.employees.luka),
        }),
        openScreen: openNextWeek,
        openForm: async (page) => {
            await getSlot(page, 'Mon', 'Luka').click();
            await pressButton(page, 'Find cover');
            await pressButton(page, 'Assign to Ana Jović');
            await page.getByRole('switch', { name: 'Also record sick leave' }).click();
        },
        submitName: 'Assign',
        readState: async ({ employees, shift }) => ({
            isCovered: (await readShift(shift)).employeeId === employees.ana.id,
            leaveRequests: await listRecords('leaveRequests', { employeeId: employees.luka.id }),
        }),
        expectedState: { isCovered: true, leaveRequests: [{ type: 'sick', status: 'approved' }] },
        expectedEventCount: 2,
    },
};
