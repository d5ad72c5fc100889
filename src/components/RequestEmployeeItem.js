import { useEmployees, useUnits } from '../hooks/useOrganization';
import { describePosition } from '../utils/text';
import InitialsAvatar from './InitialsAvatar';
import ListItem from './ListItem';

/** A ListItem for the person in a request. Someone outside the manager's scope has only the stored name. */
const RequestEmployeeItem = ({ employeeId, name, ...itemProps }) => {
    const employee = useEmployees().byId.get(employeeId);
    const { byId: unitsById } = useUnits();
    return (
        <ListItem
            leading={<InitialsAvatar name={name} photoUrl={employee?.photoUrl} />}
            title={name}
            subtitle={employee ? describePosition(employee, unitsById) : null}
            {...itemProps}
        />
    );
};

export default RequestEmployeeItem;
