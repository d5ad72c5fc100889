import { formatDateRange, formatInterval } from '@smena/functions/domain/formatting';
import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import { addDaysToDate } from '@smena/functions/domain/time';
import { joinDetails } from '../../utils/text';

/** @typedef {import('./describeEvent').TextContext} TextContext */

const MAX_SHOWN_CHANGE_COUNT = 5;

const describeHolder = ({ employeeName, isOpen, aiSuggested }, t) => {
    if (!employeeName) {
        return t(isOpen ? 'schedule.slot.open' : 'activity.nobody');
    }
    return aiSuggested ? `${employeeName} (${t('schedule.slot.suggested')})` : employeeName;
};

const describeChange = ({ before, after }, { t, locale, location }) => {
    const [beforeParts, afterParts] = [before, after].map(
        (shift) => shift && [formatInterval(shift, location.timezone, locale), shift.role, describeHolder(shift, t)],
    );
    if (before && after) {
        return joinDetails(
            ...afterParts.map((text, index) =>
                text === beforeParts[index] ? text : `${beforeParts[index]} → ${text}`,
            ),
        );
    }
    return t(after ? 'activity.shiftAdded' : 'activity.shiftDeleted', {
        shift: joinDetails(...(afterParts ?? beforeParts)),
    });
};

/** @type {(event: {targetId: string}, context: TextContext) => string} The location and week of a schedule event. */
export const describeSchedule = ({ targetId }, { locale, location }) => {
    const { weekStart } = parseScheduleId(targetId);
    return joinDetails(location?.name, formatDateRange(weekStart, addDaysToDate(weekStart, 6), 'dayMonth', locale));
};

/** @type {(summary: object, context: TextContext) => string[]} One line for each of the first changes of a save. */
export const describeScheduleChanges = ({ changes, createdCount, updatedCount, deletedCount }, context) => {
    const lines = context.location
        ? changes.slice(0, MAX_SHOWN_CHANGE_COUNT).map((change) => describeChange(change, context))
        : [];
    const count = createdCount + updatedCount + deletedCount - lines.length;
    return count > 0 ? [...lines, context.t('activity.moreChanges', { count })] : lines;
};
