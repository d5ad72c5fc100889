import { pick } from 'es-toolkit/object';

const createTarget = (icon, routeName, parameterNames = [], fixedParams = {}) => ({
    icon,
    getRoute: (subject) => [routeName, { ...pick(subject, parameterNames), ...fixedParams }],
});

const LEAVE_REQUEST = createTarget('sun', 'LeaveRequest', ['leaveRequestId']);
const OPEN_SHIFT = { icon: 'repeat', getRoute: ({ shiftId }) => ['OpenShift', { id: shiftId }] };
const PROFILE = createTarget('user', 'EmployeeProfile', ['employeeId']);
const TIMESHEET = createTarget('clock', 'EmployeeProfile', ['employeeId', 'date'], { tabKey: 'timesheet' });

/**
 * By command: its icon, and the screen on which the manager finishes or repeats it.
 *
 * @type {Record<string, {icon: string, getRoute: (subject: object) => [string, object]}>}
 */
export const COMMAND_TARGETS = {
    assignOpenShift: OPEN_SHIFT,
    attachSignedOriginal: createTarget('file-text', 'SignedOriginal', ['documentId']),
    cancelLeaveRequest: LEAVE_REQUEST,
    closeApplications: OPEN_SHIFT,
    closeTimesheetEntry: TIMESHEET,
    coverShift: createTarget('user-plus', 'Schedule', ['locationId', 'weekStart']),
    createBonus: createTarget('gift', 'BonusForm', ['employeeId']),
    createEquipmentItem: createTarget('package', 'Equipment'),
    createLeaveRequest: createTarget('sun', 'LeaveForm', ['employeeId']),
    createTimesheetEntry: createTarget('clock', 'ManualEntry', ['employeeId', 'date']),
    decideBonuses: createTarget('gift', 'Bonuses'),
    decideLeaveRequest: LEAVE_REQUEST,
    decideSwapRequest: { icon: 'repeat', getRoute: ({ swapRequestId }) => ['SwapRequest', { id: swapRequestId }] },
    deleteTimesheetEntry: TIMESHEET,
    generateDocument: createTarget('file-plus', 'GenerateDocument', ['employeeId']),
    issueEquipment: createTarget('package', 'IssueEquipment', ['employeeId', 'serial']),
    openFormerEmployeeShifts: PROFILE,
    publishSchedule: createTarget('calendar', 'Schedule', ['locationId', 'weekStart']),
    retireEquipmentItem: createTarget('package', 'EquipmentItem', ['itemId']),
    returnEquipment: createTarget('package', 'ReturnEquipment', ['serial']),
    updateDocumentStatus: createTarget('file-text', 'Document', ['documentId']),
    updateEmployee: PROFILE,
};
