import activity from '../screens/activity';
import bonuses from '../screens/bonuses';
import documents from '../screens/documents';
import equipment from '../screens/equipment';
import home from '../screens/home';
import leave from '../screens/leave';
import map from '../screens/map';
import notifications from '../screens/notifications';
import outbox from '../screens/outbox';
import requests from '../screens/requests';
import schedule from '../screens/schedule';
import settings from '../screens/settings';
import team from '../screens/team';
import timesheets from '../screens/timesheets';

/** @type {import('../context/FeatureContext').Feature[]} */
export const FEATURES = [
    activity,
    bonuses,
    documents,
    equipment,
    home,
    leave,
    map,
    notifications,
    outbox,
    requests,
    schedule,
    settings,
    team,
    timesheets,
];
