import { randomUUID } from 'node:crypto';
import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import {
    buildShift,
    createCompany,
    createLeave,
    createSchedule,
    getRelativeWeekStart,
    writeRecords,
} from '../support/company.js';
import {
    createBalance,
    createPublishedSchedule,
    listPushKeys,
    listUpcomingDates,
    readBalance,
    readShift,
} from '../support/requests.js';

let orgUnits, locations, employees, managers, ana;
beforeEach(async () => {
    ({ orgUnits, locations, employees, managers } = await createCompany());
    ({ ana } = employees);
});

const createPendingLeave = (start, end, fields, employee = ana) =>
    createLeave(employee, start, end, { status: 'pending', ...fields });
const decideLeave = (leaveRequestId, fields, manager = managers.local, requestId = undefined) =>
    runCommand(manager, 'decideLeaveRequest', { leaveRequestId, decision: 'approved', ...fields }, requestId);
const submitLeave = (start, end, fields) =>
    runCommand(managers.regional, 'createLeaveRequest', { employeeId: ana.id, type: 'annual', start, end, ...fields });
const listNotificationKeys = async (manager) =>
    (await listRecords(`managers/${manager.id}/notifications`)).map(({ messageKey }) => messageKey).sort();

test('a request over New Year warns of the missing balance, charges both years and is refunded as charged', async () => {
    await createBalance(ana, 2027, 20, 10);
    const leaveRequestId = await createPendingLeave('2027-12-29', '2028-01-04', { days: 1, daysByYear: { 2027: 1 } });
    await expect(decideLeave(leaveRequestId)).rejects.toMatchObject({
        reason: 'over_balance',
        balances: [{ year: 2028, remainingAfter: -2 }],
    });
    expect(await readBalance(ana, 2028)).toBeNull();

    await decideLeave(leaveRequestId, { allowOverBalance: true, comment: ' Enjoy ' });
    expect(await readRecord(`leaveRequests/${leaveRequestId}`)).toMatchObject({
        status: 'approved',
        days: 5,
        daysByYear: { 2027: 3, 2028: 2 },
        decidedBy: managers.local.id,
        decisionComment: 'Enjoy',
    });
    expect(await readBalance(ana, 2027)).toMatchObject({ used: 13, remaining: 7 });
    expect(await readBalance(ana, 2028)).toMatchObject({ entitled: 0, used: 2, remaining: -2 });

    await writeRecords({ [`policies/${orgUnits.north.id}`]: { holidayDates: ['2027-12-30'] } });
    await runCommand(managers.regional, 'cancelLeaveRequest', { leaveRequestId });
    await expect(runCommand(managers.local, 'cancelLeaveRequest', { leaveRequestId })).rejects.toMatchObject({
        reason: 'already_decided',
        deciderName: 'Jelena Nikolić',
    });
    expect(await readBalance(ana, 2027)).toMatchObject({ used: 10, remaining: 10 });
    expect(await readBalance(ana, 2028)).toMatchObject({ used: 0, remaining: 0 });
    expect(await listPushKeys(ana)).toEqual(['leave.approvedWithComment', 'leave.cancelled']);
});

test('holidays, weekends, half days, other types and rejections charge only what they should', async () => {
    await writeRecords({ [`policies/${orgUnits.region.id}`]: { holidayDates: ['2027-02-15', '2027-02-16'] } });
    await createBalance(ana, 2027, 2.5, 0);
    await decideLeave(await createPendingLeave('2027-02-12', '2027-02-17'));
    await decideLeave(await createPendingLeave('2027-03-01', '2027-03-01', { days: 0.5 }));
    await decideLeave(await createPendingLeave('2027-03-06', '2027-03-07'));
    await decideLeave(await createPendingLeave('2027-03-08', '2027-03-12', { type: 'sick' }));
    await decideLeave(await createPendingLeave('2027-04-05', '2027-04-09'), { decision: 'rejected' });
    expect(await readBalance(ana, 2027)).toMatchObject({ used: 2.5, remaining: 0 });
});

test('simultaneous decisions have one winner, and the loser is told who', async () => {
    await createBalance(ana, 2027, 20, 0);
    const leaveRequestId = await createPendingLeave('2027-03-01', '2027-03-05');
    const outcomes = await Promise.allSettled(
        Object.values(managers).map((manager) => decideLeave(leaveRequestId, {}, manager)),
    );
    const { decidedByName } = await readRecord(`leaveRequests/${leaveRequestId}`);
    expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([
        { reason: 'already_decided', deciderName: decidedByName },
    ]);
    expect(await readBalance(ana, 2027)).toMatchObject({ used: 5 });
    expect(await listPushKeys(ana)).toEqual(['leave.approved']);
});

