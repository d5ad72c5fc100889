import { buildDeletion, buildUpdate } from '@smena/functions/domain/schedule/operations';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import ButtonRow from '../../../components/ButtonRow';
import IconAction from '../../../components/IconAction';
import InitialsAvatar from '../../../components/InitialsAvatar';
import ListItem from '../../../components/ListItem';
import ListSection from '../../../components/ListSection';
import UnavailableState from '../../../components/UnavailableState';
import { useFeatureEntries } from '../../../context/FeatureContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import CandidateList from '../CandidateList';
import ConflictLabels from '../ConflictLabels';
import SuggestionReasons from '../suggestions/SuggestionReasons';
import { useScheduleText } from '../useScheduleText';
import ShiftFormSheet from './ShiftFormSheet';

/** One slot: its holder, its actions, and the ranked people who could take it. */
const SlotSheet = ({ editor, shiftId, onClose }) => {
    const { t } = useTranslation();
    const { formatInterval } = useFormatters();
    const { getHolderName } = useScheduleText();
    const shiftActions = useFeatureEntries('shiftActions');
    const { scheduleId, week, shifts, serverShifts, people, isEditable, openSheet } = editor;
    const shift = shifts.find(({ id }) => id === shiftId);
    if (!shift) {
        return (
            <BottomSheet title={t('schedule.title')} onClose={onClose}>
                <UnavailableState />
            </BottomSheet>
        );
    }

    const holderName = getHolderName(shift);
    const hasPublishedHolder =
        editor.isPublished &&
        holderName &&
        serverShifts.some(({ id, employeeId }) => id === shiftId && employeeId === shift.employeeId);
    const applyChange = (change) => {
        editor.applyChanges([change]);
        onClose();
    };
    const assignEmployee = (employeeId) => applyChange(buildUpdate(shift, { employeeId, aiSuggested: false }));
    const header = (
        <ListSection>
            {holderName ? (
                <ListItem
                    leading={<InitialsAvatar name={holderName} />}
                    title={holderName}
                    actions={
                        <IconAction
                            isOutlined
                            icon="user-minus"
                            label={t('schedule.slot.unassign')}
                            isDisabled={!isEditable}
                            onPress={() => assignEmployee(null)}
                        />
                    }
                >
                    <ConflictLabels conflicts={editor.conflictsByShift.get(shiftId) ?? []} />
                </ListItem>
            ) : null}
            {(hasPublishedHolder && shift.end > Date.now() ? shiftActions : []).map(
                ({ key, icon, labelKey, Sheet }) => (
                    <ListItem
                        key={key}
                        icon={icon}
                        title={t(labelKey)}
                        onPress={() => openSheet(Sheet, { scheduleId, shiftId })}
                    />
                ),
            )}
            <ListItem
                icon="users"
                title={t(shift.isOpen ? 'schedule.slot.close' : 'schedule.slot.makeOpen')}
                hasChevron={false}
                isDisabled={!isEditable}
                onPress={() => applyChange(buildUpdate(shift, { isOpen: !shift.isOpen }))}
            />
        </ListSection>
    );
    return (
        <BottomSheet
            hasList
            title={formatInterval(shift, week.timeZone)}
            subtitle={joinDetails(shift.role, editor.location.name)}
            onClose={onClose}
            footer={
                <ButtonRow>
                    <ActionButton
                        variant="danger"
                        label={t('common.delete')}
                        accessibilityLabel={t('schedule.slot.delete')}
                        isDisabled={!isEditable}
                        onPress={() => applyChange(buildDeletion(shift))}
                    />
                    <ActionButton
                        variant="secondary"
                        label={t('schedule.slot.editAction')}
                        accessibilityLabel={t('schedule.slot.edit')}
                        isDisabled={!isEditable}
                        onPress={() => openSheet(ShiftFormSheet, { shiftIds: [shiftId] })}
                    />
                </ButtonRow>
            }
        >
            <CandidateList
                shift={shift}
                weekShifts={shifts}
                people={people}
                header={
                    <>
                        <SuggestionReasons editor={editor} shift={shift} onDecide={applyChange} />
                        {header}
                    </>
                }
                getItemProps={({ employee }) => ({
                    isDisabled: !isEditable,
                    onPress: () => assignEmployee(employee.id),
                })}
            />
        </BottomSheet>
    );
};

export default SlotSheet;
