import { executeCommand } from './command.service';

/** @type {(employeeId: string, changes: object) => Promise<void>} */
export const updateEmployee = (employeeId, changes) => executeCommand('updateEmployee', { employeeId, changes });
