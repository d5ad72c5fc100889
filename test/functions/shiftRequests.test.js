import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import { buildShift, createCompany, createSchedule, getRelativeWeekStart } from '../support/company.js';
import {
    createApplication,
    createPublishedSchedule,
    createSwap,
    listPushKeys,
    listUpcomingDates,
    readShift,
} from '../support/requests.js';

const DATES = listUpcomingDates();

let locations, managers, ana, luka, djordje, georgi, marko;
beforeEach(async () => {
    const company = await createCompany();
    ({ locations, managers } = company);
    ({ ana, luka, djordje, georgi, marko } = company.employees);
});

const publishWeek = (...shifts) => createPublishedSchedule(locations.north, DATES[0], shifts);
const runAsLocal = (name, payload) => runCommand(managers.local, name, payload);
const decideSwap = (swapRequestId, decision = 'approved', manager = managers.local) =>
    runCommand(manager, 'decideSwapRequest', { swapRequestId, decision });
const listHolderIds = (...shifts) => Promise.all(shifts.map(async (shift) => (await readShift(shift)).employeeId));
const buildOpenShift = (date = DATES[0]) => buildShift(date, '06:00-14:00', null, { isOpen: true });

describe('open shifts', () => {
    test('applicants from any unit are ranked, and picking one answers them all', async () => {
        const shift = buildOpenShift();
        await publishWeek(shift, buildShift(DATES[0], '08:00-16:00', ana), buildShift(DATES[0], '16:00-22:00', luka));
        const [anaId, lukaId, georgiId] = await Promise.all(
            [ana, luka, georgi].map((employee) => createApplication(shift, employee)),
        );
        expect((await runAsLocal('rankApplicants', { shiftId: shift.id })).candidates).toMatchObject([
            { employeeId: georgi.id, fit: 'available', weekMinutes: 0 },
            { employeeId: luka.id, fit: 'warning', weekMinutes: 360, conflicts: [{ type: 'short_rest' }] },
            { employeeId: ana.id, fit: 'blocked', weekMinutes: 480, conflicts: [{ type: 'overlap' }] },
        ]);
        await expect(runAsLocal('assignOpenShift', { applicationId: anaId })).rejects.toMatchObject({
            reason: 'blocking_conflicts',
        });

        await runAsLocal('assignOpenShift', { applicationId: georgiId });
        expect(await readShift(shift)).toMatchObject({
            employeeId: georgi.id,
            employeeName: 'Георги Иванов',
            isOpen: false,
        });
        expect(await readRecord(`shiftApplications/${georgiId}`)).toMatchObject({ status: 'accepted' });
        expect(await readRecord(`shiftApplications/${lukaId}`)).toMatchObject({ status: 'rejected' });
        expect(await Promise.all([georgi, ana, luka].map(listPushKeys))).toEqual([
            ['requests.application.accepted'],
            ['requests.application.rejected'],
            ['requests.application.rejected'],
        ]);
    });

    test('two managers who pick different applicants at once have one winner', async () => {
        const shift = buildOpenShift();
        await publishWeek(shift);
        const applicationIds = await Promise.all([ana, luka].map((employee) => createApplication(shift, employee)));
        const outcomes = await Promise.allSettled(
            Object.values(managers).map((manager, index) =>
                runCommand(manager, 'assignOpenShift', { applicationId: applicationIds[index] }),
            ),
        );
        expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([{ reason: 'already_decided' }]);
        expect(await listHolderIds(shift)).toEqual([outcomes[0].reason ? luka.id : ana.id]);
    });

    test.each([
        ['a published week answers them', true],
        ['a draft leaves them to be closed', false],
    ])('applications for a filled, closed or deleted shift cannot be picked, and %s', async (_name, isPublished) => {
        const [filledShift, deletedShift, closedShift] = DATES.slice(0, 3).map(buildOpenShift);
        const shifts = [filledShift, deletedShift, closedShift];
        const schedule = await createSchedule(locations.north, DATES[0], shifts, { isPublished });
        await createApplication(filledShift, luka);
        const applicationIds = {
            reassigned: await createApplication(filledShift, ana),
            deleted: await createApplication(deletedShift, djordje),
            closed: await createApplication(closedShift, georgi),
        };
        const operations = [
            { type: 'update', shiftId: filledShift.id, changes: { employeeId: luka.id } },
            { type: 'delete', shiftId: deletedShift.id },
            { type: 'update', shiftId: closedShift.id, changes: { isOpen: false } },
        ];
        await runAsLocal('saveSchedule', { ...schedule, operations });
        for (const [problem, applicationId] of Object.entries(applicationIds)) {
            await expect(runAsLocal('assignOpenShift', { applicationId })).rejects.toMatchObject({
                reason: 'shift_changed',
                problem,
            });
        }
        for (const { id } of isPublished ? [] : shifts) {
            await runAsLocal('closeApplications', { shiftId: id });
        }
        expect(await Promise.all([luka, ana, djordje, georgi].map(listPushKeys))).toEqual([
            ['requests.application.accepted'],
            ...Array(3).fill(['requests.application.rejected']),
        ]);
    });

    test('a shift of another unit is closed to every command', async () => {
        const shift = buildOpenShift();
        await createPublishedSchedule(locations.south, DATES[0], [shift]);
        const payload = { shiftId: shift.id, applicationId: await createApplication(shift, ana), employeeId: ana.id };
        for (const name of [
            'assignOpenShift',
            'rankApplicants',
            'closeApplications',
            'coverShift',
            'listFrequentHolders',
        ]) {
            await expect(runAsLocal(name, payload)).rejects.toMatchObject({ reason: 'out_of_scope' });
        }
    });
});

