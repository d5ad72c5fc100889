import { lightFormat } from 'date-fns/lightFormat';

/** @type {(instant: number) => string} The date in the device's zone, for "today" where no location applies. */
export const getDeviceDate = (instant) => lightFormat(instant, 'yyyy-MM-dd');
