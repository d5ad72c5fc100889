import { createHandoverCommand } from '../../equipment/handoverCommand.js';
import attachHandoverPhoto from './attachHandoverPhoto.js';
import createEquipmentItem from './createEquipmentItem.js';
import findHandover from './findHandover.js';
import retireEquipmentItem from './retireEquipmentItem.js';

export default {
    attachHandoverPhoto,
    createEquipmentItem,
    findHandover,
    issueEquipment: createHandoverCommand('issue'),
    retireEquipmentItem,
    returnEquipment: createHandoverCommand('return'),
};