describe('swaps', () => {
    test('overlapping shifts in different weeks and locations are judged as they would be afterwards', async () => {
        const [fromShift, toShift] = [
            buildShift(DATES[6], '22:00-06:00', ana),
            buildShift(DATES[7], '05:00-13:00', georgi),
        ];
        const schedules = [
            await publishWeek(fromShift),
            await createPublishedSchedule(locations.south, DATES[7], [toShift]),
        ];
        const oneWayId = await createSwap(fromShift, georgi);
        const conflicts = [{ type: 'overlap', employeeId: georgi.id }];
        expect(await runAsLocal('previewSwap', { swapRequestId: oneWayId })).toMatchObject({
            problem: null,
            conflicts,
        });
        await expect(decideSwap(oneWayId)).rejects.toMatchObject({ reason: 'blocking_conflicts', conflicts });

        const twoWayId = await createSwap(fromShift, georgi, toShift);
        await expect(decideSwap(twoWayId)).rejects.toMatchObject({ reason: 'out_of_scope' });
        await decideSwap(twoWayId, 'approved', managers.regional);
        expect(await listHolderIds(fromShift, toShift)).toEqual([georgi.id, ana.id]);
        expect(await Promise.all([ana, georgi].map(listPushKeys))).toEqual(Array(2).fill(['requests.swap.approved']));
        for (const { scheduleId } of schedules) {
            expect(await readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 2 });
        }
    });

    test('of two swaps that give away one shift, the second can only be rejected', async () => {
        const shift = buildShift(DATES[0], '06:00-14:00', ana);
        await publishWeek(shift);
        const [first, second] = await Promise.all(
            [luka, djordje].map(({ id }) =>
                db.collection('swapRequests').add({ fromShiftId: shift.id, toEmployeeId: id, status: 'pending' }),
            ),
        );
        await decideSwap(first.id);
        await expect(decideSwap(first.id)).rejects.toMatchObject({
            reason: 'already_decided',
            deciderName: 'Marko Ilić',
        });
        await expect(decideSwap(second.id)).rejects.toMatchObject({ reason: 'shift_changed', problem: 'reassigned' });
        await decideSwap(second.id, 'rejected');
        expect(await listHolderIds(shift)).toEqual([luka.id]);
        expect(await listPushKeys(djordje)).toEqual(['requests.swap.rejected']);
    });

    test('a swap stays outdated after its shift changes hands and returns', async () => {
        const shift = buildShift(DATES[0], '06:00-14:00', ana);
        await publishWeek(shift);
        const swapId = await createSwap(shift, luka);
        await runAsLocal('coverShift', { shiftId: shift.id, holderId: ana.id, employeeId: djordje.id });
        await runAsLocal('coverShift', { shiftId: shift.id, holderId: djordje.id, employeeId: ana.id });
        await expect(decideSwap(swapId)).rejects.toMatchObject({ reason: 'shift_changed', problem: 'reassigned' });
    });

    test('a swap of a deleted, reassigned or ended shift says why, and a draft refuses an overlap', async () => {
        const [deletedShift, reassignedShift, overlappingShift] = [0, 1, 2].map((index) =>
            buildShift(DATES[index], '06:00-14:00', ana),
        );
        const endedShift = buildShift(getRelativeWeekStart(-1), '06:00-14:00', ana);
        const draft = await createSchedule(locations.north, DATES[0], [
            deletedShift,
            reassignedShift,
            overlappingShift,
            buildShift(DATES[2], '08:00-16:00', luka),
        ]);
        await createPublishedSchedule(locations.north, getRelativeWeekStart(-1), [endedShift]);
        const swapIds = {
            deleted: await createSwap(deletedShift, luka),
            reassigned: await createSwap(reassignedShift, luka),
            ended: await createSwap(endedShift, luka),
        };
        const operations = [
            { type: 'delete', shiftId: deletedShift.id },
            { type: 'update', shiftId: reassignedShift.id, changes: { employeeId: djordje.id } },
        ];
        await runAsLocal('saveSchedule', { ...draft, operations });
        for (const [problem, swapId] of Object.entries(swapIds)) {
            await expect(decideSwap(swapId)).rejects.toMatchObject({ reason: 'shift_changed', problem });
        }
        await decideSwap(swapIds.deleted, 'rejected');
        await expect(decideSwap(await createSwap(overlappingShift, luka))).rejects.toMatchObject({
            reason: 'blocking_conflicts',
        });
    });
});