test('own, foreign, overlapping, reversed and overlong leave is refused', async () => {
    const [start, end] = ['2027-03-01', '2027-03-05'];
    await expect(decideLeave(await createPendingLeave(start, end, {}, employees.marko))).rejects.toMatchObject({
        reason: 'self_approval',
    });
    await expect(decideLeave(await createPendingLeave(start, end, {}, employees.georgi))).rejects.toMatchObject({
        reason: 'out_of_scope',
    });
    await expect(
        runCommand(managers.local, 'previewLeave', { employeeId: employees.georgi.id, start, end }),
    ).rejects.toMatchObject({ reason: 'out_of_scope' });
    await createLeave(ana, end, '2027-03-09');
    await expect(decideLeave(await createPendingLeave(start, end))).rejects.toMatchObject({ reason: 'leave_overlap' });
    await expect(submitLeave(start, end)).rejects.toMatchObject({
        reason: 'leave_overlap',
        dates: { start: end, end: '2027-03-09' },
    });
    await expect(submitLeave(end, start)).rejects.toMatchObject({ reason: 'invalid_input', field: 'end' });
    await expect(submitLeave('2028-01-01', '2029-01-01')).rejects.toMatchObject({
        reason: 'limit_exceeded',
        limit: 366,
    });
});

test('approval opens the unfinished published shifts that it overlaps, at any location', async () => {
    const dates = listUpcomingDates();
    const pastWeekStart = getRelativeWeekStart(-1);
    const endedShift = buildShift(pastWeekStart, '06:00-14:00', ana);
    const eveningShift = buildShift(dates[4], '16:00-00:00', ana);
    const weekendShift = buildShift(dates[5], '14:00-22:00', ana);
    const foreignShift = buildShift(dates[6], '14:00-22:00', ana);
    const draftShift = buildShift(dates[7], '14:00-22:00', ana);
    await createPublishedSchedule(locations.north, pastWeekStart, [endedShift]);
    const { scheduleId } = await createPublishedSchedule(locations.north, dates[0], [eveningShift, weekendShift]);
    await createPublishedSchedule(locations.south, dates[0], [foreignShift]);
    const draft = await createSchedule(locations.north, dates[7], [draftShift]);

    const { shifts } = await runCommand(managers.local, 'previewLeave', {
        employeeId: ana.id,
        start: dates[5],
        end: dates[7],
    });
    expect(shifts.map(({ id, role, isPublished }) => [id, role, isPublished])).toEqual([
        [weekendShift.id, 'Barista', true],
        [foreignShift.id, undefined, true],
        [draftShift.id, 'Barista', false],
    ]);
    await decideLeave(await createPendingLeave(dates[5], dates[7], { type: 'unpaid' }));
    await decideLeave(await createPendingLeave(pastWeekStart, pastWeekStart, { type: 'sick' }));

    for (const shift of [weekendShift, foreignShift]) {
        expect(await readShift(shift)).toMatchObject({ employeeId: null, isOpen: true, isPublished: true });
    }
    for (const shift of [endedShift, eveningShift, draftShift]) {
        expect(await readShift(shift)).toMatchObject({ employeeId: ana.id, isOpen: false });
    }
    expect(await readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 2, status: 'published' });
    expect((await runCommand(managers.local, 'checkSchedule', draft)).conflicts).toMatchObject([
        { type: 'approved_leave', shiftIds: [draftShift.id] },
    ]);
});

test('a submitted request is counted by the server and announced once to everyone but its author', async () => {
    const { leaveRequestId } = await submitLeave('2027-03-05', '2027-03-08', { days: 9 });
    expect(await readRecord(`leaveRequests/${leaveRequestId}`)).toMatchObject({
        status: 'pending',
        days: 2,
        submittedBy: managers.regional.id,
    });
    expect(await listPushKeys(ana)).toEqual(['leave.submitted']);
    expect(await listNotificationKeys(managers.local)).toEqual(['leave.requested']);
    expect(await listNotificationKeys(managers.regional)).toEqual([]);
});

test('the company backend adds a request, cancels it after approval and changes the entitlement', async () => {
    await createBalance(ana, 2027, 20, 1);
    const reference = db.doc(`leaveRequests/${randomUUID()}`);
    await reference.set({
        employeeId: ana.id,
        type: 'annual',
        start: '2027-03-01',
        end: '2027-03-03',
        days: 3,
        status: 'pending',
        submittedBy: ana.id,
    });
    await waitUntil(async () => (await listNotificationKeys(managers.local)).length > 0);
    await reference.update({ comment: 'A trip' });
    await decideLeave(reference.id);
    await reference.update({ status: 'cancelled', cancelledAt: new Date() });
    await waitUntil(async () => (await readBalance(ana, 2027)).used === 1);
    expect(await listNotificationKeys(managers.local)).toEqual(['leave.requested', 'leave.withdrawn']);

    await db.doc(`leaveBalances/${ana.id}_2027`).update({ entitled: 25 });
    await waitUntil(async () => (await readBalance(ana, 2027)).remaining === 24);
});
