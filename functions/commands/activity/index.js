import listAuditEvents from './listAuditEvents.js';

export default { listAuditEvents };
