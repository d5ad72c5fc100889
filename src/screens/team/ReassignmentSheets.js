import { getFullName } from '@smena/functions/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ButtonRow from '../../components/ButtonRow';
import InlineAlert from '../../components/InlineAlert';
import OptionSheet from '../../components/OptionSheet';
import { useUnits } from '../../hooks/useOrganization';
import { updateEmployee } from '../../services/team.service';
import { describeError, showToast } from '../../utils/feedback';
import { useManagers } from './useManagers';
import { useUnitOptions } from './useUnitOptions';

const ReassignmentConfirmation = ({ employee, field, option, onClose }) => {
    const { t } = useTranslation();
    const [error, setError] = useState(null);
    const applyChange = () =>
        updateEmployee(employee.id, { [field]: option.value }).then(() => {
            showToast(t('team.saved'));
            onClose();
        }, setError);
    return (
        <BottomSheet
            title={t(`team.${field}.change`)}
            onClose={onClose}
            footer={
                <ButtonRow>
                    <ActionButton variant="secondary" label={t('common.cancel')} onPress={onClose} />
                    <ActionButton requiresConnection label={t('team.confirm')} onPress={applyChange} />
                </ButtonRow>
            }
        >
            <AppText tone="secondary">
                {t(`team.${field}.effect`, { name: getFullName(employee), target: option.label })}
            </AppText>
            {error ? <InlineAlert message={describeError(error)} /> : null}
        </BottomSheet>
    );
};

const ReassignmentPicker = ({ employee, field, options, openSheet, onClose }) => {
    const { t } = useTranslation();
    const confirmSelection = (value) =>
        value !== employee[field] &&
        openSheet(ReassignmentConfirmation, { field, option: options.find((option) => option.value === value) });
    return (
        <OptionSheet
            title={t(`team.${field}.change`)}
            options={options}
            value={employee[field]}
            onSelect={confirmSelection}
            onClose={onClose}
        />
    );
};

export const ManagerPicker = ({ employee, ...sheetProps }) => {
    const { byId: unitsById } = useUnits();
    const options = useManagers()
        .filter(({ active, employeeId }) => active && employeeId !== employee.id)
        .map(({ id, employeeName, unitIds }) => ({
            value: id,
            label: employeeName,
            description: unitIds.flatMap((unitId) => unitsById.get(unitId)?.name ?? []).join(', '),
            hasAvatar: true,
        }));
    return <ReassignmentPicker employee={employee} field="managerId" options={options} {...sheetProps} />;
};

export const HomeUnitPicker = (sheetProps) => (
    <ReassignmentPicker field="homeUnitId" options={useUnitOptions()} {...sheetProps} />
);
