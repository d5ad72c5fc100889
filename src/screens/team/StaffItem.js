import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ContactActions from '../../components/ContactActions';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import { useEmployees } from '../../hooks/useOrganization';
import { joinDetails } from '../../utils/text';

/** The holder of a shift, with a call button. Someone outside the manager's scope has no number or profile. */
const StaffItem = ({ employeeId, name, subtitle, actions, children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const employees = useEmployees();
    const employee = employees.byId.get(employeeId);
    const isOutsideScope = Boolean(employees.data) && !employee;
    return (
        <ListItem
            title={name}
            subtitle={joinDetails(
                subtitle,
                isOutsideScope && t('team.outsideScope'),
                employee?.active === false && t('team.former'),
            )}
            leading={<InitialsAvatar isOptional name={name} photoUrl={employee?.photoUrl} />}
            onPress={isOutsideScope ? undefined : () => navigation.navigate('EmployeeProfile', { employeeId })}
            actions={
                <>
                    {actions}
                    <ContactActions name={name} phone={employee?.phone} />
                </>
            }
        >
            {children}
        </ListItem>
    );
};

export default StaffItem;
