import LeaveFormScreen from './LeaveFormScreen';
import LeaveRequestScreen from './LeaveRequestScreen';
import LeaveScreen from './LeaveScreen';
import LeaveTab from './LeaveTab';

export default {
    screens: { Leave: LeaveScreen, LeaveRequest: LeaveRequestScreen, LeaveForm: LeaveFormScreen },
    shortcuts: [{ key: 'leave', order: 30, icon: 'sun', labelKey: 'leave.title', route: 'Leave' }],
    profileTabs: [{ key: 'leave', order: 50, labelKey: 'leave.title', Component: LeaveTab }],
    profileActions: [{ key: 'leave', order: 50, icon: 'sun', labelKey: 'leave.form.title', route: 'LeaveForm' }],
    targets: [{ key: 'leaveRequest', order: 30, getRoute: (leaveRequestId) => ['LeaveRequest', { leaveRequestId }] }],
};
