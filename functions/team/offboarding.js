// The company backend deactivates an employee. Their shifts stay assigned until a manager opens them.
import { filterShiftsByInterval } from '../attendance/queries.js';
import { deriveId, runUnitOfWork } from '../database/unitOfWork.js';
import { getFullName, parseRecords, shiftSchema } from '../domain/records.js';
import { DAY_MS } from '../domain/time.js';
import { notifyManagers } from '../notifications/notify.js';
import { getEmployeeUnitPath } from '../scope/access.js';

const LOOKAHEAD_MS = 10 * 365 * DAY_MS;

/** @type {(context: object, employeeId: string) => Promise<object[]>} Published and not ended, by end time. */
export const listRemainingShifts = async ({ db, reader, now }, employeeId) => {
    const query = db.collection('shifts').where('employeeId', '==', employeeId);
    return parseRecords(
        shiftSchema,
        await reader.list(filterShiftsByInterval(query, { start: now, end: now + LOOKAHEAD_MS })),
    ).filter(({ isPublished }) => isPublished);
};

/** @type {(change: object) => Promise<void>} Notifies the managers of a deactivated employee who still has shifts. */
export const announceDeactivation = async ({ db, id: employeeId, before, after, now }) => {
    if (!before || before.active === false || after?.active !== false) {
        return;
    }
    await runUnitOfWork(db, async (unitOfWork) => {
        const lastShift = (await listRemainingShifts({ ...unitOfWork, now }, employeeId)).at(-1);
        // A late event can follow a reactivation.
        if (lastShift && (await unitOfWork.reader.get('employees', employeeId))?.active === false) {
            await notifyManagers(
                { ...unitOfWork, now, eventId: deriveId('deactivation', employeeId, lastShift.id) },
                { unitPath: await getEmployeeUnitPath(unitOfWork.reader, employeeId), employeeId },
                {
                    type: 'schedule',
                    targetType: 'employee',
                    targetId: employeeId,
                    messageKey: 'attendance.deactivated',
                    params: { employeeName: getFullName(after) },
                },
            );
        }
    });
};
