import { useTranslation } from 'react-i18next';
import ContactActions from '../../components/ContactActions';
import ListSection from '../../components/ListSection';
import RequestEmployeeItem from '../../components/RequestEmployeeItem';
import StatusLabel from '../../components/StatusLabel';
import { useEmployees } from '../../hooks/useOrganization';
import ConflictLabels from '../schedule/ConflictLabels';
import ShiftItem from './ShiftItem';

/** What one person gives up and takes in a swap. `conflicts` are those of the whole swap, or null if unchecked. */
const SwapSide = ({ employeeId, name, givenShift, takenShift, conflicts }) => {
    const { t } = useTranslation();
    const phone = useEmployees().byId.get(employeeId)?.phone;
    const ownConflicts = conflicts?.filter((conflict) => conflict.employeeId === employeeId);
    return (
        <ListSection>
            <RequestEmployeeItem
                employeeId={employeeId}
                name={name || t('schedule.slot.empty')}
                actions={<ContactActions name={name} phone={phone} />}
            />
            {givenShift ? <ShiftItem icon="minus-circle" shift={givenShift} label={t('requests.swap.gives')} /> : null}
            {takenShift ? (
                <ShiftItem icon="plus-circle" shift={takenShift} label={t('requests.swap.takes')}>
                    {ownConflicts?.length === 0 ? (
                        <StatusLabel tone="success" label={t('requests.swap.clear')} />
                    ) : (
                        <ConflictLabels conflicts={ownConflicts ?? []} />
                    )}
                </ShiftItem>
            ) : null}
        </ListSection>
    );
};

export default SwapSide;
