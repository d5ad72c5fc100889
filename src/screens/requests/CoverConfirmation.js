import { findRangeProblem, leaveInputSchema } from '@smena/functions/domain/leave';
import { getFullName } from '@smena/functions/domain/records';
import { getLocalDate } from '@smena/functions/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import DateInputField from '../../components/DateInputField';
import ListSection from '../../components/ListSection';
import RequestEmployeeItem from '../../components/RequestEmployeeItem';
import SectionBoundary from '../../components/SectionBoundary';
import SwitchItem from '../../components/SwitchItem';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getLeavePreviewQuery } from '../../services/leave.service';
import { coverShift } from '../../services/shiftRequest.service';
import AffectedShifts from '../leave/AffectedShifts';
import { validateLeaveRange } from '../leave/validateLeaveRange';
import ConflictLabels from '../schedule/ConflictLabels';

const rangeSchema = leaveInputSchema.pick({ start: true, end: true }).superRefine(validateLeaveRange);

/**
 * Says what a change from CoverSheet will do, and saves it.
 *
 * @param {{kind: 'assign' | 'makeOpen' | 'sickLeave', candidate?: object}} props
 */
const CoverConfirmation = ({ kind, shift, candidate, canRecordLeave, subtitle, timeZone, onDone, onClose }) => {
    const { t } = useTranslation();
    const [isSick, setIsSick] = useState(kind === 'sickLeave');
    const start = getLocalDate(shift.start, timeZone);
    const { control, trigger } = useValidatedForm(rangeSchema, { start, end: start });
    const end = useWatch({ control, name: 'end' });
    const hasPreview = isSick && !findRangeProblem({ start, end });
    const preview = useCommandQuery(
        hasPreview ? getLeavePreviewQuery({ employeeId: shift.employeeId, start, end }) : null,
    );
    const otherShifts = preview.data?.shifts.filter(({ id }) => id !== shift.id);

    const title = candidate
        ? t('requests.assignTo', { name: getFullName(candidate.employee) })
        : t(`requests.cover.${kind}`);
    const saveChange = async () => {
        await coverShift(shift, { employeeId: candidate?.employee.id, sickLeaveEnd: isSick ? end : undefined });
        onDone();
    };
    return (
        <BottomSheet
            title={title}
            subtitle={subtitle}
            onClose={onClose}
            footer={
                <ActionButton
                    requiresConnection
                    label={candidate ? t('requests.assign') : title}
                    isDisabled={isSick ? !preview.isLive : false}
                    onPress={saveChange}
                />
            }
        >
            {candidate ? (
                <ConflictLabels conflicts={candidate.conflicts} />
            ) : (
                <AppText>{t('requests.cover.opens')}</AppText>
            )}
            {shift.isPublished ? <AppText tone="secondary">{t('requests.cover.published')}</AppText> : null}
            {canRecordLeave ? (
                <ListSection>
                    {kind === 'sickLeave' ? (
                        <RequestEmployeeItem employeeId={shift.employeeId} name={shift.employeeName} />
                    ) : (
                        <SwitchItem
                            title={t('requests.cover.alsoSick')}
                            subtitle={shift.employeeName}
                            value={isSick}
                            onChange={setIsSick}
                        />
                    )}
                </ListSection>
            ) : null}
            {isSick ? (
                <DateInputField
                    control={control}
                    name="end"
                    label={t('leave.form.end')}
                    hint={t('requests.cover.sickHint', { start })}
                    onChange={() => trigger('end')}
                />
            ) : null}
            {hasPreview ? (
                <SectionBoundary title={t('leave.shifts.title')} query={preview}>
                    {() => (otherShifts.length > 0 ? <AffectedShifts shifts={otherShifts} /> : null)}
                </SectionBoundary>
            ) : null}
        </BottomSheet>
    );
};

export default CoverConfirmation;
