import { useTranslation } from 'react-i18next';
import { useEmployees, useUnits } from '../hooks/useOrganization';
import { describePosition, joinDetails } from '../utils/text';
import InitialsAvatar from './InitialsAvatar';
import ListItem from './ListItem';

/** A ListItem for the person in a request. Someone outside the manager's scope has only the stored name. */
const RequestEmployeeItem = ({ employeeId, name, ...itemProps }) => {
    const { t } = useTranslation();
    const employee = useEmployees().byId.get(employeeId);
    const { byId: unitsById } = useUnits();
    return (
        <ListItem
            leading={<InitialsAvatar isOptional name={name} photoUrl={employee?.photoUrl} />}
            title={name}
            subtitle={
                employee
                    ? joinDetails(describePosition(employee, unitsById), !employee.active && t('team.former'))
                    : null
            }
            {...itemProps}
        />
    );
};

export default RequestEmployeeItem;
