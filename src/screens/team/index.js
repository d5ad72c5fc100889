import CalendarTab from './CalendarTab';
import EmployeeProfileScreen from './EmployeeProfileScreen';
import TeamScreen from './TeamScreen';

export default {
    screens: { Team: TeamScreen, EmployeeProfile: EmployeeProfileScreen },
    shortcuts: [{ key: 'team', order: 20, icon: 'users', labelKey: 'team.title', route: 'Team' }],
    profileTabs: [{ key: 'calendar', order: 10, labelKey: 'team.calendar.title', Component: CalendarTab }],
    targets: [{ key: 'employee', order: 20, getRoute: (employeeId) => ['EmployeeProfile', { employeeId }] }],
};
