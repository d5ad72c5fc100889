import { announceDeactivation } from '../team/offboarding.js';
import { createRecordTrigger } from './recordTrigger.js';

export default ({ db }) => ({
    onOrgUnitWritten: createRecordTrigger(db, 'orgUnits'),
    onLocationWritten: createRecordTrigger(db, 'locations'),
    onEmployeeWritten: createRecordTrigger(db, 'employees', announceDeactivation),
    onManagerWritten: createRecordTrigger(db, 'managers'),
});
