import cancelLeaveRequest from './cancelLeaveRequest.js';
import createLeaveRequest from './createLeaveRequest.js';
import decideLeaveRequest from './decideLeaveRequest.js';
import previewLeave from './previewLeave.js';

export default { cancelLeaveRequest, createLeaveRequest, decideLeaveRequest, previewLeave };
