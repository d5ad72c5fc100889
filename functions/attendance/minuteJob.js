import { deliverPushes } from '../notifications/deliverPushes.js';
import { synchronizeAttendance } from './synchronize.js';

/**
 * Updates the whole company's attendance, and then delivers the due pushes, including those that it just queued.
 *
 * @type {(dependencies: {db: FirebaseFirestore.Firestore, config: object}) => Promise<void>}
 */
export const runMinuteJob = ({ db, config }) =>
    synchronizeAttendance(db, { now: Date.now() }).finally(() => deliverPushes(db, config.pushWebhook));
