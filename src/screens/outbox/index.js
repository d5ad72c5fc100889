import OutboxSection from './OutboxSection';
import RequestResolver from './RequestResolver';

export default {
    homeSections: [{ key: 'outbox', order: 7, Component: OutboxSection }],
    sessionTasks: [{ key: 'requestResolver', order: 5, Component: RequestResolver }],
};
