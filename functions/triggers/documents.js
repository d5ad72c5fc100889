import { createRecordTrigger } from './recordTrigger.js';

export default ({ db }) => ({
    onDocumentWritten: createRecordTrigger(db, 'documents'),
    onEquipmentItemWritten: createRecordTrigger(db, 'equipmentItems'),
});
