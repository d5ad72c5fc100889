// What employees of the sample company do in their own app, written as the company backend would write it.
import { sample } from 'es-toolkit/array';
import { randomInt } from 'es-toolkit/math';
import { createReader } from '../../functions/database/reader.js';
import { getFullName } from '../../functions/domain/records.js';
import { addDaysToDate, getLocalDate, getWeekStart } from '../../functions/domain/time.js';
import { SITES } from '../seed/company.js';

/** Both test managers are responsible for this site. */
const [SITE] = SITES;

const listStaff = async (db) =>
    (await createReader(db).list(db.collection('employees').where('homeUnitId', '==', SITE.id))).filter(
        ({ active, roles }) => active && !roles?.includes('Manager'),
    );

/** Published shifts come first; late on a Sunday only next week's draft is left. */
const pickUpcomingShift = async (db, now, isEligible) => {
    const shifts = (await createReader(db).list(db.collection('shifts').where('start', '>', new Date(now)))).filter(
        (shift) => shift.locationId === SITE.id && isEligible(shift),
    );
    return sample(shifts.filter(({ isPublished }) => isPublished)) ?? sample(shifts);
};

const pickColleague = async (db, shift, excludedIds) => {
    const staff = (await listStaff(db)).filter(({ id }) => !excludedIds.includes(id));
    return sample(staff.filter(({ roles }) => roles?.includes(shift.role))) ?? sample(staff);
};

const requestLeave = async ({ db, now }) => {
    const employee = sample(await listStaff(db));
    const start = addDaysToDate(getWeekStart(getLocalDate(now, SITE.timezone)), 7 * randomInt(2, 10));
    const days = randomInt(1, 6);
    const end = addDaysToDate(start, days - 1);
    await db.collection('leaveRequests').add({
        employeeId: employee.id,
        type: 'annual',
        start,
        end,
        days,
        status: 'pending',
        submittedBy: employee.id,
    });
    return `${getFullName(employee)} asked for leave from ${start} to ${end}.`;
};

const withdrawLeave = async ({ db, now }) => {
    const { docs } = await db.collection('leaveRequests').where('start', '>', getLocalDate(now, SITE.timezone)).get();
    const [latest] = docs
        .filter((request) => ['pending', 'approved'].includes(request.get('status')))
        .sort((first, second) => second.createTime.toMillis() - first.createTime.toMillis());
    if (!latest) {
        return 'Nobody has upcoming leave to withdraw.';
    }
    await latest.ref.update({ status: 'cancelled' });
    const employee = await createReader(db).get('employees', latest.get('employeeId'));
    return `${getFullName(employee)} withdrew the leave that starts on ${latest.get('start')}.`;
};

const applyForOpenShift = async ({ db, now }) => {
    const shift = await pickUpcomingShift(db, now, ({ isOpen }) => isOpen);
    if (!shift) {
        return `${SITE.name} has no upcoming open shift. Mark one as open first.`;
    }
    const applications = await createReader(db).list(
        db.collection('shiftApplications').where('shiftId', '==', shift.id),
    );
    const employee = await pickColleague(
        db,
        shift,
        applications.map(({ employeeId }) => employeeId),
    );
    if (!employee) {
        return 'Everyone has already applied for the open shift.';
    }
    await db
        .collection('shiftApplications')
        .add({ shiftId: shift.id, employeeId: employee.id, appliedAt: new Date(now), status: 'pending' });
    return `${getFullName(employee)} applied for an open ${shift.role} shift.`;
};

const requestSwap = async ({ db, now }) => {
    const shift = await pickUpcomingShift(db, now, ({ employeeId }) => employeeId);
    if (!shift) {
        return `${SITE.name} has no upcoming assigned shift.`;
    }
    const employee = await pickColleague(db, shift, [shift.employeeId]);
    await db.collection('swapRequests').add({ fromShiftId: shift.id, toEmployeeId: employee.id, status: 'pending' });
    return `${shift.employeeName} asked to give a shift to ${getFullName(employee)}.`;
};

const requestBonus = async ({ db }) => {
    const employee = sample(await listStaff(db));
    const amount = String(10 * randomInt(2, 16));
    const reason = sample(['Covered a night shift', 'Trained a new colleague', 'Best sales of the month']);
    await db
        .collection('bonuses')
        .add({ employeeId: employee.id, amount, currency: 'EUR', reason, status: 'pending', requestedBy: 'payroll' });
    return `A bonus of ${amount} EUR was requested for ${getFullName(employee)}.`;
};

/** @type {{label: string, run: (context: {db: FirebaseFirestore.Firestore, now: number}) => Promise<string>}[]} */
export default [
    { label: 'Ask for leave', run: requestLeave },
    { label: 'Withdraw leave', run: withdrawLeave },
    { label: 'Apply for an open shift', run: applyForOpenShift },
    { label: 'Ask for a swap', run: requestSwap },
    { label: 'Request a bonus', run: requestBonus },
];
