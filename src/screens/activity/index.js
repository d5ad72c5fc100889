import ActivityScreen from './ActivityScreen';

const LINKS = [
    {
        key: 'activity',
        order: 90,
        icon: 'activity',
        labelKey: 'activity.title',
        route: 'Activity',
        requiresConnection: false,
    },
];

export default {
    screens: { Activity: ActivityScreen },
    shortcuts: LINKS,
    profileActions: LINKS,
    scheduleActions: LINKS,
};
