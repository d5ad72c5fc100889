import { createReader } from '../../functions/database/reader.js';
import { getFullName } from '../../functions/domain/records.js';
import { recordClockIn, recordClockOut } from './timeClock.js';

const clockInLatePerson = async ({ db, now }) => {
    const records = await createReader(db).list(db.collection('lateness').where('isCurrent', '==', true));
    for (const lateness of records.filter(({ status }) => status !== 'present')) {
        if (await recordClockIn(db, lateness, now)) {
            return `${lateness.employeeName} clocked in.`;
        }
    }
    return 'Nobody is missing.';
};

const clockInEmployee = async ({ db, now, employee }) => {
    const [location] = await createReader(db).list(
        db.collection('locations').where('unitPath', 'array-contains', employee.homeUnitId).limit(1),
    );
    if (!location) {
        return `The home unit of ${getFullName(employee)} has no location.`;
    }
    const isRecorded = await recordClockIn(db, { employeeId: employee.id, locationId: location.id }, now);
    return `${getFullName(employee)} ${isRecorded ? `clocked in at ${location.name}` : 'is already clocked in'}.`;
};

const clockOutEmployee = async ({ db, now, employee }) =>
    `${getFullName(employee)} ${(await recordClockOut(db, { employeeId: employee.id }, now)) ? 'clocked out' : 'is not clocked in'}.`;

const deactivateEmployee = async ({ db, employee }) => {
    await db.doc(`employees/${employee.id}`).update({ active: false });
    return `${getFullName(employee)} left the company.`;
};

export default [
    { label: 'The chosen employee clocks in', run: clockInEmployee },
    { label: 'The chosen employee clocks out', run: clockOutEmployee },
    { label: 'Someone who is late clocks in', run: clockInLatePerson },
    { label: 'The chosen employee leaves the company', run: deactivateEmployee },
];
