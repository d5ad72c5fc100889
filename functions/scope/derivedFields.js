// Building blocks for the fields that Smena derives from other records. A null value means that the field is absent.
import { getFullName } from '../domain/records.js';
import { getEmployeeUnitPath, getLocationUnitPath } from './access.js';

/** @type {(reader: object, employeeId: ?string) => Promise<?string>} */
export const getEmployeeName = async (reader, employeeId) => {
    const employee = await reader.get('employees', employeeId);
    return employee && getFullName(employee);
};

const deriveEmployeeName = async (reader, { employeeId, employeeName }) =>
    employeeId ? ((await getEmployeeName(reader, employeeId)) ?? employeeName ?? null) : null;

/** @type {(reader: object, record: {employeeId: string}) => Promise<{unitPath: ?string[], employeeName: ?string}>} */
export const deriveFromEmployee = async (reader, record) => ({
    unitPath: await getEmployeeUnitPath(reader, record.employeeId),
    employeeName: await deriveEmployeeName(reader, record),
});

/** @type {(reader: object, record: {locationId: string}) => Promise<{unitPath: ?string[], employeeName: ?string}>} */
export const deriveFromLocation = async (reader, record) => ({
    unitPath: await getLocationUnitPath(reader, record.locationId),
    employeeName: await deriveEmployeeName(reader, record),
});
