import { addDecisions } from '../../dev/seed/decisions.js';
import { addOrganization } from '../../dev/seed/organization.js';
import { addSchedules } from '../../dev/seed/schedules.js';
import { createCheckContext, findConflicts } from '../../functions/domain/schedule/conflicts.js';
import { createWeek } from '../../functions/domain/schedule/week.js';

const INSTANTS = [
    '2027-01-03T23:05Z',
    '2027-01-10T03:30Z',
    '2027-01-10T22:30Z',
    '2027-02-03T12:00Z',
    '2027-10-31T12:00Z',
    '2027-12-31T23:30Z',
    '2029-12-19T12:00Z',
];

test.each(INSTANTS)(
    'the sample company at %s has pending requests of every kind and no blocking conflict',
    (instant) => {
        const records = {};
        [addOrganization, addSchedules, addDecisions].forEach((addRecords) => addRecords(records, Date.parse(instant)));
        const listRecords = (collection) =>
            Object.entries(records).flatMap(([path, record]) =>
                path.startsWith(`${collection}/`) ? [{ ...record, id: path.split('/')[1] }] : [],
            );
        for (const collection of ['leaveRequests', 'swapRequests', 'shiftApplications', 'bonuses']) {
            expect(listRecords(collection).map(({ status }) => status)).toContain('pending');
            expect(listRecords(collection).flatMap(Object.values)).not.toContain(undefined);
        }
        const shifts = listRecords('shifts').map((shift) => ({
            ...shift,
            start: Number(shift.start),
            end: Number(shift.end),
        }));
        const checkInput = {
            minRestMinutes: 0,
            employees: listRecords('employees'),
            outsideShifts: [],
            leaveRequests: listRecords('leaveRequests').filter(({ status }) => status === 'approved'),
        };
        const conflicts = listRecords('schedules').flatMap(({ id, locationId, weekStart }) =>
            findConflicts(
                shifts.filter(({ scheduleId }) => scheduleId === id),
                createCheckContext({
                    ...checkInput,
                    week: createWeek(weekStart, records[`locations/${locationId}`].timezone),
                }),
            ),
        );
        expect(conflicts.filter(({ isBlocking }) => isBlocking)).toEqual([]);
    },
);
