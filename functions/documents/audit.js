/** @type {(document: object, summary?: object) => import('../commands/executeCommand.js').Audit} */
export const buildDocumentAudit = ({ id, title, employeeId, employeeName }, summary) => ({
    targetType: 'document',
    targetId: id,
    employeeId,
    employeeIds: [employeeId],
    summary: { title, employeeName, ...summary },
});
