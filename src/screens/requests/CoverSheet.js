import { isOwnRequest } from '@smena/functions/domain/decisions';
import { getFullName } from '@smena/functions/domain/records';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import ButtonRow from '../../components/ButtonRow';
import InlineAlert from '../../components/InlineAlert';
import QueryBoundary from '../../components/QueryBoundary';
import { useNow } from '../../hooks/useNow';
import { useEmployees, useLocations, useManager } from '../../hooks/useOrganization';
import { showToast } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';
import CandidateList from '../schedule/CandidateList';
import { useWeekSchedule } from '../schedule/useWeekSchedule';
import { useWeekStaff } from '../schedule/useWeekStaff';
import CandidateActions from './CandidateActions';
import CoverConfirmation from './CoverConfirmation';
import { useCandidateText } from './useCandidateText';
import { useShiftText } from './useShiftText';

const FallbackSheet = ({ queries, messageKey, onClose }) => {
    const { t } = useTranslation();
    return (
        <BottomSheet title={t('requests.cover.action')} onClose={onClose}>
            <QueryBoundary queries={queries}>
                <InlineAlert tone="warning" message={t(messageKey)} />
            </QueryBoundary>
        </BottomSheet>
    );
};

const CandidateSheet = ({ location, weekStart, shiftId, onClose }) => {
    const { t } = useTranslation();
    const { formatShiftTime, formatShiftPosition } = useShiftText();
    const now = useNow();
    const manager = useManager();
    const employees = useEmployees();
    const schedule = useWeekSchedule(location, weekStart);
    const people = useWeekStaff(location, schedule);
    const [proposal, setProposal] = useState(null);
    const [hasRecordedLeave, setHasRecordedLeave] = useState(false);
    const shift = schedule.shifts.find(({ id }) => id === shiftId);
    const describeCandidate = useCandidateText(shift);
    if (!shift || shift.end <= now || !employees.data) {
        return (
            <FallbackSheet
                queries={[employees, ...schedule.queries]}
                messageKey={shift ? 'requests.problems.ended' : 'requests.problems.deleted'}
                onClose={onClose}
            />
        );
    }

    const subtitle = joinDetails(formatShiftTime(shift), formatShiftPosition(shift));
    const canRecordLeave = employees.byId.has(shift.employeeId) && !isOwnRequest(shift, manager);
    // The proposal keeps the shift as the manager saw it, so that the server refuses if it has changed hands since.
    const proposeChange = (kind, candidate) => setProposal({ kind, candidate, shift, canRecordLeave });
    const finishChange = () => {
        if (proposal.kind === 'sickLeave') {
            setProposal(null);
            setHasRecordedLeave(true);
            people.refreshCheck();
            return;
        }
        showToast(
            proposal.candidate
                ? t('requests.assigned', { name: getFullName(proposal.candidate.employee) })
                : t('requests.cover.opened'),
        );
        onClose();
    };
    const footer = (
        <ButtonRow>
            {canRecordLeave ? (
                <ActionButton
                    requiresConnection
                    variant="secondary"
                    label={t('requests.cover.sickLeave')}
                    onPress={() => proposeChange('sickLeave')}
                />
            ) : null}
            <ActionButton
                requiresConnection
                variant="secondary"
                label={t('requests.cover.makeOpen')}
                onPress={() => proposeChange('makeOpen')}
            />
        </ButtonRow>
    );
    return (
        <>
            <BottomSheet
                hasList
                title={
                    shift.employeeId
                        ? t('requests.cover.title', { name: shift.employeeName })
                        : t('requests.cover.action')
                }
                subtitle={subtitle}
                footer={shift.employeeId ? footer : null}
                onClose={onClose}
            >
                <CandidateList
                    shift={shift}
                    weekShifts={schedule.shifts}
                    people={people}
                    header={
                        hasRecordedLeave && shift.isOpen ? (
                            <InlineAlert tone="success" message={t('requests.cover.recorded')} />
                        ) : null
                    }
                    getItemProps={(candidate) => ({
                        subtitle: describeCandidate(
                            candidate.employee.id,
                            candidate.isChecked ? candidate.weekMinutes : undefined,
                        ),
                        actions:
                            candidate.fit === 'blocked' ? null : (
                                <CandidateActions
                                    name={getFullName(candidate.employee)}
                                    phone={candidate.employee.phone}
                                    onAssign={() => proposeChange('assign', candidate)}
                                />
                            ),
                    })}
                />
            </BottomSheet>
            {proposal ? (
                <CoverConfirmation
                    {...proposal}
                    subtitle={subtitle}
                    timeZone={location.timezone}
                    onDone={finishChange}
                    onClose={() => setProposal(null)}
                />
            ) : null}
        </>
    );
};

/** Ranks who can take a shift, and saves that one change apart from any pending edits of its week. */
const CoverSheet = ({ scheduleId, shiftId, onClose }) => {
    const { locationId, weekStart } = parseScheduleId(scheduleId);
    const locations = useLocations();
    const location = locations.byId.get(locationId);
    return location ? (
        <CandidateSheet location={location} weekStart={weekStart} shiftId={shiftId} onClose={onClose} />
    ) : (
        <FallbackSheet queries={[locations]} messageKey="common.unavailable.message" onClose={onClose} />
    );
};

export default CoverSheet;
