import listAuditEvents from './activity/listAuditEvents.js';
import attendance from './attendance/index.js';
import bonuses from './bonuses/index.js';
import documents from './documents/index.js';
import equipment from './equipment/index.js';
import leave from './leave/index.js';
import requests from './requests/index.js';
import schedule from './schedule/index.js';
import checkSession from './session/checkSession.js';
import team from './team/index.js';
import timesheets from './timesheets/index.js';

/** @type {Record<string, import('./executeCommand.js').Command>} */
export const COMMANDS = {
    checkSession,
    listAuditEvents,
    ...attendance,
    ...bonuses,
    ...documents,
    ...equipment,
    ...leave,
    ...requests,
    ...schedule,
    ...team,
    ...timesheets,
};
