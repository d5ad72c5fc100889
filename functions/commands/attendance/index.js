import refreshAttendance from './refreshAttendance.js';

export default { refreshAttendance };
