import { create } from 'zustand';

/** Which kinds of unsent work were found corrupt on the device, until the manager dismisses the alert. */
export const useDataLossStore = create(() => ({ scheduleEdits: false, photoQueue: false }));
