import { pick } from 'es-toolkit/object';
import { assertValidRange } from '../../decisions/leaveRequests.js';
import { listLeaveShifts } from '../../decisions/leaveShifts.js';
import { leaveInputSchema } from '../../domain/leave.js';
import { isInScope } from '../../domain/records.js';
import { getLocationUnitPath, requireEmployee } from '../../scope/access.js';

/** Outside the caller's scope a shift reveals its times only. */
const redactShift = async ({ reader, manager }, shift) => ({
    ...pick(shift, ['id', 'start', 'end', 'timeZone', 'isPublished']),
    ...(isInScope(await getLocationUnitPath(reader, shift.locationId), manager.unitIds) &&
        pick(shift, ['locationId', 'role'])),
});

export default {
    isRecorded: false,
    schema: leaveInputSchema.pick({ employeeId: true, start: true, end: true }),
    execute: async (context, leave) => {
        assertValidRange(leave);
        await requireEmployee(context, leave.employeeId);
        const shifts = await listLeaveShifts(context, leave);
        return { result: { shifts: await Promise.all(shifts.map((shift) => redactShift(context, shift))) } };
    },
};
