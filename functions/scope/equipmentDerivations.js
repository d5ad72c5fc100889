import { getEmployeeUnitPath, getUnitPath } from './access.js';

/** @type {(reader: object, item: object) => Promise<?string[]>} An empty path marks stock that every manager sees. */
export const getItemUnitPath = async (reader, { holderId, unitId }) => {
    if (holderId) {
        return getEmployeeUnitPath(reader, holderId);
    }
    return unitId ? getUnitPath(reader, unitId) : [];
};

export default {
    equipmentItems: {
        references: { holderId: 'employees', unitId: 'orgUnits' },
        derive: async (reader, item) => ({ unitPath: await getItemUnitPath(reader, item) }),
    },
};
