import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import GroupedList from '../../components/GroupedList';
import ListSection from '../../components/ListSection';
import MessageState from '../../components/MessageState';
import StaffCounts from '../../components/StaffCounts';
import StatusLabel from '../../components/StatusLabel';
import StaffItem from '../team/StaffItem';

const STATUS_TONES = { expected: 'info', late: 'warning', absent: 'danger', clockedOut: 'secondary' };

const LocationSheet = ({ location: { id, name, address, status }, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [presentStaff, otherStaff] = partition(status.staff, (person) => person.status === 'present');
    const renderPerson = ({ employeeId, employeeName, role, status: personStatus }) => (
        <StaffItem employeeId={employeeId} name={employeeName} subtitle={role}>
            {personStatus === 'present' ? null : (
                <StatusLabel tone={STATUS_TONES[personStatus]} label={t(`map.statuses.${personStatus}`)} />
            )}
        </StaffItem>
    );
    return (
        <BottomSheet
            hasList
            title={name}
            subtitle={address}
            onClose={onClose}
            footer={
                <ActionButton
                    icon="calendar"
                    label={t('map.openSchedule')}
                    onPress={() => navigation.navigate('Schedule', { locationId: id })}
                />
            }
        >
            <GroupedList
                header={
                    <ListSection>
                        <StaffCounts status={status} />
                    </ListSection>
                }
                sections={[
                    { key: 'present', title: t('map.staffPresent'), data: presentStaff },
                    { key: 'other', title: t('map.staffMissing'), data: otherStaff },
                ]}
                getItemKey={({ shiftId }) => shiftId}
                renderItem={renderPerson}
                emptyState={<MessageState icon="moon" tone="secondary" title={t('home.conditions.idle')} />}
            />
        </BottomSheet>
    );
};

export default LocationSheet;
