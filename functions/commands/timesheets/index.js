import closeTimesheetEntry from './closeTimesheetEntry.js';
import createTimesheetEntry from './createTimesheetEntry.js';
import deleteTimesheetEntry from './deleteTimesheetEntry.js';

export default { closeTimesheetEntry, createTimesheetEntry, deleteTimesheetEntry };
