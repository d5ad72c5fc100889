import { intersection } from 'es-toolkit/array';
import { getRemainingDays, leaveBalanceSchema } from '../domain/leave.js';
import { shiftSummarySchema } from '../domain/shiftRequests.js';
import { getLocationUnitPath } from './access.js';
import { deriveFromLocation, getEmployeeName } from './derivedFields.js';

const dayCountsSchema = leaveBalanceSchema.omit({ year: true });

/** `stored` keeps a request readable after its shift is deleted. The holder is recorded once, with the first summary. */
const deriveShiftFields = async (reader, shiftId, stored) => {
    const shift = await reader.get('shifts', shiftId);
    return {
        summary: shiftSummarySchema.safeParse(shift).data ?? stored.summary ?? null,
        locationId: shift?.locationId ?? stored.locationId ?? null,
        holderId: stored.holderId ?? (stored.summary ? null : (shift?.employeeId ?? null)),
    };
};

/** @type {(reader: object, application: object) => Promise<object>} */
export const deriveApplicationFields = async (reader, application) => {
    const { summary, locationId } = await deriveShiftFields(reader, application.shiftId, {
        summary: application.shift,
        locationId: application.locationId,
    });
    return { shift: summary, locationId, ...(await deriveFromLocation(reader, { ...application, locationId })) };
};

/** @type {(reader: object, swap: object) => Promise<object>} */
export const deriveSwapFields = async (reader, swap) => {
    const [from, to] = await Promise.all([
        deriveShiftFields(reader, swap.fromShiftId, {
            summary: swap.fromShift,
            locationId: swap.fromLocationId,
            holderId: swap.fromEmployeeId,
        }),
        deriveShiftFields(reader, swap.toShiftId, {
            summary: swap.toShift,
            locationId: swap.toLocationId,
            holderId: swap.toShiftEmployeeId,
        }),
    ]);
    const [fromLocationId, toLocationId] = [from.locationId ?? to.locationId, to.locationId ?? from.locationId];
    const [fromPath, toPath, fromEmployeeName, toEmployeeName] = await Promise.all([
        getLocationUnitPath(reader, fromLocationId),
        getLocationUnitPath(reader, toLocationId),
        getEmployeeName(reader, from.holderId),
        getEmployeeName(reader, swap.toEmployeeId),
    ]);
    return {
        fromShift: from.summary,
        fromLocationId,
        fromEmployeeId: from.holderId,
        fromEmployeeName: fromEmployeeName ?? swap.fromEmployeeName ?? null,
        toShift: to.summary,
        toLocationId,
        toShiftEmployeeId: to.holderId,
        toEmployeeName: toEmployeeName ?? swap.toEmployeeName ?? null,
        unitPath: fromPath && toPath && intersection(fromPath, toPath),
    };
};

export default {
    shiftApplications: {
        references: { locationId: 'locations', employeeId: 'employees' },
        derive: deriveApplicationFields,
    },
    swapRequests: {
        references: {
            fromLocationId: 'locations',
            toLocationId: 'locations',
            fromEmployeeId: 'employees',
            toEmployeeId: 'employees',
        },
        derive: deriveSwapFields,
    },
    leaveBalances: {
        references: {},
        derive: async (_reader, balance) => ({ remaining: getRemainingDays(dayCountsSchema.parse(balance)) }),
    },
};
