import {
    findOverlappingEntry,
    findTimeViolation,
    getEntryInterval,
    reasonSchema,
} from '@smena/functions/domain/attendance/entryRules';
import { formatDate, formatInterval } from '@smena/functions/domain/formatting';
import { dateSchema, idSchema } from '@smena/functions/domain/schemas';
import {
    addDaysToDate,
    getLocalDate,
    getLocalTime,
    isOverlapping,
    MINUTE_MS,
    toInstant,
} from '@smena/functions/domain/time';
import { z } from 'zod';
import i18n from '../../i18n';
import { timeTextSchema } from '../../utils/formSchemas';

const clockOutFieldsSchema = z.object({ clockOut: timeTextSchema, endsNextDay: z.boolean(), reason: reasonSchema });
const entryFieldsSchema = clockOutFieldsSchema.extend({
    date: dateSchema,
    clockIn: timeTextSchema,
    locationId: idSchema,
});

export const deletionFormSchema = z.object({ reason: reasonSchema });

/** @type {(entry: {clockIn: number, clockOut: ?number}, timeZone: string) => string} Names the entry that is in the way. */
const describeOverlap = (entry, timeZone) =>
    entry.clockOut === null
        ? i18n.t('timesheets.overlapsOpenEntry', {
              date: formatDate(getLocalDate(entry.clockIn, timeZone), 'weekdayDayMonth', i18n.language),
          })
        : i18n.t('timesheets.overlapsEntry', {
              interval: formatInterval(getEntryInterval(entry), timeZone, i18n.language),
          });

const toClockOut = (date, { clockOut, endsNextDay }, timeZone) =>
    toInstant(addDaysToDate(date, Number(endsNextDay)), clockOut, timeZone);

/** Adds the rules on times. They are checked even while the reason is missing, so all errors show at once. */
const addTimeRules = (fieldsSchema, entries, resolveTimes) =>
    fieldsSchema
        .superRefine(
            (values, context) => {
                const { timeZone, ...candidate } = resolveTimes(values);
                const violation = findTimeViolation(candidate, Date.now());
                const overlappedEntry = findOverlappingEntry(candidate, entries);
                if (violation) {
                    context.addIssue({
                        code: 'custom',
                        path: [violation.field],
                        message: `timesheets.rules.${violation.rule}`,
                    });
                } else if (overlappedEntry) {
                    context.addIssue({
                        code: 'custom',
                        path: ['clockOut'],
                        message: describeOverlap(overlappedEntry, timeZone),
                    });
                }
            },
            { when: ({ issues }) => issues.every(({ path }) => path[0] === 'reason') },
        )
        .transform((values) => ({ ...values, ...resolveTimes(values) }));

/** @type {(entries: object[], getTimeZone: (locationId: string) => string) => z.ZodType} Its output has instants. */
export const createEntryFormSchema = (entries, getTimeZone) =>
    addTimeRules(entryFieldsSchema, entries, (values) => {
        const timeZone = getTimeZone(values.locationId);
        const typedClockIn = toInstant(values.date, values.clockIn, timeZone);
        // Seconds are not displayed, so an entry typed as 14:00 follows one that ended at 14:00:30.
        const previousEntry = entries.find(
            ({ clockOut }) => clockOut > typedClockIn && clockOut < typedClockIn + MINUTE_MS,
        );
        return {
            timeZone,
            clockIn: previousEntry?.clockOut ?? typedClockIn,
            clockOut: toClockOut(values.date, values, timeZone),
        };
    });

/** @type {(row: import('@smena/functions/domain/attendance/timesheet').TimesheetRow, entries: object[]) => z.ZodType} */
export const createClosingFormSchema = ({ id, start, date, timeZone }, entries) =>
    addTimeRules(clockOutFieldsSchema, entries, (values) => ({
        id,
        timeZone,
        clockIn: start,
        clockOut: toClockOut(date, values, timeZone),
    }));

/** @type {(date: string, instant: ?number, timeZone: string) => {clockOut: string, endsNextDay: boolean}} */
export const getClockOutValues = (date, instant, timeZone) => ({
    clockOut: instant ? getLocalTime(instant, timeZone) : '',
    endsNextDay: Boolean(instant) && getLocalDate(instant, timeZone) > date,
});

/** The form values for the first shift on `date` that has no entry, or else for its first shift. */
export const getShiftValues = ({ shifts, entries }, date, getTimeZone) => {
    const dayShifts = shifts.filter(({ start, locationId }) => getLocalDate(start, getTimeZone(locationId)) === date);
    const shift =
        dayShifts.find((candidate) => !entries.some((entry) => isOverlapping(candidate, getEntryInterval(entry)))) ??
        dayShifts[0];
    const timeZone = getTimeZone(shift?.locationId);
    return {
        locationId: shift?.locationId,
        clockIn: shift ? getLocalTime(shift.start, timeZone) : '',
        ...getClockOutValues(date, shift?.end, timeZone),
    };
};
