import { getSerialKey } from '../domain/equipment.js';
import { getEmployeeUnitPath, getUnitPath } from './access.js';
import { getEmployeeName } from './derivedFields.js';

/** @type {(reader: object, item: object) => Promise<?string[]>} An empty path marks stock that every manager sees. */
export const getItemUnitPath = async (reader, { holderId, unitId }) => {
    if (holderId) {
        return getEmployeeUnitPath(reader, holderId);
    }
    return unitId ? getUnitPath(reader, unitId) : [];
};

/** @type {(reader: object, item: object) => Promise<{unitPath: ?string[], holderName: ?string, serialKey: ?string}>} */
export const deriveItemFields = async (reader, item) => ({
    unitPath: await getItemUnitPath(reader, item),
    holderName: await getEmployeeName(reader, item.holderId),
    serialKey: typeof item.serial === 'string' ? getSerialKey(item.serial) : null,
});

export default {
    equipmentItems: { references: { holderId: 'employees', unitId: 'orgUnits' }, derive: deriveItemFields },
};
