import { parseScheduleId } from '@smena/functions/domain/schedule/week';
import PendingEditsReminder from './PendingEditsReminder';
import ScheduleScreen from './ScheduleScreen';

export default {
    screens: { Schedule: ScheduleScreen },
    shortcuts: [{ key: 'schedule', order: 10, icon: 'calendar', labelKey: 'schedule.title', route: 'Schedule' }],
    homeSections: [{ key: 'pendingEdits', order: 10, Component: PendingEditsReminder }],
    targets: [{ key: 'schedule', order: 10, getRoute: (scheduleId) => ['Schedule', parseScheduleId(scheduleId)] }],
};
