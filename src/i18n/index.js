import { createTranslator } from '@smena/functions/domain/messages/index';
import access from './catalogs/access.json';
import activity from './catalogs/activity.json';
import bonuses from './catalogs/bonuses.json';
import common from './catalogs/common.json';
import documents from './catalogs/documents.json';
import equipment from './catalogs/equipment.json';
import home from './catalogs/home.json';
import leave from './catalogs/leave.json';
import map from './catalogs/map.json';
import media from './catalogs/media.json';
import notifications from './catalogs/notifications.json';
import outbox from './catalogs/outbox.json';
import requests from './catalogs/requests.json';
import schedule from './catalogs/schedule.json';
import suggestions from './catalogs/suggestions.json';
import team from './catalogs/team.json';
import timesheets from './catalogs/timesheets.json';

/** Each catalog holds one feature's texts in every language. A key is `<catalog>.<path>`. */
export const CATALOGS = {
    access,
    activity,
    bonuses,
    common,
    documents,
    equipment,
    home,
    leave,
    map,
    media,
    notifications,
    outbox,
    requests,
    schedule,
    suggestions,
    team,
    timesheets,
};

export default createTranslator(CATALOGS);
