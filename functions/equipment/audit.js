/** @type {(item: {id: string, name: string, serial: string, unitId: ?string}) => import('../commands/executeCommand.js').Audit} */
export const buildItemAudit = ({ id, name, serial, unitId }) => ({
    targetType: 'equipmentItem',
    targetId: id,
    ...(unitId && { unitId }),
    summary: { itemName: name, serial },
});

/** @type {(handover: object, summary?: object) => import('../commands/executeCommand.js').Audit} */
export const buildHandoverAudit = ({ id, itemId, itemName, employeeId, employeeName }, summary) => ({
    targetType: 'equipmentItem',
    targetId: itemId,
    employeeId,
    employeeIds: [employeeId],
    summary: { handoverId: id, itemName, employeeName, ...summary },
});
