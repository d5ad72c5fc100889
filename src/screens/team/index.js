import EmployeeProfileScreen from './EmployeeProfileScreen';
import TeamScreen from './TeamScreen';

export default {
    screens: { Team: TeamScreen, EmployeeProfile: EmployeeProfileScreen },
    shortcuts: [{ key: 'team', order: 20, icon: 'users', labelKey: 'team.title', route: 'Team' }],
    targets: [{ key: 'employee', order: 20, getRoute: (employeeId) => ['EmployeeProfile', { employeeId }] }],
};
