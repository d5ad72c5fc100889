/** Route names by handover kind. Both take the optional parameters `serial` and `employeeId`. */
export const HANDOVER_ROUTES = { issue: 'IssueEquipment', return: 'ReturnEquipment' };
