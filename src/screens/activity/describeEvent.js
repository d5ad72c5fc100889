import { LEAVE_WITHDRAWAL_EVENT } from '@smena/functions/domain/auditEvents';
import { formatDate, formatDateRange, formatInterval, formatNumber } from '@smena/functions/domain/formatting';
import { formatMoney } from '@smena/functions/domain/money';
import { addDaysToDate } from '@smena/functions/domain/time';
import { joinDetails } from '../../utils/text';
import { describeSchedule, describeScheduleChanges } from './describeScheduleChanges';

/** @typedef {{t: Function, locale: string, location?: object}} TextContext `location` is the event's own. */

const REFERENCE_SUNDAY = '2023-12-31';

const describeLeave = (key, { type, start, end, openedShiftCount }, { t, locale }) => [
    key,
    joinDetails(t(`leave.types.${type}`), formatDateRange(start, end, 'dayMonthYear', locale)),
    openedShiftCount > 0 && t('activity.openedShifts', { number: openedShiftCount }),
];

const describeShift = (key, { interval, role, locationName }, { locale }) => [
    key,
    joinDetails(formatInterval(interval, interval.timeZone, locale), role, locationName),
];

const describeCover = (summary, context, { targetType }) => {
    if (targetType === 'leaveRequest') {
        return describeLeave('sickLeaveRecorded', summary, context);
    }
    if (!summary.toEmployeeName) {
        return describeShift('shiftOpened', summary, context);
    }
    return describeShift(summary.fromEmployeeName ? 'shiftCovered' : 'openShiftAssigned', summary, context);
};

const describeEntry = (key, { clockIn, clockOut, timeZone, locationName, reason }, context) => [
    ...describeShift(key, { interval: { start: clockIn, end: clockOut ?? clockIn, timeZone }, locationName }, context),
    reason,
];

const describeItem = (key, { itemName, serial }) => [key, joinDetails(itemName, serial)];

const formatFieldValue = (field, value, locale) => {
    if (field === 'unavailableWeekdays') {
        return (value ?? [])
            .map((weekday) => formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), 'weekday', locale))
            .join(', ');
    }
    return typeof value === 'number' ? formatNumber(value, locale) : [value].flat().join(', ');
};

const describeFieldChange = ({ field, before, after }, { t, locale }) =>
    `${t(`activity.fields.${field}`)}: ${[before, after].map((value) => formatFieldValue(field, value, locale) || '–').join(' → ')}`;

/**
 * By command: returns the sentence's key under `activity.events`, followed by lines of detail.
 *
 * @type {Record<string, (summary: object, context: TextContext, event: object) => Array<string | false>>}
 */
const EVENT_DESCRIBERS = {
    saveSchedule: (summary, context, event) => [
        summary.isPublished ? 'scheduleChanged' : 'draftSaved',
        describeSchedule(event, context),
        ...describeScheduleChanges(summary, context),
    ],
    publishSchedule: ({ shiftCount }, context, event) => [
        'schedulePublished',
        joinDetails(describeSchedule(event, context), context.t('schedule.shiftCount', { count: shiftCount })),
    ],
    assignOpenShift: (summary, context) => describeShift('openShiftAssigned', summary, context),
    closeApplications: (summary, context) => describeShift('applicationsClosed', summary, context),
    decideSwapRequest: (summary, context) => describeShift(`swap.${summary.decision}`, summary, context),
    coverShift: describeCover,
    createLeaveRequest: (summary, context) => describeLeave('leaveRequest.requested', summary, context),
    decideLeaveRequest: (summary, context) => describeLeave(`leaveRequest.${summary.decision}`, summary, context),
    cancelLeaveRequest: (summary, context) => describeLeave('leaveRequest.cancelled', summary, context),
    [LEAVE_WITHDRAWAL_EVENT]: (summary, context) => describeLeave('leaveRequest.cancelled', summary, context),
    createBonus: (summary, { locale }) => ['bonus.requested', formatMoney(summary, locale)],
    decideBonuses: (summary, { locale }) => [`bonus.${summary.decision}`, formatMoney(summary, locale)],
    createTimesheetEntry: (summary, context) => describeEntry('entryCreated', summary, context),
    closeTimesheetEntry: (summary, context) => describeEntry('entryClosed', summary, context),
    deleteTimesheetEntry: (summary, context) => describeEntry('entryDeleted', summary, context),
    updateEmployee: ({ changes }, context) => [
        'employeeUpdated',
        ...changes.map((change) => describeFieldChange(change, context)),
    ],
    openFormerEmployeeShifts: ({ openedShiftCount }, { t }) => [
        'remainingShiftsOpened',
        t('activity.openedShifts', { number: openedShiftCount }),
    ],
    generateDocument: ({ title }) => ['documentGenerated', title],
    updateDocumentStatus: ({ title, previousStatus, status }, { t }) => [
        'documentStatusChanged',
        title,
        [previousStatus, status].map((value) => t(`documents.status.${value}`)).join(' → '),
    ],
    attachSignedOriginal: ({ title, isReplacement }) => [
        isReplacement ? 'originalReplaced' : 'originalAttached',
        title,
    ],
    createEquipmentItem: (summary) => describeItem('itemCreated', summary),
    retireEquipmentItem: (summary) => describeItem('itemRetired', summary),
    issueEquipment: (summary) => describeItem('itemIssued', summary),
    returnEquipment: (summary) => describeItem('itemReturned', summary),
    attachHandoverPhoto: (summary) => describeItem('photoAttached', summary),
};

/**
 * Puts an audit event into words. A command that is newer than the app gets a general sentence.
 *
 * @type {(event: object, context: TextContext) => {title: string, details: string[]}}
 */
export const describeEvent = (event, context) => {
    const { command, summary, employeeName } = event;
    const [key, ...details] = EVENT_DESCRIBERS[command]?.(summary, context, event) ?? ['unknown'];
    return {
        title: context.t(`activity.events.${key}`, { replace: { employeeName, ...summary } }),
        details: details.filter(Boolean),
    };
};
