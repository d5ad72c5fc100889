import { getFullName } from '@smena/functions/domain/records';
import { useTranslation } from 'react-i18next';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import UnavailableState from '../../components/UnavailableState';
import { useEmployees } from '../../hooks/useOrganization';
import EmployeeProfile from './EmployeeProfile';
import { useProfileMenu } from './useProfileMenu';

/** Route parameters: `employeeId`, and optionally `tabKey` (of a `profileTabs` entry) and the timesheet's `date`. */
const EmployeeProfileScreen = ({ route }) => {
    const { t } = useTranslation();
    const { employeeId, tabKey, date } = route.params;
    const employees = useEmployees();
    const employee = employees.byId.get(employeeId);
    const { menuAction, menuSheet } = useProfileMenu(employee);
    return (
        <ScreenLayout
            title={employee ? getFullName(employee) : t('common.employee')}
            actions={employee ? [menuAction] : []}
        >
            <QueryBoundary queries={[employees]}>
                {employee ? (
                    <EmployeeProfile
                        key={`${tabKey}/${date}`}
                        employee={employee}
                        initialTabKey={tabKey}
                        initialDate={date}
                    />
                ) : (
                    <UnavailableState />
                )}
            </QueryBoundary>
            {menuSheet}
        </ScreenLayout>
    );
};

export default EmployeeProfileScreen;