test('each swap and application from the company backend notifies the responsible manager once', async () => {
    const [shift, openShift] = [buildShift(DATES[1], '06:00-14:00', ana), buildOpenShift()];
    await publishWeek(shift, openShift);
    await db.collection('swapRequests').add({ fromShiftId: shift.id, toEmployeeId: luka.id, status: 'pending' });
    for (const { id } of [ana, luka]) {
        await db
            .collection('shiftApplications')
            .add({ shiftId: openShift.id, employeeId: id, appliedAt: new Date(), status: 'pending' });
    }
    const listTitles = async () =>
        (await listRecords(`managers/${managers.local.id}/notifications`)).map(({ title }) => title).sort();
    await waitUntil(async () => (await listTitles()).length >= 3);
    expect(await listTitles()).toEqual([
        'Ana Jović applied for an open shift',
        'Ana Jović asks to swap',
        'Luka Petrović applied for an open shift',
    ]);
});

test('listFrequentHolders counts published shifts of the same local times and role, across a clock change', async () => {
    const buildMorning = (date, employee, fields) => buildShift(date, '06:00-14:00', employee, fields);
    for (const date of ['2021-03-15', '2021-03-22']) {
        await createPublishedSchedule(locations.north, date, [
            buildMorning(date, ana),
            buildMorning(date, luka, { role: 'Cook' }),
            buildMorning(date, date === '2021-03-15' ? djordje : marko),
        ]);
    }
    await createSchedule(locations.north, '2021-03-08', [buildMorning('2021-03-08', djordje)]);
    const shift = buildOpenShift('2021-03-29');
    await createPublishedSchedule(locations.north, '2021-03-29', [shift]);
    expect(await runAsLocal('listFrequentHolders', { shiftId: shift.id })).toEqual({ employeeIds: [ana.id] });
});

describe('coverShift', () => {
    test('assigns the cover and approves sick leave together, or does neither', async () => {
        const [shift, nextShift, laterShift] = [0, 1, 2].map((index) => buildShift(DATES[index], '06:00-14:00', ana));
        const { scheduleId } = await publishWeek(
            shift,
            nextShift,
            laterShift,
            buildShift(DATES[0], '08:00-16:00', djordje),
        );
        const payload = { shiftId: shift.id, holderId: ana.id, sickLeaveEnd: DATES[1] };
        await expect(runAsLocal('coverShift', { ...payload, employeeId: djordje.id })).rejects.toMatchObject({
            reason: 'blocking_conflicts',
        });
        await expect(runAsLocal('coverShift', { ...payload, employeeId: georgi.id })).rejects.toMatchObject({
            reason: 'out_of_scope',
        });
        expect(await listRecords('leaveRequests', { employeeId: ana.id })).toEqual([]);

        await runAsLocal('coverShift', { ...payload, employeeId: luka.id });
        expect(await listHolderIds(shift, nextShift, laterShift)).toEqual([luka.id, null, ana.id]);
        expect(await listRecords('leaveRequests', { employeeId: ana.id })).toMatchObject([
            { type: 'sick', status: 'approved', start: DATES[0], end: DATES[1], days: 2 },
        ]);
        expect(await readRecord(`schedules/${scheduleId}`)).toMatchObject({ version: 2 });
        expect(await Promise.all([ana, luka].map(listPushKeys))).toEqual([['leave.recorded'], ['schedule.changed']]);
        await expect(runAsLocal('coverShift', payload)).rejects.toMatchObject({ reason: 'shift_changed' });
    });

    test('lets a manager open their own shift, but not approve their own sick leave', async () => {
        const shift = buildShift(DATES[0], '06:00-14:00', marko);
        await publishWeek(shift);
        const payload = { shiftId: shift.id, holderId: marko.id };
        await expect(runAsLocal('coverShift', { ...payload, sickLeaveEnd: DATES[0] })).rejects.toMatchObject({
            reason: 'self_approval',
        });
        await runAsLocal('coverShift', payload);
        expect(await readShift(shift)).toMatchObject({ employeeId: null, isOpen: true });
    });
});
