import ManualEntryScreen from './ManualEntryScreen';
import TimesheetTab from './TimesheetTab';

export default {
    screens: { ManualEntry: ManualEntryScreen },
    profileTabs: [{ key: 'timesheet', order: 20, labelKey: 'timesheets.title', Component: TimesheetTab }],
    profileActions: [
        { key: 'manualEntry', order: 10, icon: 'clock', labelKey: 'timesheets.add', route: 'ManualEntry' },
    ],
};
