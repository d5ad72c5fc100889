import { latenessSchema, locationStatusSchema } from '@smena/functions/domain/attendance/records';
import { executeCommand } from './command.service';

export const CURRENT_LATENESS_QUERY = {
    collection: 'lateness',
    isScoped: true,
    where: [['isCurrent', '==', true]],
    schema: latenessSchema,
};
export const LOCATION_STATUSES_QUERY = { collection: 'locationStatuses', isScoped: true, schema: locationStatusSchema };

/** @type {() => Promise<void>} The results arrive through the two queries. */
export const refreshAttendance = () => executeCommand('refreshAttendance', {});
