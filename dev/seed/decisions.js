import { addBonuses } from './bonuses.js';
import { addLeave } from './leave.js';
import { addShiftRequests } from './shiftRequests.js';

/** @type {(records: Record<string, object>, now: number) => void} Adds pending and past requests of every kind. */
export const addDecisions = (records, now) => {
    addLeave(records, now);
    addShiftRequests(records, now);
    addBonuses(records, now);
};
