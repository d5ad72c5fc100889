import assignOpenShift from './assignOpenShift.js';
import closeApplications from './closeApplications.js';
import coverShift from './coverShift.js';
import decideSwapRequest from './decideSwapRequest.js';
import listFrequentHolders from './listFrequentHolders.js';
import previewSwap from './previewSwap.js';
import rankApplicants from './rankApplicants.js';

export default {
    assignOpenShift,
    closeApplications,
    coverShift,
    decideSwapRequest,
    listFrequentHolders,
    previewSwap,
    rankApplicants,
};
