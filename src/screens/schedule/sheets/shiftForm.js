import {
    assertWeekShiftCount,
    buildCreation,
    buildUpdate,
    roleSchema,
} from '@smena/functions/domain/schedule/operations';
import { getDayIndex } from '@smena/functions/domain/schedule/week';
import { getLocalTime, toInterval } from '@smena/functions/domain/time';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { timeTextSchema } from '../../../utils/formSchemas';

const MAX_HEADCOUNT = 500;

export const shiftFormSchema = z.object({
    startTime: timeTextSchema,
    endTime: timeTextSchema,
    role: roleSchema,
    dayIndexes: z.array(z.int()).min(1, 'schedule.form.daysRequired'),
    headcount: z
        .string()
        .transform((text) => Number(text.normalize('NFKC').replace(',', '.')))
        .refine(
            (count) => Number.isInteger(count) && count >= 1 && count <= MAX_HEADCOUNT,
            'schedule.form.headcountInvalid',
        ),
});

/** @type {(week: object, editedShift?: object, template?: object) => object} */
export const getDefaultValues = (week, editedShift, template = {}) => {
    const { startTime = '', endTime = '', role = '', dayIndexes = [] } = template;
    return editedShift
        ? {
              startTime: getLocalTime(editedShift.start, week.timeZone),
              endTime: getLocalTime(editedShift.end, week.timeZone),
              role: editedShift.role,
              dayIndexes: [getDayIndex(week, editedShift.start)],
              headcount: '1',
          }
        : { startTime, endTime, role, dayIndexes, headcount: '1' };
};

/** Builds the changes of a submitted form. Several edited shifts each keep their day. */
export const buildFormChanges = (
    { week, shifts },
    editedShifts,
    { startTime, endTime, role, dayIndexes, headcount },
) => {
    const getFields = (dayIndex) => ({ role, ...toInterval(week.dates[dayIndex], startTime, endTime, week.timeZone) });
    if (editedShifts.length > 0) {
        return editedShifts.map((shift) =>
            buildUpdate(shift, getFields(editedShifts.length === 1 ? dayIndexes[0] : getDayIndex(week, shift.start))),
        );
    }
    assertWeekShiftCount(shifts.length + dayIndexes.length * headcount);
    return dayIndexes
        .map(getFields)
        .flatMap((fields) => Array.from({ length: headcount }, () => buildCreation({ id: createUuid(), ...fields })));
};
