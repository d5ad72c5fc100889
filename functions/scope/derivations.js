import { getUnitPath } from './access.js';
import { deriveFromEmployee, deriveFromLocation } from './derivedFields.js';
import equipmentDerivations from './equipmentDerivations.js';
import requestDerivations from './requestDerivations.js';

const deriveFromUnitField = (field) => async (reader, record) => ({
    unitPath: await getUnitPath(reader, record[field], record.unitPath),
});

const FOLLOWS_EMPLOYEE = { references: { employeeId: 'employees' }, derive: deriveFromEmployee };
const FOLLOWS_LOCATION = { references: { locationId: 'locations' }, derive: deriveFromLocation };
const FOLLOWS_LOCATION_WITH_NAME = {
    references: { locationId: 'locations', employeeId: 'employees' },
    derive: deriveFromLocation,
};

/**
 * How each collection's derived fields are computed. `references` maps a field to the collection that it points to.
 * A change to one of a record's `sourceFields` is propagated to every record that references it.
 *
 * @type {Record<string, {references: Record<string, string>, sourceFields?: string[], derive: (reader: object, record: object) => Promise<object>}>}
 */
export const DERIVATIONS = {
    orgUnits: { references: { parentId: 'orgUnits' }, sourceFields: ['parentId'], derive: deriveFromUnitField('id') },
    locations: { references: { unitId: 'orgUnits' }, sourceFields: ['unitId'], derive: deriveFromUnitField('unitId') },
    employees: {
        references: { homeUnitId: 'orgUnits' },
        sourceFields: ['homeUnitId', 'firstName', 'lastName', 'active'],
        derive: deriveFromUnitField('homeUnitId'),
    },
    managers: {
        references: { employeeId: 'employees' },
        derive: async (reader, manager) => ({
            ...(await deriveFromEmployee(reader, manager)),
            ...((await reader.get('employees', manager.employeeId))?.active === false && { active: false }),
        }),
    },
    schedules: FOLLOWS_LOCATION,
    locationStatuses: FOLLOWS_LOCATION,
    shifts: FOLLOWS_LOCATION_WITH_NAME,
    lateness: FOLLOWS_LOCATION_WITH_NAME,
    leaveRequests: FOLLOWS_EMPLOYEE,
    bonuses: FOLLOWS_EMPLOYEE,
    documents: FOLLOWS_EMPLOYEE,
    handovers: FOLLOWS_EMPLOYEE,
    auditEvents: {
        references: { locationId: 'locations', employeeId: 'employees', unitId: 'orgUnits' },
        derive: async (reader, event) => {
            if (event.locationId) {
                return deriveFromLocation(reader, event);
            }
            if (event.employeeId) {
                return deriveFromEmployee(reader, event);
            }
            return { unitPath: event.unitId ? await getUnitPath(reader, event.unitId) : [] };
        },
    },
    ...requestDerivations,
    ...equipmentDerivations,
};
