import { synchronizeDocument } from '../documents/synchronizeDocument.js';
import { createRecordTrigger } from './recordTrigger.js';

export default ({ db }) => ({
    onDocumentWritten: createRecordTrigger(db, 'documents', synchronizeDocument),
    onEquipmentItemWritten: createRecordTrigger(db, 'equipmentItems'),
});
