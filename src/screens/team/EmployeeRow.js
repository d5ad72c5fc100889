import { getFullName } from '@smena/functions/domain/records';
import { memo } from 'react';
import ContactActions from '../../components/ContactActions';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import { describePosition } from '../../utils/text';

const EmployeeRow = ({ employee, unitsById, isSelected, onOpen }) => {
    const name = getFullName(employee);
    return (
        <ListItem
            title={name}
            subtitle={describePosition(employee, unitsById)}
            leading={<InitialsAvatar isOptional name={name} photoUrl={employee.photoUrl} />}
            actions={<ContactActions hasMessageButton name={name} phone={employee.phone} />}
            isSelected={isSelected}
            onPress={() => onOpen(employee.id)}
        />
    );
};

export default memo(EmployeeRow);
