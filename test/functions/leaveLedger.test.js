import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { addDaysToDate, countDaysBetween, listDates } from '../../functions/domain/time.js';
import { db, listRecords, runCommand, waitUntil } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import { createBalance, readBalance } from '../support/requests.js';

const OPENING_USED_BY_YEAR = { 2027: 12.5, 2028: 1 };
const ENTITLED_DAY_COUNT = 20;
const EXPECTED_REASONS = ['already_decided', 'leave_overlap', 'over_balance'];

const requestArbitrary = fc.record({
    offset: fc.nat(20),
    extraDayCount: fc.nat(8),
    type: fc.constantFrom('annual', 'annual', 'annual', 'sick'),
});
const stepArbitrary = fc.record({
    action: fc.constantFrom(
        'approve',
        'approve',
        'approve',
        'approveWithinBalance',
        'reject',
        'cancel',
        'withdraw',
        'reopen',
    ),
    requestIndex: fc.nat(3),
    retryIndex: fc.option(fc.nat(), { freq: 2 }),
});

const countWeekdays = ({ start, end }, year) =>
    listDates(start, countDaysBetween(start, end) + 1).filter(
        (date) => date.startsWith(year) && new Date(date).getUTCDay() % 6 !== 0,
    ).length;

/** Each step creates its request if that does not exist yet, acts on it, and may repeat any earlier call. */
const runSteps = async (manager, employee, inputs, steps) => {
    const calls = [];
    const requestIds = [];
    const sendCall = (call) =>
        runCommand(manager, ...call).catch((error) => expect(EXPECTED_REASONS).toContain(error.reason));
    const sendCommand = (name, payload) => {
        calls.push([name, payload, randomUUID()]);
        return sendCall(calls.at(-1));
    };
    const actions = {
        approve: (leaveRequestId) =>
            sendCommand('decideLeaveRequest', { leaveRequestId, decision: 'approved', allowOverBalance: true }),
        approveWithinBalance: (leaveRequestId) =>
            sendCommand('decideLeaveRequest', { leaveRequestId, decision: 'approved' }),
        reject: (leaveRequestId) => sendCommand('decideLeaveRequest', { leaveRequestId, decision: 'rejected' }),
        cancel: (leaveRequestId) => sendCommand('cancelLeaveRequest', { leaveRequestId }),
        withdraw: (id) => db.doc(`leaveRequests/${id}`).update({ status: 'cancelled' }),
        reopen: (id) => db.doc(`leaveRequests/${id}`).update({ status: 'pending' }),
    };
    for (const { action, requestIndex, retryIndex } of steps) {
        const { offset, extraDayCount, type } = inputs[requestIndex];
        const start = addDaysToDate('2027-12-18', offset);
        const payload = { employeeId: employee.id, type, start, end: addDaysToDate(start, extraDayCount) };
        requestIds[requestIndex] ??= (await sendCommand('createLeaveRequest', payload))?.leaveRequestId;
        if (requestIds[requestIndex]) {
            await actions[action](requestIds[requestIndex]);
        }
        if (retryIndex !== null) {
            await sendCall(calls[retryIndex % calls.length]);
        }
    }
};

test("each year's used days equal the opening value plus what the approved requests charged", async () => {
    let chargedDayCount = 0;
    await fc.assert(
        fc.asyncProperty(
            fc.array(requestArbitrary, { minLength: 4, maxLength: 4 }),
            fc.array(stepArbitrary, { minLength: 6, maxLength: 14 }),
            async (inputs, steps) => {
                const { employees, managers } = await createCompany();
                const { ana } = employees;
                const openingEntries = Object.entries(OPENING_USED_BY_YEAR);
                await Promise.all(
                    openingEntries.map(([year, used]) => createBalance(ana, year, ENTITLED_DAY_COUNT, used)),
                );
                await runSteps(managers.local, ana, inputs, steps);

                const listRequests = () => listRecords('leaveRequests', { employeeId: ana.id });
                await waitUntil(async () =>
                    (await listRequests()).every(
                        ({ status, daysByYear, refundedAt }) => status === 'approved' || !daysByYear || refundedAt,
                    ),
                );
                const approvedRequests = (await listRequests()).filter(({ status }) => status === 'approved');
                for (const [year, openingUsed] of openingEntries) {
                    const charge = sumBy(approvedRequests, (request) =>
                        request.type === 'annual' ? countWeekdays(request, year) : 0,
                    );
                    expect(sumBy(approvedRequests, ({ daysByYear }) => daysByYear[year] ?? 0)).toBe(charge);
                    expect(await readBalance(ana, year)).toMatchObject({
                        used: openingUsed + charge,
                        remaining: ENTITLED_DAY_COUNT - openingUsed - charge,
                    });
                    chargedDayCount += charge;
                }
            },
        ),
        { numRuns: 8, endOnFailure: true },
    );
    expect(chargedDayCount).toBeGreaterThan(0);
});
