import { intersection } from 'es-toolkit/array';
import { getLocationUnitPath } from './access.js';
import { deriveFromLocation } from './derivedFields.js';

/** The stored location keeps a request visible after its shift is deleted. */
const getShiftLocationId = async (reader, shiftId, storedLocationId) =>
    (await reader.get('shifts', shiftId))?.locationId ?? storedLocationId ?? null;

export default {
    shiftApplications: {
        references: { locationId: 'locations', employeeId: 'employees' },
        derive: async (reader, application) => {
            const locationId = await getShiftLocationId(reader, application.shiftId, application.locationId);
            return { locationId, ...(await deriveFromLocation(reader, { ...application, locationId })) };
        },
    },
    swapRequests: {
        references: { fromLocationId: 'locations', toLocationId: 'locations' },
        derive: async (reader, swap) => {
            const fromLocationId = await getShiftLocationId(reader, swap.fromShiftId, swap.fromLocationId);
            const toLocationId = swap.toShiftId
                ? await getShiftLocationId(reader, swap.toShiftId, swap.toLocationId)
                : fromLocationId;
            const [fromPath, toPath] = await Promise.all(
                [fromLocationId, toLocationId].map((id) => getLocationUnitPath(reader, id)),
            );
            return { fromLocationId, toLocationId, unitPath: fromPath && toPath && intersection(fromPath, toPath) };
        },
    },
};
