import { countWeekMinutes } from '@smena/functions/domain/schedule/conflicts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import ButtonRow from '../../../components/ButtonRow';
import InlineAlert from '../../../components/InlineAlert';
import { readExplanations } from '../../../services/suggestion.service';
import { useScheduleText } from '../useScheduleText';
import { buildAcceptance, buildDiscard, getExplanationKey } from './suggestionChanges';

/** Why a slot got its suggestion, with Discard and Accept, or why it was left empty. */
const SuggestionReasons = ({ editor, shift, onDecide }) => {
    const { t } = useTranslation();
    const { describeHours, getHolderName } = useScheduleText();
    const { scheduleId, shifts, people } = editor;
    const [explanations, setExplanations] = useState({});
    useEffect(() => {
        readExplanations(scheduleId).then(setExplanations);
    }, [scheduleId, shift.aiSuggested]);
    const isExplained = Object.keys(explanations).some((key) => key.startsWith(shift.id));
    const reasons = (isExplained && explanations[getExplanationKey(shift, shifts)]) || [];

    if (!shift.aiSuggested) {
        const obstacles = shift.employeeId
            ? []
            : reasons.map(({ type, count }) => t(`suggestions.obstacles.${type}`, { count }));
        return obstacles.length === 0 ? null : (
            <InlineAlert
                tone="purple"
                icon="zap"
                message={t('suggestions.leftEmpty', { role: shift.role, reasons: obstacles.join(', ') })}
            />
        );
    }
    const { employeeId } = shift;
    const usualShift = reasons.find(({ type }) => type === 'usual_shift');
    // The hours are counted from the week on screen, so they stay true after other edits.
    const weekMinutes = countWeekMinutes(
        people.checkContext,
        employeeId,
        shifts.filter((other) => other.employeeId === employeeId),
    );
    const values = {
        name: getHolderName(shift),
        hours: describeHours(weekMinutes, people.checkContext.employeesById.get(employeeId) ?? {}),
    };
    return (
        <>
            <InlineAlert
                tone="purple"
                icon="zap"
                message={
                    usualShift
                        ? t('suggestions.usualShift', {
                              ...values,
                              weekCount: usualShift.weekCount,
                              count: usualShift.historyWeekCount,
                          })
                        : t('suggestions.hoursOnly', values)
                }
            />
            <ButtonRow>
                <ActionButton
                    requiresConnection
                    variant="secondary"
                    label={t('suggestions.discard')}
                    onPress={() => onDecide(buildDiscard(shift))}
                />
                <ActionButton
                    requiresConnection
                    label={t('suggestions.accept')}
                    onPress={() => onDecide(buildAcceptance(shift))}
                />
            </ButtonRow>
        </>
    );
};

export default SuggestionReasons;
