import { notifyManagers, pushToEmployee } from '../notifications/notify.js';

/**
 * Pushes once to each of `employeeIds` and notifies the location's other managers.
 *
 * @type {(context: object, schedule: import('./loadSchedule.js').LoadedSchedule, event: 'published' | 'changed', employeeIds: string[]) => Promise<void>}
 */
export const announceSchedule = async (context, { id, location, week }, event, employeeIds) => {
    const message = {
        type: 'schedule',
        targetType: 'schedule',
        targetId: id,
        messageKey: `schedule.${event}`,
        params: { locationName: location.name, weekStart: week.weekStart, managerName: context.manager.employeeName },
    };
    await notifyManagers(
        context,
        { unitPath: location.unitPath },
        { ...message, messageKey: `schedule.${event}ByManager` },
    );
    employeeIds.forEach((employeeId) => pushToEmployee(context, employeeId, message));
};
