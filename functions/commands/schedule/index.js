import checkSchedule from './checkSchedule.js';
import publishSchedule from './publishSchedule.js';
import saveSchedule from './saveSchedule.js';

export default { checkSchedule, publishSchedule, saveSchedule };
