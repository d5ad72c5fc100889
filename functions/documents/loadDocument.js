import { documentSchema } from '../domain/documents/records.js';
import { getFullName } from '../domain/records.js';
import { requireEmployee, requireRecord } from '../scope/access.js';

/** @type {(context: object, documentId: string) => Promise<object>} In the caller's scope, with current derived fields. */
export const requireDocument = async (context, documentId) => {
    const document = await requireRecord(context.reader, 'documents', documentId, documentSchema);
    const employee = await requireEmployee(context, document.employeeId);
    return { ...document, unitPath: employee.unitPath, employeeName: getFullName(employee) };
};
